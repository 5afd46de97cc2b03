import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { fromByteArray } from 'react-native-quick-base64';

import type { Bytes } from '@/crypto/engine';
import { newId } from '@/crypto/ids';
import { HOUR } from '@/domain/time';

import { appendToFile } from './device/writing.native';
import type { TempFile } from './tempFiles';

const OWN_FOLDER = 'plaintext';
const PICKER_FOLDER = 'ImagePicker';
/** Where the libraries that we use put their files, inside the cache. */
const LIBRARY_FOLDERS = ['ImageManipulator', 'ExpoAudio', 'Audio', 'Camera'];

export function tempFileFromBytes(bytes: Bytes, mimeType: string): TempFile {
  return { uri: `data:${mimeType};base64,${fromByteArray(bytes)}`, release: () => undefined };
}

export async function tempFileFromStream(
  pieces: AsyncIterable<Bytes> | Iterable<Bytes>,
  { fileName }: { fileName: string },
): Promise<TempFile> {
  const folder = new Directory(Paths.cache, OWN_FOLDER, newId());
  const file = new File(folder, fileName);
  const release = (): void => {
    if (folder.exists) folder.delete();
  };
  try {
    file.create({ intermediates: true });
    for await (const piece of pieces) appendToFile(file, piece);
  } catch (error) {
    release();
    throw error;
  }
  return { uri: file.uri, release };
}

/** Android may end the app while the camera is open, and the shot then waits here for it. */
function isAwaitedShot(entry: File | Directory): boolean {
  return Platform.OS === 'android' && Date.now() - (entry.info().modificationTime ?? 0) < HOUR;
}

export function sweepTempFiles(): void {
  for (const name of [OWN_FOLDER, PICKER_FOLDER, ...LIBRARY_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    for (const entry of folder.exists ? folder.list() : []) {
      if (name !== PICKER_FOLDER || !isAwaitedShot(entry)) entry.delete();
    }
  }
}
