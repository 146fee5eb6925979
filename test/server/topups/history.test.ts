import { beforeAll, expect, test } from 'vitest';
import { groupCardDigits } from '../../../domain/cardNumber';
import { listTopUps } from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();
let rider, walletTopUp, passTopUp, newestTopUp;

async function listIds(query) {
  return (await listTopUps(rider, query)).map((topUp) => topUp.id);
}

beforeAll(async () => {
  rider = await harness.signIn();
  walletTopUp = await rider.buyTopUp(await rider.linkNewCard({ alias: 'Lucía 100%' }), {
    amountCents: 2500,
  });
  const card = await rider.linkNewCard({ isPersonalised: true });
  passTopUp = await rider.buyTopUp(card, {
    kind: 'pass',
    passProductId: 'monthly-general',
    amountCents: 4000,
  });
  newestTopUp = await rider.buyTopUp(card);
});

test('pages newest first', async () => {
  expect(await listIds({ limit: 2 })).toEqual([newestTopUp.id, passTopUp.id]);
  expect(await listIds({ limit: 2, before: passTopUp.id })).toEqual([walletTopUp.id]);
});

test('filters by card', async () => {
  expect(await listIds({ cardId: walletTopUp.cardId })).toEqual([walletTopUp.id]);
});

test.each(['LUCIA', ' lucía ', '%', '25', '25,00 €'])(
  'a search for %j finds the top-up',
  async (q) => {
    expect(await listIds({ q })).toEqual([walletTopUp.id]);
  },
);

test('searches by card number as printed', async () => {
  expect(await listIds({ q: groupCardDigits(walletTopUp.cardNumber) })).toEqual([walletTopUp.id]);
});

test('searches by reference as typed', async () => {
  expect(await listIds({ q: passTopUp.reference.toLowerCase().replace('-', ' ') })).toEqual([
    passTopUp.id,
  ]);
});

test('searches by pass name', async () => {
  expect(await listIds({ q: passTopUp.passName.toUpperCase() })).toEqual([passTopUp.id]);
});
