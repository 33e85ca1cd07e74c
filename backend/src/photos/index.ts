import type { Domain } from '../services';
import { removeExpired } from './expiry';
import { photoRoutes } from './routes';
import { photoRules } from './syncRules';

export const photos: Domain = {
  routes: photoRoutes,
  syncRules: photoRules,
  jobs: [{ name: 'remove unused receipt files', everyHours: 0.25, run: removeExpired }],
};
