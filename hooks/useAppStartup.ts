import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { startConnectionRecovery } from '../services/http/recovery';
import { restoreLanguage } from '../stores/languageStore';
import { restoreSession, watchSharedSession } from '../stores/sessionStore';
import { fontSources } from '../utils/fontSources';

/** Returns true once the stored state has been read. Waits for neither the fonts nor the server. */
export function useAppStartup(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const { language } = useTranslation().i18n;

  // useFonts would render every navigator again. Without its font, text uses the system's.
  useEffect(() => void loadFonts(fontSources).catch(() => undefined), []);
  useEffect(startConnectionRecovery, []);
  useEffect(watchSharedSession, []);

  useEffect(() => {
    // If storage can't be read, the app starts signed out and in English.
    void Promise.allSettled([restoreLanguage(), restoreSession()]).then(() => setIsRestored(true));
  }, []);

  useEffect(() => {
    if (isRestored) SplashScreen.hide();
  }, [isRestored]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return isRestored;
}
