import type { ReactNode } from 'react';

export default function EditExpenseScreen(_props: { groupId: string; expenseId: string }): ReactNode {
  return null;
}
