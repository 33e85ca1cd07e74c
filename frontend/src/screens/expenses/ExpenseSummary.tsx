import type { ReactNode } from 'react';
import type { ExpenseInGroup } from '../../features/expenses/queries';

export function ExpenseSummary(_props: ExpenseInGroup): ReactNode {
  return null;
}
