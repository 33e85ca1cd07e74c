import type { Row, TableName } from '@fairpenny/core/tables';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { Scope } from './tables';

/**
 * Stamps and stores rows of one locked scope. The lock lasts until commit, so within a scope stamps become
 * visible in order, and a device that has pulled up to one stamp can have missed no row below it.
 */
export async function storeRows(
  db: Database,
  scope: Scope,
  rows: { table: TableName; row: Row }[],
): Promise<void> {
  await sql`
    with ticked as (
      update scopes
      set clock = greatest((extract(epoch from clock_timestamp()) * 1000000)::bigint, clock) + ${rows.length},
          user_ids = ${scope.userIds}
      where id = ${scope.id}
      returning id, clock - ${rows.length} as start
    )
    insert into synced_rows (scope_id, table_name, id, stamp, data)
    select ticked.id, entry ->> 'table', (entry -> 'row' ->> 'id')::uuid, ticked.start + position, entry -> 'row'
    from ticked, jsonb_array_elements(${JSON.stringify(rows)}) with ordinality as entries (entry, position)
    on conflict (scope_id, table_name, id) do update set stamp = excluded.stamp, data = excluded.data`.execute(
    db,
  );
}
