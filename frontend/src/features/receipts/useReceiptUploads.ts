import { useEffect } from 'react';
import { useSession } from '../../shared/session/session';
import { forgetAbandoned, trimCache } from './cache';
import { startUploads } from './uploadQueue';

/** Lets a run of downloads end first. */
const TRIM_DELAY_MS = 2000;

/** A file arrives, an upload ends, or a group is lost. */
const CACHE_TABLES = ['receiptFiles', 'receiptUploads', 'groups'];

/** Sends unsent receipts, and keeps the cache of the others within its bound. */
export function useReceiptUploads(): void {
  const session = useSession();
  useEffect(() => startUploads(session, session.sync.status), [session]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopWatching = session.store.onCommit(({ tables }) => {
      if (!CACHE_TABLES.some((table) => tables.has(table))) return;
      clearTimeout(timer);
      timer = setTimeout(() => void trimCache(session).catch(console.error), TRIM_DELAY_MS);
    });
    forgetAbandoned(session).catch(console.error);
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [session]);
}
