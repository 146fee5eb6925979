import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseAlias, parseAmountCents, parseEmail, parseSignInCode } from '../../domain/input';

describe('parseEmail', () => {
  test.each(['ana@example.com', '  Ana@Example.COM\n', '\u200Bana@example.com'])(
    'normalizes %j',
    (input) => {
      expect(parseEmail(input)).toEqual({ ok: true, value: 'ana@example.com' });
    },
  );

  test.each([
    '',
    'ana',
    'ana@example',
    'a b@example.com',
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('refuses %j', (input) => {
    expect(parseEmail(input)).toEqual({ ok: false, code: 'email_invalid' });
  });
});

describe('parseSignInCode', () => {
  test.each(['012345', '012 345', ' 012-345\n', '０１２３４５', '٠١٢٣٤٥'])(
    'normalizes %j',
    (input) => {
      expect(parseSignInCode(input)).toEqual({ ok: true, value: '012345' });
    },
  );

  test.each(['12345', '1234567', '12345a'])('refuses %j', (input) => {
    expect(parseSignInCode(input)).toEqual({ ok: false, code: 'code_malformed' });
  });
});

describe('parseAmountCents', () => {
  test.each(['10', '10,00', '10.00', '10,0', '10 €', '€10', '10\u00A0€', ' 10 EUR ', '١٠'])(
    'reads %j as 1000 cents',
    (input) => {
      expect(parseAmountCents(input)).toEqual({ ok: true, value: 1000 });
    },
  );

  test.each(['10,50', '10.5'])('keeps the cents of %j', (input) => {
    expect(parseAmountCents(input)).toEqual({ ok: true, value: 1050 });
  });

  test.each(['', 'ten', '-10', '1e2', '1.000', '1 0', '10,5,0'])('refuses %j', (input) => {
    expect(parseAmountCents(input)).toEqual({ ok: false, code: 'amount_invalid' });
  });
});

describe('parseAlias', () => {
  test('trims', () => {
    expect(parseAlias('  Lucía 🚌 ')).toEqual({ ok: true, value: 'Lucía 🚌' });
  });

  test.each([undefined, null, '', '   ', '\u200B'])('reads %j as no alias', (input) => {
    expect(parseAlias(input)).toEqual({ ok: true, value: null });
  });

  test.each(['a', '卡', 'e\u0301', '🚌', '👍🏽', '🇪🇸', '👨‍👩‍👧‍👦'])(
    'counts %s as one character',
    (character) => {
      expect(parseAlias(character.repeat(40)).ok).toBe(true);
      expect(parseAlias(character.repeat(41))).toEqual({ ok: false, code: 'alias_too_long' });
    },
  );

  test.each(['a\u0000b', 'a\nb', 'a\u202Eb', 'a\uD83Db'])('refuses %j', (input) => {
    expect(parseAlias(input)).toEqual({ ok: false, code: 'alias_characters' });
  });

  test('is idempotent', () => {
    const property = fc.property(fc.string({ unit: 'grapheme', maxLength: 20 }), (input) => {
      const result = parseAlias(input);
      fc.pre(result.ok);
      expect(parseAlias(result.value)).toEqual(result);
    });
    fc.assert(property, { seed: 1 });
  });
});
