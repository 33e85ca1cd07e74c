import type { Change, ChangeResult } from '@fairpenny/core/api/sync';
import { AppError } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import type { Db } from '../database/open';
import type { Store } from '../store/store';
import { settle } from './answers';
import { knownEpoch } from './queries';
import { enterEpoch } from './recovery';
import type { SyncTransport } from './transport';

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
