import { route } from '../../shared/navigation/route';
import { ScopeActivityScreen } from './ScopeActivityScreen';

export const activityRoutes = {
  ScopeActivity: route('activity/:scopeId', () => ScopeActivityScreen),
};
