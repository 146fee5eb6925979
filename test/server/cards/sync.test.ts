import { expect, test } from 'vitest';
import { storeSnapshots } from '../../../server/cards/cardRows';
import { createCardHolder } from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();

test('POST /cards/sync reads the card system', async () => {
  const { rider, card } = await createCardHolder(harness);
  await harness.devConsole.loadAtKiosk(card.number, 700);
  expect((await rider.post('/cards/sync')).body).toMatchObject([{ walletBalanceCents: 700 }]);
});

test('POST /cards/sync accepts an empty body that is declared as JSON', async () => {
  const { accessToken } = await harness.signIn();
  const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
  const response = await fetch(`${harness.apiUrl}/cards/sync`, { method: 'POST', headers });
  expect(response.status).toBe(200);
});

test('the event feed updates a stored card with no request from the app', async () => {
  const { rider, card } = await createCardHolder(harness, { walletBalanceCents: 500 });
  await harness.devConsole.advanceClock(0);
  await harness.devConsole.ride(card.number, 140);
  await harness.devConsole.advanceClock(0);
  expect((await rider.getCard(card.id)).walletBalanceCents).toBe(360);
});

test('a sync never shows an amount as both loaded and pending', async () => {
  const { rider, card } = await createCardHolder(harness);
  await rider.buyTopUp(card);
  await harness.devConsole.advanceClock(61);
  await harness.devConsole.ride(card.number, 0);
  expect((await rider.post('/cards/sync')).body).toMatchObject([
    { walletBalanceCents: 1000, pendingTopUps: [] },
  ]);
});

test('with the card system down, a sync returns the stored card with its true age', async () => {
  const { rider, card } = await createCardHolder(harness, { walletBalanceCents: 300 });
  await harness.devConsole.setFaults({ cardSystem: 'down' });
  await harness.devConsole.advanceClock(30);
  const response = await rider.post('/cards/sync');
  expect(response.body).toMatchObject([
    { walletBalanceCents: 300, lastSyncedAt: card.lastSyncedAt },
  ]);
  expect(response.headers.get('card-system')).toBe('unavailable');
});

test('an older snapshot does not replace a newer one', async () => {
  const { rider, card } = await createCardHolder(harness);
  const [olderSnapshot] = await harness.context.cardSystem.getCards([card.number]);
  await harness.devConsole.loadAtKiosk(card.number, 700);
  await rider.post('/cards/sync');
  await storeSnapshots(harness.db, [olderSnapshot], new Date());
  expect((await rider.getCard(card.id)).walletBalanceCents).toBe(700);
});
