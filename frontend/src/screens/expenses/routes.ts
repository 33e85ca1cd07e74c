import { route } from '../../shared/navigation/route';
import { EditExpenseScreen } from './EditExpenseScreen';
import { EditRepeatingExpenseScreen } from './EditRepeatingExpenseScreen';
import { ExpenseScreen } from './ExpenseScreen';
import { NewExpenseScreen } from './NewExpenseScreen';
import { RepeatingExpensesScreen } from './RepeatingExpensesScreen';

export const expenseRoutes = {
  NewExpense: route('groups/:groupId/add', () => NewExpenseScreen),
  Expense: route('groups/:groupId/expenses/:expenseId', () => ExpenseScreen),
  EditExpense: route('groups/:groupId/expenses/:expenseId/edit', () => EditExpenseScreen),
  RepeatingExpenses: route('groups/:groupId/repeating', () => RepeatingExpensesScreen),
  EditRepeatingExpense: route('groups/:groupId/repeating/:seriesId', () => EditRepeatingExpenseScreen),
};
