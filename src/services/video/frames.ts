import type { Bytes } from '@/crypto/engine';
import { SECOND } from '@/domain/time';

export const FRAME_JPEG_QUALITY = 0.82;
/** A player may never answer, as in a hidden tab. The clip then goes without a poster. */
export const FRAME_PATIENCE_MS = 30 * SECOND;

export interface FrameRequest {
  atMs: number;
  /** The most pixels on the longer side. */
  edge: number;
}

/** Upright JPEGs of a clip, one for each request, or none if this device cannot draw it. */
export type DrawFrames = (requests: FrameRequest[]) => Promise<Bytes[]>;
