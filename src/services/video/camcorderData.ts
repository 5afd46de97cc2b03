import { concatBytes } from '@noble/hashes/utils.js';

const LENGTH_BYTES = 4;
const UNIT_TYPE_MASK = 0x1f;
const SIDE_MESSAGE = 6;
const CAMCORDER_LABEL = Array.from('MDPM', (letter) => letter.charCodeAt(0));

function isCamcorderData(unit: Uint8Array): boolean {
  if (((unit[LENGTH_BYTES] ?? 0) & UNIT_TYPE_MASK) !== SIDE_MESSAGE) return false;
  return unit.some((_, at) => CAMCORDER_LABEL.every((byte, index) => unit[at + index] === byte));
}

/**
 * Sony, Panasonic and Canon camcorders write their position into the H.264 frames themselves, in
 * side messages that no decoder needs. A frame that is laid out otherwise is left as it is.
 */
export function withoutCamcorderData(frame: Uint8Array): Uint8Array {
  const view = new DataView(frame.buffer, frame.byteOffset, frame.length);
  const units: Uint8Array[] = [];
  let offset = 0;
  while (offset + LENGTH_BYTES < frame.length) {
    const end = offset + LENGTH_BYTES + view.getUint32(offset);
    units.push(frame.subarray(offset, end));
    offset = end;
  }
  const kept = units.filter((unit) => !isCamcorderData(unit));
  return offset === frame.length && kept.length < units.length ? concatBytes(...kept) : frame;
}
