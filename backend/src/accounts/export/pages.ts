import { chunk } from '@fairpenny/core/collections';
import { definitionOf, type Row, type TableName } from '@fairpenny/core/tables';
import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import { findRows } from '../../sync/queries';

const PAGE_ROWS = 500;

export interface Selection {
  table: TableName;
  scopeId: string;
  /** Oldest first. */
  rowIds: string[];
}

/** A scope's rows by table, without their content. `createdBy` narrows them to one author's. */
export function selectRows(db: Database, scopeId: string, createdBy?: string): Promise<Selection[]> {
  return db
    .selectFrom('syncedRows')
    .select(['tableName as table', 'scopeId'])
    .select(sql<string[]>`array_agg(id order by data ->> 'date', data -> 'createdAt', stamp)`.as('rowIds'))
    .where('scopeId', '=', scopeId)
    .where(sql<boolean>`data @> ${JSON.stringify({ createdBy })}`)
    .groupBy(['scopeId', 'tableName'])
    .execute();
}

/** Reads a few rows at a time, without what others must be able to withdraw, such as their IBAN. */
export async function* pagesOf(db: Database, { table, scopeId, rowIds }: Selection): AsyncGenerator<Row[]> {
  const withheld = Object.fromEntries(definitionOf(table).history?.omits?.map((name) => [name, null]) ?? []);
  for (const ids of chunk(rowIds, PAGE_ROWS)) {
    const found = await findRows(
      db,
      ids.map((rowId) => ({ table, scopeId, rowId })),
    );
    if (found.length > 0) yield found.map(({ data }) => ({ ...data, ...withheld }));
  }
}
