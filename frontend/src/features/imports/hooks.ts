import { groupBy } from '@fairpenny/core/collections';
import { periodOf, type PreviewRow } from '@fairpenny/core/preview';
import { useEffect, useId } from 'react';
import { useSession } from '../../shared/session/session';
import { useRead, type Loading } from '../../shared/store/hooks';
import type { Budget } from '../budget/budgets';
import { fetchRates } from '../rates/fetch';
import { readComparisons, type Comparisons } from './comparisons';

export function useComparisons({ id, currency }: Budget, rows: readonly PreviewRow[]): Loading<Comparisons> {
  const period = periodOf(rows);
  // A result cached by an earlier visit would show rows as new that have been imported since.
  const visit = useId();
  return useRead(['importComparisons', visit, id, currency, period], (db, userId) =>
    readComparisons(db, userId, { id, currency }, period),
  );
}

/** Fetches the rates of foreign rows while the user looks them over. If it fails, the server adds them later. */
export function useRatesAhead({ currency: to }: Budget, rows: readonly PreviewRow[]): void {
  const { store, api } = useSession();
  useEffect(() => {
    const foreign = groupBy(
      rows.filter(({ currency }) => currency !== to),
      ({ currency, date }) => currency + date,
    );
    const needs = [...foreign.values()].flatMap(([row]) =>
      row ? { from: row.currency, to, day: row.date } : [],
    );
    if (needs.length > 0) fetchRates(store, api, needs).catch(() => undefined);
  }, [store, api, rows, to]);
}
