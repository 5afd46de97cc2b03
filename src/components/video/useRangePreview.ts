import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { SECOND } from '@/domain/time';
import type { TrimEdge, TrimRange } from '@/services/video/trimRange';

const WATCH_INTERVAL_MS = 30;
/** Just inside the range, so that the frame on show is one that is kept. */
const INSIDE_MS = 10;

interface RangePreview {
  /** Null unless the range is playing. */
  playheadMs: number | null;
  toggle(): void;
  showEdge(range: TrimRange, edge: TrimEdge): void;
}

function showEdge(player: VideoPlayer, range: TrimRange, edge: TrimEdge): void {
  player.pause();
  const atMs = edge === 'start' ? range.startMs + INSIDE_MS : range.endMs - INSIDE_MS;
  player.currentTime = atMs / SECOND;
}

/** Plays the chosen range and no further. */
export function useRangePreview(player: VideoPlayer, range: TrimRange): RangePreview {
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const [playheadMs, setPlayheadMs] = useState(range.startMs);

  useEffect(() => {
    if (!isPlaying) return;
    const watch = setInterval(() => {
      const atMs = player.currentTime * SECOND;
      setPlayheadMs(Math.min(atMs, range.endMs));
      if (atMs >= range.endMs - WATCH_INTERVAL_MS) showEdge(player, range, 'end');
    }, WATCH_INTERVAL_MS);
    return () => clearInterval(watch);
  }, [player, isPlaying, range]);

  function toggle(): void {
    if (isPlaying) return player.pause();
    const atEnd = player.currentTime * SECOND >= range.endMs - 2 * WATCH_INTERVAL_MS;
    if (atEnd) showEdge(player, range, 'start');
    player.play();
  }

  return {
    playheadMs: isPlaying ? playheadMs : null,
    toggle,
    showEdge: (next, edge) => showEdge(player, next, edge),
  };
}
