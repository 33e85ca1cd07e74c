import { route } from '../../shared/navigation/route';
import { ExpenseSearchScreen } from './ExpenseSearchScreen';

export const ledgerRoutes = {
  ExpenseSearch: route('groups/:groupId/search', () => ExpenseSearchScreen),
};
