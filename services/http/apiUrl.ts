/** The backend's address with no trailing slash. app.config.ts validates it for release builds. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
