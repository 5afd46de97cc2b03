import type { Bytes } from '@/crypto/engine';

const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;
const FULL_SCALE = 0x7fff;

/** Mono 16-bit PCM: the one format that every browser can write and every device can play. */
export function encodeWav(samples: Float32Array, sampleRate: number): Bytes {
  const bytes = new Uint8Array(HEADER_BYTES + samples.length * SAMPLE_BYTES);
  const view = new DataView(bytes.buffer);
  const label = (offset: number, text: string): void =>
    bytes.set(new TextEncoder().encode(text), offset);

  label(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  label(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Length of the format section
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channels
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * SAMPLE_BYTES, true);
  view.setUint16(32, SAMPLE_BYTES, true);
  view.setUint16(34, SAMPLE_BYTES * 8, true);
  label(36, 'data');
  view.setUint32(40, bytes.length - HEADER_BYTES, true);
  samples.forEach((sample, index) => {
    const clipped = Math.max(-1, Math.min(1, sample));
    view.setInt16(HEADER_BYTES + index * SAMPLE_BYTES, Math.round(clipped * FULL_SCALE), true);
  });
  return bytes;
}
