import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { computeLuhnDigit, parseCardNumber, parseCardQrCode } from '../../domain/cardNumber';

const CONFIG = {
  cardNumberLength: 12,
  checkDigit: 'luhn',
  cardLinkPrefix: 'https://cards.example.com/c/',
} as const;
const NUMBER = '079927398713';

describe('parseCardNumber', () => {
  test.each([
    NUMBER,
    '0799 2739 8713',
    '0799-2739-8713',
    '0799.2739.8713',
    '0799\u20132739\u00A08713\r\n',
    '\u202A0799\u200B27398713\u202C',
    '０７９９２７３９８７１３',
    '٠٧٩٩٢٧٣٩٨٧١٣',
  ])('normalizes %j and keeps the leading zero', (input) => {
    expect(parseCardNumber(input, CONFIG)).toEqual({ ok: true, value: NUMBER });
  });

  test.each([
    ['79927398713', 'card_number_length'],
    ['O79927398713', 'card_number_characters'],
    ['079927398714', 'card_number_check_digit'],
  ])('refuses %s with %s', (input, code) => {
    expect(parseCardNumber(input, CONFIG)).toEqual({ ok: false, code });
  });

  test('follows the length and check digit of the configuration', () => {
    expect(parseCardNumber('12345678', { cardNumberLength: 8, checkDigit: 'none' }).ok).toBe(true);
  });

  test('detects every single wrong digit', () => {
    const property = fc.property(
      fc.stringMatching(/^\d{11}$/),
      fc.nat(11),
      fc.integer({ min: 1, max: 9 }),
      (payload, index, offset) => {
        const digits = [...payload, computeLuhnDigit(payload)];
        digits[index] = String((Number(digits[index]) + offset) % 10);
        expect(parseCardNumber(digits.join(''), CONFIG).ok).toBe(false);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('parseCardQrCode', () => {
  test.each([
    NUMBER,
    `https://cards.example.com/c/${NUMBER}`,
    `HTTPS://CARDS.EXAMPLE.COM/C/${NUMBER}/`,
    `https://cards.example.com/c/${NUMBER}?lang=es`,
  ])('reads %s', (content) => {
    expect(parseCardQrCode(content, CONFIG)).toEqual({ ok: true, value: NUMBER });
  });

  test.each([`https://other.example.com/c/${NUMBER}`, 'WIFI:S:cafe;;', '079927398714'])(
    'refuses %s',
    (content) => {
      expect(parseCardQrCode(content, CONFIG)).toEqual({ ok: false, code: 'qr_not_a_card' });
    },
  );
});
