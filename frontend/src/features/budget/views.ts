// What the budget's screens read. Each read brings its own `budget`, so that amounts and their currency never
// come from two different moments.
import { monthOf, stepMonth, type BudgetMonth, type PlannedItem } from '@fairpenny/core/budgeting';
import type { Day } from '@fairpenny/core/dates';
import { useId } from 'react';
import type { Db } from '../../shared/database/open';
import { useToday } from '../../shared/device/useToday';
import { useSession } from '../../shared/session/session';
import { PAGE_SIZE, usePages, useRead, type Loading } from '../../shared/store/hooks';
import { readAlerts, type Alert } from './alerts';
import { readBudget, type Budget } from './budgets';
import { readEntries, readSums, type Entry, type EntryFilter, type Sums } from './entries';
import { readLimits, readMonth, readSpending, type MonthReport, type Spending } from './month';
import { readPots, type Pot } from './pots';
import { readSeries, type Series } from './repeating';

const LATEST_SHOWN = 4;
const TREND_MONTHS = 6;
const REMEMBERED_ENTRIES = 300;

type View<T> = Loading<(T & { budget: Budget }) | null>;

function useView<T extends object>(
  budgetId: string,
  key: unknown[],
  read: (db: Db, budget: Budget, today: Day) => Promise<T | null>,
): View<T> {
  const today = useToday();
  return useRead(
    ['budgetView', budgetId, today, ...key],
    async (db, userId) => {
      const budget = await readBudget(db, userId, budgetId);
      const view = budget && (await read(db, budget, today));
      return view && { ...view, budget };
    },
    { keepPrevious: true },
  );
}

/** Part of the key of whatever fills a form, which must not start from what an earlier visit left in the cache. */
const useOpening = useId;

/** The month with that key, or else the current one: the key may come from a link. */
export function monthNamed({ monthStartDay }: Budget, key: string | undefined, today: Day): BudgetMonth {
  return monthOf(
    /^(19[7-9]|2[01]\d)\d-(0[1-9]|1[0-2])$/.test(key ?? '') ? `${key}-28` : today,
    monthStartDay,
  );
}

export function useMonth(budgetId: string, monthKey?: string): View<MonthReport & { latest: Entry[] }> {
  return useView(budgetId, ['month', monthKey], async (db, budget, today) => {
    const month = monthNamed(budget, monthKey, today);
    return {
      ...(await readMonth(db, budget, month)),
      latest: await readEntries(db, budget, month, { size: LATEST_SHOWN }),
    };
  });
}

/** Up to the month named, from the first that has an entry: empty ones before it would only drag averages down. */
export function useTrend(budgetId: string, monthKey?: string): View<{ months: Spending[]; last: Spending }> {
  return useView(budgetId, ['trend', monthKey], async (db, budget, today) => {
    const last = await readSpending(db, budget, monthNamed(budget, monthKey, today));
    const before = Array.from({ length: TREND_MONTHS - 1 }, (_, index) =>
      readSpending(db, budget, stepMonth(last.month, index + 1 - TREND_MONTHS)),
    );
    const months = [...(await Promise.all(before)), last];
    return { months: months.slice(months.findIndex(({ count }) => count > 0)), last };
  });
}

export function useLimits(
  budgetId: string,
  monthKey?: string,
): View<{ month: BudgetMonth; limits: Record<string, number | null> }> {
  return useView(budgetId, ['limits', monthKey], async (db, budget, today) => {
    const month = monthNamed(budget, monthKey, today);
    return { month, limits: await readLimits(db, budget, month) };
  });
}

/** Also gives a deleted one, so that it can be restored. */
export function useEntry(budgetId: string, id: string): View<{ entry: Entry }> {
  return useView(budgetId, ['entry', id, useOpening()], async (db, budget) => {
    const [entry] = await readEntries(db, budget, { id });
    // Nothing is left of a share that was withdrawn.
    return entry && !(entry.deleted && entry.source === 'group') ? { entry } : null;
  });
}

export function useEntries(budgetId: string, filter: EntryFilter): Loading<Entry[]> & { loadMore(): void } {
  const { userId } = useSession();
  return usePages<Entry>(
    ['budgetEntries', budgetId, filter],
    async (db, after) => {
      const budget = await readBudget(db, userId, budgetId);
      return budget ? readEntries(db, budget, filter, { size: PAGE_SIZE, after }) : [];
    },
    { keepPrevious: true },
  );
}

export const useSums = (budgetId: string, filter: EntryFilter): View<Sums> =>
  useView(budgetId, ['sums', filter], (db, budget) => readSums(db, budget, filter));

export const useRecentEntries = (budgetId: string): View<{ entries: Entry[] }> =>
  useView(budgetId, ['recent'], async (db, budget) => ({
    entries: await readEntries(db, budget, {}, { size: REMEMBERED_ENTRIES }),
  }));

export const usePots = (budgetId: string): View<{ pots: Pot[] }> =>
  useView(budgetId, ['pots'], async (db, budget) => ({ pots: await readPots(db, budget) }));

export const useSeries = (budgetId: string): View<{ series: Series[] }> =>
  useView(budgetId, ['series'], async (db, { id }, today) => ({ series: await readSeries(db, id, today) }));

export function usePot(budgetId: string, potId: string): View<{ pot: Pot }> {
  return useView(budgetId, ['pot', potId, useOpening()], async (db, budget) => {
    const pot = (await readPots(db, budget)).find(({ row }) => row.id === potId);
    return pot ? { pot } : null;
  });
}

export function useOneSeries(budgetId: string, seriesId: string): View<{ series: Series }> {
  return useView(budgetId, ['series', seriesId, useOpening()], async (db, _, today) => {
    const series = (await readSeries(db, budgetId, today)).find(({ id }) => id === seriesId);
    return series ? { series } : null;
  });
}

export function useOccurrence(
  budgetId: string,
  seriesId: string,
  occurrenceId: string,
): View<{ item: PlannedItem; endDate: Day | null }> {
  return useView(budgetId, ['occurrence', seriesId, occurrenceId, useOpening()], async (db, _, today) => {
    const series = (await readSeries(db, budgetId, today)).find(({ id }) => id === seriesId);
    const item = series?.upcoming.find(({ id }) => id === occurrenceId);
    return series && item ? { item, endDate: series.endDate } : null;
  });
}

export function useAlerts(): Alert[] {
  const today = useToday();
  return useRead(['budgetAlerts', today], (db, userId) => readAlerts(db, userId, today)).data ?? [];
}
