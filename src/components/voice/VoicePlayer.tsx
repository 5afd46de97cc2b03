import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import type { ReactNode } from 'react';

import { Notice } from '@/components/kit';
import type { ContentOf } from '@/domain/details';
import { SECOND } from '@/domain/time';
import { failureCode } from '@/services/problems';
import { useT } from '@/state/locale';
import { useMediaUri } from '@/state/useMediaUri';

import { VoiceControls } from './VoiceControls';

const POSITION_INTERVAL_MS = 100;
const END_MARGIN_SECONDS = 0.1;

interface VoicePlayerProps {
  memoryId: string;
  content: ContentOf<'voice'>;
  /** Only the active player fetches its sound, and it falls silent when it stops being active. */
  isActive: boolean;
  tone?: 'light' | 'dark';
}

interface NoteProps {
  content: ContentOf<'voice'>;
  isDark: boolean;
}

function PlayableNote({ uri, ...note }: NoteProps & { uri: string }): ReactNode {
  const t = useT();
  const player = useAudioPlayer(uri, { updateInterval: POSITION_INTERVAL_MS });
  const { currentTime, duration, playing, error } = useAudioPlayerStatus(player);

  async function play(): Promise<void> {
    // Someone who presses Play wants to hear it, even with the ringer off.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    if (currentTime >= duration - END_MARGIN_SECONDS) await player.seekTo(0);
    player.play();
  }

  if (error) return <Notice tone="warning" message={t('voice.player.cannotPlay')} />;
  return (
    <VoiceControls
      {...note}
      playback={{
        positionMs: currentTime * SECOND,
        isPlaying: playing,
        toggle: () => (playing ? player.pause() : void play()),
        seek: (toMs) => void player.seekTo(toMs / SECOND),
      }}
    />
  );
}

function FetchedNote({ memoryId, ...note }: NoteProps & { memoryId: string }): ReactNode {
  const t = useT();
  const { uri, error, retry } = useMediaUri(memoryId, 'full', note.content.mimeType);
  if (uri) return <PlayableNote key={uri} uri={uri} {...note} />;
  if (!error) return <VoiceControls {...note} />;
  return (
    <Notice
      tone="danger"
      message={t(`failures.${failureCode(error)}`)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

export function VoicePlayer({ memoryId, content, isActive, tone }: VoicePlayerProps): ReactNode {
  const note = { content, isDark: tone === 'dark' };
  return isActive ? <FetchedNote memoryId={memoryId} {...note} /> : <VoiceControls {...note} />;
}
