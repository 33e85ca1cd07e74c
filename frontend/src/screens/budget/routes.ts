import { route } from '../../shared/navigation/route';

export const budgetRoutes = {
  Transaction: route('budget/:budgetId/transactions/:transactionId', () => import('./TransactionScreen')),
};
