import type { CalendarDate } from '../../domain/calendarDate';
import type { OperatorConfig } from '../../domain/schemas/config';
import type { Database } from '../db/database';
import type { CardRow } from '../db/tables/cards';
import type { OpenTopUp } from '../topups/admission';

/** A card that was just read from the card system, and is locked in `trx`. */
export interface CardEvaluation {
  trx: Database;
  card: CardRow;
  openTopUps: OpenTopUp[];
  config: OperatorConfig;
  now: Date;
  /** In the time zone of the operator. */
  today: CalendarDate;
}
