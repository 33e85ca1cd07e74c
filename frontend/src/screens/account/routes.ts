import { route } from '../../shared/navigation/route';

export const accountRoutes = {
  Account: route('settings/account', () => import('./AccountScreen')),
};
