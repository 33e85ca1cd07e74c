import type { ChangeResult, PushRequest, PushResponse, SentChange } from '@fairpenny/core/api/sync';
import { keyOf, toBatches, type RowRef } from '@fairpenny/core/sync';
import { isTableName } from '@fairpenny/core/tables';
import { findAnswers, keepAnswers, type Answer } from './answers';
import { applyBatch, parseBatch } from './applyBatch';
import { isMember } from './queries';
import type { SyncRules } from './rules';
import type { Work } from './work';

export type Push = PushRequest & { userId: string };

/** The rows to send back: those that the sender may read and that have not just been written. */
async function rowsToReport(work: Work, pushes: readonly Push[]): Promise<Map<SentChange, RowRef>> {
  const written = new Set(
    work.changes.map(({ table, scopeId, after }) => after && keyOf({ table, scopeId, rowId: after.id })),
  );
  const refs = new Map<SentChange, RowRef>();
  for (const { userId, changes } of pushes) {
    for (const change of changes) {
      const { table, scopeId, rowId } = change;
      if (!isTableName(table) || written.has(keyOf({ table, scopeId, rowId }))) continue;
      if (isMember(await work.scope(scopeId), userId)) refs.set(change, { table, scopeId, rowId });
    }
  }
  return refs;
}

/** Applies pushes one after another. Reading and writing for all of them at once is what makes a busy server fast. */
export async function applyPushes(
  work: Work,
  rules: readonly SyncRules[],
  pushes: readonly Push[],
): Promise<PushResponse[]> {
  const sent = pushes.flatMap(({ userId, changes }) =>
    changes.map(({ id, scopeId }) => ({ userId, id, scopeId })),
  );
  // Locking first makes a repeated request wait for the original, and then find its answers.
  await work.lock(sent.map((change) => change.scopeId));
  const { epoch, answers: earlier } = await findAnswers(work.db, sent);
  const answers = new Map(earlier.map(({ userId, result }) => [userId + result.id, result]));
  const current = pushes.filter((push) => (push.epoch ?? epoch) === epoch);

  const seen = new Set(answers.keys());
  const batches = current.flatMap(({ userId, changes }) => {
    const unseen = changes.filter(({ id }) => !seen.has(userId + id) && seen.add(userId + id));
    return toBatches(unseen).map((batch) => parseBatch(userId, batch));
  });
  await work.preload(batches.flatMap((batch) => batch.needs));

  const fresh: Answer[] = [];
  for (const batch of batches) {
    for (const result of await applyBatch(work, rules, batch)) {
      fresh.push({ userId: batch.actorId, result });
      answers.set(batch.actorId + result.id, result);
    }
  }
  await keepAnswers(work.db, fresh);

  const refs = await rowsToReport(work, current);
  await work.preload([...refs.values()]);
  async function resultOf(userId: string, change: SentChange): Promise<ChangeResult> {
    const [result, ref] = [answers.get(userId + change.id) as ChangeResult, refs.get(change)];
    return ref ? { ...result, row: (await work.get(ref.table, ref.scopeId, ref.rowId)) ?? null } : result;
  }
  return Promise.all(
    pushes.map(async (push) => ({
      epoch,
      results: current.includes(push)
        ? await Promise.all(push.changes.map((change) => resultOf(push.userId, change)))
        : [],
    })),
  );
}
