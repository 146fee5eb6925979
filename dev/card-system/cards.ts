import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { addCalendarDays } from '../../domain/calendarDate';
import { computeLuhnDigit, parseCardNumber } from '../../domain/cardNumber';
import { API_ERRORS } from '../../domain/errors';
import type { CardSnapshot } from '../../server/gateways/cardSystem';
import { ControlError } from '../stand-in/controlError';
import { applyCalendar, getValidThroughDate } from './calendar';
import { assignCardFields, type CardFields } from './cardFields';
import { createChip } from './chip/chip';
import { getToday, type StandInContext } from './context';
import type { CardRecord } from './records';
import { SAMPLE_CATALOG } from './sampleCatalog';

const CARD_LIFETIME_DAYS = 5 * 365;

function generateCardNumber(): string {
  const payload = String(randomInt(10 ** 10, 10 ** 11));
  return payload + computeLuhnDigit(payload);
}

function createCardRecord(context: StandInContext, number: string, fields: CardFields): CardRecord {
  const today = getToday(context);
  const record: CardRecord = {
    snapshot: {
      number,
      model: 'standard',
      isPhysical: true,
      isPersonalised: false,
      status: 'active',
      profileCode: 'general',
      cardExpiry: addCalendarDays(today, fields.status === 'expired' ? -1 : CARD_LIFETIME_DAYS),
      walletBalanceCents: 0,
      passProductId: null,
      passName: null,
      passExpiry: null,
      queuedPass: null,
      version: 1,
      openOrderIds: [],
    },
    trips: [],
    loads: [],
    verifiedCounter: 0,
    chip: createChip(number),
  };
  assignCardFields(context, record, fields);
  applyCalendar(record.snapshot, today);
  return record;
}

export async function issueCard(
  context: StandInContext,
  fields: CardFields,
): Promise<CardSnapshot> {
  const parsed = parseCardNumber(fields.number ?? generateCardNumber(), SAMPLE_CATALOG.config);
  if (!parsed.ok) throw new ControlError(422, API_ERRORS[parsed.code][1]);
  const record = createCardRecord(context, parsed.value, fields);
  const insertedRow = await context.db
    .insertInto('card_system.cards')
    .values({ number: parsed.value, valid_through: getValidThroughDate(record.snapshot), record })
    .onConflict((conflict) => conflict.doNothing())
    .returning('number')
    .executeTakeFirst();
  if (insertedRow) return record.snapshot;
  if (fields.number) throw new ControlError(409, 'number is already issued');
  return issueCard(context, fields);
}

/** Returns the cards with the given `numbers`, or all cards, in the order of issue. */
export async function listCardRecords(
  { db }: StandInContext,
  numbers?: string[],
): Promise<CardRecord[]> {
  const rows = await db
    .selectFrom('card_system.cards')
    .select('record')
    .$if(numbers !== undefined, (query) => query.where('number', '=', sql<string>`ANY(${numbers})`))
    .orderBy('position')
    .execute();
  return rows.map((row) => row.record);
}
