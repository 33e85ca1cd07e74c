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

/** A stretch of the outbox, in whole batches. */
interface Page {
  changes: Change[];
  /** The place of its last change. */
  through: number;
}

async function pageAfter(db: Db, sequence = Number.MIN_SAFE_INTEGER): Promise<Page | undefined> {
  const rows = await db
    .selectFrom('outbox')
    .selectAll()
    .where('sequence', '>', sequence)
    .orderBy('sequence')
    .limit(LIMITS.changesPerPush + 1)
    .execute();
  const cutBatchId = rows[LIMITS.changesPerPush]?.batchId;
  const whole = rows.filter((row) => row.batchId !== cutBatchId);
  const last = whole.at(-1);
  return (
    last && { changes: whole.map(({ sequence, attempts, ...change }) => change), through: last.sequence }
  );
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

async function countAttempt(store: Store, { through }: Page): Promise<void> {
  await store.transact(({ db }) =>
    db
      .updateTable('outbox')
      .set((set) => ({ attempts: set('attempts', '+', 1) }))
      .where('sequence', '<=', through)
      .execute(),
  );
}

/** Sends the outbox in order. A change leaves it only with the server's answer. */
export async function pushAll(store: Store, transport: SyncTransport): Promise<void> {
  let next = await pageAfter(store.db);
  const epoch = next && (await knownEpoch(store.db));
  let settlePrevious = async (): Promise<void> => undefined;

  while (next) {
    const page: Page = next;
    // While the server works on one page, the device settles the one before and reads the one after.
    const [sent, prepared] = await Promise.allSettled([
      transport.push({ epoch, changes: page.changes }),
      settlePrevious().then(() => pageAfter(store.db, page.through)),
    ]);
    if (prepared.status === 'rejected') throw prepared.reason;
    if (sent.status === 'rejected') {
      await countAttempt(store, page);
      throw sent.reason;
    }
    if (epoch && sent.value.epoch !== epoch)
      return enterEpoch(store, sent.value.epoch).then(() => pushAll(store, transport));

    const answered = page.changes.map((change, index) => ({
      change,
      result: sent.value.results[index] as ChangeResult,
    }));
    if (answered.some(({ change, result }) => result?.id !== change.id)) throw new AppError('server_error');
    settlePrevious = () => settle(store, answered, page.through);
    next = prepared.value;
  }
  await settlePrevious();
}
