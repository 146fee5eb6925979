import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { groupCardDigits } from '../../../domain/cardNumber';
import { getSuccessBody } from '../../support/apiClient';
import { createManualClock } from '../../support/manualClock';
import { readPdfText } from '../../support/readPdfText';
import type { Rider } from '../../support/rider';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend({ clock: createManualClock('2027-03-09T23:30:00Z') });
let rider: Rider;

beforeAll(async () => {
  rider = await harness.signIn();
});

async function readReceipt(topUp: { id: string }, client = rider) {
  return readPdfText(await getSuccessBody(client.get(`/topups/${topUp.id}/receipt`)));
}

async function buyForNewCard(alias?: string) {
  return rider.buyTopUp(await rider.linkNewCard({ alias }));
}

describe('a receipt', () => {
  test('is a PDF named after the reference', async () => {
    const topUp = await buyForNewCard();

    const { headers } = await rider.get(topUp.receiptUrl!);

    expect(headers.get('content-type')).toBe('application/pdf');
    expect(headers.get('content-disposition')).toContain(`saldika-receipt-${topUp.reference}.pdf`);
  });

  test('states the number, the issuer, the service, the tax and the total', async () => {
    const topUp = await buyForNewCard();

    const text = await readReceipt(topUp);

    expect(text).toContain('PAYMENT RECEIPT');
    expect(text).toContain(`Receipt no. ${topUp.receiptNumber}`);
    expect(text).toContain('Regional Transit Tax ID: Q0000000J');
    expect(text).toContain('Wallet top-up €9.09 10% €0.91 €10.00 Total paid €10.00');
  });

  test("is dated in the operator's time zone", async () => {
    expect(await readReceipt(await buyForNewCard())).toContain('Date: 10 Mar 2027');
  });

  test("is written in the rider's language", async () => {
    const spanishRider = await harness.signIn(undefined, { language: 'es' });
    const topUp = await spanishRider.buyTopUp(await spanishRider.linkNewCard());

    const text = await readReceipt(topUp, spanishRider);

    expect(text).toContain('RECIBO DE PAGO');
    expect(text).toContain('Recarga de monedero 9,09 € 10 % 0,91 € 10,00 €');
  });

  test('keeps the issuer and the tax rate of the capture after the settings change', async () => {
    const topUp = await buyForNewCard();
    const originalText = await readReceipt(topUp);
    const { settings } = harness.context;
    const { receiptIssuer } = settings;
    onTestFinished(() => void Object.assign(settings, { receiptIssuer }));

    settings.receiptIssuer = { ...receiptIssuer, name: 'New Issuer', taxRateBasisPoints: 2100 };

    expect(await readReceipt(topUp)).toBe(originalText);
  });

  test('names a pass and its period', async () => {
    const card = await rider.linkNewCard({ isPersonalised: true });
    const topUp = await rider.buyTopUp(card, {
      kind: 'pass',
      passProductId: 'weekly-general',
      amountCents: 1400,
    });

    const text = await readReceipt(topUp);

    expect(text).toContain('Weekly pass');
    expect(text).toContain('Valid: 10 Mar 2027 – 16 Mar 2027');
  });

  test('remains after its card is unlinked', async () => {
    const topUp = await buyForNewCard();
    await getSuccessBody(rider.delete(`/cards/${topUp.cardId}`));

    expect(await readReceipt(topUp)).toContain(groupCardDigits(topUp.cardNumber));
  });

  test('is not found for another account that has linked the card', async () => {
    const topUp = await buyForNewCard();
    const otherRider = await harness.signIn();
    await otherRider.linkCard(topUp.cardNumber);

    expect((await otherRider.get(topUp.receiptUrl!)).status).toBe(404);
  });
});

describe('the alias on a receipt', () => {
  test.each([
    ['Lucía 🚌👨‍👩‍👧', 'Card name: Lucía Method'],
    ['Łódź', 'Card name: Łódź Method'],
    ['Jose\u0301', 'Card name: José Method'],
    [') Tj <b> \\', 'Card name: ) Tj <b> \\ Method'],
    ['🚌', 'Method'],
    ['بطاقة 公交卡', 'Method'],
  ])('%s prints no missing glyph', async (alias, expectedText) => {
    const topUp = await buyForNewCard(alias);

    expect(await readReceipt(topUp)).toContain(
      `${groupCardDigits(topUp.cardNumber)} ${expectedText}`,
    );
  });
});

describe('the state on a receipt', () => {
  beforeAll(async () => {
    rider = await harness.signIn();
  });

  test('an unpaid top-up has no receipt number and nothing paid', async () => {
    const text = await readReceipt(
      await getSuccessBody(rider.startTopUp(await rider.linkNewCard())),
    );

    expect(text).toMatch(/AWAITING PAYMENT.*Total paid €0.00/);
    expect(text).not.toContain('Receipt no.');
  });

  test('a declined top-up says that nothing was charged', async () => {
    const topUp = await getSuccessBody(rider.startTopUp(await rider.linkNewCard()));
    await harness.devConsole.completeCheckout(topUp.checkoutUrl, 'decline');
    await harness.devConsole.advanceClock(0);

    expect(await readReceipt(topUp)).toMatch(/FAILED.*nothing was charged/);
  });

  test('a top-up that waits for a bus is pending on the card', async () => {
    expect(await readReceipt(await buyForNewCard())).toContain('PENDING ON CARD');
  });

  test('a refund is subtracted from the total', async () => {
    const topUp = await buyForNewCard();
    await rider.post(`/topups/${topUp.id}/cancel`);

    expect(await readReceipt(topUp)).toMatch(
      /REFUNDED.*Charged €10.00 Refund -€10.00 Total paid €0.00/,
    );
  });

  test('a pending refund is not yet subtracted', async () => {
    const topUp = await buyForNewCard();
    await harness.devConsole.setRefundOutcome('pending');
    await rider.post(`/topups/${topUp.id}/cancel`);

    expect(await readReceipt(topUp)).toMatch(/REFUND ON ITS WAY.*Total paid €10.00/);
  });

  test('an applied top-up has the time of its load', async () => {
    const topUp = await buyForNewCard();
    await harness.devConsole.advanceClock(60);
    await harness.devConsole.ride(topUp.cardNumber);
    await harness.devConsole.advanceClock(0);

    expect(await readReceipt(topUp)).toMatch(/APPLIED.*Loaded on: 10 Mar 2027, 01:30/);
  });
});
