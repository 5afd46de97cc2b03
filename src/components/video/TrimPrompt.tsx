import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, EmptyState } from '@/components/kit';
import { lengthOf } from '@/services/video/trimRange';
import { useFormat, useT } from '@/state/locale';

import { type TooLong, VIDEO_SECONDS } from './intakeStep';
import { Trimmer } from './Trimmer';

export function TrimPrompt({ step, onDiscard }: { step: TooLong; onDiscard(): void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [isTrimming, setIsTrimming] = useState(false);
  const { file, timeline, keep } = step;
  return (
    <View role="alert">
      <EmptyState
        icon="cut-outline"
        title={t('video.tooLong.title')}
        message={t('video.tooLong.body', {
          name: file.name,
          length: format.duration(lengthOf(timeline)),
          seconds: VIDEO_SECONDS,
        })}
      >
        <Button icon="cut" label={t('video.tooLong.trim')} onPress={() => setIsTrimming(true)} />
        <Button variant="soft" label={t('video.chooseAgain')} onPress={onDiscard} />
      </EmptyState>
      {isTrimming && (
        <Trimmer
          uri={file.uri}
          timeline={timeline}
          onKeep={keep}
          onClose={() => setIsTrimming(false)}
        />
      )}
    </View>
  );
}
