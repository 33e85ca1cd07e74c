import { PAGE_SIZE, usePages, useRead, type Loading } from '../../shared/store/hooks';
import { readEntries, readMatchTotals, type Entry, type LedgerFilter, type MatchTotal } from './entries';

export function useEntries(groupId: string, filter?: LedgerFilter): Loading<Entry[]> & { loadMore(): void } {
  return usePages<Entry>(
    ['ledger', groupId, filter],
    (db, last) => readEntries(db, groupId, filter ?? {}, { size: PAGE_SIZE, last }),
    { keepPrevious: filter !== undefined },
  );
}

export function useMatchTotals(groupId: string, filter: LedgerFilter): Loading<MatchTotal[]> {
  return useRead(['ledgerTotals', groupId, filter], (db) => readMatchTotals(db, groupId, filter), {
    keepPrevious: true,
  });
}
