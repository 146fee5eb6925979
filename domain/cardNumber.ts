import { normalizeDigitSequence } from './digits';
import type { ParseResult } from './errors';
import type { OperatorConfig } from './schemas/config';

export type CardNumberFormat = Pick<OperatorConfig, 'cardNumberLength' | 'checkDigit'>;

/** Returns the Luhn check digit for `payload`, the card number without its last digit. */
export function computeLuhnDigit(payload: string): string {
  let sum = 0;
  [...payload].reverse().forEach((character, index) => {
    const product = Number(character) * (index % 2 === 0 ? 2 : 1);
    sum += product > 9 ? product - 9 : product;
  });
  return String((10 - (sum % 10)) % 10);
}

export function parseCardNumber(input: string, format: CardNumberFormat): ParseResult<string> {
  const digits = normalizeDigitSequence(input);
  if (!/^\d*$/.test(digits)) return { ok: false, code: 'card_number_characters' };
  if (digits.length !== format.cardNumberLength) return { ok: false, code: 'card_number_length' };
  if (format.checkDigit === 'luhn' && computeLuhnDigit(digits.slice(0, -1)) !== digits.slice(-1)) {
    return { ok: false, code: 'card_number_check_digit' };
  }
  return { ok: true, value: digits };
}

/** Reads a bare card number, or one that follows the operator's `cardLinkPrefix`. */
export function parseCardQrCode(
  content: string,
  config: CardNumberFormat & Pick<OperatorConfig, 'cardLinkPrefix'>,
): ParseResult<string> {
  const text = content.trim();
  const prefix = config.cardLinkPrefix;
  // Case-insensitive, because the compact alphanumeric QR mode holds only upper case.
  const isOperatorLink = prefix !== null && text.toLowerCase().startsWith(prefix.toLowerCase());
  const candidate = isOperatorLink ? text.slice(prefix.length).replace(/[/?&#].*$/, '') : text;
  const result = parseCardNumber(candidate, config);
  return result.ok ? result : { ok: false, code: 'qr_not_a_card' };
}

export function groupCardDigits(number: string): string {
  return number.replace(/(.{4})(?=.)/g, '$1 ');
}

/** The no-break space keeps the mask and the digits on one line. */
export function maskCardNumber(number: string): string {
  return `••••\u00A0${number.slice(-4)}`;
}
