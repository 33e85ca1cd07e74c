import { chunk } from '@fairpenny/core/collections';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from './open';
import type { LocalTables } from './schema';

const ROWS_PER_STATEMENT = 2000;

/** The right side of an `in`, for a list of any length. */
export const anyOf = <T extends string | number>(values: Iterable<T>): RawBuilder<T> =>
  sql<T>`(select value from json_each(${JSON.stringify([...values])}))`;

/** Inserts or replaces many rows. They travel as one JSON parameter, far faster than bound one by one. */
export async function upsertAll(
  { db, columns }: Database,
  table: keyof LocalTables,
  rows: readonly object[],
): Promise<void> {
  const names = columns.get(table) ?? [];
  const targets = sql.raw(names.map((name) => `"${name}"`).join());
  const values = sql.raw(names.map((_, index) => `value ->> '$[${index}]'`).join());
  for (const part of chunk(rows as Record<string, unknown>[], ROWS_PER_STATEMENT)) {
    const json = JSON.stringify(part.map((row) => names.map((name) => row[name])));
    await sql`
      with parsed as materialized (select jsonb(value) as value from json_each(${json}))
      insert or replace into ${sql.table(table)} (${targets}) select ${values} from parsed`.execute(db);
  }
}
