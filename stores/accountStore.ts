import type { Language } from '../domain/limits';
import { i18n } from '../locales/i18n';
import { deleteUser, patchLanguage } from '../services/api/account';
import { fetchFile } from '../services/api/files';
import { shareFile } from '../services/files/fileSharing';
import { selectLanguage } from './languageStore';
import { resetNotices } from './noticesStore';
import { endSession } from './sessionStore';
import { updateStoredUser } from './userStore';

/** Changes the language of the app, and of the mail, notices and receipts that the server writes. */
export async function changeAccountLanguage(language: Language): Promise<void> {
  await patchLanguage(language);
  await selectLanguage(language);
  updateStoredUser({ language });
  resetNotices();
}

export async function shareAccountData(): Promise<void> {
  const name = `${i18n.t('account.download.fileName')}.json`;
  await shareFile(await fetchFile('/me/export', { name, mimeType: 'application/json' }));
}

export async function deleteAccount(): Promise<void> {
  await deleteUser();
  await endSession();
}
