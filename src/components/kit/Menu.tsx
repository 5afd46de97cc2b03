import { type ReactNode, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { useT } from '@/state/locale';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row, RowGroup } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress(): void;
  detail?: string;
  isDanger?: boolean;
  isDisabled?: boolean;
}

interface MenuProps {
  /** Falsy entries are skipped, so that `isOwner && { ... }` works. */
  items: readonly (MenuItem | false | null | undefined)[];
  label?: string;
  title?: string;
  isOnDark?: boolean;
}

/** The three dots, and the sheet of actions that they open. */
export function Menu({ items, label, title, isOnDark }: MenuProps): ReactNode {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = useRef<(() => void) | null>(null);
  const name = label ?? t('common.more');

  function runChosen(): void {
    chosen.current?.();
    chosen.current = null;
  }

  function choose(action: () => void): void {
    chosen.current = action;
    setIsOpen(false);
    // iOS refuses to present a share sheet or another modal while this one is leaving.
    if (Platform.OS !== 'ios') runChosen();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant={isOnDark ? 'onDark' : 'soft'}
        label={name}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={title ?? name}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onGone={runChosen}
      >
        <RowGroup isInner role="menu" aria-label={name}>
          {items
            .filter((item): item is MenuItem => Boolean(item))
            .map(({ label: itemLabel, onPress, ...row }) => (
              <Row
                key={itemLabel}
                {...row}
                role="menuitem"
                title={itemLabel}
                trailing={null}
                onPress={() => choose(onPress)}
              />
            ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
