import { useEffect } from 'react';
import { navigationRef } from '../../shared/navigation/useNavigator';
import { useNotificationSwitches } from '../../shared/notifications/switches';
import { useSession, type Session } from '../../shared/session/session';
import type { RowKey } from '../../shared/store/transaction';
import { announceNews, withdrawOldNews } from './announce';
import { isInFront } from './useIsInFront';

function expenseInView(): RowKey | undefined {
  const route = navigationRef.isReady() && isInFront() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'Expense'
    ? { scopeId: route.params.groupId, id: route.params.expenseId }
    : undefined;
}

function watchForNews({ store, sync, notifications }: Session): () => void {
  let due = true;
  // The unread marks show whatever happens here, so a failure only waits for the next sync.
  const tryLater = (): void => void (due = true);

  async function deliver(): Promise<void> {
    await useNotificationSwitches.loaded;
    if (!due || sync.status.getState().phase !== 'synced') return;
    due = false;
    await announceNews(store, notifications, {
      ...useNotificationSwitches.getState(),
      inView: expenseInView(),
    });
  }
  function noteChange(): void {
    due = true;
    withdrawOldNews(store, notifications).catch(tryLater);
  }

  noteChange();
  deliver().catch(tryLater);
  const stops = [
    store.onCommit(({ tables }) => (tables.has('unreadComments') || tables.has('notices')) && noteChange()),
    sync.status.subscribe(() => deliver().catch(tryLater)),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Tells the user of new comments and notices. It must see the first sync end, where history gives way to news. */
export function useNotificationDelivery(): void {
  const session = useSession();
  useEffect(() => watchForNews(session), [session]);
}
