import type { Change, ChangeResult } from '@fairpenny/core/api/sync';
import { groupBy } from '@fairpenny/core/collections';
import { AppError } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import { activityIdOf, isByRule, keyOf } from '@fairpenny/core/sync';
import { definitionOf } from '@fairpenny/core/tables';
import type { Db } from '../database/open';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { knownEpoch, unsentKeys } from './queries';
import { enterEpoch, strand } from './recovery';
import type { SyncTransport } from './transport';

interface Answered {
  change: Change;
  result: ChangeResult;
}

/** The head of the outbox, in whole batches, and the place of its last change. */
async function nextChanges(db: Db): Promise<{ changes: Change[]; through: number }> {
  const rows = await db
    .selectFrom('outbox')
    .selectAll()
    .orderBy('sequence')
    .limit(LIMITS.changesPerPush + 1)
    .execute();
  const cutBatchId = rows[LIMITS.changesPerPush]?.batchId;
  const whole = rows.filter((row) => row.batchId !== cutBatchId);
  return {
    changes: whole.map(({ sequence, attempts, ...change }) => change),
    through: whole.at(-1)?.sequence ?? 0,
  };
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

async function settle(store: Store, answered: Answered[], through: number): Promise<void> {
  await store.transact(async (transaction) => {
    await transaction.db.deleteFrom('outbox').where('sequence', '<=', through).execute();
    await listRefusals(transaction, answered, store.now());
    await adoptServerRows(transaction, answered);

    const shutOut = answered.filter(
      ({ change, result }) => change.op === 'offer' && result.error?.code === 'no_access',
    );
    await strand(transaction, new Set(shutOut.map(({ change }) => change.scopeId)));

    const unrecorded = answered.filter(({ result }) => !result.recorded);
    await transaction.discard(
      'activities',
      unrecorded.map(({ change }) => ({
        scopeId: change.scopeId,
        id: activityIdOf(change.id, store.userId),
      })),
    );
  });
}

/** Sends the outbox in order until it is empty. A change leaves it only with the server's answer. */
export async function pushAll(store: Store, transport: SyncTransport): Promise<void> {
  for (;;) {
    const { changes, through } = await nextChanges(store.db);
    if (changes.length === 0) return;
    const epoch = await knownEpoch(store.db);

    const response = await transport.push({ epoch, changes }).catch(async (error: unknown) => {
      await store.transact(({ db }) =>
        db
          .updateTable('outbox')
          .set((set) => ({ attempts: set('attempts', '+', 1) }))
          .where('sequence', '<=', through)
          .execute(),
      );
      throw error;
    });
    if (epoch && response.epoch !== epoch) {
      await enterEpoch(store, response.epoch);
      continue;
    }

    const answered = changes.map((change, index) => ({
      change,
      result: response.results[index] as ChangeResult,
    }));
    if (answered.some(({ change, result }) => result?.id !== change.id)) throw new AppError('server_error');
    await settle(store, answered, through);
  }
}
