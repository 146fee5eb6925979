import { userInfo } from 'node:os';
import { Argument, Command, CommanderError, InvalidArgumentError } from 'commander';
import { normalizeDigitSequence } from '../../domain/digits';
import { hasControlCharacters, parseEmail } from '../../domain/input';
import { calendarDateSchema } from '../../domain/schemas/common';
import { RESOLUTIONS, type Settlement } from '../topups/staffSettlement';
import {
  printAutoChargeStatus,
  printReconciliation,
  printStaffActions,
  printStuckTopUps,
  printTopUps,
  settleNamedTopUp,
  type StaffEnvironment,
} from './commands';
import { makeAccountHolder, setAutoChargeSuspended, type AuditFields } from './staffActions';

const EXIT_CODES = { success: 0, difference: 1, failure: 2 };

interface AuditOptions {
  reason: string;
  staff?: string;
}

function parseTextArgument(text: string): string {
  if (text.trim() === '' || hasControlCharacters(text)) {
    throw new InvalidArgumentError('Expected one line of text.');
  }
  return text.trim();
}

function parseLimitArgument(text: string): number {
  if (!/^[1-9]\d{0,3}$/.test(text)) throw new InvalidArgumentError('Expected 1 to 9999.');
  return Number(text);
}

function parseDateArgument(text: string): string {
  const date = calendarDateSchema.safeParse(text.trim());
  if (!date.success) throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  return date.data;
}

function parseEmailArgument(text: string): string {
  const email = parseEmail(text);
  if (!email.ok) throw new InvalidArgumentError('Expected an e-mail address.');
  return email.value;
}

/** Adds a command that changes something, and so requires a reason for the record. */
function addAuditedCommand(parent: Command, name: string): Command {
  return parent
    .command(name)
    .requiredOption('--reason <text>', 'why, for the record', parseTextArgument)
    .option('--staff <name>', 'who, for the record (default: the system user)', parseTextArgument);
}

function addQueryCommands(program: Command, environment: StaffEnvironment): void {
  program
    .command('lookup')
    .description('show top-ups with their whole history, newest first')
    .argument('<text...>', 'a reference, card number, e-mail address, top-up id or payment id')
    .option('--limit <count>', 'how many top-ups to show', parseLimitArgument, 10)
    .action((words: string[], { limit }) => printTopUps(environment, words.join(' '), limit));
  program
    .command('stuck')
    .description('list the top-ups that are stuck or in doubt')
    .action(() => printStuckTopUps(environment));
  program
    .command('actions')
    .description('list the changes that staff made, newest first')
    .option('--limit <count>', 'how many changes to show', parseLimitArgument, 50)
    .action(({ limit }) => printStaffActions(environment, limit));
}

function addChangeCommands(program: Command, environment: StaffEnvironment): void {
  const toAuditFields = ({ reason, staff }: AuditOptions): AuditFields => ({
    reason,
    staffName: staff ?? userInfo().username,
    createdAt: environment.clock.now(),
  });

  addAuditedCommand(program, 'settle')
    .description('settle a top-up that the server cannot finish')
    .argument('<reference>', 'the reference or the id of the top-up')
    .addArgument(new Argument('<resolution>').choices(RESOLUTIONS))
    .action((reference: string, resolution: Settlement['resolution'], options: AuditOptions) =>
      settleNamedTopUp(environment, reference, { resolution, ...toAuditFields(options) }),
    );

  addAuditedCommand(program, 'set-holder')
    .description('make an account the holder of a card that it has linked')
    .argument('<email>', 'the address of the account', parseEmailArgument)
    .argument('<card-number...>')
    .action(async (email: string, digitGroups: string[], options: AuditOptions) => {
      const cardNumber = normalizeDigitSequence(digitGroups.join(''));
      await makeAccountHolder(environment.db, cardNumber, email, toAuditFields(options));
      environment.printOutput(`${email} is the holder of card ${cardNumber}.`);
    });

  const autoRecharge = program
    .command('auto-recharge')
    .description('stop or resume all automatic charges');
  autoRecharge
    .command('status')
    .description('show whether automatic charges are running')
    .action(() => printAutoChargeStatus(environment));
  for (const name of ['stop', 'resume']) {
    addAuditedCommand(autoRecharge, name)
      .description(`${name} auto-recharge and automatic pass renewal for every card`)
      .action(async (options: AuditOptions) => {
        await setAutoChargeSuspended(environment.db, name === 'stop', toAuditFields(options));
        await printAutoChargeStatus(environment);
      });
  }
}

/** Runs the command line `commandArguments`, and returns its exit code. */
export async function runStaffProgram(
  environment: StaffEnvironment,
  commandArguments: string[],
): Promise<number> {
  let exitCode = EXIT_CODES.success;
  const program = new Command('npm run staff --')
    .description('Support and finance tools for Saldika.')
    .exitOverride()
    .configureOutput({ writeOut: environment.printOutput, writeErr: environment.printError });
  addQueryCommands(program, environment);
  addChangeCommands(program, environment);
  program
    .command('reconcile')
    .description('compare a day with the gateway and the card system; exit 1 on a difference')
    .argument(
      '[date]',
      "YYYY-MM-DD in the operator's time zone (default: yesterday)",
      parseDateArgument,
    )
    .action(async (date?: string) => {
      if ((await printReconciliation(environment, date)) > 0) exitCode = EXIT_CODES.difference;
    });

  try {
    await program.parseAsync(commandArguments, { from: 'user' });
    return exitCode;
  } catch (error) {
    // commander has already printed its own errors, and throws after --help too.
    if (error instanceof CommanderError) {
      return error.exitCode === 0 ? EXIT_CODES.success : EXIT_CODES.failure;
    }
    // A refused connection is an AggregateError, which has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    environment.printError(`error: ${message || code}`);
    return EXIT_CODES.failure;
  }
}
