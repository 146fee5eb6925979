import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { NfcCommands, NfcStepRequest } from '../../domain/schemas/nfc';
import { addDuration, SECOND_MS } from '../../server/time';
import { relayUntilEnd, transmitCommands, type Transceive } from '../support/nfcRelay';
import { getCard, listLoadedOrderIds, placeOrder, type ConformanceTarget } from './target';

/** These tests know no command format. Those that need the card are skipped without `reader`. */
export function registerNfcTests(getTarget: () => ConformanceTarget, reader: Transceive | null) {
  const transceive = reader!;

  async function startSession(orderId: string | null) {
    const { cardSystem } = getTarget();
    const id = randomUUID();
    const batch = await cardSystem.startNfcSession(id, orderId);
    return { id, batch, submitStep: (step: NfcStepRequest) => cardSystem.relayNfcStep(id, step) };
  }

  async function runSession(orderId: string | null) {
    const { batch, submitStep } = await startSession(orderId);
    return relayUntilEnd(batch, transceive, submitStep);
  }

  async function getOrderStatus(orderId: string) {
    return (await getTarget().cardSystem.getOrder(orderId))?.status;
  }

  async function placeNfcOrder() {
    return (await placeOrder(getTarget(), { delivery: 'nfc' })).id;
  }

  /** Returns, unsent, the batch whose release put the order in doubt. */
  async function relayUntilInDoubt(orderId: string) {
    const session = await startSession(orderId);
    let { batch } = session;
    while ((await getOrderStatus(orderId)) !== 'in_doubt') {
      const responses = await transmitCommands(transceive, batch.commands);
      const reply = await session.submitStep({ seq: batch.seq, responses });
      expect(reply, 'a step before the order is in doubt').toHaveProperty('commands');
      batch = reply as NfcCommands;
    }
    return batch.commands;
  }

  describe('NFC sessions', () => {
    const lostTagStep = { responses: [], error: 'tag_lost' as const };

    test('a repeated start returns the same commands', async () => {
      const { id, batch } = await startSession(null);
      expect(await getTarget().cardSystem.startNfcSession(id, null)).toEqual(batch);
    });

    test('a card that never answers is not written', async () => {
      const { batch, submitStep } = await startSession(await placeNfcOrder());
      const reply = await submitStep({ seq: batch.seq, ...lostTagStep });
      expect(reply).toEqual({ outcome: 'not_written', card: null });
    });

    test('a step that skips a number is out of order', async () => {
      const { batch, submitStep } = await startSession(null);
      expect(await submitStep({ seq: batch.seq + 1, ...lostTagStep })).toBe('out_of_order');
    });

    test('an unknown session is expired', async () => {
      const step = { seq: 0, ...lostTagStep };
      expect(await getTarget().cardSystem.relayNfcStep(randomUUID(), step)).toBe('expired');
    });
  });

  describe.skipIf(!reader)('NFC sessions with the card on a reader', () => {
    test('a read identifies the card', async () => {
      const card = { number: getTarget().cardNumber };
      expect(await runSession(null)).toMatchObject({ outcome: 'read', card });
    });

    test('a repeated step replays its reply', async () => {
      const { batch, submitStep } = await startSession(null);
      const responses = await transmitCommands(transceive, batch.commands);
      const reply = await submitStep({ seq: batch.seq, responses });
      expect(await submitStep({ seq: batch.seq, responses: [] })).toEqual(reply);
    });

    test('responses recorded in another session identify no card', async () => {
      const recordedResponses: string[] = [];
      const first = await startSession(null);
      await relayUntilEnd(first.batch, transceive, (step) => {
        recordedResponses.push(...step.responses);
        return first.submitStep(step);
      });

      const second = await startSession(null);
      const replayResponse = async () => recordedResponses.shift() ?? '';
      const verdict = await relayUntilEnd(second.batch, replayResponse, second.submitStep);
      expect(verdict).toMatchObject({ card: null });
    });

    test('two load sessions add the amount of an order once', async () => {
      const { minTopUpCents } = await getTarget().cardSystem.getConfig();
      const expectedCents = (await getCard(getTarget())).walletBalanceCents + minTopUpCents;
      const orderId = await placeNfcOrder();
      const expectedVerdict = { outcome: 'applied', card: { walletBalanceCents: expectedCents } };
      expect(await runSession(orderId)).toMatchObject(expectedVerdict);
      expect(await runSession(orderId)).toMatchObject(expectedVerdict);
    });

    test('a loaded order is listed from its load time on', async () => {
      const { cardSystem } = getTarget();
      const orderId = await placeNfcOrder();
      await runSession(orderId);
      const loadedAt = new Date((await cardSystem.getOrder(orderId))!.loadedAt!);
      const earlier = addDuration(loadedAt, -SECOND_MS);
      const later = addDuration(loadedAt, SECOND_MS);
      expect(await listLoadedOrderIds(cardSystem, loadedAt, later)).toContain(orderId);
      expect(await listLoadedOrderIds(cardSystem, earlier, loadedAt)).not.toContain(orderId);
    });

    test('a cancelled order is not written', async () => {
      const orderId = await placeNfcOrder();
      await getTarget().cardSystem.cancelOrder(orderId);
      expect(await runSession(orderId)).toMatchObject({ outcome: 'refused' });
    });

    test('an order in doubt cannot be cancelled', async () => {
      const orderId = await placeNfcOrder();
      await relayUntilInDoubt(orderId);
      const { status } = await getTarget().cardSystem.cancelOrder(orderId);
      await runSession(null);
      expect(status).toBe('in_doubt');
    });

    test('a read settles an unreported commit as loaded', async () => {
      const orderId = await placeNfcOrder();
      await transmitCommands(transceive, await relayUntilInDoubt(orderId));
      await runSession(null);
      expect(await getOrderStatus(orderId)).toBe('loaded');
    });

    test('a read settles an unsent commit as accepted, and the card then rejects it', async () => {
      const orderId = await placeNfcOrder();
      const withheldCommands = await relayUntilInDoubt(orderId);
      await runSession(null);
      expect(await getOrderStatus(orderId)).toBe('accepted');
      const responses = await transmitCommands(transceive, withheldCommands);
      // The success status is 9000 in ISO 7816-4, and 9100 for wrapped DESFire commands.
      expect(responses.at(-1)).not.toMatch(/9[01]00$/);
    });
  });
}
