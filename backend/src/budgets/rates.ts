import { awaitsRate, convertAll, UNSETTLED_RATES } from '@fairpenny/core/budgeting';
import { groupBy, unique } from '@fairpenny/core/collections';
import { changesTo, live } from '@fairpenny/core/sync';
import type { Row } from '@fairpenny/core/tables';
import { sql } from 'kysely';
import { findRates } from '../rates/queries';
import type { Services } from '../services';
import type { Effect } from '../sync/rules';
import type { Work } from '../sync/work';

/** An estimate gives way only to the final rate, so that a total does not move with every publication. */
async function settle(work: Work, scopeId: string, rowIds: readonly string[]): Promise<void> {
  const root = await work.root(scopeId);
  if (!root || !('baseCurrency' in root)) return;
  await work.preload(rowIds.map((rowId) => ({ table: 'transactions', scopeId, rowId })));
  const waiting: Row<'transactions'>[] = [];
  for (const rowId of unique(rowIds)) {
    const row = live(await work.get('transactions', scopeId, rowId));
    if (row && awaitsRate(row)) waiting.push(row);
  }
  const converted = await convertAll(waiting, root.baseCurrency, (needs) => findRates(work.db, needs));
  for (const [index, row] of converted.entries()) {
    if (row.rateKind !== 'missing' && row.rateKind !== waiting[index]?.rateKind)
      await work.put('transactions', row);
  }
}

export const settleRates: Effect = async (work, changes) => {
  const waiting = changesTo('transactions', changes).flatMap(({ after }) =>
    after && after.source !== 'group' && awaitsRate(after) ? after : [],
  );
  for (const [scopeId, rows] of groupBy(waiting, (row) => row.scopeId))
    await settle(
      work,
      scopeId,
      rows.map((row) => row.id),
    );
};

export async function settleAllRates({ db, transact }: Pick<Services, 'db' | 'transact'>): Promise<void> {
  const waiting = await db
    .selectFrom('syncedRows')
    .select(['scopeId', 'id'])
    .where('tableName', '=', 'transactions')
    .where(sql`data ->> 'rateKind'`, 'in', UNSETTLED_RATES)
    .where(sql`data ->> 'deleted'`, '=', 'false')
    .execute();
  for (const [scopeId, rows] of groupBy(waiting, (row) => row.scopeId))
    await transact((work) =>
      settle(
        work,
        scopeId,
        rows.map((row) => row.id),
      ),
    );
}
