import { route } from '../../shared/navigation/route';
import { SyncScreen } from './SyncScreen';

export const syncRoutes = {
  Sync: route('settings/sync', () => SyncScreen),
};
