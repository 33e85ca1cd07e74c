import { changesTo, type RowChange } from '@fairpenny/core/sync';
import pg from 'pg';
import type { Database } from '../database/tables';
import type { SyncRules } from './rules';
import type { Signals } from './signals';
import { Work } from './work';

/** Runs a task and its effects in one transaction. The task may run again, so it must not send anything. */
export type Transact = <R>(task: (work: Work) => Promise<R>) => Promise<R>;

const MAX_TRIES = 4;
const DEADLOCK = '40P01';
const UNIQUE_VIOLATION = '23505';

/** An effect locked scopes out of order, or two requests made the same scope or answer at once. */
const lostRace = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && (error.code === DEADLOCK || error.code === UNIQUE_VIOLATION);

/** A user who has just joined is not listening to the scope yet, so they are woken through their own. */
function scopesToWake(changes: readonly RowChange[]): string[] {
  const users = changesTo('members', changes).flatMap(({ after }) => after?.userId ?? []);
  return [...changes.map((change) => change.scopeId), ...users];
}

export function createTransact(db: Database, signals: Signals, rules: readonly SyncRules[]): Transact {
  const effects = rules.flatMap((rule) => rule.effects ?? []);

  async function runEffects(work: Work): Promise<void> {
    for (let seen = 0; seen < work.changes.length;) {
      const fresh = work.changes.slice(seen);
      seen += fresh.length;
      for (const effect of effects) await effect(work, fresh);
    }
  }

  return async (task) => {
    for (let tries = 1; ; tries += 1) {
      try {
        const { result, changes } = await db.transaction().execute(async (transaction) => {
          const work = new Work(transaction);
          const result = await task(work);
          await runEffects(work);
          await work.finish();
          return { result, changes: work.changes };
        });
        signals.publish(scopesToWake(changes));
        return result;
      } catch (error) {
        if (tries === MAX_TRIES || !lostRace(error)) throw error;
      }
    }
  };
}
