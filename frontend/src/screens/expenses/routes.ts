import { route } from '../../shared/navigation/route';

export const expenseRoutes = {
  NewExpense: route('groups/:groupId/add', () => import('./NewExpenseScreen')),
  Expense: route('groups/:groupId/expenses/:expenseId', () => import('./ExpenseScreen')),
  EditExpense: route('groups/:groupId/expenses/:expenseId/edit', () => import('./EditExpenseScreen')),
  RepeatingExpenses: route('groups/:groupId/repeating', () => import('./RepeatingExpensesScreen')),
  EditRepeatingExpense: route(
    'groups/:groupId/repeating/:seriesId',
    () => import('./EditRepeatingExpenseScreen'),
  ),
};
