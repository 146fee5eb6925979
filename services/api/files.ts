import type { DownloadedFile } from '../../types/files';
import { apiClient } from '../http/apiClient';

/** A long statement takes longer to render and to transfer than a JSON reply. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

export async function fetchFile(
  path: string,
  metadata: Omit<DownloadedFile, 'bytes'>,
  params?: object,
): Promise<DownloadedFile> {
  const { data } = await apiClient.get<ArrayBuffer>(path, {
    params,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return { ...metadata, bytes: new Uint8Array(data) };
}
