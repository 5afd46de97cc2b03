import { File } from 'expo-file-system';
import {
  FlipType,
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import type { Bytes } from '@/crypto/engine';
import { undecodable } from '@/services/photo/fault';
import type { Cut, PhotoRenderer, Picture, Turn } from '@/services/photo/picture';

import { tempFileFromStream } from '../tempFiles';

/** Bitmaps live outside the JavaScript heap, so no garbage collection would hurry to free them. */
async function render<Result>(
  context: ImageManipulatorContext,
  work: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync().finally(() => context.release());
  return work(image).finally(() => image.release());
}

async function withDecoded<Result>(
  picture: Picture,
  work: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const file = await tempFileFromStream([picture.bytes], {
    fileName: `photo.${picture.format}`,
    mimeType: `image/${picture.format}`,
  });
  const context = ImageManipulator.manipulate(file.uri);
  const image = await context
    .renderAsync()
    .catch((cause: unknown) => {
      throw undecodable(picture.format, cause);
    })
    .finally(() => {
      context.release();
      file.release();
    });
  return work(image).finally(() => image.release());
}

function turned(context: ImageManipulatorContext, turn: Turn): ImageManipulatorContext {
  if (turn.isMirrored) context.flip(FlipType.Horizontal);
  return turn.degrees === 0 ? context : context.rotate(turn.degrees);
}

function cutFrom(image: ImageRef, { area, width, height }: Cut): ImageManipulatorContext {
  const context = ImageManipulator.manipulate(image);
  if (area.x > 0 || area.y > 0) {
    context.crop({ originX: area.x, originY: area.y, width: area.width, height: area.height });
  }
  // Android samples four pixels for each new one, so a longer step than a half would skip some.
  for (let step = 2 ** Math.floor(Math.log2(area.width / width)); step >= 1; step /= 2) {
    context.resize({ width: width * step, height: height * step });
  }
  return context;
}

async function save(image: ImageRef, format: SaveFormat, quality: number): Promise<Bytes> {
  const file = new File((await image.saveAsync({ format, compress: quality })).uri);
  return file.bytes().finally(() => file.delete());
}

/** The manipulator cannot paint a background on phones, and Android's JPEG would show black. */
function lossyFormat(picture: Picture): SaveFormat {
  return picture.mayBeTransparent ? SaveFormat.WEBP : SaveFormat.JPEG;
}

export const renderer: PhotoRenderer = {
  convert: (picture, quality) =>
    withDecoded(picture, (decoded) => {
      const format = picture.format === 'png' ? SaveFormat.PNG : lossyFormat(picture);
      const context = turned(ImageManipulator.manipulate(decoded), picture.turn);
      return render(context, (image) => save(image, format, quality));
    }),

  shrink: (picture, cuts) =>
    withDecoded(picture, async (decoded) => {
      const files: Bytes[] = [];
      for (const cut of cuts) {
        const context = turned(cutFrom(decoded, cut), picture.turn);
        files.push(
          await render(context, (image) => save(image, lossyFormat(picture), cut.quality)),
        );
      }
      return files;
    }),
};
