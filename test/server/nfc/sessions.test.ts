import { describe, expect, test, vi } from 'vitest';
import {
  createSessionRequest,
  relayUntilCommit,
  startNfcSession,
  submitNfcStep,
  tapCard,
  transmitCommands,
} from '../../support/nfcRelay';
import { setUpBackend } from '../../support/setUpBackend';
import { AMOUNT_CENTS, createScenario, INITIAL_CENTS } from './nfcScenario';

const harness = setUpBackend();

function createTransceive(cardNumber: string) {
  return (command: string) => harness.devConsole.transmitApdu(cardNumber, command);
}

describe('loads', () => {
  test('the new balance shows at once, with nothing pending', async () => {
    const { rider, card, loadCard } = await createScenario(harness);
    expect(await loadCard()).toEqual({ outcome: 'applied', cardNumber: card.number });
    expect(await rider.getCard(card.id)).toMatchObject({
      walletBalanceCents: INITIAL_CENTS + AMOUNT_CENTS,
      pendingTopUps: [],
    });
  });

  test('a pass shows at once, and leaves the balance unchanged', async () => {
    const { rider, card, topUp, loadCard } = await createScenario(harness, {
      cardFields: { isPersonalised: true },
      request: { kind: 'pass', passProductId: 'weekly-general', amountCents: 1400 },
    });
    await loadCard();
    expect(await rider.getCard(card.id)).toMatchObject({
      passProductId: 'weekly-general',
      passExpiry: (await rider.getTopUp(topUp.id)).passEndDate,
      walletBalanceCents: INITIAL_CENTS,
    });
  });

  test('a different card gets no write command', async () => {
    const { rider, topUp } = await createScenario(harness);
    const otherCard = await rider.linkNewCard();
    const transceive = vi.fn(createTransceive(otherCard.number));
    expect((await tapCard(rider, transceive, topUp.id)).outcome).toBe('wrong_card');
    expect(transceive).toHaveBeenCalledTimes(2);
  });

  test('a card swapped in after authentication rejects the write', async () => {
    const { rider, topUp, transceive } = await createScenario(harness);
    const otherCard = await rider.linkNewCard();
    await tapCard(rider, createTransceive(otherCard.number));
    const { commands } = await relayUntilCommit(rider, transceive, topUp.id);
    await transmitCommands(createTransceive(otherCard.number), commands);
    const books = await harness.backend.cardSystem.controls.getOrderBooks(topUp.id);
    expect(books).toMatchObject({ status: 'in_doubt', loadCount: 0 });
  });

  test('a repeated last step replays its answer and loads nothing more', async () => {
    const { rider, topUp, transceive, expectLoadedOnce } = await createScenario(harness);
    const { id, seq, commands } = await relayUntilCommit(rider, transceive, topUp.id);
    const step = { seq, responses: await transmitCommands(transceive, commands) };
    const firstReply = await submitNfcStep(rider, id, step);
    expect(await submitNfcStep(rider, id, step)).toEqual(firstReply);
    await expectLoadedOnce();
  });
});

describe('an older snapshot after an NFC load', () => {
  async function syncOlderSnapshot() {
    const scenario = await createScenario(harness);
    const { rider, card } = scenario;
    const method = await rider.savePaymentMethod();
    const olderSnapshots = await harness.context.cardSystem.getCards([card.number]);
    await scenario.loadCard();
    const rule = await rider.put(`/cards/${card.id}/auto-recharge`, {
      enabled: true,
      thresholdCents: INITIAL_CENTS + 100,
      topUpCents: 1000,
      paymentMethodId: method.id,
    });
    expect(rule.body.status).toBe('active');

    using getCards = vi.spyOn(harness.context.cardSystem, 'getCards');
    getCards.mockResolvedValue(olderSnapshots);
    await rider.post('/cards/sync');
    expect(getCards).toHaveBeenCalled();
    return scenario;
  }

  test('does not lower the balance', async () => {
    const { rider, card } = await syncOlderSnapshot();
    expect((await rider.getCard(card.id)).walletBalanceCents).toBe(INITIAL_CENTS + AMOUNT_CENTS);
  });

  test('does not fire auto-recharge', async () => {
    const { rider } = await syncOlderSnapshot();
    expect((await rider.get('/topups')).body).toMatchObject([{ channel: 'nfc' }]);
  });
});

