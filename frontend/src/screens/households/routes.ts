import { route } from '../../shared/navigation/route';

export const householdRoutes = {
  Households: route('settings/households', () => import('./HouseholdsScreen')),
};
