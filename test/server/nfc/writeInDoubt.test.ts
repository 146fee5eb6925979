import { describe, expect, test } from 'vitest';
import {
  relayUntilCommit,
  startNfcSession,
  submitNfcStep,
  transmitCommands,
} from '../../support/nfcRelay';
import { DAY_MINUTES } from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';
import { AMOUNT_CENTS, createScenario, type Scenario } from './nfcScenario';

const harness = setUpBackend();

/** Releases the commit command, and returns a function that sends it without reporting back. */
async function withholdCommit({ rider, transceive, topUp }: Scenario) {
  const { commands } = await relayUntilCommit(rider, transceive, topUp.id);
  return () => transmitCommands(transceive, commands);
}

/** Authenticates the card, and returns a function that submits its responses. */
async function withholdAuthentication({ rider, transceive }: Scenario, topUpId?: string) {
  const { id, seq, commands } = await startNfcSession(rider, topUpId);
  const responses = await transmitCommands(transceive, commands);
  return () => submitNfcStep(rider, id, { seq, responses });
}

async function expectInDoubt({ rider, topUp }: Scenario) {
  expect(await rider.getTopUp(topUp.id)).toMatchObject({ isInDoubt: true, failedAt: null });
}

test('a top-up that is never written is refunded after 15 minutes', async () => {
  const scenario = await createScenario(harness);
  await harness.devConsole.advanceClock(16);
  await scenario.expectRefundedOnce();
});

test('a write in doubt is not refunded, and is listed for staff after 7 days', async () => {
  const scenario = await createScenario(harness);
  await withholdCommit(scenario);
  await harness.devConsole.advanceClock(16);
  await harness.devConsole.advanceClock(7 * DAY_MINUTES);

  await expectInDoubt(scenario);
  const row = await harness.db
    .selectFrom('topUps')
    .select('reviewReason')
    .where('id', '=', scenario.topUp.id)
    .executeTakeFirst();
  expect(row?.reviewReason).toBe('nfc_in_doubt');
});

describe('an unreported commit', () => {
  async function createCommittedScenario() {
    const scenario = await createScenario(harness);
    const sendCommit = await withholdCommit(scenario);
    await sendCommit();
    return scenario;
  }

  test('is settled as loaded by the next read', async () => {
    const scenario = await createCommittedScenario();
    await scenario.readCard();
    await scenario.expectLoadedOnce();
  });

  test('is still loaded after the short load log has rolled over', async () => {
    const scenario = await createCommittedScenario();
    for (let loadCount = 0; loadCount < 4; loadCount++) {
      await harness.devConsole.loadAtKiosk(scenario.card.number, 500);
    }
    await scenario.readCard();
    await harness.devConsole.advanceClock(16);
    await scenario.expectLoadedOnce(2000);
  });

  test('is not settled by a read that began before it', async () => {
    const scenario = await createScenario(harness);
    const submitEarlierRead = await withholdAuthentication(scenario);
    const sendCommit = await withholdCommit(scenario);
    await sendCommit();
    await submitEarlierRead();
    await scenario.cancelTopUp();
    await expectInDoubt(scenario);
  });
});

describe('a withheld commit', () => {
  test.each(['readCard', 'rideBus'] as const)(
    'is rejected by the card after %s and a refund',
    async (settlingAction) => {
      const scenario = await createScenario(harness);
      const sendCommit = await withholdCommit(scenario);
      await scenario[settlingAction]();
      await scenario.cancelTopUp();
      await sendCommit();
      await scenario.expectRefundedOnce();
    },
  );

  test('loads once if it is sent twice, a day after the rider asked for a refund', async () => {
    const scenario = await createScenario(harness);
    const sendCommit = await withholdCommit(scenario);
    await scenario.cancelTopUp();
    await harness.devConsole.advanceClock(DAY_MINUTES);
    await sendCommit();
    await sendCommit();
    await scenario.rideBus();
    await scenario.expectLoadedOnce();
  });

  test('is not taken as loaded when a kiosk adds the same amount', async () => {
    const scenario = await createScenario(harness);
    await withholdCommit(scenario);
    await harness.devConsole.loadAtKiosk(scenario.card.number, AMOUNT_CENTS);
    await harness.devConsole.advanceClock(16);
    await scenario.expectRefundedOnce(AMOUNT_CENTS);
  });
});

describe('two sessions for one order', () => {
  test('the older session gets no commit command once the newer one has it', async () => {
    const scenario = await createScenario(harness);
    const submitOlderSession = await withholdAuthentication(scenario, scenario.topUp.id);
    await withholdCommit(scenario);
    expect(await submitOlderSession()).toMatchObject({ outcome: 'in_doubt' });
  });

  test('two released commits load once', async () => {
    const scenario = await createScenario(harness);
    const sendFirstCommit = await withholdCommit(scenario);
    const sendSecondCommit = await withholdCommit(scenario);
    await sendFirstCommit();
    await sendSecondCommit();
    await sendFirstCommit();
    await scenario.readCard();
    await scenario.expectLoadedOnce();
  });
});

describe('collecting an online top-up that a bus could also load', () => {
  async function createReadyScenario() {
    const scenario = await createScenario(harness, { request: { channel: 'online' } });
    await harness.devConsole.advanceClock(61);
    return scenario;
  }

  test('a bus between the release and the commit loads once', async () => {
    const scenario = await createReadyScenario();
    const sendCommit = await withholdCommit(scenario);
    await scenario.rideBus();
    await sendCommit();
    await harness.devConsole.advanceClock(0);
    await scenario.expectLoadedOnce();
  });

  test('a bus after an unreported commit loads nothing more', async () => {
    const scenario = await createReadyScenario();
    const sendCommit = await withholdCommit(scenario);
    await sendCommit();
    await scenario.rideBus();
    await harness.devConsole.advanceClock(0);
    await scenario.expectLoadedOnce();
  });

  test('a cancellation before the release refuses the write', async () => {
    const scenario = await createReadyScenario();
    const submitAuthentication = await withholdAuthentication(scenario, scenario.topUp.id);
    await scenario.cancelTopUp();
    expect(await submitAuthentication()).toMatchObject({ outcome: 'refused' });
    await scenario.expectRefundedOnce();
  });
});
