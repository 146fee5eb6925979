import { hasUpcomingPass } from '../../domain/automaticCharges';
import { addCalendarDays, type CalendarDate } from '../../domain/calendarDate';
import { EXPIRY_WARNING_DAYS, PASS_ENDING_DAYS } from '../../domain/limits';
import type { CardLinkRow } from '../db/tables/cards';
import type { NoticeContent } from '../notices/noticeContent';
import { toZonedInstant } from '../time';
import { updateLink } from './cardRows';
import type { CardEvaluation } from './evaluation';
import { notifyLink } from './linkNotices';

/** Local hour for which reminders are scheduled, so that none is pushed at midnight. */
const REMINDER_HOUR = 9;

interface DateReminder {
  content: NoticeContent;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

function listDateReminders({ card, openTopUps }: CardEvaluation): DateReminder[] {
  const { cardExpiry, passExpiry, passName } = card.facts;
  const reminders: DateReminder[] = [
    {
      content: { kind: 'card_expiring', expiryDate: cardExpiry },
      firstDate: addCalendarDays(cardExpiry, -EXPIRY_WARNING_DAYS),
      lastDate: cardExpiry,
    },
  ];
  if (passExpiry && passName && !hasUpcomingPass(card.facts, openTopUps)) {
    reminders.push({
      content: { kind: 'pass_ending', passName, endDate: passExpiry },
      firstDate: addCalendarDays(passExpiry, -PASS_ENDING_DAYS),
      lastDate: passExpiry,
    });
  }
  return reminders;
}

/** Sends one notice for each fall below the amount: the flag resets when the balance recovers. */
async function sendLowBalanceAlert(evaluation: CardEvaluation, link: CardLinkRow): Promise<void> {
  const { trx, card, now } = evaluation;
  const balanceCents = card.facts.walletBalanceCents;
  const isLow = link.lowBalanceAlertCents !== null && balanceCents < link.lowBalanceAlertCents;
  if (isLow === link.isLowBalanceNotified) return;
  await updateLink(trx, link.id, { isLowBalanceNotified: isLow });
  if (isLow) await notifyLink(trx, link, { kind: 'low_balance', balanceCents }, now);
}

export async function sendDueReminders(
  evaluation: CardEvaluation,
  links: CardLinkRow[],
): Promise<void> {
  const { trx, card, now, today } = evaluation;
  if (card.facts.status !== 'active' || card.lostAt) return;
  const dueReminders = listDateReminders(evaluation).filter(
    ({ firstDate, lastDate }) => firstDate <= today && today <= lastDate,
  );
  for (const link of links) {
    await sendLowBalanceAlert(evaluation, link);
    for (const { content, lastDate } of dueReminders) {
      await notifyLink(trx, link, content, now, `${content.kind}:${link.id}:${lastDate}`);
    }
  }
}

/** Returns the next time at which a reminder falls due, or a pass or the card has just ended. */
export function getNextReminderTime(evaluation: CardEvaluation): Date | null {
  const { card, config, today } = evaluation;
  const { cardExpiry, passExpiry } = card.facts;
  const endDates = passExpiry ? [cardExpiry, passExpiry] : [cardExpiry];
  const dates = [
    ...listDateReminders(evaluation).map((reminder) => reminder.firstDate),
    ...endDates.map((date) => addCalendarDays(date, 1)),
  ];
  const nextDate = dates.sort().find((date) => date > today);
  return nextDate ? toZonedInstant(nextDate, REMINDER_HOUR, config.timeZone) : null;
}
