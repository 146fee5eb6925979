import type { DownloadedFile } from '../../types/files';

const objectUrls: string[] = [];

function createObjectUrl({ bytes, mimeType }: DownloadedFile): string {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  objectUrls.push(url);
  return url;
}

/** Saves the file through the browser's downloads. */
export async function shareFile(file: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = createObjectUrl(file);
  link.download = file.name;
  link.click();
}

/** Shows the PDF in a new tab, or saves it when the browser blocks the tab. */
export async function previewPdf(download: Promise<DownloadedFile>): Promise<void> {
  // Pop-up blockers allow a new tab only during the click, so it opens before the download ends.
  const tab = window.open();
  if (!tab) return shareFile(await download);
  try {
    tab.location.href = createObjectUrl(await download);
  } catch (error) {
    tab.close();
    throw error;
  }
}

/** A PDF tab needs its URL to save or reload, so the URLs stay valid until sign-out. */
export function deleteSharedFiles(): void {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}
