import type { ReactElement } from 'react';
import { useExpense } from '../../features/expenses/queries';
import { LoadedScreen, Screen } from '../../shared/ui';
import { Receipts } from '../receipts/Receipts';
import { ExpenseActions } from './ExpenseActions';
import { ExpenseSummary } from './ExpenseSummary';

export default function ExpenseScreen({
  groupId,
  expenseId,
}: {
  groupId: string;
  expenseId: string;
}): ReactElement {
  return (
    <LoadedScreen read={useExpense(groupId, expenseId)}>
      {(subject) => (
        <Screen title={subject.group.name} actions={<ExpenseActions {...subject} />}>
          <ExpenseSummary {...subject} />
          <Receipts {...subject} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
