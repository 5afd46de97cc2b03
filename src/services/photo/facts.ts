import { type Document, DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import { xmp } from 'exifreader/groups';
import {
  DateTime,
  DateTimeDigitized,
  DateTimeOriginal,
  ImageLength,
  ImageWidth,
  InteroperabilityIndex,
  Orientation,
} from 'exifreader/tags/exif';
import { DateCreated } from 'exifreader/tags/iptc';

import type { Bytes } from '@/crypto/engine';
import { MIB } from '@/domain/limits';

import type { Size } from './picture';
import { firstBelievableDay } from './takenDay';

/** The little that is worth knowing from a file's metadata before it goes. */
export interface PhotoFacts {
  takenDay: string | null;
  /** Exif's, from 1 to 8. */
  orientation: number;
  /** Cameras say this in Exif instead of including a colour profile. */
  isAdobeRgb: boolean;
  /** To be believed only of a TIFF, whose structure is its tags. Zero when missing. */
  taggedSize: Size;
}

/** Neither workers nor phones have an XML parser of their own. */
function parseXmp(packet: string): Document {
  // Editors that overwrite a packet in place leave the tail of the old one behind it.
  const xml = packet.replace(/(<\/x:xmpmeta>)[^]*/, '$1');
  return new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml, 'application/xml');
}

const reader = createReader({
  formats: [jpeg, heic, png, webp, avif, tiff],
  groups: [xmp],
  tags: [
    DateTimeOriginal,
    DateTimeDigitized,
    DateTime,
    DateCreated,
    Orientation,
    InteroperabilityIndex,
    ImageWidth,
    ImageLength,
  ],
  domParser: { parseFromString: parseXmp },
  decompress: { maxDecompressedSize: MIB },
});

/** Broken metadata never costs anyone a photo: it counts as none. */
export async function readFacts(bytes: Bytes, now: Date): Promise<PhotoFacts> {
  const tags = await reader.load(bytes).catch(() => undefined);
  const { exif, iptc, xmp: xmpTags, png: pngTags } = tags ?? {};
  // When it was taken, then when it was scanned or saved, then when it was last changed.
  const dates = [
    exif?.DateTimeOriginal,
    xmpTags?.DateTimeOriginal,
    xmpTags?.DateCreated,
    iptc?.['Date Created'],
    exif?.DateTimeDigitized,
    xmpTags?.CreateDate,
    pngTags?.['Creation Time'],
    exif?.DateTime,
  ];
  const orientation = Number(exif?.Orientation?.value);
  return {
    takenDay: firstBelievableDay(
      dates.map((tag) => String(tag?.description)),
      now,
    ),
    orientation: orientation >= 1 && orientation <= 8 ? Math.trunc(orientation) : 1,
    isAdobeRgb: exif?.InteroperabilityIndex?.description === 'R03',
    taggedSize: {
      width: Number(exif?.ImageWidth?.value) || 0,
      height: Number(exif?.ImageLength?.value) || 0,
    },
  };
}
