import type { PaymentControls } from '../../dev/payments/controls';
import { countDaysBetween, toCalendarDate } from '../../domain/calendarDate';
import { PASS_ENDING_DAYS } from '../../domain/limits';
import type { CardFacts } from '../../domain/schemas/cards';
import type { OperatorConfig } from '../../domain/schemas/config';
import { OPEN_STATES } from '../../domain/topUpRules';
import type { Database } from '../../server/db/database';
import { isOpenTopUp, matchAny } from '../../server/db/expressions';
import type { TopUpRow } from '../../server/db/tables/topUps';
import type { CardSnapshot } from '../../server/gateways/cardSystem';
import { addDuration, DAY_MS } from '../../server/time';
import { sumBy } from './books';
import { checkInvariant } from './violation';

const HISTORY_WINDOW_MS = 32 * DAY_MS;

interface Admission {
  topUp: TopUpRow;
  /** The newest snapshot that the admitting process had. */
  card: CardFacts;
  /** The earlier top-ups of the same card and kind that are open, or recent and automatic. */
  history: TopUpRow[];
}

function isOpen(topUp: TopUpRow) {
  return OPEN_STATES.includes(topUp.state);
}

/** Checks invariants 4 and 5, which depend on what was known when a top-up was created. */
export function createAdmissionAudit(
  db: Database,
  config: OperatorConfig,
  paymentControls: PaymentControls,
) {
  const getDate = (instant: Date) => toCalendarDate(instant, config.timeZone);
  let lastSequence = 0;
  let checkedCount = 0;

  function checkCap({ topUp, card, history }: Admission) {
    const openCents = sumBy(history.filter(isOpen), ({ amountCents }) => amountCents);
    const fits = card.walletBalanceCents + openCents + topUp.amountCents <= config.maxBalanceCents;
    checkInvariant(4, fits, 'the cap is exceeded', { topUp, card, openCents });
  }

  function checkPass({ topUp, card, history }: Admission) {
    const isOnlyRenewal = card.queuedPass === null && !history.some(isOpen);
    checkInvariant(5, isOnlyRenewal, 'a second pass is queued', { topUp, card });
    if (topUp.channel !== 'auto') return;
    const daysLeft = countDaysBetween(getDate(topUp.createdAt), card.passExpiry!);
    checkInvariant(5, daysLeft <= PASS_ENDING_DAYS, 'a pass is renewed early', { topUp, card });
  }

  async function checkAutoRecharge({ topUp, card, history }: Admission) {
    const rule = await db
      .selectFrom('chargeRules')
      .selectAll()
      .where((eb) => eb.and({ linkId: topUp.linkId!, kind: 'wallet' }))
      .executeTakeFirstOrThrow();
    const charges = history.filter(({ channel }) => channel === 'auto');
    const evidence = { topUp, card, rule, previousCharge: charges.at(-1) };
    const isDue = rule.isEnabled && card.walletBalanceCents < rule.thresholdCents;
    checkInvariant(5, isDue, 'the rule was not due', evidence);
    checkInvariant(5, !charges.some(isOpen), 'two automatic top-ups are open', evidence);
    const isTooSoon = charges.some(
      ({ createdAt }) => addDuration(createdAt, DAY_MS) > topUp.createdAt,
    );
    checkInvariant(5, !isTooSoon, 'two automatic top-ups are under 24 h apart', evidence);

    const month = getDate(topUp.createdAt).slice(0, 7);
    const paymentIds = charges
      .filter(({ linkId, state }) => linkId === topUp.linkId && state === 'applied')
      .map(({ paymentId }) => paymentId);
    const payments = (await paymentControls.listBooks(paymentIds)).filter(({ createdAt }) =>
      getDate(createdAt).startsWith(month),
    );
    const monthCents = sumBy(payments, ({ capturedCents }) => capturedCents) + topUp.amountCents;
    const isWithinLimit = monthCents <= (rule.monthlyLimitCents ?? Infinity);
    checkInvariant(5, isWithinLimit, 'the monthly ceiling is exceeded', evidence);
  }

  async function checkAdmission(id: string, readCard: CardSnapshot) {
    const topUp = await db
      .selectFrom('topUps')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const storedCard = await db
      .selectFrom('cards')
      .selectAll()
      .where('number', '=', topUp.cardNumber)
      .executeTakeFirstOrThrow();
    const windowStart = addDuration(topUp.createdAt, -HISTORY_WINDOW_MS);
    const history = await db
      .selectFrom('topUps')
      .selectAll()
      .where((eb) => eb.and({ cardNumber: topUp.cardNumber, kind: topUp.kind }))
      .where('sequence', '<', topUp.sequence)
      .where((eb) =>
        eb.or([isOpenTopUp, eb('channel', '=', 'auto').and('createdAt', '>', windowStart)]),
      )
      .orderBy('sequence')
      .execute();
    const card = storedCard.version > readCard.version ? storedCard.facts : readCard;
    const admission = { topUp, card, history };

    if (topUp.kind === 'wallet') checkCap(admission);
    if (topUp.kind === 'pass') checkPass(admission);
    if (topUp.channel !== 'auto') return;
    checkInvariant(5, storedCard.lostAt === null, 'a lost card is charged', { topUp });
    if (topUp.kind === 'wallet') await checkAutoRecharge(admission);
  }

  return {
    getCheckedCount: () => checkedCount,
    /** A process calls this before it yields, so no other task has run since an admission. */
    async checkNewTopUps(readCards: Map<string, CardSnapshot>) {
      if (readCards.size === 0) return;
      const newRows = await db
        .selectFrom('topUps')
        .select(['id', 'cardNumber', 'sequence'])
        .where('cardNumber', '=', matchAny([...readCards.keys()]))
        .where('sequence', '>', lastSequence)
        .orderBy('sequence')
        .execute();
      for (const { id, cardNumber, sequence } of newRows) {
        await checkAdmission(id, readCards.get(cardNumber)!);
        lastSequence = sequence;
        checkedCount++;
      }
    },
  };
}

export type AdmissionAudit = ReturnType<typeof createAdmissionAudit>;
