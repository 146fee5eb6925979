import { sql, type RawBuilder } from 'kysely';
import { normalizeDigitSequence } from '../../domain/digits';
import { parseAmountCents } from '../../domain/input';

/** Shorter digit sequences are amounts or receipt numbers, and would match most card numbers. */
const MIN_IDENTIFIER_LENGTH = 4;

/** Undoes what people do to a reference: lower case, spaces, and O, I or L for 0 and 1. */
export function normalizeReference(input: string): string {
  return normalizeDigitSequence(input).toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
}

/** Removes case and accents, so that "lucia" finds "Lucía". */
function foldText(text: RawBuilder<unknown>): RawBuilder<string> {
  return sql`lower(regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f]', '', 'g'))`;
}

/** A condition on the top-ups of `userId`. It uses `strpos`, in which no character is special. */
export function matchSearchText(userId: string, searchText: string): RawBuilder<boolean> {
  const foldedText = foldText(sql`${searchText}::text`);
  const normalized = normalizeReference(searchText);
  const identifier = normalized.length >= MIN_IDENTIFIER_LENGTH ? normalized : null;
  const amount = parseAmountCents(searchText);
  const receiptNumber = /^#?(\d{1,15})$/.exec(searchText)?.[1] ?? null;
  return sql`(
    top_ups.amount_cents = ${amount.ok ? amount.value : null}
    OR top_ups.receipt_number = ${receiptNumber}
    OR strpos(top_ups.card_number, ${identifier}) > 0
    OR strpos(replace(top_ups.reference, '-', ''), ${identifier}) > 0
    OR strpos(${foldText(sql`top_ups.pass_name`)}, (SELECT ${foldedText})) > 0
    OR top_ups.link_id IN (
      SELECT id FROM card_links
      WHERE user_id = ${userId} AND strpos(${foldText(sql`alias`)}, ${foldedText}) > 0
    )
  )`;
}
