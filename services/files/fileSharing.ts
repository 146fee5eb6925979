import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DownloadedFile } from '../../types/files';

/** iOS rejects with this code when the print preview is closed without printing. */
const PRINT_DISMISSED_CODE = 'ERR_PRINT_INCOMPLETE';

function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

function writeToCache({ name, bytes }: DownloadedFile): string {
  const directory = getSharingDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Opens the system share sheet. */
export async function shareFile(file: DownloadedFile): Promise<void> {
  await shareAsync(writeToCache(file), { mimeType: file.mimeType, dialogTitle: file.name });
}

/** Opens the system print preview. `download` is a promise because a browser must open its tab first. */
export async function previewPdf(download: Promise<DownloadedFile>): Promise<void> {
  await printAsync({ uri: writeToCache(await download) }).catch((error: { code?: string }) => {
    if (error.code !== PRINT_DISMISSED_CODE) throw error;
  });
}

/** The receiving app may read a file after the share sheet closes, so files stay until sign-out. */
export function deleteSharedFiles(): void {
  const directory = getSharingDirectory();
  if (directory.exists) directory.delete();
}
