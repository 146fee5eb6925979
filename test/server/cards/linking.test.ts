import { expect, test } from 'vitest';
import { computeLuhnDigit, groupCardDigits } from '../../../domain/cardNumber';
import { createCardHolder, listTopUps } from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();

function createUnissuedNumber(index) {
  const payload = String(index).padStart(11, '0');
  return payload + computeLuhnDigit(payload);
}

test('links a card by its number as printed', async () => {
  const rider = await harness.signIn();
  const { number } = await harness.devConsole.issueCard({
    walletBalanceCents: -140,
    profileCode: 'youth',
  });
  await rider.linkCard(` ${groupCardDigits(number)} `, ' Work 🚌 ');
  expect((await rider.get('/cards')).body).toMatchObject([
    { number, alias: 'Work 🚌', walletBalanceCents: -140, profileCode: 'youth', role: 'holder' },
  ]);
});

test('validation previews a card and saves nothing', async () => {
  const rider = await harness.signIn();
  const { number } = await harness.devConsole.issueCard({ profileCode: 'senior' });
  const response = await rider.post('/cards/validate', { number });
  expect(response.body).toMatchObject({ profileCode: 'senior', status: 'active' });
  expect((await rider.get('/cards')).body).toEqual([]);
});

test.each(['/cards', '/cards/validate'])(
  'POST %s refuses a card that is already linked',
  async (path) => {
    const { rider, card } = await createCardHolder(harness);
    expect(await rider.post(path, { number: card.number })).toMatchObject({
      status: 409,
      body: { message: 'Card already linked' },
    });
  },
);

test('refuses a blocked card', async () => {
  const rider = await harness.signIn();
  const { number } = await harness.devConsole.issueCard({ status: 'blocked' });
  expect(await rider.post('/cards', { number })).toMatchObject({
    status: 422,
    body: { code: 'card_blocked' },
  });
});

test('refuses an unknown card', async () => {
  const rider = await harness.signIn();
  expect(await rider.post('/cards', { number: createUnissuedNumber(1) })).toMatchObject({
    status: 422,
    body: { code: 'card_unknown' },
  });
});

test('links an expired card', async () => {
  const { card } = await createCardHolder(harness, { status: 'expired' });
  expect(card.status).toBe('expired');
});

test('parallel requests link at most 20 cards', async () => {
  const rider = await harness.signIn();
  const cards = await Promise.all(Array.from({ length: 23 }, () => harness.devConsole.issueCard()));
  const responses = await Promise.all(cards.map(({ number }) => rider.post('/cards', { number })));
  expect(responses.filter(({ body }) => body.code === 'card_limit_reached')).toHaveLength(3);
  expect((await rider.get('/cards')).body).toHaveLength(20);
});

test('limits an account to 30 distinct numbers an hour', async () => {
  const rider = await harness.signIn();
  const statuses = [];
  for (let index = 0; index < 31; index++) {
    statuses.push(
      (await rider.post('/cards/validate', { number: createUnissuedNumber(index) })).status,
    );
  }
  expect(statuses).toEqual([...Array(30).fill(422), 429]);
});

test('a blank alias removes the alias', async () => {
  const { rider, card } = await createCardHolder(harness, { alias: 'Work' });
  expect((await rider.patch(`/cards/${card.id}`, { alias: '  ' })).body.alias).toBeNull();
});

test('unlinking keeps the receipts of the card', async () => {
  const { rider, card } = await createCardHolder(harness);
  const topUp = await rider.buyTopUp(card);
  await rider.delete(`/cards/${card.id}`);
  expect((await rider.get('/cards')).body).toEqual([]);
  expect(await listTopUps(rider, { cardId: card.id })).toMatchObject([{ id: topUp.id }]);
});

test('a paid order finishes after its card is unlinked', async () => {
  const { rider, card } = await createCardHolder(harness);
  const topUp = await rider.buyTopUp(card);
  await rider.delete(`/cards/${card.id}`);
  await harness.devConsole.advanceClock(61);
  await harness.devConsole.ride(card.number);
  await harness.devConsole.advanceClock(0);
  expect((await rider.getTopUp(topUp.id)).state).toBe('applied');
});
