import { useRead, type Loading } from '../../shared/store/hooks';
import { readBudget, readBudgets, type Budget } from './budgets';

export const useBudgets = (): Loading<Budget[]> => useRead(['budgets'], readBudgets);

/** Null for a household that is deleted or out of reach. */
export function useBudget(budgetId: string): Loading<Budget | null> {
  return useRead(['budget', budgetId], async (db, userId) => {
    const budget = await readBudget(db, userId, budgetId);
    return budget?.household?.deleted ? null : budget;
  });
}
