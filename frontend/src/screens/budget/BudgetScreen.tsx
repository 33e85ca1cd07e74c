import type { ReactNode } from 'react';

export default function BudgetScreen(): ReactNode {
  return null;
}
