import { expect, test } from 'vitest';
import { createManualClock } from '../../support/manualClock';
import { createCardHolder, createSharedCard, getRelativeDate } from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

// 23:59 in Madrid, on the night on which summer time starts.
const harness = setUpBackend({ clock: createManualClock('2027-03-27T22:59:00Z') });
const PERSONALISED = { isPersonalised: true };
const MONTHLY_PASS = { kind: 'pass', passProductId: 'monthly-general', amountCents: 4000 };

async function getQuote(rider, card) {
  return (await rider.get(`/cards/${card.id}/pass-quote?passProductId=monthly-general`)).body;
}

async function getCurrentPassFields(remainingDays) {
  return {
    ...PERSONALISED,
    passProductId: 'monthly-general',
    passExpiry: await getRelativeDate(harness, remainingDays),
  };
}

test('a quote at 23:59 before a clock change covers 30 calendar days from that day', async () => {
  const { rider, card } = await createCardHolder(harness, PERSONALISED);
  expect(await getQuote(rider, card)).toEqual({
    startDate: '2027-03-27',
    endDate: '2027-04-25',
    priceCents: 4000,
    daysAtRisk: 0,
  });
});

test('a renewal starts the day after the current pass ends', async () => {
  const { rider, card } = await createCardHolder(harness, await getCurrentPassFields(5));
  expect((await getQuote(rider, card)).startDate).toBe(await getRelativeDate(harness, 6));
});

test('a pass that outlives the card is quoted with its days at risk, and sold', async () => {
  const { rider, card } = await createCardHolder(harness, {
    ...PERSONALISED,
    cardExpiry: await getRelativeDate(harness, 19),
  });
  expect((await getQuote(rider, card)).daysAtRisk).toBe(10);
  expect((await rider.buyTopUp(card, MONTHLY_PASS)).state).toBe('pending_card');
});

test('a child card is offered only products that list the child profile', async () => {
  const { rider, card } = await createCardHolder(harness, {
    ...PERSONALISED,
    profileCode: 'child',
  });
  const { body: products } = await rider.get(`/pass-products?cardId=${card.id}`);
  expect(products.map((product) => product.id)).toEqual(['monthly-child', 'annual-child-free']);
});

test.each([
  ['pass_requires_personalised_card', {}, {}],
  ['pass_profile_not_allowed', { ...PERSONALISED, profileCode: 'child' }, {}],
  ['pass_price_changed', PERSONALISED, { amountCents: 500 }],
  ['pass_unknown', PERSONALISED, { passProductId: 'missing' }],
])('a purchase is refused with %s', async (code, cardFields, requestFields) => {
  const { rider, card } = await createCardHolder(harness, cardFields);
  expect(await rider.startTopUp(card, { ...MONTHLY_PASS, ...requestFields })).toMatchObject({
    status: 422,
    body: { code },
  });
});

test('a pass that would start after the card expires is refused', async () => {
  const fields = await getCurrentPassFields(5);
  const { rider, card } = await createCardHolder(harness, {
    ...fields,
    cardExpiry: fields.passExpiry,
  });
  expect((await rider.startTopUp(card, MONTHLY_PASS)).body.code).toBe(
    'pass_starts_after_card_expiry',
  );
});

test('of two accounts that buy a renewal in parallel, one is refused', async () => {
  const { holder, card, other, otherCard } = await createSharedCard(
    harness,
    await getCurrentPassFields(5),
  );
  const responses = await Promise.all([
    holder.startTopUp(card, MONTHLY_PASS),
    other.startTopUp(otherCard, MONTHLY_PASS),
  ]);
  expect(responses.map(({ body }) => body.code).sort()).toEqual(['pass_already_queued', undefined]);
});

test('a loaded renewal is queued, and a second one is refused', async () => {
  const { rider, card } = await createCardHolder(harness, await getCurrentPassFields(5));
  const topUp = await rider.buyTopUp(card, MONTHLY_PASS);
  await harness.devConsole.advanceClock(61);
  await harness.devConsole.ride(card.number);
  expect((await rider.startTopUp(card, MONTHLY_PASS)).body.code).toBe('pass_already_queued');
  expect((await rider.getCard(card.id)).queuedPass).toMatchObject({
    startDate: topUp.passStartDate,
  });
});

test('a free pass skips payment', async () => {
  const { rider, card } = await createCardHolder(harness, {
    ...PERSONALISED,
    profileCode: 'child',
  });
  await harness.devConsole.setFaults({ payments: 'down' });
  const { body } = await rider.startTopUp(card, {
    kind: 'pass',
    passProductId: 'annual-child-free',
    amountCents: 0,
  });
  expect(body).toMatchObject({ state: 'pending_card', checkoutUrl: null, receiptNumber: null });
});
