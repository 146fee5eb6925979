import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { TopUp } from '../../domain/schemas/topUps';
import { HOUR_MS } from '../../server/time';
import { createApiClient } from '../support/apiClient';
import type { Cluster } from './cluster';

const RETRY_DELAY_MS = 100;
const PURCHASE_INTERVAL_MS = 150;
const RIDE_INTERVAL_MS = 2000;
const CANCELLED_PERCENT = 15;

interface LoadRecord {
  /** The id that the server gave for each idempotency key. */
  acknowledgedIds: string[];
  /** By HTTP status, or `no reply`. */
  replyCounts: Record<string, number>;
}

async function createAccount({ harness }: Cluster) {
  const rider = await harness.signIn();
  const card = await rider.linkNewCard();
  const method = await rider.savePaymentMethod();
  return { accessToken: rider.accessToken, card, paymentMethodId: method.id };
}

type Account = Awaited<ReturnType<typeof createAccount>>;

/** Buys top-ups as the app does: it resends one key to any process until it has an answer. */
async function runRider(
  cluster: Cluster,
  account: Account,
  record: LoadRecord,
  signal: AbortSignal,
) {
  async function sendUntilAnswered(method: string, path: string, body?: object) {
    while (cluster.stableServer.isRunning()) {
      const response = await createApiClient(cluster.pickApiUrl(), account)
        .sendRequest(method, path, body)
        .catch(() => null);
      const replyKind = response?.status ?? 'no reply';
      record.replyCounts[replyKind] = (record.replyCounts[replyKind] ?? 0) + 1;
      if (response && response.status < 500) return response;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`A server process exited:\n${cluster.stableServer.getOutput().slice(-2000)}`);
  }

  while (!signal.aborted) {
    await sleep(PURCHASE_INTERVAL_MS);
    const response = await sendUntilAnswered('POST', '/topups', {
      cardId: account.card.id,
      kind: 'wallet',
      channel: 'online',
      amountCents: 500,
      idempotencyKey: randomUUID(),
      paymentMethodId: randomInt(2) === 0 ? account.paymentMethodId : null,
    });
    if (response.status >= 400) continue;
    const topUp: TopUp = response.body;
    record.acknowledgedIds.push(topUp.id);
    if (topUp.checkoutUrl) await cluster.harness.devConsole.completeCheckout(topUp.checkoutUrl);
    // A rider who got no checkout page gives up, or the run would wait 15 minutes for its expiry.
    const hasNoPage = topUp.state === 'pending_payment' && !topUp.checkoutUrl;
    if (hasNoPage || randomInt(100) < CANCELLED_PERCENT) {
      await sendUntilAnswered('POST', `/topups/${topUp.id}/cancel`);
    }
  }
}

/** Moves only the clock of the stand-ins, so that a bus loads each order. It spends the balance. */
export async function rideBuses({ harness: { backend } }: Cluster) {
  await backend.clock.advance(HOUR_MS);
  for (const card of await backend.cardSystem.controls.listCards()) {
    await backend.cardSystem.controls.rideBus(card.number, { fareCents: card.walletBalanceCents });
  }
}

async function runBuses(cluster: Cluster, signal: AbortSignal) {
  while (!signal.aborted) {
    await rideBuses(cluster);
    await sleep(RIDE_INTERVAL_MS);
  }
}

/** Keeps riders and buses busy while `action` runs, and until each purchase has its answer. */
export async function runUnderLoad(
  cluster: Cluster,
  riderCount: number,
  action: () => Promise<void>,
) {
  const record: LoadRecord = { acknowledgedIds: [], replyCounts: {} };
  const accounts: Account[] = [];
  while (accounts.length < riderCount) accounts.push(await createAccount(cluster));
  const abortController = new AbortController();
  await Promise.all([
    ...accounts.map((account) => runRider(cluster, account, record, abortController.signal)),
    runBuses(cluster, abortController.signal),
    action().finally(() => abortController.abort()),
  ]);
  return record;
}
