import { balancesOf, OpenExpenses } from '@fairpenny/core/settling';
import { useMemo } from 'react';
import type { Db } from '../../shared/database/open';
import { useRead } from '../../shared/store/hooks';
import type { Group } from '../groups/queries';
import { readTotals } from './memberTotals';

const FIRST_PAGE = 100;

async function readOpenExpenseIds(db: Db, groupId: string): Promise<string[]> {
  const open = new OpenExpenses(balancesOf(await readTotals(db, groupId)));
  const newestFirst = db
    .selectFrom('expenses')
    .select(['id', 'payers', 'shares'])
    .where('scopeId', '=', groupId)
    .where('deleted', '=', false)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');

  for (let read = 0; !open.complete;) {
    const page = await newestFirst
      .offset(read)
      .limit(FIRST_PAGE + read)
      .execute();
    if (page.length === 0) break;
    page.forEach((expense) => open.consider(expense));
    read += page.length;
  }
  return open.ids;
}

/** Undefined while loading, and in a group whose expenses do not stay open. */
export function useOpenExpenseIds(group: Group): ReadonlySet<string> | undefined {
  const enabled = group.openUntilRepaid;
  const { data } = useRead(['openExpenses', group.id], (db) => readOpenExpenseIds(db, group.id), { enabled });
  return useMemo(() => (enabled && data ? new Set(data) : undefined), [enabled, data]);
}
