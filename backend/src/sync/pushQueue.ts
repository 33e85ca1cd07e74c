import { setTimeout as sleep } from 'node:timers/promises';
import type { PushResponse } from '@fairpenny/core/api/sync';
import { AppError } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import DataLoader from 'dataloader';
import type { Services } from '../services';
import { applyPushes, type Push } from './push';

/** A transaction that is stuck on a lock holds the next one up for no longer than this. */
const LONGEST_WAIT_MS = 4;
const MOST_GATHERED = 32;
/** A larger push goes alone, so that nobody waits for another's import. */
const SMALL_PUSH = 10;

/** Lets small pushes that arrive while one transaction is under way share the next. */
export function createPushQueue({ transact, syncRules }: Services): (push: Push) => Promise<PushResponse> {
  const together = (pushes: readonly Push[]): Promise<PushResponse[]> =>
    transact((work) => applyPushes(work, syncRules, pushes));
  const alone = async (push: Push): Promise<PushResponse> => (await together([push]))[0] as PushResponse;

  let underWay: Promise<unknown> = Promise.resolve();
  const gathering = new DataLoader((pushes: readonly Push[]) => (underWay = together(pushes)), {
    cache: false,
    maxBatchSize: MOST_GATHERED,
    batchScheduleFn: (run) => void Promise.race([underWay, sleep(LONGEST_WAIT_MS)]).then(run, run),
  });

  return async (push) => {
    const { length } = push.changes;
    if (length > LIMITS.changesPerPush)
      throw new AppError('too_many_changes', { limit: LIMITS.changesPerPush });
    // When a shared transaction fails, each push gets its own, so that only the one at fault fails.
    return length > SMALL_PUSH ? alone(push) : gathering.load(push).catch(() => alone(push));
  };
}
