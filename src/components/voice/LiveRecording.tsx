import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, IconButton, Text } from '@/components/kit';
import { LIMITS } from '@/domain/limits';
import { SECOND } from '@/domain/time';
import { formatClock } from '@/services/voice/clock';
import type { VoiceProgress } from '@/services/voice/voiceRecording';
import { useT } from '@/state/locale';
import { colors, spacing } from '@/theme';

import { Waveform } from './Waveform';

export const RECORD_BUTTON_SIZE = 76;
const PAUSE_BUTTON_SIZE = 52;
const WARN_FROM_MS = 30 * SECOND;

interface LiveRecordingProps {
  progress: VoiceProgress;
  onPausedChange(isPaused: boolean): void;
  onStop(): void;
}

export function LiveRecording({ progress, onPausedChange, onStop }: LiveRecordingProps): ReactNode {
  const t = useT();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { elapsedMs, levels, isPaused } = progress;
  const leftMs = LIMITS.voiceMs - Math.floor(elapsedMs / SECOND) * SECOND;
  return (
    <View style={styles.recording}>
      <View aria-live="polite">
        <Chip
          label={t(isPaused ? 'voice.paused' : 'voice.recording')}
          icon={isPaused ? 'pause' : 'ellipse'}
          tone={isPaused ? 'neutral' : 'danger'}
        />
      </View>
      <View>
        <Text variant="figure" role="timer" isCentered style={styles.digits}>
          {formatClock(elapsedMs)}
        </Text>
        <Text
          variant="caption"
          tone={leftMs <= WARN_FROM_MS ? 'danger' : 'secondary'}
          isCentered
          style={styles.digits}
        >
          {t('voice.timeLeft', { time: formatClock(leftMs) })}
        </Text>
      </View>
      <View style={styles.waveform}>
        <Waveform isLive waveform={levels} color={isPaused ? colors.outline : colors.dangerFill} />
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon={isPaused ? 'mic' : 'pause'}
          label={t(isPaused ? 'voice.resume' : 'voice.pause')}
          size={PAUSE_BUTTON_SIZE}
          onPress={() => onPausedChange(!isPaused)}
        />
        <IconButton
          icon="stop"
          label={t('voice.stop')}
          variant="danger"
          size={RECORD_BUTTON_SIZE}
          onPress={onStop}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  recording: { alignItems: 'center', gap: spacing.md },
  digits: { fontVariant: ['tabular-nums'] },
  waveform: { height: 72, alignSelf: 'stretch' },
  // The padding keeps Stop in the middle, under the thumb that pressed Record.
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingRight: PAUSE_BUTTON_SIZE + spacing.xl,
  },
});
