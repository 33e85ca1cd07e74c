export type BudgetTables = object;

export const budgets = '';
