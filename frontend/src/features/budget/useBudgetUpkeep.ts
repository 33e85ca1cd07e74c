import type { Day } from '@fairpenny/core/dates';
import { changesTo } from '@fairpenny/core/sync';
import { useEffect } from 'react';
import { useToday } from '../../shared/device/useToday';
import { currentFormat } from '../../shared/i18n/format';
import { useNotificationSwitches } from '../../shared/notifications/switches';
import { useSession, type Session } from '../../shared/session/session';
import type { Commit } from '../../shared/store/store';
import { notifyError } from '../../shared/ui/feedback';
import { takeNewAlerts } from './alerts';
import { alertText } from './alertText';
import { applyCachedRates } from './shares';
import { fetchShareRates, postAllDue } from './upkeep';

/** Lets the screen show a save before any of this asks for the database. */
const DELAY_MS = 200;

interface Chore {
  followsFrom(commit: Commit): boolean;
  run(synced: boolean): Promise<unknown>;
}

const writes =
  (...names: string[]) =>
  ({ tables }: Commit): boolean =>
    names.some((name) => tables.has(name));

async function announceAlerts({ store, notifications }: Session, today: Day): Promise<void> {
  await useNotificationSwitches.loaded;
  for (const alert of await takeNewAlerts(store, today)) {
    if (alert.kind === 'lapses' || useNotificationSwitches.getState()[alert.kind])
      await notifications.schedule(
        `${alert.budget.id}/${alert.id}`,
        new Date(),
        alertText(alert, currentFormat()),
      );
  }
}

function choresOf(session: Session, today: Day): Chore[] {
  const { store, api } = session;
  const [tried, asked] = [new Map<string, string>(), new Set<string>()];
  return [
    {
      followsFrom: (commit) =>
        writes('recurringRules', 'recurringOverrides', 'households')(commit) ||
        changesTo('transactions', commit.changes).some(
          ({ before, after }) => before?.seriesId ?? after?.seriesId,
        ),
      run: (synced) => postAllDue(store, today, { tried, onlyMissing: !synced }),
    },
    // Without the rates a share is shown as needing one, which says all that there is to say.
    {
      followsFrom: writes('transactions'),
      run: async (synced) => synced && fetchShareRates(store, api, asked).catch(() => undefined),
    },
    { followsFrom: writes('rates'), run: () => applyCachedRates(store) },
    {
      followsFrom: writes('transactions', 'categoryLimits', 'categories', 'shareFilings', 'budgetRates'),
      run: () => announceAlerts(session, today),
    },
  ];
}

/** Posts repeating items, converts shares and raises alerts. It waits for a sync to end, to know all that it can. */
export function useBudgetUpkeep(): void {
  const session = useSession();
  const today = useToday();

  useEffect(() => {
    const { store, sync } = session;
    const chores = choresOf(session, today);
    const pending = new Set(chores);
    let wasSynced = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function runPending(): Promise<void> {
      const { phase } = sync.status.getState();
      if (phase === 'syncing') return;
      const synced = phase === 'synced';
      if (synced && !wasSynced) for (const chore of chores) pending.add(chore);
      wasSynced = synced;
      for (const chore of chores) if (pending.delete(chore)) await chore.run(synced);
    }
    function runSoon(): void {
      clearTimeout(timer);
      timer = setTimeout(() => void runPending().catch(notifyError), DELAY_MS);
    }
    const listeners = [
      sync.status.subscribe(runSoon),
      store.onCommit((commit) => {
        for (const chore of chores) if (chore.followsFrom(commit)) pending.add(chore);
        runSoon();
      }),
      () => clearTimeout(timer),
    ];
    runSoon();
    return () => listeners.forEach((stop) => stop());
  }, [session, today]);
}
