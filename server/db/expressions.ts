import { sql, type RawBuilder } from 'kysely';
import { OPEN_STATES } from '../../domain/topUpRules';

/** Literals, not parameters, so that a prepared statement can use the partial indexes. */
export const IS_OPEN_SQL = `state IN (${OPEN_STATES.map((state) => `'${state}'`).join(', ')})`;
export const isOpenTopUp = sql.raw<boolean>(IS_OPEN_SQL);

/** The right side of `= ANY(...)`. Unlike `IN`, it is one statement for every list length. */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`ANY(${values})`;
}

/** A subquery whose value is all rows of `query`, in its order and with its column names. */
export function toJsonArray<Row>(query: RawBuilder<Row>): RawBuilder<Row[]> {
  return sql`(SELECT coalesce(json_agg(item), '[]') FROM (${query}) AS item)`;
}

/** SQL that formats the timestamptz `column` as `Date.prototype.toISOString` does. */
export function toIsoSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
