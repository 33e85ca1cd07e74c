import { changesTo, type RowChange } from '@fairpenny/core/sync';
import { useEffect } from 'react';
import { useToday } from '../../shared/device/useToday';
import { useSession } from '../../shared/session/session';
import { notifyError } from '../../shared/ui/feedback';
import { postRepeatingExpenses } from './posting';

const concernsASeries = (changes: readonly RowChange[]): boolean =>
  changes.some(({ table }) => table === 'repeatingExpenses' || table === 'groups') ||
  changesTo('expenses', changes).some(({ after }) => after?.seriesId);

/** Posts repeating expenses on their day. It waits for a sync to end, in success or not, to know what it can. */
export function useRepeatingExpenses(): void {
  const { store, sync } = useSession();
  const today = useToday();

  useEffect(() => {
    const tried = new Set<string>();
    let done: 'nothing' | 'missing' | 'all' = 'nothing';

    function post(): void {
      const { phase } = sync.status.getState();
      const possible = phase === 'synced' ? 'all' : 'missing';
      if (phase === 'syncing' || done === 'all' || done === possible) return;
      done = possible;
      postRepeatingExpenses(store, today, { tried, onlyMissing: possible === 'missing' }).catch(notifyError);
    }
    const listeners = [
      // Each such commit is followed by the end of a sync.
      store.onCommit(({ changes }) => {
        if (concernsASeries(changes)) done = 'nothing';
      }),
      sync.status.subscribe(post),
    ];
    post();
    return () => listeners.forEach((stop) => stop());
  }, [store, sync, today]);
}
