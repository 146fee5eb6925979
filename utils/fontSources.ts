import type { FontSource } from 'expo-font';

/** The fonts that `useFonts` loads. The phone builds need none: app.config.ts embeds them. */
export const fontSources: Record<string, FontSource> = {};
