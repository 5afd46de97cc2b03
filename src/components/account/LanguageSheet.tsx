import { type ReactNode, useState } from 'react';

import { ChoiceGroup, FailureNotice, Sheet } from '@/components/kit';
import { type Locale, LOCALES } from '@/domain/model';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { useLocale, useT } from '@/state/locale';

interface LanguageSheetProps {
  onChoose(locale: Locale): Promise<void>;
  onClose(): void;
}

const OPTIONS = LOCALES.map((value) => ({ value, title: LANGUAGE_NAMES[value] }));

export function LanguageSheet({ onChoose, onClose }: LanguageSheetProps): ReactNode {
  const t = useT();
  const locale = useLocale();
  const [chosen, setChosen] = useState(locale);
  const [failure, setFailure] = useState<unknown>();

  function choose(next: Locale): void {
    setChosen(next);
    onChoose(next).then(onClose, (error: unknown) => {
      setChosen(locale);
      setFailure(error);
    });
  }

  return (
    <Sheet title={t('account.language')} onClose={onClose}>
      <FailureNotice error={failure} />
      <ChoiceGroup
        isInner
        label={t('account.language')}
        options={OPTIONS}
        value={chosen}
        onChange={choose}
      />
    </Sheet>
  );
}
