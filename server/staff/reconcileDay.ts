import type { CalendarDate } from '../../domain/calendarDate';
import type { TopUpState } from '../../domain/schemas/topUps';
import type { ServerContext } from '../context';
import { toTimeRange, type TimeRange } from '../statements/timeRange';
import {
  compareBooks,
  isMismatch,
  MOVEMENT_COLUMNS,
  type Comparison,
  type Movement,
} from './compareBooks';
import { formatAmount, formatTable } from './formatting';
import { listStaffActions } from './staffActions';

/** The states in which the server has yet to learn of each movement. */
const AWAITING_STATES: Record<Movement, TopUpState[]> = {
  capture: ['pending_payment', 'failed'],
  refund: ['failed'],
  load: ['paid', 'pending_card'],
};

type Verdict = 'in progress' | 'settled by staff' | 'DIFFERENCE';

export interface Reconciliation {
  report: string;
  differenceCount: number;
}

function isInProgress({ movement, topUp, recordedCents, externalCents }: Comparison): boolean {
  if (!topUp?.nextAttemptAt || topUp.isStuck || recordedCents !== null) return false;
  return AWAITING_STATES[movement].includes(topUp.state) && externalCents === topUp.amountCents;
}

/** Staff can record a repayment by other means, or a load that the card system cannot confirm. */
async function isSettledByStaff(context: ServerContext, comparison: Comparison): Promise<boolean> {
  const { movement, topUp, externalCents } = comparison;
  if (!topUp || externalCents !== null) return false;
  const [lastAction] = await listStaffActions(context.db, 1, topUp.id);
  if (movement === 'refund') return lastAction?.action === 'settle:refunded';
  if (movement !== 'load' || lastAction?.action !== 'settle:applied') return false;
  const order = await context.cardSystem.getOrder(topUp.id);
  return order === null || order.status === 'in_doubt';
}

async function classifyMismatch(context: ServerContext, mismatch: Comparison): Promise<Verdict> {
  if (isInProgress(mismatch)) return 'in progress';
  return (await isSettledByStaff(context, mismatch)) ? 'settled by staff' : 'DIFFERENCE';
}

/** Sums by our own timestamps, so that each movement counts on exactly one day. */
function getTotalRow(comparisons: Comparison[], movement: Movement, range: TimeRange): string[] {
  const included = comparisons.filter((comparison) => {
    const time = comparison.topUp?.[MOVEMENT_COLUMNS[movement].time];
    return comparison.movement === movement && time && time >= range.start && time < range.end;
  });
  const formatSum = (side: 'recordedCents' | 'externalCents'): string =>
    formatAmount(included.reduce((sum, comparison) => sum + (comparison[side] ?? 0), 0));
  return [
    movement,
    String(included.length),
    formatSum('recordedCents'),
    formatSum('externalCents'),
  ];
}

function getMismatchRow(mismatch: Comparison, verdict: Verdict): string[] {
  const { movement, id, topUp, recordedCents, externalCents } = mismatch;
  const amounts = [recordedCents, externalCents].map((cents) =>
    cents === null ? 'none' : formatAmount(cents),
  );
  return [verdict, movement, topUp?.reference ?? 'no top-up', ...amounts, id];
}

/** Reconciles one day in the operator's time zone. It changes nothing in any system. */
export async function reconcileDay(
  context: ServerContext,
  date: CalendarDate,
): Promise<Reconciliation> {
  const { timeZone } = await context.catalog.getConfig();
  const range = toTimeRange(date, date, timeZone);
  const comparisons = await compareBooks(context, range);

  const mismatchRows: string[][] = [];
  let differenceCount = 0;
  for (const mismatch of comparisons.filter(isMismatch)) {
    const verdict = await classifyMismatch(context, mismatch);
    if (verdict === 'DIFFERENCE') differenceCount++;
    mismatchRows.push(getMismatchRow(mismatch, verdict));
  }

  const movements: Movement[] = ['capture', 'refund', 'load'];
  const totalRows = movements.map((movement) => getTotalRow(comparisons, movement, range));
  const mismatchHeadings = ['Verdict', 'Movement', 'Reference', 'Saldika', 'External', 'Id'];
  const sections = [
    `${date} (${timeZone})`,
    formatTable([['Movement', 'Count', 'Saldika', 'External'], ...totalRows]),
    ...(mismatchRows.length > 0 ? [formatTable([mismatchHeadings, ...mismatchRows])] : []),
    `Differences: ${differenceCount}`,
  ];
  return { report: sections.join('\n\n'), differenceCount };
}
