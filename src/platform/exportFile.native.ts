import { Directory, File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { ExportedFile, ExportOutcome } from './exportFile';

async function saveToLibrary({ uri }: ExportedFile): Promise<ExportOutcome> {
  const writeOnly = true;
  if (!(await requestPermissionsAsync(writeOnly, [])).granted) return 'denied';
  await Asset.create(uri);
  return 'done';
}

async function saveToFolder({ uri }: ExportedFile): Promise<ExportOutcome> {
  // The picker rejects when it is closed without a choice.
  const folder = await Directory.pickDirectoryAsync().catch(() => null);
  if (!folder) return 'cancelled';
  await new File(uri).copy(folder);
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
