import type { CalendarDate } from '../../domain/calendarDate';
import type { Language } from '../../domain/limits';
import type { OperatorConfig } from '../../domain/schemas/config';
import type { StatementQuery } from '../../domain/schemas/topUps';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { Caller } from '../http/api';
import { ApiError, createNotFoundError } from '../http/apiError';
import type { NamedCard } from '../receipts/sharedContent';
import type { ReceiptIssuer } from '../serverSettings';
import { readStatementEntries, type StatementEntry } from './statementEntries';
import { toTimeRange } from './timeRange';

export interface Statement {
  from: CalendarDate;
  to: CalendarDate;
  /** null for all cards of the account. */
  card: NamedCard | null;
  entries: AsyncIterable<StatementEntry>;
  issuedAt: Date;
  issuer: ReceiptIssuer;
  operator: Pick<OperatorConfig, 'timeZone' | 'contact'>;
  language: Language;
}

/** Also finds a card that the account has unlinked, as its receipts remain. */
function getNamedCard(db: Database, userId: string, linkId: string): Promise<NamedCard> {
  return db
    .selectFrom('cardLinks')
    .select(['cardNumber', 'alias as cardAlias'])
    .where('id', '=', linkId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Validates `query`. No entry is read until `entries` is iterated. */
export async function openStatement(
  context: ServerContext,
  { userId, language }: Caller,
  query: StatementQuery,
): Promise<Statement> {
  const { from, to, cardId } = query;
  if (from > to) throw new ApiError('period_invalid');
  const card = cardId ? await getNamedCard(context.db, userId, cardId) : null;
  const operator = await context.catalog.getConfig();
  const filter = { userId, linkId: cardId, ...toTimeRange(from, to, operator.timeZone) };
  return {
    from,
    to,
    card,
    entries: readStatementEntries(context.db, filter),
    issuedAt: context.clock.now(),
    issuer: context.settings.receiptIssuer,
    operator,
    language,
  };
}
