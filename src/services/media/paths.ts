import type { MediaPart } from '@/domain/model';

export const STAGED_FOLDER = 'staged';
export const QUEUE_FOLDER = 'queue';

export const stagedFolder = (memoryId: string): string => `${STAGED_FOLDER}/${memoryId}`;

export const stagedSegment = (memoryId: string, part: MediaPart, segment: number): string =>
  `${stagedFolder(memoryId)}/${part}.${segment}`;

export const cacheFolder = (capsuleId: string): string => `cache/${capsuleId}`;

export const cachedThumbnail = (capsuleId: string, memoryId: string): string =>
  `${cacheFolder(capsuleId)}/${memoryId}`;
