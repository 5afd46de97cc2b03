import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { LIMITS } from '@/domain/limits';
import { SECOND } from '@/domain/time';
import type { PickedFile, PickKind, PickRequest, PickResult } from '@/services/pickedFile';

const { Compatible, Current } = ImagePicker.UIImagePickerPreferredAssetRepresentationMode;
/** From this Android version on, the system picker shows the limit instead of dropping the excess. */
const ANDROID_13 = 33;
const NO_LIMIT = 0;

const OPTIONS: Record<PickKind, ImagePicker.ImagePickerOptions> = {
  // Any other quality or representation has the photo re-encoded, which also loses its date.
  photo: { mediaTypes: 'images', quality: 1, preferredAssetRepresentationMode: Current },
  // Compatible is H.264, which every member's device can draw.
  video: {
    mediaTypes: 'videos',
    preferredAssetRepresentationMode: Compatible,
    videoMaxDuration: LIMITS.videoMs / SECOND,
  },
};

export function toPickedFile({
  uri,
  fileName,
}: Pick<ImagePicker.ImagePickerAsset, 'uri' | 'fileName'>): PickedFile {
  const file = new File(uri);
  return {
    name: fileName ?? file.name,
    source: {
      size: file.size,
      async read(offset, length) {
        const handle = file.open();
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
    },
    uri,
    blob: null,
    discard() {
      // For a type it does not know, Android gives the person's own document instead of a copy.
      if (uri.startsWith('file:') && file.exists) file.delete();
    },
  };
}

function openLibrary({ kind, limit }: PickRequest): Promise<ImagePicker.ImagePickerResult> {
  const dropsExcess = Platform.OS === 'android' && Platform.Version < ANDROID_13;
  return ImagePicker.launchImageLibraryAsync({
    ...OPTIONS[kind],
    allowsMultipleSelection: limit > 1,
    selectionLimit: dropsExcess ? NO_LIMIT : limit,
    orderedSelection: true,
  });
}

function toResult({ assets }: ImagePicker.ImagePickerResult): PickResult {
  return assets?.length
    ? { outcome: 'picked', files: assets.map(toPickedFile) }
    : { outcome: 'cancelled' };
}

export async function pickMedia(request: PickRequest): Promise<PickResult> {
  if (request.from === 'library') return toResult(await openLibrary(request));
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return { outcome: 'denied' };
  return toResult(await ImagePicker.launchCameraAsync(OPTIONS[request.kind]));
}

/** The picker gives its result once, and the first to ask may want the other kind. */
let interrupted: ImagePicker.ImagePickerAsset[] = [];

export async function takeInterruptedPick(kind: PickKind): Promise<PickedFile[]> {
  const pending = await ImagePicker.getPendingResultAsync();
  const assets = [...interrupted, ...((pending && 'assets' in pending && pending.assets) || [])];
  const isWanted = ({ type }: ImagePicker.ImagePickerAsset): boolean =>
    (type === 'video') === (kind === 'video');
  interrupted = assets.filter((asset) => !isWanted(asset));
  return assets.filter(isWanted).map(toPickedFile);
}

export function canDropFiles(): boolean {
  return false;
}

export function watchIncomingFiles(): () => void {
  return () => {};
}
