import type { FontSource } from 'expo-font';

import { fontFamilies } from './theme';

/** The fonts that `useFonts` loads at run time. */
export const fontSources: Record<string, FontSource> = {
  [fontFamilies.regular]: require('../assets/fonts/PlusJakartaSans-Regular.ttf'),
  [fontFamilies.medium]: require('../assets/fonts/PlusJakartaSans-Medium.ttf'),
  [fontFamilies.semibold]: require('../assets/fonts/PlusJakartaSans-SemiBold.ttf'),
  [fontFamilies.bold]: require('../assets/fonts/PlusJakartaSans-Bold.ttf'),
};
