import { route } from '../../shared/navigation/route';

export const ledgerRoutes = {
  ExpenseSearch: route('groups/:groupId/search', () => import('./ExpenseSearchScreen')),
};
