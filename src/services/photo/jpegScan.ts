import type { Bytes } from '@/crypto/engine';

import { readBigEndian } from './binary';
import { PhotoFault } from './fault';
import { isFrame, isRestart, MARKER, type Segment } from './jpegSegments';

const LONGEST_CODE = 16;

interface HuffmanTable {
  /** How many codes there are of each length. */
  counts: Bytes;
  symbols: Bytes;
}

interface BlockTables {
  dc: HuffmanTable;
  ac: HuffmanTable;
}

class BitReader {
  offset = 0;
  private byte = 0;
  private bitsLeft = 0;

  constructor(private readonly bytes: Bytes) {}

  bit(): number {
    if (this.bitsLeft === 0) this.load();
    return (this.byte >> --this.bitsLeft) & 1;
  }

  skip(bits: number): void {
    for (let index = 0; index < bits; index++) this.bit();
  }

  symbol({ counts, symbols }: HuffmanTable): number {
    let code = 0;
    let shorterCodes = 0;
    for (let length = 0; length < LONGEST_CODE; length++) {
      const count = counts[length] ?? 0;
      code = code * 2 + this.bit();
      if (code < count) return symbols[shorterCodes + code] ?? 0;
      code -= count;
      shorterCodes += count;
    }
    throw new PhotoFault('cut_off');
  }

  restart(): void {
    this.bitsLeft = 0;
    while (this.bytes[this.offset] === 0xff) this.offset++;
    if (!isRestart(this.bytes[this.offset++] ?? 0)) throw new PhotoFault('cut_off');
  }

  private load(): void {
    const byte = this.bytes[this.offset++];
    const isMarker = byte === 0xff && this.bytes[this.offset++] !== 0;
    if (byte === undefined || isMarker) throw new PhotoFault('cut_off');
    this.byte = byte;
    this.bitsLeft = 8;
  }
}

function huffmanTables(segments: Segment[]): Map<number, HuffmanTable> {
  const tables = new Map<number, HuffmanTable>();
  for (const { body } of segments.filter(({ marker }) => marker === MARKER.huffmanTables)) {
    for (let at = 0; at < body.length;) {
      const symbolsStart = at + 1 + LONGEST_CODE;
      const counts = body.subarray(at + 1, symbolsStart);
      const end = counts.reduce((total, count) => total + count, symbolsStart);
      tables.set(readBigEndian(body, at, 1), { counts, symbols: body.subarray(symbolsStart, end) });
      at = end;
    }
  }
  return tables;
}

/** A scan repeats one unit of 8 by 8 blocks, from every component, across the picture. */
function scanLayout(segments: Segment[], scan: Bytes): { unit: BlockTables[]; units: number } {
  const frame = segments.find(({ marker }) => isFrame(marker))?.body ?? new Uint8Array();
  const tables = huffmanTables(segments);
  const components = readBigEndian(scan, 0, 1);
  const unit: BlockTables[] = [];
  let [unitWidth, unitHeight] = [8, 8];
  for (let index = 0; index < components; index++) {
    const sampling = components === 1 ? 0x11 : readBigEndian(frame, 7 + 3 * index, 1);
    const [across, down] = [sampling >> 4, sampling & 15];
    const selector = readBigEndian(scan, 2 + 2 * index, 1);
    const [dc, ac] = [tables.get(selector >> 4), tables.get(0x10 | (selector & 15))];
    if (!dc || !ac || across * down === 0) throw new PhotoFault('cut_off');
    unit.push(...Array.from({ length: across * down }, () => ({ dc, ac })));
    unitWidth = Math.max(unitWidth, 8 * across);
    unitHeight = Math.max(unitHeight, 8 * down);
  }
  const rows = Math.ceil(readBigEndian(frame, 1, 2) / unitHeight);
  return { unit, units: rows * Math.ceil(readBigEndian(frame, 3, 2) / unitWidth) };
}

function skipBlock(reader: BitReader, { dc, ac }: BlockTables): void {
  reader.skip(reader.symbol(dc));
  for (let coefficient = 1; coefficient < 64; coefficient++) {
    const symbol = reader.symbol(ac);
    if (symbol === 0) return;
    coefficient += symbol >> 4;
    reader.skip(symbol & 15);
  }
}

/**
 * The length of a sequential scan, found by counting its blocks. Some cameras (Samsung's, for
 * panoramas) write no end marker, and only this tells their files from ones that were cut off.
 */
export function measureScan(segments: Segment[], scan: Bytes, coded: Bytes): number {
  const { unit, units } = scanLayout(segments, scan);
  const restarts = segments.filter(({ marker }) => marker === MARKER.restartInterval).pop();
  const interval = restarts ? readBigEndian(restarts.body, 0, 2) : 0;
  // A download that stopped can leave the rest of its file as zeros, which would pass for blocks.
  let end = coded.length;
  while (coded[end - 1] === 0 && coded[end - 2] === 0 && coded[end - 8] === 0) end--;

  const reader = new BitReader(coded.subarray(0, end));
  for (let index = 0; index < units; index++) {
    if (index > 0 && interval > 0 && index % interval === 0) reader.restart();
    for (const tables of unit) skipBlock(reader, tables);
  }
  return reader.offset;
}
