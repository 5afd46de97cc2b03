import type { Bytes } from '@/crypto/engine';
import { neededScale } from '@/services/photo/cuts';
import { undecodable } from '@/services/photo/fault';
import type { Area, Cut, PhotoRenderer, Picture, Size } from '@/services/photo/picture';

import { encode, paint, wholeArea } from './canvas.web';

/** Past this a decode takes over 100 MB, and the workers take turns. */
const LARGE_PIXELS = 26_000_000;

export type HeicConverter = (picture: Picture, quality: number) => Promise<Bytes>;

interface Decoded extends Size {
  image: ImageBitmap | VideoFrame;
}

function withMemoryFor<Result>(size: Size, work: () => Promise<Result>): Promise<Result> {
  if (size.width * size.height <= LARGE_PIXELS) return work();
  return navigator.locks.request('large-photo', work) as Promise<Result>;
}

async function decodeWhole({ bytes }: Picture): Promise<Decoded> {
  const image = await createImageBitmap(new Blob([bytes]));
  return { image, width: image.width, height: image.height };
}

/** A JPEG decodes at any number of eighths of its size, for much less than the whole costs. */
function scaledSize({ width, height }: Size, scale: number): Size {
  // Halves, quarters and eighths are the steps with vector code behind them.
  const divisor = [8, 4, 2].find((step) => 1 / step >= scale) ?? 1;
  return { width: Math.ceil(width / divisor), height: Math.ceil(height / divisor) };
}

async function decodeScaledJpeg({ bytes }: Picture, size: Size): Promise<Decoded> {
  const decoder = new ImageDecoder({
    data: bytes,
    type: 'image/jpeg',
    desiredWidth: size.width,
    desiredHeight: size.height,
  });
  try {
    const { image } = await decoder.decode();
    return { image, width: image.displayWidth, height: image.displayHeight };
  } finally {
    decoder.close();
  }
}

function scaleArea(area: Area, from: Size, to: Size): Area {
  const [across, down] = [to.width / from.width, to.height / from.height];
  const [x, y] = [area.x * across, area.y * down];
  return { x, y, width: area.width * across, height: area.height * down };
}

function shrink(picture: Picture, cuts: Cut[]): Promise<Bytes[]> {
  // Safari has no ImageDecoder.
  const isScaled = picture.format === 'jpeg' && 'ImageDecoder' in globalThis;
  const size = isScaled ? scaledSize(picture, neededScale(cuts)) : picture;
  return withMemoryFor(size, async () => {
    const decoding =
      size.width < picture.width ? decodeScaledJpeg(picture, size) : decodeWhole(picture);
    const decoded = await decoding.catch((cause: unknown) => {
      throw undecodable(picture.format, cause);
    });
    try {
      const { turn, mayBeTransparent: isOnWhite } = picture;
      const files = cuts.map((cut) => {
        const area = scaleArea(cut.area, picture, decoded);
        const canvas = paint(decoded.image, { area, size: cut, turn, isOnWhite });
        return encode(canvas, { type: 'image/jpeg', quality: cut.quality });
      });
      return await Promise.all(files);
    } finally {
      decoded.image.close();
    }
  });
}

export function createRenderer(convertHeic: HeicConverter): PhotoRenderer {
  async function convert(picture: Picture, quality: number): Promise<Bytes> {
    let decoded: Decoded;
    try {
      decoded = await decodeWhole(picture);
    } catch (cause) {
      // Of the browsers only Safari reads HEIC itself.
      if (picture.format === 'heic') return convertHeic(picture, quality);
      throw undecodable(picture.format, cause);
    }
    const type = picture.format === 'png' ? 'image/png' : 'image/jpeg';
    const canvas = paint(decoded.image, {
      area: wholeArea(decoded),
      size: decoded,
      turn: picture.turn,
      isOnWhite: type === 'image/jpeg',
    });
    decoded.image.close();
    return encode(canvas, { type, quality });
  }

  return {
    shrink,
    convert: (picture, quality) => withMemoryFor(picture, () => convert(picture, quality)),
  };
}
