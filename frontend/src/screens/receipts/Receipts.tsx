import type { ReactNode } from 'react';
import type { ExpenseInGroup } from '../../features/expenses/queries';

export function Receipts(_props: ExpenseInGroup): ReactNode {
  return null;
}
