import { route } from '../../shared/navigation/route';

export const syncRoutes = {
  Sync: route('settings/sync', () => import('./SyncScreen')),
};
