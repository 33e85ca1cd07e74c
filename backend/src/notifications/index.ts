import type { Domain } from '../services';
import { clearNoticesOfErased, clearOldNotices } from './clear';
import { notificationRoutes } from './routes';

export const notifications: Domain = {
  routes: notificationRoutes,
  syncRules: { effects: [clearNoticesOfErased] },
  jobs: [{ name: 'clear old notices', everyHours: 1, run: clearOldNotices }],
};
