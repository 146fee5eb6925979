/** Does nothing: Chromium logs an error for a vibration on a page that has just loaded. */
export function playHaptic(): void {}
