import pMap from 'p-map';
import { addCalendarDays, type CalendarDate } from '../../domain/calendarDate';
import { isAutoChargeSuspended } from '../auto-recharge/ruleQueries';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { getOperatorDate } from '../operator/operatorDate';
import { SettingsError } from '../production/settings';
import type { Clock } from '../time';
import { settleTopUp, type Settlement } from '../topups/staffSettlement';
import { LOOKUP_CONCURRENCY } from './compareBooks';
import { findTopUpIds, findTopUps } from './findTopUps';
import { formatAmount, formatInstant, formatTable } from './formatting';
import { reconcileDay } from './reconcileDay';
import { listStaffActions } from './staffActions';
import { listStuckTopUps } from './stuckTopUps';
import { describeTopUpHistory } from './topUpHistory';

export interface StaffEnvironment {
  db: Database;
  clock: Clock;
  /** Throws `SettingsError` unless all settings of the server are present. */
  getContext(): ServerContext;
  printOutput(text: string): void;
  printError(text: string): void;
}

/** Reads the stored configuration, so that it needs no card system. */
async function getTimeZone(db: Database): Promise<string> {
  const state = await db
    .selectFrom('systemState')
    .select('operatorConfig')
    .executeTakeFirstOrThrow();
  return state.operatorConfig?.timeZone ?? 'UTC';
}

function findContext(environment: StaffEnvironment): ServerContext | null {
  try {
    return environment.getContext();
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    environment.printError(
      'Set all server settings to also query the gateway and the card system.',
    );
    return null;
  }
}

export async function printTopUps(
  environment: StaffEnvironment,
  searchText: string,
  limit: number,
): Promise<void> {
  const { db } = environment;
  const topUps = await findTopUps(db, searchText, limit + 1);
  if (topUps.length === 0) throw new Error(`No top-up matches "${searchText}"`);
  const timeZone = await getTimeZone(db);
  const context = findContext(environment);
  const histories = await pMap(
    topUps.slice(0, limit),
    (topUp) => describeTopUpHistory(db, topUp, timeZone, context),
    { concurrency: LOOKUP_CONCURRENCY },
  );
  environment.printOutput(histories.join('\n\n'));
  if (topUps.length > limit) environment.printError('There are older top-ups: raise --limit.');
}

export async function printStuckTopUps({
  db,
  clock,
  printOutput,
}: StaffEnvironment): Promise<void> {
  const timeZone = await getTimeZone(db);
  const rows = (await listStuckTopUps(db, clock.now())).map((topUp) => [
    topUp.reference,
    topUp.stuckReason,
    topUp.state,
    formatAmount(topUp.amountCents),
    formatInstant(topUp.createdAt, timeZone),
  ]);
  const headings = ['Reference', 'Reason', 'State', 'Amount', 'Created'];
  printOutput(rows.length > 0 ? formatTable([headings, ...rows]) : 'Nothing is stuck or in doubt.');
}

/** Takes no card number or e-mail address: a settlement must name its top-up. */
export async function settleNamedTopUp(
  environment: StaffEnvironment,
  referenceOrId: string,
  settlement: Omit<Settlement, 'topUpId'>,
): Promise<void> {
  const context = environment.getContext();
  const [topUpId, ...otherIds] = await findTopUpIds(context.db, referenceOrId);
  if (!topUpId) throw new Error(`No top-up has the reference or id "${referenceOrId}"`);
  if (otherIds.length > 0) {
    throw new Error(`Several top-ups have the reference ${referenceOrId}: give the id`);
  }
  await settleTopUp(context, { ...settlement, topUpId });
  await printTopUps(environment, topUpId, 1);
}

/** Returns the number of differences. */
export async function printReconciliation(
  environment: StaffEnvironment,
  date?: CalendarDate,
): Promise<number> {
  const context = environment.getContext();
  const day = date ?? addCalendarDays(await getOperatorDate(context), -1);
  const { report, differenceCount } = await reconcileDay(context, day);
  environment.printOutput(report);
  return differenceCount;
}

export async function printAutoChargeStatus({ db, printOutput }: StaffEnvironment): Promise<void> {
  const status = (await isAutoChargeSuspended(db)) ? 'stopped' : 'running';
  printOutput(`Auto-recharge and automatic pass renewal are ${status}.`);
}

export async function printStaffActions(
  { db, printOutput }: StaffEnvironment,
  limit: number,
): Promise<void> {
  const timeZone = await getTimeZone(db);
  const rows = (await listStaffActions(db, limit)).map((action) => [
    formatInstant(action.createdAt, timeZone),
    action.staffName,
    action.action,
    action.reference ?? action.cardNumber ?? '',
    action.reason,
  ]);
  printOutput(formatTable([['Time', 'Staff', 'Action', 'Subject', 'Reason'], ...rows]));
}
