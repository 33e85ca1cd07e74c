import type { SyncStatus } from '../../shared/sync/engine';
import { useUnsentReceiptCounts } from '../receipts/queries';
import { useSyncStatus, useUnsyncedCounts } from './status';

export interface SyncSummary extends SyncStatus {
  state: 'synced' | 'syncing' | 'offline' | 'notSynced';
  /** Saves and receipts that are still to be sent. */
  waiting: number;
  /** Saves and receipts that the server did not take. */
  refused: number;
}

function stateOf({ phase, progress }: SyncStatus, waiting: number, refused: number): SyncSummary['state'] {
  if (refused > 0 || phase === 'failed' || phase === 'signInNeeded') return 'notSynced';
  if (phase === 'offline') return 'offline';
  return waiting > 0 || progress !== undefined ? 'syncing' : 'synced';
}

export function useSyncSummary(): SyncSummary {
  const status = useSyncStatus();
  const changes = useUnsyncedCounts();
  const receipts = useUnsentReceiptCounts();
  const waiting = changes.waiting + receipts.waiting;
  const refused = changes.refused + receipts.refused;
  return { ...status, waiting, refused, state: stateOf(status, waiting, refused) };
}
