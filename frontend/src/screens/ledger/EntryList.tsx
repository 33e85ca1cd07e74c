import type { ReactElement } from 'react';
import { useCommentMarks } from '../../features/comments/unread';
import type { Group } from '../../features/groups/queries';
import type { Entry, LedgerFilter } from '../../features/ledger/entries';
import { useEntries } from '../../features/ledger/queries';
import { useReceiptCounts } from '../../features/receipts/queries';
import { useOpenExpenseIds } from '../../features/settling/openExpenses';
import { useLikelyDuplicates } from '../../features/settling/queries';
import { useUnsentIds } from '../../features/sync/status';
import { useFormat } from '../../shared/i18n/format';
import { Loaded } from '../../shared/ui';
import { LongList } from '../../shared/ui/LongList';
import { ExpenseRow, PaymentRow } from './rows';

interface EntryListProps {
  group: Group;
  filter?: LedgerFilter;
  header?: ReactElement;
  empty: ReactElement;
}

/** A group's expenses and payments, newest first, under the names of their months. */
export function EntryList({ group, filter, header, empty }: EntryListProps): ReactElement {
  const format = useFormat();
  const read = useEntries(group.id, filter);
  const receipts = useReceiptCounts(group.id);
  const comments = useCommentMarks(group.id);
  const unsentExpenses = useUnsentIds('expenses', group.id);
  const unsentPayments = useUnsentIds('payments', group.id);
  const openIds = useOpenExpenseIds(group);
  const duplicates = useLikelyDuplicates(group.id);

  function renderEntry(entry: Entry): ReactElement {
    const { id } = entry;
    if (entry.kind === 'payment')
      return (
        <PaymentRow
          group={group}
          entry={entry}
          unsent={unsentPayments.has(id)}
          duplicate={duplicates.some((payment) => payment.id === id)}
        />
      );
    return (
      <ExpenseRow
        group={group}
        entry={entry}
        unsent={unsentExpenses.has(id)}
        receipts={receipts[id] ?? 0}
        comments={comments[id]?.count ?? 0}
        unread={comments[id]?.unread ?? 0}
        status={openIds && (openIds.has(id) ? 'open' : 'repaid')}
      />
    );
  }

  return (
    <Loaded read={read}>
      {(entries) => (
        <LongList
          topKey={JSON.stringify(filter?.terms)}
          items={entries}
          header={header}
          empty={empty}
          onEndReached={read.loadMore}
          headingOf={(entry) => format.month(entry.date)}
          renderItem={renderEntry}
        />
      )}
    </Loaded>
  );
}
