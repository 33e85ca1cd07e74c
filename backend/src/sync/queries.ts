import { AppError } from '@fairpenny/core/errors';
import type { RowRef } from '@fairpenny/core/sync';
import { SCOPE_KINDS, type Row, type TableName } from '@fairpenny/core/tables';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { Scope } from './tables';

export function scopesOf(db: Database, userId: string): Promise<Scope[]> {
  return db
    .selectFrom('scopes')
    .selectAll()
    .where('userIds', '@>', sql.val([userId]))
    .execute();
}

export const isMember = (scope: Scope | undefined, userId: string): scope is Scope =>
  scope?.userIds.includes(userId) ?? false;

/** The one membership check. A scope that does not exist answers like one that belongs to others. */
export function assertMember(scope: Scope | undefined, userId: string): asserts scope is Scope {
  if (!isMember(scope, userId)) throw new AppError('no_access');
}

export function findScope(db: Database, scopeId: string): Promise<Scope | undefined> {
  return db.selectFrom('scopes').selectAll().where('id', '=', scopeId).executeTakeFirst();
}

export async function lockScopes(db: Database, scopeIds: string[]): Promise<Scope[]> {
  const { rows } = await sql<Scope>`
    select * from scopes where id = any(${scopeIds}::uuid[])
    order by array_position(${SCOPE_KINDS}::text[], kind), id
    for no key update`.execute(db);
  return rows;
}

export async function findRows(
  db: Database,
  refs: readonly RowRef[],
): Promise<{ tableName: TableName; data: Row }[]> {
  // The limit keeps this a lookup by key for each row, however small the planner believes a scope to be.
  const { rows } = await sql<{ tableName: TableName; data: Row }>`
    select table_name, data
    from unnest(
      ${refs.map((ref) => ref.scopeId)}::uuid[], ${refs.map((ref) => ref.table)}::text[], ${refs.map((ref) => ref.rowId)}::uuid[]
    ) as wanted (scope_id, table_name, id)
    cross join lateral (
      select data from synced_rows
      where (scope_id, table_name, id) = (wanted.scope_id, wanted.table_name, wanted.id) limit 1
    ) as found`.execute(db);
  return rows;
}

export async function findRow<T extends TableName>(
  db: Database,
  table: T,
  scopeId: string,
  rowId: string,
): Promise<Row<T> | undefined> {
  const [found] = await findRows(db, [{ table, scopeId, rowId }]);
  return found?.data as Row<T> | undefined;
}

/** A scope's rows of one table, deleted ones included, whose plain fields have the given values. */
export async function listRows<T extends TableName>(
  db: Database,
  table: T,
  scopeId: string,
  where: Partial<Row<T>> = {},
): Promise<Row<T>[]> {
  const found = await db
    .selectFrom('syncedRows')
    .select('data')
    .where('scopeId', '=', scopeId)
    .where('tableName', '=', table)
    .where(sql<boolean>`data @> ${JSON.stringify(where)}`)
    .execute();
  return found.map(({ data }) => data as Row<T>);
}
