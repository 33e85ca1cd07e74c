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

/** True once the user may have something to pull, false when the time is up. It holds no database connection. */
export function waitForNews(
  db: Database,
  signals: Signals,
  userId: string,
  cursors: Cursors,
): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const finish = (news: boolean): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve(news);
    };
    const timer = setTimeout(finish, WAIT_MS, false);
    // Listening before looking leaves no gap for a change to fall into. Naming someone else's scope is news
    // at once, so nobody can listen in on one.
    const unsubscribe = signals.subscribe([userId, ...Object.keys(cursors)], () => finish(true));
    hasNews(db, userId, cursors).then((news) => news && finish(true), reject);
  });
}
