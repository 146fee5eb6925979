import type { z } from 'zod';
import { cardFactsSchema } from '../../domain/schemas/cards';
import { getPassEndDate } from './calendar';
import { findProduct, getToday, type StandInContext } from './context';
import type { CardRecord } from './records';

export const cardFieldsSchema = cardFactsSchema.partial();

export type CardFields = z.infer<typeof cardFieldsSchema>;

function getImpliedPassFields(context: StandInContext, passProductId: string | null): CardFields {
  const product = findProduct(context, passProductId);
  return {
    passName: product?.name ?? passProductId,
    passExpiry: product && getPassEndDate(product, getToday(context)),
  };
}

/** Sets `fields`, and the fields that they imply. The number of a card never changes. */
export function assignCardFields(
  context: StandInContext,
  { snapshot, chip }: CardRecord,
  fields: CardFields,
): void {
  const { number, walletBalanceCents: previousBalanceCents } = snapshot;
  if (fields.model === 'personalised') snapshot.isPersonalised = true;
  if (fields.isPersonalised && snapshot.model === 'standard') snapshot.model = 'personalised';
  if (fields.passProductId !== undefined) {
    Object.assign(snapshot, getImpliedPassFields(context, fields.passProductId));
  }
  const definedEntries = Object.entries(fields).filter(([, value]) => value !== undefined);
  Object.assign(snapshot, Object.fromEntries(definedEntries), { number });
  // A difference, because the chip may hold a load that is still in doubt.
  chip.balanceCents += snapshot.walletBalanceCents - previousBalanceCents;
}
