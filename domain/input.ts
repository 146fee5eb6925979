import { convertDigitsToAscii, normalizeDigitSequence, removeInvisibleCharacters } from './digits';
import type { ParseResult } from './errors';
import { CENTS_PER_EURO, MAX_ALIAS_LENGTH, SIGN_IN_CODE_LENGTH } from './limits';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_ATOM = "[\\p{L}\\p{N}!#$%&'*+/=?^_`{|}~-]+";
const DOMAIN_LABEL = '[\\p{L}\\p{N}-]+';
const EMAIL_PATTERN = new RegExp(
  `^${EMAIL_ATOM}(\\.${EMAIL_ATOM})*@${DOMAIN_LABEL}(\\.${DOMAIN_LABEL})+$`,
  'u',
);

/** Control characters, unpaired surrogates, line separators and bidirectional overrides. */
const CONTROL_CHARACTERS = /[\p{Cc}\p{Cs}\u2028\u2029\u202D\u202E]/u;

/**
 * One user-perceived character: a flag, or a base with its marks, skin tones, tags and joined
 * emoji. Hermes has no Intl.Segmenter.
 */
const GRAPHEME =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.){0,8}/gu;

export function hasControlCharacters(text: string): boolean {
  return CONTROL_CHARACTERS.test(text);
}

export function parseEmail(input: string): ParseResult<string> {
  const email = removeInvisibleCharacters(input).trim().toLowerCase();
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    return { ok: false, code: 'email_invalid' };
  }
  return { ok: true, value: email };
}

export function parseSignInCode(input: string): ParseResult<string> {
  const digits = normalizeDigitSequence(input);
  if (digits.length !== SIGN_IN_CODE_LENGTH || !/^\d+$/.test(digits)) {
    return { ok: false, code: 'code_malformed' };
  }
  return { ok: true, value: digits };
}

/** Parses a euro amount into cents. `1.000` is refused: its separator is ambiguous. */
export function parseAmountCents(input: string): ParseResult<number> {
  const text = convertDigitsToAscii(removeInvisibleCharacters(input))
    .trim()
    .replace(/^(€|eur)|(€|eur|euros?)$/i, '')
    .trim();
  const match = /^(\d{1,6})(?:[.,](\d{0,2}))?$/.exec(text);
  if (!match) return { ok: false, code: 'amount_invalid' };
  const [, euros, cents = ''] = match;
  return { ok: true, value: Number(euros) * CENTS_PER_EURO + Number(cents.padEnd(2, '0')) };
}

/** A blank alias parses to null. */
export function parseAlias(input: string | null | undefined): ParseResult<string | null> {
  const alias = (input ?? '').trim();
  if (hasControlCharacters(alias)) return { ok: false, code: 'alias_characters' };
  const graphemeCount = alias.match(GRAPHEME)?.length ?? 0;
  if (graphemeCount > MAX_ALIAS_LENGTH) return { ok: false, code: 'alias_too_long' };
  const isBlank = removeInvisibleCharacters(alias).trim() === '';
  return { ok: true, value: isBlank ? null : alias };
}
