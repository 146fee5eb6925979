export const CENTS_PER_EURO = 100;
export const CURRENCY = 'EUR';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_ALIAS_LENGTH = 40;
export const MAX_CARDS_PER_ACCOUNT = 20;
export const MAX_TRIP_COUNT = 6;
export const MAX_CARD_TOP_UP_COUNT = 3;

/** Days before a pass ends at which it is renewed automatically, or a reminder is sent. */
export const PASS_ENDING_DAYS = 3;
/** Days before a transit card or a bank card expires at which a reminder is sent. */
export const EXPIRY_WARNING_DAYS = 30;
