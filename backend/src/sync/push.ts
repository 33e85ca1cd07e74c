import type { ChangeResult, PushRequest, PushResponse, SentChange } from '@fairpenny/core/api/sync';
import { AppError } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import { keyOf, toBatches, type RowRef } from '@fairpenny/core/sync';
import { isTableName } from '@fairpenny/core/tables';
import { findAnswers, keepAnswers } from './answers';
import { applyBatch } from './applyBatch';
import { isMember } from './queries';
import type { SyncRules } from './rules';
import type { Work } from './work';

/** The rows to send back, by change id: those that the caller may read and that this push has not written. */
async function rowsToReport(work: Work, userId: string, changes: SentChange[]): Promise<Map<string, RowRef>> {
  const written = new Set(
    work.changes.map(({ table, scopeId, after }) => after && keyOf({ table, scopeId, rowId: after.id })),
  );
  const refs = new Map<string, RowRef>();
  for (const { id, table, scopeId, rowId } of changes) {
    if (!isTableName(table) || written.has(keyOf({ table, scopeId, rowId }))) continue;
    if (isMember(await work.scope(scopeId), userId)) refs.set(id, { table, scopeId, rowId });
  }
  return refs;
}

export async function push(
  work: Work,
  rules: readonly SyncRules[],
  userId: string,
  request: PushRequest,
): Promise<PushResponse> {
  const { changes } = request;
  const changeIds = changes.map((change) => change.id);
  if (changes.length > LIMITS.changesPerPush)
    throw new AppError('too_many_changes', { limit: LIMITS.changesPerPush });
  if (new Set(changeIds).size < changes.length)
    throw new AppError('invalid_request', undefined, { changes: 'invalid' });

  // Locking first makes a repeated request wait for the original, and then find its answers.
  await work.lock(changes.map((change) => change.scopeId));
  const { epoch, answers: earlier } = await findAnswers(work.db, userId, changeIds);
  if (request.epoch && request.epoch !== epoch) return { epoch, results: [] };

  const answers = new Map(earlier.map((answer) => [answer.id, answer]));
  const fresh: ChangeResult[] = [];
  for (const batch of toBatches(changes.filter((change) => !answers.has(change.id)))) {
    fresh.push(...(await applyBatch(work, rules, userId, batch)));
  }
  await keepAnswers(work.db, userId, fresh);
  for (const answer of fresh) answers.set(answer.id, answer);

  const refs = await rowsToReport(work, userId, changes);
  await work.preload([...refs.values()]);
  const results = changeIds.flatMap((id) => answers.get(id) ?? []);
  for (const result of results) {
    const ref = refs.get(result.id);
    if (ref) result.row = (await work.get(ref.table, ref.scopeId, ref.rowId)) ?? null;
  }
  return { epoch, results };
}
