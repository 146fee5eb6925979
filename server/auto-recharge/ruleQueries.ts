import type { Database } from '../db/database';
import type { ChargeRuleRow } from '../db/tables/cards';

export function listRules(db: Database, cardNumber: string): Promise<ChargeRuleRow[]> {
  return db
    .selectFrom('chargeRules')
    .selectAll()
    .where('cardNumber', '=', cardNumber)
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
