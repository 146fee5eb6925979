import { describe, expect, test } from 'vitest';
import { runStaffCommand } from '../../support/runStaffCommand';
import { createCardHolder, enableAutoRecharge } from '../../support/scenarios';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();

function runAuditedCommand(...commandArguments: string[]) {
  return runStaffCommand(
    harness.context,
    ...commandArguments,
    '--reason=Ticket 7',
    '--staff=marta',
  );
}

async function getLastAction() {
  return (await runStaffCommand(harness.context, 'actions', '--limit=1')).output;
}

describe('auto-recharge', () => {
  test('charges nothing between stop and resume', async () => {
    const { rider, card } = await createCardHolder(harness, { walletBalanceCents: 600 });
    await enableAutoRecharge(rider, card);

    await runAuditedCommand('auto-recharge', 'stop');
    await harness.devConsole.ride(card.number, 200);
    await harness.devConsole.advanceClock(20);
    expect((await harness.devConsole.getBooks(card.number)).capturedCents).toBe(0);

    await runAuditedCommand('auto-recharge', 'resume');
    await harness.devConsole.advanceClock(20);
    expect((await harness.devConsole.getBooks(card.number)).capturedCents).toBe(1000);
  });

  test('records a stop, and reports it as the status', async () => {
    await runAuditedCommand('auto-recharge', 'stop');

    expect(await getLastAction()).toContain('marta auto-recharge:stop Ticket 7');
    expect((await runStaffCommand(harness.context, 'auto-recharge', 'status')).output).toContain(
      'stopped',
    );
  });
});

describe('set-holder', () => {
  test('moves the role from the first account to link, and records it', async () => {
    const [stranger, owner] = [await harness.signIn(), await harness.signIn()];
    const strangerCard = await stranger.linkNewCard();
    const ownerCard = await owner.linkCard(strangerCard.number);

    await runAuditedCommand('set-holder', owner.email.toUpperCase(), ownerCard.number);

    expect((await owner.getCard(ownerCard.id)).role).toBe('holder');
    expect((await stranger.getCard(strangerCard.id)).role).toBe('linked');
    expect(await getLastAction()).toContain(
      `set-holder:${owner.user.id} ${ownerCard.number} Ticket 7`,
    );
  });

  test('refuses a card that the account has not linked', async () => {
    const rider = await harness.signIn();

    expect(await runAuditedCommand('set-holder', rider.email, '000047520572')).toMatchObject({
      exitCode: 2,
      errorOutput: expect.stringContaining('has not linked card 000047520572'),
    });
  });

  test('refuses an unknown address', async () => {
    const { errorOutput } = await runAuditedCommand(
      'set-holder',
      'nobody@example.com',
      '000047520572',
    );

    expect(errorOutput).toContain('No account has the address nobody@example.com');
  });
});
