import type { Database } from '../db/database';
import { matchAny } from '../db/expressions';
import type { ChargeRuleRow } from '../db/tables/cards';

export function listRules(db: Database, ...cardNumbers: string[]): Promise<ChargeRuleRow[]> {
  return db
    .selectFrom('chargeRules')
    .selectAll()
    .where('cardNumber', '=', matchAny(cardNumbers))
    .orderBy('kind')
    .execute();
}

/** Whether staff have stopped all automatic charges. */
export async function isAutoChargeSuspended(db: Database): Promise<boolean> {
  const state = await db
    .selectFrom('systemState')
    .select('isAutoChargeSuspended')
    .executeTakeFirstOrThrow();
  return state.isAutoChargeSuspended;
}
