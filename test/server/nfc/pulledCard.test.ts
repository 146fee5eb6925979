import { beforeAll, describe, expect, test } from 'vitest';
import type { NfcCommands, NfcStepRequest } from '../../../domain/schemas/nfc';
import { startNfcSession, submitNfcStep, tapCard, transmitCommands } from '../../support/nfcRelay';
import type { Rider } from '../../support/rider';
import { setUpBackend } from '../../support/setUpBackend';
import { createScenario, type Scenario } from './nfcScenario';

const COMMAND_NAMES = ['SELECT', 'AUTHENTICATE', 'STAGE', 'COMMIT'];

/** `during` means that the card executed the command, and its response was lost. */
const PULL_POINTS = [
  { name: 'before SELECT', executedCount: 0, answeredCount: 0 },
  ...COMMAND_NAMES.flatMap((command, index) => [
    { name: `during ${command}`, executedCount: index + 1, answeredCount: index },
    { name: `after ${command}`, executedCount: index + 1, answeredCount: index + 1 },
  ]),
  { name: 'between the two batches', executedCount: 2, answeredCount: 2, isNoticedLate: true },
];
type PullPoint = (typeof PULL_POINTS)[number] & { isNoticedLate?: boolean };

type CreateReport = (batch: NfcCommands, responses: string[]) => NfcStepRequest | null;

const REPORTS: Record<string, CreateReport> = {
  truthfully: ({ seq }, responses) => ({ seq, responses, error: 'tag_lost' }),
  'that nothing was answered': ({ seq }) => ({ seq, responses: [], error: 'tag_lost' }),
  'that the card refused': ({ seq, commands }) => ({ seq, responses: commands.map(() => '6985') }),
  'that all succeeded': ({ seq, commands }, responses) => ({
    seq,
    responses: commands.map((_, index) => responses[index] ?? `${'00'.repeat(16)}9000`),
  }),
  nothing: () => null,
};

const harness = setUpBackend();

async function pullCard(scenario: Scenario, point: PullPoint, createReport: CreateReport) {
  const { rider, card, topUp, transceive } = scenario;
  const session = await startNfcSession(rider, topUp.id);
  const firstBatchSize = session.commands.length;
  const reachesSecondBatch = point.isNoticedLate || point.executedCount > firstBatchSize;
  let batch: NfcCommands = session;
  if (reachesSecondBatch) {
    const responses = await transmitCommands(transceive, session.commands);
    batch = (await submitNfcStep(rider, session.id, { seq: batch.seq, responses })) as NfcCommands;
  }

  const offset = reachesSecondBatch ? firstBatchSize : 0;
  const commands = batch.commands.slice(0, point.executedCount - offset);
  const responses = await transmitCommands(transceive, commands);
  await harness.backend.cardSystem.controls.removeFromReader(card.number);
  const report = createReport(batch, responses.slice(0, point.answeredCount - offset));
  if (report) await submitNfcStep(rider, session.id, report);
}

test('the pull points cover every command of a load', async () => {
  const { rider, topUp, transceive } = await createScenario(harness);
  const commands: string[] = [];
  const recordAndTransceive = (command: string) => {
    commands.push(command);
    return transceive(command);
  };
  await tapCard(rider, recordAndTransceive, topUp.id);
  expect(commands.map(harness.backend.cardSystem.controls.isCommitCommand)).toEqual(
    COMMAND_NAMES.map((name) => name === 'COMMIT'),
  );
});

describe.each(PULL_POINTS)('the card is pulled away $name', (point) => {
  const isCommitted = point.executedCount === COMMAND_NAMES.length;
  let rider: Rider;
  beforeAll(async () => {
    rider = await harness.signIn();
  });

  describe.each(Object.entries(REPORTS))('and the phone reports %s', (_name, createReport) => {
    test('a second tap ends loaded once', async () => {
      const scenario = await createScenario(harness, { rider });
      await pullCard(scenario, point, createReport);
      if ((await rider.getTopUp(scenario.topUp.id)).state === 'paid') await scenario.loadCard();
      await scenario.expectLoadedOnce();
    });

    test(`giving up, then a bus ride, ends ${isCommitted ? 'loaded' : 'refunded'} once`, async () => {
      const scenario = await createScenario(harness, { rider });
      await pullCard(scenario, point, createReport);
      await scenario.cancelTopUp();
      await scenario.rideBus();
      await (isCommitted ? scenario.expectLoadedOnce() : scenario.expectRefundedOnce());
    });
  });
});
