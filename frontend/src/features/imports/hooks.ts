import { groupBy } from '@fairpenny/core/collections';
import { periodOf, type PreviewRow } from '@fairpenny/core/preview';
import { useEffect, useId } from 'react';
import { useSession } from '../../shared/session/session';
import { useRead, type Loading } from '../../shared/store/hooks';
import type { Budget } from '../budget/budgets';
import { fetchRates } from '../rates/fetch';
import { readComparisons, type Comparisons } from './comparisons';
import type { ImportOrder } from './writes';

export function useComparisons(
  { id, currency, members }: Budget,
  rows: readonly PreviewRow[],
  payerId: ImportOrder['payerId'],
): Loading<Comparisons> {
  const period = periodOf(rows);
  const holderIds =
    payerId === undefined
      ? undefined
      : members.flatMap((member) => (!payerId || member.id === payerId ? (member.userId ?? []) : []));
  // A result cached by an earlier visit would show rows as new that have been imported since.
  const visit = useId();
  return useRead(['importComparisons', visit, id, currency, period, holderIds], (db, userId) =>
    readComparisons(db, userId, { id, currency }, period, holderIds),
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
