import type { TableName } from '@fairpenny/core/tables';
import type { Selectable } from 'kysely';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { LocalTables } from '../../shared/database/schema';
import { useSession } from '../../shared/session/session';
import { useRead, type Loading } from '../../shared/store/hooks';
import type { Store } from '../../shared/store/store';
import type { SyncStatus } from '../../shared/sync/engine';

export type Refusal = Selectable<LocalTables['refusals']>;

export const useSyncStatus = (): SyncStatus => useStore(useSession().sync.status);

/** How many saves are waiting for the server, and how many it did not take. */
export function useUnsyncedCounts(): { waiting: number; refused: number } {
  const { data } = useRead(['unsynced'], async (db) => {
    const { waiting, refused, stranded } = await db
      .selectNoFrom(({ selectFrom }) => [
        selectFrom('outbox')
          .select(({ fn }) => fn.count<number>('batchId').distinct().as('count'))
          .as('waiting'),
        selectFrom('refusals').select(db.fn.countAll<number>().as('count')).as('refused'),
        selectFrom('cursors')
          .select(db.fn.countAll<number>().as('count'))
          .where('stranded', '=', true)
          .as('stranded'),
      ])
      .executeTakeFirstOrThrow();
    return { waiting: Number(waiting), refused: Number(refused) + Number(stranded) };
  });
  return data ?? { waiting: 0, refused: 0 };
}

/** The ids of a scope's rows in one table that have changes still waiting for the server. */
export function useUnsentIds(table: TableName, scopeId: string): ReadonlySet<string> {
  const { data } = useRead(['unsentIds', table, scopeId], (db) =>
    db
      .selectFrom('outbox')
      .select('rowId')
      .where('scopeId', '=', scopeId)
      .where('table', '=', table)
      .execute(),
  );
  return useMemo(() => new Set(data?.map((change) => change.rowId)), [data]);
}

export function useRefusals(): Loading<Refusal[]> {
  return useRead(['refusals'], (db) =>
    db.selectFrom('refusals').selectAll().orderBy('refusedAt', 'desc').execute(),
  );
}

export async function dismissRefusal(store: Store, id: string): Promise<void> {
  await store.transact(({ db }) => db.deleteFrom('refusals').where('id', '=', id).execute());
}
