import { expect, onTestFinished, test } from 'vitest';
import { createApiClient, getSuccessBody } from '../../support/apiClient';
import { startServerProcess } from '../../support/serverProcess';
import { setUpBackend } from '../../support/setUpBackend';

const MINUTES_PER_DAY = 24 * 60;

const harness = setUpBackend({ deliverWebhook: () => {} });

test('200 parallel syncs on two processes and 14 days without a ride make one charge', async () => {
  const { devConsole } = harness;
  const servers = await Promise.all([startServerProcess(harness), startServerProcess(harness)]);
  const stopServers = async () => void (await Promise.all(servers.map((server) => server.stop())));
  onTestFinished(stopServers);
  const rider = await harness.signIn();
  const card = await rider.linkNewCard({ walletBalanceCents: 900 });
  const { id: paymentMethodId } = await rider.savePaymentMethod();
  const rule = { enabled: true, thresholdCents: 500, topUpCents: 1000, paymentMethodId };
  await getSuccessBody(rider.put(`/cards/${card.id}/auto-recharge`, rule));
  const getCapturedCents = async () => (await devConsole.getBooks(card.number)).capturedCents;

  await devConsole.updateCard(card.number, { walletBalanceCents: 400 });
  await Promise.all(
    servers.flatMap((server) => {
      const client = createApiClient(server.apiUrl, rider);
      return Array.from({ length: 100 }, () => getSuccessBody(client.post('/cards/sync')));
    }),
  );
  // The production processes keep real time, so the server of the harness lives through the days.
  await stopServers();
  await devConsole.advanceClock(1);
  expect(await getCapturedCents()).toBe(1000);

  for (let day = 0; day < 14; day++) {
    await devConsole.advanceClock(MINUTES_PER_DAY);
    await getSuccessBody(rider.post('/cards/sync'));
  }
  expect(await getCapturedCents()).toBe(1000);

  // The rule is still alive: a ride that loads the order and leaves €4 fires it again.
  await devConsole.ride(card.number, 1000);
  await devConsole.advanceClock(0);
  expect(await getCapturedCents()).toBe(2000);
}, 120_000);
