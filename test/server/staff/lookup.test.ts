import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { getProductionEnv } from '../../../dev/productionEnv';
import { groupCardDigits } from '../../../domain/cardNumber';
import type { TopUp } from '../../../domain/schemas/topUps';
import type { Rider } from '../../support/rider';
import { runStaffCommand } from '../../support/runStaffCommand';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();
let rider: Rider;
let topUp: TopUp;

beforeAll(async () => {
  rider = await harness.signIn('ana@example.com');
  topUp = await rider.buyTopUp(await rider.linkNewCard());
  await rider.post(`/topups/${topUp.id}/cancel`);
  await harness.db.updateTable('topUps').set({ reference: '70Q1-M9XD' }).execute();
});

function runLookup(...commandArguments: string[]) {
  return runStaffCommand(harness.context, 'lookup', ...commandArguments);
}

describe('lookup', () => {
  test.each(['70Q1-M9XD', '70q1m9xd', '7OQl m9xd', ' Ana@Example.com '])(
    'finds "%s"',
    async (text) => {
      expect((await runLookup(text)).output).toContain(topUp.id);
    },
  );

  test('finds a card number typed in groups without quotes', async () => {
    const { output } = await runLookup(...groupCardDigits(topUp.cardNumber).split(' '));

    expect(output).toContain(topUp.id);
  });

  test("finds the gateway's payment id", async () => {
    expect((await runLookup(topUp.paymentRef)).output).toContain(topUp.id);
  });

  test('shows the events in order', async () => {
    const { output } = await runLookup(topUp.id);

    expect(output).toMatch(/Created.*captured.*Order accepted.*Cancellation.*Failed.*Refunded/s);
  });

  test('shows what the gateway and the card system say now', async () => {
    const { output } = await runLookup(topUp.id);

    expect(output).toContain('payment captured, €10.00 captured; refund of €10.00 succeeded');
    expect(output).toContain('order cancelled, €0.00 loaded');
  });

  test('still succeeds while the card system is down', async () => {
    await harness.devConsole.setFaults({ cardSystem: 'down' });

    expect(await runLookup(topUp.id)).toMatchObject({
      exitCode: 0,
      output: expect.stringContaining('Card system now unreachable'),
    });
  });

  test('says when the limit leaves top-ups out', async () => {
    const otherRider = await harness.signIn();
    const card = await otherRider.linkNewCard();
    const olderTopUp = await otherRider.buyTopUp(card);
    await otherRider.buyTopUp(card);

    const { output, errorOutput } = await runLookup(card.number, '--limit', '1');

    expect(output).not.toContain(olderTopUp.id);
    expect(errorOutput).toContain('There are older top-ups');
  });

  test('fails when nothing matches', async () => {
    expect(await runLookup('ZZZZ-ZZZZ')).toMatchObject({
      exitCode: 2,
      errorOutput: expect.stringContaining('No top-up matches'),
    });
  });
});

describe('the entry point', () => {
  function runEntryPoint(env: Record<string, string>, ...commandArguments: string[]) {
    const nodeArguments = ['--import', 'tsx', 'server/staff/main.ts', ...commandArguments];
    return promisify(execFile)(process.execPath, nodeArguments, { env });
  }

  test('looks a top-up up with DATABASE_URL alone', async () => {
    const { stdout } = await runEntryPoint(
      { DATABASE_URL: harness.databaseUrl },
      'lookup',
      topUp.id,
    );

    expect(stdout).toContain('ana@example.com');
  });

  test("reaches the gateway with the server's settings", async () => {
    const env = getProductionEnv(harness.backend, harness.databaseUrl);

    expect((await runEntryPoint(env, 'lookup', topUp.id)).stdout).toContain(
      'refund of €10.00 succeeded',
    );
  });

  test('names a missing setting and exits with 2', async () => {
    await expect(
      runEntryPoint({ DATABASE_URL: harness.databaseUrl }, 'reconcile'),
    ).rejects.toMatchObject({
      code: 2,
      stderr: expect.stringContaining('HYPERSWITCH_URL is missing'),
    });
  });
});
