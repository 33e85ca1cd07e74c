import type { ReactNode } from 'react';

export function BudgetSettings(): ReactNode {
  return null;
}
