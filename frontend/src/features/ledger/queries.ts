import { PAGE_SIZE, usePages, useRead, type Loading } from '../../shared/store/hooks';
import { readEntries, readMatchTotals, type Entry, type LedgerFilter, type MatchTotal } from './entries';

/** A key is hashed often, and thousands of ids hash far faster as one string. */
const keyOf = (filter?: LedgerFilter): object => ({ ...filter, ids: filter?.ids?.join() });

export function useEntries(groupId: string, filter?: LedgerFilter): Loading<Entry[]> & { loadMore(): void } {
  return usePages<Entry>(
    ['ledger', groupId, keyOf(filter)],
    (db, last) => readEntries(db, groupId, filter ?? {}, { size: PAGE_SIZE, last }),
    { keepPrevious: filter !== undefined },
  );
}

export function useMatchTotals(groupId: string, filter: LedgerFilter): Loading<MatchTotal[]> {
  return useRead(['ledgerTotals', groupId, keyOf(filter)], (db) => readMatchTotals(db, groupId, filter), {
    keepPrevious: true,
  });
}
