import type { Cursors } from '@fairpenny/core/api/sync';
import type { Database } from '../database/tables';
import { scopesOf } from './queries';
import type { Signals } from './signals';

/** Below the idle time after which common proxies end a request. */
const WAIT_MS = 25_000;

async function hasNews(db: Database, userId: string, cursors: Cursors): Promise<boolean> {
  const scopes = await scopesOf(db, userId);
  return (
    scopes.length !== Object.keys(cursors).length || scopes.some((scope) => scope.clock !== cursors[scope.id])
  );
}

/** Resolves when the user has something to pull, or when the time is up. It holds no database connection. */
export function waitForNews(
  db: Database,
  signals: Signals,
  userId: string,
  cursors: Cursors,
): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const finish = (): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve(hasNews(db, userId, cursors));
    };
    const timer = setTimeout(finish, WAIT_MS);
    // Listening before looking leaves no gap for a change to fall into.
    const unsubscribe = signals.subscribe([userId, ...Object.keys(cursors)], finish);
    hasNews(db, userId, cursors).then((news) => news && finish(), reject);
  });
}
