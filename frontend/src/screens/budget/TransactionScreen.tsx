import type { ReactNode } from 'react';

export default function TransactionScreen(_props: { budgetId: string; transactionId: string }): ReactNode {
  return null;
}
