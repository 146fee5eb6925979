import { getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '../../domain/limits';
import { getDeviceServices } from '../deviceServices';

const STORAGE_KEY = 'saldika.language';

/** The language that the rider chose, or else the first one of the phone that the app supports. */
export async function readLanguagePreference(): Promise<Language> {
  const savedCode = await getDeviceServices().storage.cache.getItem(STORAGE_KEY);
  if (isLanguage(savedCode)) return savedCode;
  const deviceCodes = getLocales().map((locale) => locale.languageCode);
  return deviceCodes.find(isLanguage) ?? 'en';
}

export async function saveLanguagePreference(language: Language): Promise<void> {
  await getDeviceServices().storage.cache.setItem(STORAGE_KEY, language);
}

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}
