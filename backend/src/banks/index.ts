import type { Domain } from '../services';
import { revokeAbandonedConsents } from './consents';
import { bankRoutes } from './routes';

export const banks: Domain = {
  routes: bankRoutes,
  jobs: [{ name: 'revoke abandoned bank consents', everyHours: 1, run: revokeAbandonedConsents }],
};
