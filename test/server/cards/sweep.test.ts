import { expect, test } from 'vitest';
import { syncCards } from '../../../server/cards/syncCards';
import { listNoticesOfKind, putAutoRecharge } from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();

/** Links 11 cards with auto-recharge and an alert. Only the last is below both amounts. */
async function createFamily() {
  const rider = await harness.signIn();
  const paymentMethodId = (await rider.savePaymentMethod()).id;
  const cards = [];
  for (const walletBalanceCents of [...Array(10).fill(2000), 100]) {
    const card = await rider.linkNewCard({ walletBalanceCents });
    await putAutoRecharge(rider, card, { paymentMethodId });
    await rider.patch(`/cards/${card.id}`, { lowBalanceAlertCents: 300 });
    cards.push(card);
  }
  return { rider, cards, lowCard: cards.at(-1) };
}

test('a sync that spans transactions acts on each card by its own balance', async () => {
  const families = await Promise.all([createFamily(), createFamily()]);
  const cardNumbers = families.flatMap(({ cards }) => cards.map((card) => card.number));

  expect(await syncCards(harness.context, cardNumbers)).toMatchObject(
    families.map(({ rider, lowCard }) => ({ userId: rider.user.id, cardNumber: lowCard.number })),
  );
  for (const { rider, lowCard } of families) {
    expect(await listNoticesOfKind(rider, 'low_balance')).toMatchObject([{ cardId: lowCard.id }]);
  }
});