describe('reads', () => {
  async function linkByTwoAccounts() {
    const [first, second] = [await harness.signIn(), await harness.signIn()];
    const firstCard = await first.linkNewCard();
    const secondCard = await second.linkCard(firstCard.number);
    const getRoles = async () => ({
      first: (await first.getCard(firstCard.id)).role,
      second: (await second.getCard(secondCard.id)).role,
    });
    return { first, second, getRoles, transceive: createTransceive(secondCard.number) };
  }

  test('a verified read takes over from a holder who only typed the number', async () => {
    const { second, transceive, getRoles } = await linkByTwoAccounts();
    await tapCard(second, transceive);
    expect(await getRoles()).toEqual({ first: 'linked', second: 'holder' });
  });

  test('a holder who has made a verified read keeps the role', async () => {
    const { first, second, transceive, getRoles } = await linkByTwoAccounts();
    await tapCard(first, transceive);
    await tapCard(second, transceive);
    expect(await getRoles()).toEqual({ first: 'holder', second: 'approved' });
  });

  test('responses recorded in another session change no role', async () => {
    const { second, transceive, getRoles } = await linkByTwoAccounts();
    const responses = await transmitCommands(transceive, (await startNfcSession(second)).commands);
    const { id, seq } = await startNfcSession(second);
    await submitNfcStep(second, id, { seq, responses });
    expect(await getRoles()).toEqual({ first: 'holder', second: 'linked' });
  });

  test('a card without the transit application is the wrong card', async () => {
    const result = await tapCard(await harness.signIn(), async () => '6a82');
    expect(result).toEqual({ outcome: 'wrong_card', cardNumber: null });
  });
});

describe('preconditions', () => {
  test('a phone that is not approved starts no session', async () => {
    const rider = await harness.signIn();
    const { body } = await rider.post('/nfc/sessions', { purpose: 'read', phoneModel: 'other' });
    expect(body.code).toBe('phone_not_approved');
  });

  test('a phone starts a session once the operator has approved it', async () => {
    const approvedPhoneModels = ['dev-phone', 'Pixel 9'];
    await harness.backend.cardSystem.controls.updateConfig({ approvedPhoneModels });
    await harness.devConsole.advanceClock(1);
    const rider = await harness.signIn();
    const { body } = await rider.post('/nfc/sessions', { purpose: 'read', phoneModel: 'Pixel 9' });
    expect(body).toHaveProperty('commands');
  });

  test('an unpaid top-up starts no session', async () => {
    const rider = await harness.signIn();
    const topUp = (await rider.startTopUp(await rider.linkNewCard(), { channel: 'nfc' })).body;
    const { body } = await rider.post('/nfc/sessions', createSessionRequest(topUp.id));
    expect(body.code).toBe('top_up_not_loadable');
  });

  test('a top-up of a card that is not physical starts no session', async () => {
    const { rider, topUp } = await createScenario(harness, {
      cardFields: { isPhysical: false },
      request: { channel: 'online' },
    });
    const { body } = await rider.post('/nfc/sessions', createSessionRequest(topUp.id));
    expect(body.code).toBe('card_not_physical');
  });

  test('a step that skips a number is refused', async () => {
    const rider = await harness.signIn();
    const { id, seq } = await startNfcSession(rider);
    const { body } = await rider.post(`/nfc/sessions/${id}/steps`, { seq: seq + 1, responses: [] });
    expect(body.code).toBe('nfc_step_out_of_order');
  });

  test('a step of an expired session is refused', async () => {
    const rider = await harness.signIn();
    const { id, seq } = await startNfcSession(rider);
    await harness.devConsole.advanceClock(6);
    const { body } = await rider.post(`/nfc/sessions/${id}/steps`, { seq, responses: [] });
    expect(body.code).toBe('nfc_session_expired');
  });
});
