import { addCalendarDays } from '../../domain/calendarDate';
import { getOperatorDate } from '../../server/operator/operatorDate';
import { getSuccessBody } from './apiClient';
import type { Rider } from './rider';
import type { TestBackend } from './testBackend';

export const DAY_MINUTES = 24 * 60;

/** Signs in a new rider who holds one new card. */
export async function createCardHolder(harness: TestBackend, cardFields = {}) {
  const rider = await harness.signIn();
  return { rider, card: await rider.linkNewCard(cardFields) };
}

/** Signs in two riders who link the same new card. The first is its holder. */
export async function createSharedCard(harness: TestBackend, cardFields = {}) {
  const { rider: holder, card } = await createCardHolder(harness, cardFields);
  const other = await harness.signIn();
  return { holder, card, other, otherCard: await other.linkCard(card.number) };
}

/** Sends an enabled rule with a €5 threshold and a €10 top-up, unless `fields` says otherwise. */
export function putAutoRecharge(rider: Rider, card: { id: string }, fields: object) {
  const rule = { enabled: true, thresholdCents: 500, topUpCents: 1000, ...fields };
  return rider.put(`/cards/${card.id}/auto-recharge`, rule);
}

/** Saves a payment method and a rule that uses it, and returns the rule. */
export async function enableAutoRecharge(rider: Rider, card: { id: string }, fields = {}) {
  const method = await rider.savePaymentMethod();
  return getSuccessBody(putAutoRecharge(rider, card, { paymentMethodId: method.id, ...fields }));
}

export async function listNoticesOfKind(rider: Rider, kind: string) {
  const notices = await getSuccessBody(rider.get('/notices'));
  return notices.filter((notice: { kind: string }) => notice.kind === kind);
}

export function listTopUps(rider: Rider, query = {}) {
  return getSuccessBody(rider.get(`/topups?${new URLSearchParams(query)}`));
}

/** Returns the operator's date `dayCount` days from the backend's current time. */
export async function getRelativeDate(harness: TestBackend, dayCount: number) {
  return addCalendarDays(await getOperatorDate(harness.context), dayCount);
}
