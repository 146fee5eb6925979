import type { StatementQuery, TopUp } from '../domain/schemas/topUps';
import { i18n } from '../locales/i18n';
import { fetchFile } from '../services/api/files';
import { previewPdf, shareFile } from '../services/files/fileSharing';
import type { DownloadedFile } from '../types/files';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

function fetchReceipt({ id, reference }: TopUp): Promise<DownloadedFile> {
  const name = `${i18n.t('receipts.fileName', { reference })}.pdf`;
  return fetchFile(`/topups/${id}/receipt`, { name, mimeType: MIME_TYPES.pdf });
}

export function viewReceipt(topUp: TopUp): Promise<void> {
  return previewPdf(fetchReceipt(topUp));
}

export async function shareReceipt(topUp: TopUp): Promise<void> {
  await shareFile(await fetchReceipt(topUp));
}

export async function shareStatement(query: StatementQuery): Promise<void> {
  const { from, to, format } = query;
  const name = `${i18n.t('statements.fileName', { from, to })}.${format}`;
  await shareFile(await fetchFile('/statements', { name, mimeType: MIME_TYPES[format] }, query));
}
