import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Spinner, Text } from '@/components/kit';
import type { ContentOf } from '@/domain/details';
import { SECOND } from '@/domain/time';
import { formatClock } from '@/services/voice/clock';
import { useFormat, useT } from '@/state/locale';
import { colors, spacing } from '@/theme';

import { DragArea } from './DragArea';
import { Waveform } from './Waveform';

const STEP_MS = 5 * SECOND;
const BUTTON_SIZE = 64;

export interface Playback {
  positionMs: number;
  isPlaying: boolean;
  toggle(): void;
  seek(toMs: number): void;
}

interface VoiceControlsProps {
  content: ContentOf<'voice'>;
  isDark: boolean;
  /** Missing until the sound is ready to play. */
  playback?: Playback;
}

/** The stored waveform as a scrubber, over the play button and the times. */
export function VoiceControls({ content, isDark, playback }: VoiceControlsProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const width = useRef(1);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const { durationMs, waveform } = content;
  const within = (ms: number): number => Math.min(durationMs, Math.max(0, ms));
  const positionMs = within(draggedMs ?? playback?.positionMs ?? 0);
  const timeTone = isDark ? 'onDarkSecondary' : 'secondary';

  function grab(x: number): (distance: number) => void {
    const follow = (distance: number): void =>
      setDraggedMs(((x + distance) / width.current) * durationMs);
    follow(0);
    return follow;
  }

  function release(): void {
    playback?.seek(positionMs);
    setDraggedMs(null);
  }

  return (
    <View style={styles.controls}>
      <DragArea
        slider={{
          label: t('voice.player.position'),
          valueMs: positionMs,
          maxMs: durationMs,
          valueText: formatClock(positionMs),
          onStep: (direction) => playback?.seek(within(positionMs + direction * STEP_MS)),
        }}
        onGrab={grab}
        onRelease={release}
        onLayout={(event) => (width.current = event.nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <Waveform
          waveform={waveform}
          progress={positionMs / durationMs}
          color={isDark ? colors.onDark : colors.graphite}
        />
      </DragArea>
      <View style={styles.row}>
        <Text variant="smallLabel" tone={timeTone} style={styles.time}>
          {formatClock(positionMs)}
        </Text>
        <View style={styles.button}>
          {playback ? (
            <IconButton
              icon={playback.isPlaying ? 'pause' : 'play'}
              label={t(playback.isPlaying ? 'voice.player.pause' : 'voice.player.play')}
              variant={isDark ? 'onDark' : 'soft'}
              size={BUTTON_SIZE}
              onPress={playback.toggle}
              style={isDark && styles.onNight}
            />
          ) : (
            <Spinner isInline isOnDark={isDark} />
          )}
        </View>
        <Text variant="smallLabel" tone={timeTone} style={[styles.time, styles.length]}>
          {format.duration(durationMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'stretch', gap: spacing.sm },
  scrubber: { height: 88 },
  row: { flexDirection: 'row' },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE, justifyContent: 'center' },
  onNight: { backgroundColor: colors.controlOnDark },
  time: { flex: 1, fontVariant: ['tabular-nums'] },
  length: { textAlign: 'right' },
});
