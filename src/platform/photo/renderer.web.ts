import type { Bytes } from '@/crypto/engine';
import { neededScale } from '@/services/photo/cuts';
import { withColourProfile } from '@/services/photo/jpegProfile';
import {
  type Area,
  type Cut,
  NO_TURN,
  type PhotoRenderer,
  type Picture,
  type Size,
  turnedSize,
} from '@/services/photo/picture';

import { encode, paint, wholeArea } from './canvas.web';
import { decode, decodedSize } from './decode.web';

/** Past this a decode takes over 100 MB, and the workers take turns. */
const LARGE_PIXELS = 26_000_000;

export type HeicConverter = (picture: Picture, quality: number) => Promise<Bytes>;

async function withMemoryFor<Result>(size: Size, work: () => Promise<Result>): Promise<Result> {
  if (size.width * size.height <= LARGE_PIXELS) return work();
  return navigator.locks.request('large-photo', work);
}

function scaleArea(area: Area, from: Size, to: Size): Area {
  const [across, down] = [to.width / from.width, to.height / from.height];
  const [x, y] = [area.x * across, area.y * down];
  return { x, y, width: area.width * across, height: area.height * down };
}

function paintCuts(image: ImageBitmap, picture: Picture, cuts: Cut[]): [Cut, OffscreenCanvas][] {
  const { turn, mayBeTransparent: isOnWhite } = picture;
  const painted: [Cut, OffscreenCanvas][] = [];
  for (const cut of cuts) {
    const [, larger] =
      painted.find(([{ area }]) => area.x === cut.area.x && area.y === cut.area.y) ?? [];
    const canvas = larger
      ? paint(larger, { area: wholeArea(larger), size: turnedSize(cut, turn), turn: NO_TURN })
      : paint(image, { area: scaleArea(cut.area, picture, image), size: cut, turn, isOnWhite });
    painted.push([cut, canvas]);
  }
  return painted;
}

function shrink(picture: Picture, cuts: Cut[]): Promise<Bytes[]> {
  const size = decodedSize(picture, neededScale(cuts));
  return withMemoryFor(size, async () => {
    const { image, profile } = await decode(picture, size);
    const painted = paintCuts(image, picture, cuts);
    image.close();
    const files = await Promise.all(
      painted.map(([{ quality }, canvas]) => encode(canvas, { type: 'image/jpeg', quality })),
    );
    return files.map((file) => (profile ? withColourProfile(file, profile) : file));
  });
}

async function convert(picture: Picture, quality: number): Promise<Bytes> {
  const { image } = await decode(picture, picture);
  const type = picture.format === 'png' ? 'image/png' : 'image/jpeg';
  const area = wholeArea(image);
  const canvas = paint(image, {
    area,
    size: area,
    turn: picture.turn,
    isOnWhite: type === 'image/jpeg',
  });
  image.close();
  return encode(canvas, { type, quality });
}

export function createRenderer(convertHeic: HeicConverter): PhotoRenderer {
  return {
    shrink,
    convert: (picture, quality) =>
      withMemoryFor(picture, () =>
        convert(picture, quality).catch((error: unknown) => {
          // Of the browsers only Safari reads HEIC itself.
          if (picture.format === 'heic') return convertHeic(picture, quality);
          throw error;
        }),
      ),
  };
}
