import { route } from '../../shared/navigation/route';

export const activityRoutes = {
  ScopeActivity: route('activity/:scopeId', () => import('./ScopeActivityScreen')),
};
