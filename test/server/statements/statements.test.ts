import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, test } from 'vitest';
import { groupCardDigits } from '../../../domain/cardNumber';
import type { Card } from '../../../domain/schemas/cards';
import { getSuccessBody } from '../../support/apiClient';
import { createManualClock } from '../../support/manualClock';
import { readPdfText } from '../../support/readPdfText';
import type { Rider } from '../../support/rider';
import { setUpBackend } from '../../support/setUpBackend';

const MARCH = 'from=2027-03-01&to=2027-03-31';
const APRIL = 'from=2027-04-01&to=2027-04-30';
const YEAR = 'from=2027-01-01&to=2027-12-31';

// 23:59 on 31 March in Madrid.
const harness = setUpBackend({ clock: createManualClock('2027-03-31T21:59:00Z') });
let rider: Rider;
let secondCard: Card;

beforeAll(async () => {
  rider = await harness.signIn();
  const firstCard = await rider.linkNewCard({
    number: '000047520572',
    alias: 'Lucía, "la peque" 🚌',
  });
  secondCard = await rider.linkNewCard();
  await rider.buyTopUp(firstCard, { amountCents: 1000 });
  const cancelledTopUp = await rider.buyTopUp(firstCard, { amountCents: 500 });
  await harness.devConsole.advanceClock(1);
  await getSuccessBody(rider.post(`/topups/${cancelledTopUp.id}/cancel`));
  await harness.devConsole.advanceClock(1);
  await rider.buyTopUp(secondCard, { amountCents: 2000 });
  await getSuccessBody(rider.startTopUp(secondCard, { amountCents: 3000 }));
  const otherRider = await harness.signIn();
  await otherRider.buyTopUp(await otherRider.linkCard(firstCard.number), { amountCents: 4000 });
});

async function fetchCsvRows(query: string, client = rider, delimiter = ',') {
  const csv = await getSuccessBody(client.get(`/statements?format=csv&${query}`));
  return parse<Record<string, string>>(csv, { bom: true, columns: true, delimiter });
}

async function fetchAmounts(query: string) {
  return (await fetchCsvRows(query)).map((row) => row['Amount (EUR)']);
}

async function fetchPdfText(query: string, client = rider) {
  return readPdfText(await getSuccessBody(client.get(`/statements?format=pdf&${query}`)));
}

describe('a statement', () => {
  test("has a row for each of the account's captures and refunds, oldest first", async () => {
    expect(await fetchCsvRows(YEAR)).toMatchObject([
      { Date: '2027-03-31', Type: 'Payment', 'Amount (EUR)': '10.00' },
      { Date: '2027-03-31', Type: 'Payment', 'Amount (EUR)': '5.00' },
      { Date: '2027-04-01', Type: 'Refund', 'Amount (EUR)': '-5.00' },
      { Date: '2027-04-01', Type: 'Payment', 'Amount (EUR)': '20.00' },
    ]);
  });

  test("splits periods at midnight in the operator's time zone", async () => {
    expect(await fetchAmounts(MARCH)).toEqual(['10.00', '5.00']);
    expect(await fetchAmounts(APRIL)).toEqual(['-5.00', '20.00']);
  });

  test("has a total equal to the gateway's books for the period", async () => {
    const books = await harness.backend.payments.controls.listBooks();
    const expectedCents = books
      .filter(({ customerId }) => customerId === rider.user.id)
      .reduce((sum, { capturedCents, refundedCents }) => sum + capturedCents - refundedCents, 0);

    const csvCents = (await fetchAmounts(YEAR)).reduce(
      (sum, euros) => sum + Number(euros) * 100,
      0,
    );

    expect(csvCents).toBe(expectedCents);
    expect(await fetchPdfText(YEAR)).toContain(`Net total €${(expectedCents / 100).toFixed(2)}`);
  });

  test('can be limited to one card', async () => {
    expect(await fetchAmounts(`${YEAR}&cardId=${secondCard.id}`)).toEqual(['20.00']);
  });

  test("is not found for another account's card", async () => {
    const otherRider = await harness.signIn();

    expect((await otherRider.get(`/statements?${YEAR}&cardId=${secondCard.id}`)).status).toBe(404);
  });

  test('accepts the widest period', async () => {
    const period = 'from=0000-01-01&to=9999-12-31';

    expect(await fetchPdfText(period)).toContain('Net total €30.00');
  });

  test.each([
    ['from=2027-04-02&to=2027-04-01', 'period_invalid'],
    ['from=2027-02-30&to=2027-04-01', 'invalid_request'],
    ['from=2027-04-01', 'invalid_request'],
    [`${YEAR}&format=xlsx`, 'invalid_request'],
  ])('refuses %s with %s', async (query, expectedCode) => {
    expect((await rider.get(`/statements?${query}`)).body.code).toBe(expectedCode);
  });
});

describe('a PDF statement', () => {
  test('totals the payments and the refunds', async () => {
    expect(await fetchPdfText(YEAR)).toContain('Payments €35.00 Refunds -€5.00 Net total €30.00');
  });

  test('names each card by its number', async () => {
    const expectedRow = `1 Apr 2027 Payment Wallet top-up ${groupCardDigits(secondCard.number)}`;

    expect(await fetchPdfText(APRIL)).toContain(expectedRow);
  });

  test("says in the rider's language that a period is empty", async () => {
    const spanishRider = await harness.signIn(undefined, { language: 'es' });

    expect(await fetchPdfText(YEAR, spanishRider)).toMatch(/No hubo pagos.*Total neto 0,00 €/);
  });
});

describe('a CSV statement', () => {
  test('starts with a UTF-8 byte order mark', async () => {
    const { body } = await rider.get(`/statements?format=csv&${YEAR}`);

    expect(body.subarray(0, 3).toString('hex')).toBe('efbbbf');
  });

  test('keeps the leading zeros of a card number, and any character of an alias', async () => {
    const [row] = await fetchCsvRows(MARCH);

    expect(row).toMatchObject({ Card: '0000 4752 0572', 'Card name': 'Lucía, "la peque" 🚌' });
  });

  test('uses semicolons and decimal commas in Spanish', async () => {
    const spanishRider = await harness.signIn(undefined, { language: 'es' });
    const topUp = await spanishRider.buyTopUp(await spanishRider.linkNewCard());
    await spanishRider.post(`/topups/${topUp.id}/cancel`);

    expect(await fetchCsvRows(YEAR, spanishRider, ';')).toMatchObject([
      { Tipo: 'Pago', 'Importe (EUR)': '10,00' },
      { Tipo: 'Reembolso', 'Importe (EUR)': '-10,00' },
    ]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps the alias %s as text', async (alias) => {
    const newRider = await harness.signIn();
    await newRider.buyTopUp(await newRider.linkNewCard({ alias }));

    expect(await fetchCsvRows(YEAR, newRider)).toMatchObject([{ 'Card name': `'${alias}` }]);
  });
});
