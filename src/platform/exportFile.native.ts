import { Directory, File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExportedFile, ExportOutcome } from './exportFile';

/** From this version on, saving needs no permission, and the app's manifest holds none to ask for. */
const ANDROID_11 = 30;

async function maySave(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
  const writeOnly = true;
  return (await requestPermissionsAsync(writeOnly, [])).granted;
}

async function saveToLibrary({ uri }: ExportedFile): Promise<ExportOutcome> {
  if (!(await maySave())) return 'denied';
  await Asset.create(uri);
  return 'done';
}

async function saveToFolder({ uri }: ExportedFile): Promise<ExportOutcome> {
  // The picker rejects when it is closed without a choice.
  const folder = await Directory.pickDirectoryAsync().catch(() => null);
  if (!folder) return 'cancelled';
  // The name is this memory's own, so only an earlier save of it can be in the way.
  await new File(uri).copy(folder, { overwrite: true });
  return 'done';
}

export function saveFile(file: ExportedFile): Promise<ExportOutcome> {
  const suitsLibrary = /^(image|video)\//.test(file.mimeType) && file.mimeType !== 'video/webm';
  return suitsLibrary ? saveToLibrary(file) : saveToFolder(file);
}

export async function shareFile({ uri, mimeType }: ExportedFile): Promise<ExportOutcome> {
  await shareAsync(uri, { mimeType });
  return 'done';
}
