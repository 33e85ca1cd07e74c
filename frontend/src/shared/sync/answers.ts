import type { Change, ChangeResult } from '@fairpenny/core/api/sync';
import { groupBy } from '@fairpenny/core/collections';
import { AppError } from '@fairpenny/core/errors';
import { activityIdOf, isByRule, keyOf } from '@fairpenny/core/sync';
import { definitionOf, type Row } from '@fairpenny/core/tables';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { unsentKeys } from './queries';
import { strand } from './recovery';

interface Answered {
  change: Change;
  result: ChangeResult;
}

/** Whether the user would otherwise never learn that something they did has not counted. */
function mustBeListed({ change, result }: Answered): boolean {
  if (result.outcome === 'applied' || isByRule(change)) return false;
  if (change.op === 'offer') return result.outcome === 'rejected' && result.row === null;
  return (
    result.outcome === 'rejected' || (!result.recorded && definitionOf(change.table).history !== undefined)
  );
}

async function listRefusals(transaction: Transaction, answered: Answered[], now: number): Promise<void> {
  for (const [id, batch] of groupBy(answered.filter(mustBeListed), ({ change }) => change.batchId)) {
    const { change, result } = batch[0] as Answered;
    const root = await transaction.root(change.scopeId);
    const scopeName = root && 'name' in root ? root.name : null;
    const members = await transaction.db
      .selectFrom('members')
      .select(['id', 'name'])
      .where('scopeId', '=', change.scopeId)
      .execute();
    const names = Object.fromEntries(members.map((member) => [member.id, member.name]));
    const error = result.error ?? new AppError('overruled').toBody();
    await transaction.upsert('refusals', [
      { id, scopeName, names, refusedAt: now, error, changes: batch.map((entry) => entry.change) },
    ]);
  }
}

/** Puts the server's state in place of the device's own, unless a later change to the row is still unsent. */
async function adoptServerRows(transaction: Transaction, answered: Answered[]): Promise<void> {
  const reported = answered.filter(({ result }) => result.row !== undefined);
  if (reported.length === 0) return;
  const unsent = await unsentKeys(
    transaction.db,
    reported.map(({ change }) => change.rowId),
  );
  const settled = reported.filter(({ change }) => !unsent.has(keyOf(change)));
  for (const [table, entries] of groupBy(settled, ({ change }) => change.table)) {
    const absent = entries.filter(({ result }) => !result.row);
    await transaction.put(
      table,
      entries.flatMap(({ result }) => result.row ?? []),
    );
    await transaction.discard(
      table,
      absent.map(({ change }) => ({ scopeId: change.scopeId, id: change.rowId })),
    );
  }
}

/**
 * A change that did not count comes back without a row when its user has lost the scope. They may be let in
 * again before the next pull drops it, so the row goes now, and the scope is pulled whole if they are.
 */
async function undoUnreported(transaction: Transaction, answered: Answered[]): Promise<void> {
  const failed = answered.filter(
    ({ change, result }) => result.outcome !== 'applied' && result.row === undefined && change.op !== 'offer',
  );
  if (failed.length === 0) return;
  const { db } = transaction;
  const stranded = await db.selectFrom('cursors').select('scopeId').where('stranded', '=', true).execute();
  const changes = failed
    .map(({ change }) => change)
    .filter(({ scopeId }) => !stranded.some((cursor) => cursor.scopeId === scopeId));
  for (const [table, ofTable] of groupBy(changes, (change) => change.table))
    await transaction.discard(
      table,
      ofTable.map(({ scopeId, rowId }) => ({ scopeId, id: rowId })),
    );
  // A scope that was never pulled gets a cursor too, since without its root row nothing else would name it.
  await transaction.upsert(
    'cursors',
    changes.map(({ scopeId }) => ({ scopeId, stamp: 0, stranded: false })),
  );
}

function mayBeInFeed({ table, baseVersion, payload }: Change): boolean {
  const { history } = definitionOf(table);
  return history !== undefined && !(baseVersion === null && history.arrivesQuietly?.(payload as Row));
}

/** Takes answered changes out of the outbox, up to the place `through`, and undoes those that did not count. */
export async function settle(store: Store, answered: Answered[], through: number): Promise<void> {
  await store.transact(async (transaction) => {
    await transaction.db.deleteFrom('outbox').where('sequence', '<=', through).execute();
    await listRefusals(transaction, answered, store.now());
    await adoptServerRows(transaction, answered);

    const shutOut = answered.filter(
      ({ change, result }) => change.op === 'offer' && result.error?.code === 'no_access',
    );
    await strand(transaction, new Set(shutOut.map(({ change }) => change.scopeId)));

    await undoUnreported(transaction, answered);

    const unrecorded = answered.filter(({ change, result }) => !result.recorded && mayBeInFeed(change));
    await transaction.discard(
      'activities',
      unrecorded.map(({ change }) => ({
        scopeId: change.scopeId,
        id: activityIdOf(change.id, store.userId),
      })),
    );
  });
}
