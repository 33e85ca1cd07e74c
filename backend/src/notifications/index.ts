import type { Domain } from '../services';
import { clearOldNotices } from './clear';
import { notificationRoutes } from './routes';

export const notifications: Domain = {
  routes: notificationRoutes,
  jobs: [{ name: 'clear old notices', everyHours: 1, run: clearOldNotices }],
};
