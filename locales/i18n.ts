import type { Locale } from 'date-fns';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../domain/limits';
import * as english from './en';

type LanguageModule = { translation: object; dateLocale: Locale };

/** On the web, each language other than English is a separate download. */
const MODULE_LOADERS: Record<Language, () => Promise<LanguageModule>> = {
  en: async () => english,
  es: () => import('./es'),
};

let dateLocale: Locale = english.dateLocale;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english.translation } },
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language as Language;
}

export function getDateLocale(): Locale {
  return dateLocale;
}

export async function activateLanguage(language: Language): Promise<void> {
  const languageModule = await MODULE_LOADERS[language]();
  dateLocale = languageModule.dateLocale;
  i18n.addResourceBundle(language, 'translation', languageModule.translation);
  await i18n.changeLanguage(language);
}
