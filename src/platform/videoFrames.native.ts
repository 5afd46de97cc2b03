import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import type { Bytes } from '@/crypto/engine';
import { SECOND } from '@/domain/time';
import { FRAME_JPEG_QUALITY, FRAME_PATIENCE_MS, type FrameRequest } from '@/services/video/frames';

/** On iOS a player has no frames to give until it is ready, even after `replaceAsync`. */
function whenSettled(player: VideoPlayer): Promise<void> {
  return new Promise((resolve) => {
    const patience = setTimeout(resolve, FRAME_PATIENCE_MS);
    player.addListener('statusChange', ({ status }) => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(patience);
      resolve();
    });
  });
}

async function drawFrame(player: VideoPlayer, { atMs, edge }: FrameRequest): Promise<Bytes> {
  const size = { maxWidth: edge, maxHeight: edge };
  const [frame] = await player.generateThumbnailsAsync([atMs / SECOND], size);
  if (!frame) throw new Error('The player gave no frame.');
  const context = ImageManipulator.manipulate(frame);
  const image = await context.renderAsync();
  try {
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: FRAME_JPEG_QUALITY,
    });
    const file = new File(uri);
    return await file.bytes().finally(() => file.delete());
  } finally {
    // Bitmaps live outside the JavaScript heap, so no garbage collection would hurry to free them.
    for (const bitmap of [frame, context, image]) bitmap.release();
  }
}

export async function drawFrames(uri: string, requests: FrameRequest[]): Promise<Bytes[]> {
  const player = createVideoPlayer(uri);
  try {
    await whenSettled(player);
    const frames: Bytes[] = [];
    for (const request of requests) frames.push(await drawFrame(player, request));
    return frames;
  } catch {
    return [];
  } finally {
    player.release();
  }
}

/** iOS fails outright on a codec that it lacks. Android lists the track as unsupported. */
export function showsPicture({ availableVideoTracks: tracks }: VideoPlayer): boolean {
  return tracks.length === 0 || tracks.some((track) => track.isSupported);
}
