import { FontDisplay, type FontSource } from 'expo-font';

import { fontNames } from './theme';

/** Text is drawn in the fallback font until this one has loaded. */
function createTextFontSource(uri: string): FontSource {
  return { uri, display: FontDisplay.SWAP };
}

export const fontSources: Record<string, FontSource> = {
  [fontNames.regular]: createTextFontSource(require('../assets/fonts/PlusJakartaSans-Regular.ttf')),
  [fontNames.medium]: createTextFontSource(require('../assets/fonts/PlusJakartaSans-Medium.ttf')),
  [fontNames.semibold]: createTextFontSource(
    require('../assets/fonts/PlusJakartaSans-SemiBold.ttf'),
  ),
  [fontNames.bold]: createTextFontSource(require('../assets/fonts/PlusJakartaSans-Bold.ttf')),
  [fontNames.icons]: { uri: require('../assets/fonts/Ionicons.ttf'), display: FontDisplay.BLOCK },
};
