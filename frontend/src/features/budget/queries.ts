import { useRead, type Loading } from '../../shared/store/hooks';
import { readBudget, readBudgets, type Budget } from './budgets';

export const useBudgets = (): Loading<Budget[]> => useRead(['budgets'], readBudgets);

export const useBudget = (budgetId: string): Loading<Budget | null> =>
  useRead(['budget', budgetId], (db, userId) => readBudget(db, userId, budgetId));
