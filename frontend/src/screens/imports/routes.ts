import { route } from '../../shared/navigation/route';

export const importRoutes = {
  Import: route('budget/:budgetId/import', () => import('./ImportScreen')),
};
