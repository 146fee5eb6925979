import { Readable } from 'node:stream';
import { listPasskeys } from '../auth/passkeys/passkeys';
import { listCards } from '../cards/cardQueries';
import type { ServerContext } from '../context';
import type { Caller } from '../http/api';
import { listNotices } from '../notices/noticeQueries';
import { listPaymentMethods } from '../payment-methods/paymentMethods';
import { listTopUps } from '../topups/topUpQueries';
import { getUser } from './users';

const PAGE_SIZE = 200;

type FetchPage = (query: { limit: number; before?: string }) => Promise<{ id: string }[]>;

/** The parts of the export that are small enough to hold in memory. */
async function readAccountDetails(context: ServerContext, userId: string): Promise<object> {
  const { db } = context;
  return {
    exportedAt: context.clock.now(),
    user: await getUser(db, userId),
    signIns: await db
      .selectFrom('sessions')
      .select(['createdAt', 'expiresAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    passkeys: await listPasskeys(db, userId),
    paymentMethods: await listPaymentMethods(db, userId),
    cards: await listCards(context, userId),
    unlinkedCards: await db
      .selectFrom('cardLinks')
      .select(['id', 'cardNumber as number', 'alias', 'linkMethod', 'linkedAt', 'unlinkedAt'])
      .where('userId', '=', userId)
      .where('unlinkedAt', 'is not', null)
      .orderBy('sequence')
      .execute(),
    chargeRules: await db
      .selectFrom('chargeRules')
      .innerJoin('cardLinks', 'cardLinks.id', 'chargeRules.linkId')
      .select([
        'linkId as cardId',
        'kind',
        'isEnabled as enabled',
        'pauseReason',
        'paymentMethodId',
        'amountCents',
        'thresholdCents',
        'monthlyLimitCents',
        'passProductId',
        'savedAt',
      ])
      .where('cardLinks.userId', '=', userId)
      .orderBy('savedAt')
      .execute(),
  };
}

async function* generateJsonArray(fetchPage: FetchPage): AsyncGenerator<string> {
  yield '[';
  let page = await fetchPage({ limit: PAGE_SIZE });
  while (page.length > 0) {
    yield page.map((item) => `\n  ${JSON.stringify(item)}`).join(',');
    page = await fetchPage({ limit: PAGE_SIZE, before: page.at(-1)?.id });
    if (page.length > 0) yield ',';
  }
  yield '\n]';
}

async function* generateJson(
  { db }: ServerContext,
  caller: Caller,
  details: object,
): AsyncGenerator<string> {
  yield '{\n';
  for (const [name, value] of Object.entries(details)) {
    yield `"${name}": ${JSON.stringify(value, null, 2)},\n`;
  }
  yield '"topUps": ';
  yield* generateJsonArray((query) => listTopUps(db, caller.userId, query));
  yield ',\n"notices": ';
  yield* generateJsonArray((query) => listNotices(db, caller, query));
  yield '\n}\n';
}

/** Streams all data of the account as JSON. No connection is held between two pages. */
export async function createExportStream(
  context: ServerContext,
  caller: Caller,
): Promise<Readable> {
  const details = await readAccountDetails(context, caller.userId);
  return Readable.from(generateJson(context, caller, details), { objectMode: false });
}
