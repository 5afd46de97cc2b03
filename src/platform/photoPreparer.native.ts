import pLimit from 'p-limit';

import type { Bytes } from '@/crypto/engine';
import { prepareCover, type PreparedPhoto, preparePhoto } from '@/services/photo/preparePhoto';
import type { PickedFile } from '@/services/pickedFile';

import { cipher } from './device/cipher.native';
import { renderer } from './photo/renderer.native';

/** One is decoded while the one before is encrypted. */
export const PHOTO_LOOKAHEAD = 2;

/** A 48 MP photo is 200 MB once decoded. */
const oneAtATime = pLimit(1);

export function preparePickedPhoto(file: PickedFile): Promise<PreparedPhoto> {
  return oneAtATime(() => preparePhoto(file.source, { renderer, sha256: cipher.sha256 }));
}

export function preparePickedCover(file: PickedFile): Promise<Bytes> {
  return oneAtATime(() => prepareCover(file.source, renderer));
}
