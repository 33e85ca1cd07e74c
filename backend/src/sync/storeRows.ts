import type { Row, TableName } from '@fairpenny/core/tables';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { Scope } from './tables';

export interface ScopeWrite {
  scope: Scope;
  rows: { table: TableName; row: Row }[];
}

/**
 * Stamps and stores rows of locked scopes. A lock lasts until commit, so within a scope stamps become
 * visible in order, and a device that has pulled up to one stamp can have missed no row below it.
 */
export async function storeRows(db: Database, writes: readonly ScopeWrite[]): Promise<void> {
  if (writes.length === 0) return;
  const ticks = writes.map(({ scope, rows }) => ({ id: scope.id, users: scope.userIds, steps: rows.length }));
  const entries = writes.flatMap(({ scope, rows }) =>
    rows.map(({ table, row }, index) => ({
      scope: scope.id,
      name: table,
      id: row.id,
      step: index + 1,
      data: row,
    })),
  );
  await sql`
    with ticked as (
      update scopes
      set clock = greatest((extract(epoch from clock_timestamp()) * 1000000)::bigint, clock) + tick.steps,
          user_ids = tick.users
      from jsonb_to_recordset(${JSON.stringify(ticks)}) as tick (id uuid, users uuid[], steps integer)
      where scopes.id = any(${ticks.map((tick) => tick.id)}::uuid[]) and scopes.id = tick.id
      returning scopes.id, clock - tick.steps as start
    )
    insert into synced_rows (scope_id, table_name, id, stamp, data)
    select entry.scope, entry.name, entry.id, ticked.start + entry.step, entry.data
    from jsonb_to_recordset(${JSON.stringify(entries)}) as entry (scope uuid, name text, id uuid, step integer, data jsonb)
    join ticked on ticked.id = entry.scope
    on conflict (scope_id, table_name, id) do update set stamp = excluded.stamp, data = excluded.data`.execute(
    db,
  );
}
