import type { Pool } from 'pg';
import { toCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import type { PassProduct } from '../../domain/schemas/config';
import type { Clock } from '../../server/time';
import type { FaultSwitch } from '../stand-in/faults';
import { openDatabase, type StandInDatabase } from './database';
import { SAMPLE_CATALOG, type Catalog } from './sampleCatalog';

export interface StandInContext {
  db: StandInDatabase;
  clock: Clock;
  faults: FaultSwitch;
  /** Read once at start, and written through by `saveCatalog`. */
  catalog: Catalog;
}

export async function createContext(pool: Pool, clock: Clock): Promise<StandInContext> {
  const db = await openDatabase(pool);
  const row = await db.selectFrom('card_system.catalog').select('record').executeTakeFirst();
  const catalog = row?.record ?? structuredClone(SAMPLE_CATALOG);
  return { db, clock, faults: { mode: null }, catalog };
}

export async function saveCatalog({ db, catalog }: StandInContext): Promise<void> {
  await db
    .insertInto('card_system.catalog')
    .values({ id: 1, record: catalog })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ record: catalog }))
    .execute();
}

/** Joins the transaction of `context` if it has one. */
export function runInTransaction<Result>(
  context: StandInContext,
  action: (context: StandInContext) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return action(context);
  return context.db.transaction().execute((db) => action({ ...context, db }));
}

export function getToday({ clock, catalog }: StandInContext): CalendarDate {
  return toCalendarDate(clock.now(), catalog.config.timeZone);
}

export function findProduct({ catalog }: StandInContext, id: string | null): PassProduct | null {
  return catalog.products.find((product) => product.id === id) ?? null;
}
