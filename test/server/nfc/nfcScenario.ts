import { expect } from 'vitest';
import type { CardFacts } from '../../../domain/schemas/cards';
import type { TopUpRequest } from '../../../domain/schemas/topUps';
import { tapCard } from '../../support/nfcRelay';
import type { Rider } from '../../support/rider';
import type { TestBackend } from '../../support/testBackend';

export const INITIAL_CENTS = 300;
export const AMOUNT_CENTS = 500;

interface ScenarioOptions {
  rider?: Rider;
  cardFields?: Partial<CardFacts>;
  request?: Partial<TopUpRequest>;
}

/** A rider with a new €3 card and a paid €5 NFC top-up that is not yet written. */
export async function createScenario(harness: TestBackend, options: ScenarioOptions = {}) {
  const { controls } = harness.backend.cardSystem;
  const rider = options.rider ?? (await harness.signIn());
  const card = await rider.linkNewCard({
    walletBalanceCents: INITIAL_CENTS,
    ...options.cardFields,
  });
  const request = { channel: 'nfc', amountCents: AMOUNT_CENTS, ...options.request } as const;
  const topUp = await rider.buyTopUp(card, request);
  const transceive = (command: string) => controls.sendApdu(card.number, command);

  async function getSummary() {
    return {
      state: (await rider.getTopUp(topUp.id)).state,
      balanceCents: (await rider.getCard(card.id)).walletBalanceCents,
      ...(await harness.devConsole.getBooks(card.number)),
    };
  }

  return {
    rider,
    card,
    topUp,
    transceive,
    readCard: () => tapCard(rider, transceive),
    loadCard: () => tapCard(rider, transceive, topUp.id),
    rideBus: () => controls.rideBus(card.number, { fareCents: 0 }),
    cancelTopUp: () => rider.post(`/topups/${topUp.id}/cancel`),
    async expectLoadedOnce(otherLoadsCents = 0) {
      expect(await getSummary()).toEqual({
        state: 'applied',
        balanceCents: INITIAL_CENTS + AMOUNT_CENTS + otherLoadsCents,
        capturedCents: AMOUNT_CENTS,
        loadedCents: AMOUNT_CENTS,
        refundedCents: 0,
      });
    },
    async expectRefundedOnce(otherLoadsCents = 0) {
      expect(await getSummary()).toEqual({
        state: 'refunded',
        balanceCents: INITIAL_CENTS + otherLoadsCents,
        capturedCents: AMOUNT_CENTS,
        loadedCents: 0,
        refundedCents: AMOUNT_CENTS,
      });
    },
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
