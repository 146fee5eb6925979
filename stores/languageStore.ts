import type { Language } from '../domain/limits';
import { activateLanguage } from '../locales/i18n';
import {
  readLanguagePreference,
  saveLanguagePreference,
} from '../services/storage/languagePreference';

export async function restoreLanguage(): Promise<void> {
  await activateLanguage(await readLanguagePreference());
}

/** Switches the app to `language` and remembers the choice on this device. */
export async function selectLanguage(language: Language): Promise<void> {
  await activateLanguage(language);
  await saveLanguagePreference(language);
}
