import type { FontSource } from 'expo-font';

/** The fonts to load at start-up. The phone builds need none: app.config.ts embeds them. */
export const fontSources: Record<string, FontSource> = {};
