import type { Domain } from '../services';
import { accountRoutes } from './accountRoutes';
import { authRoutes } from './authRoutes';
import { rememberFormerPlaces } from './erasure/formerPlaces';
import { forgetExpired } from './expiry';
import { followName } from './placeNames';
import { twoFactorRoutes } from './twoFactor/routes';

export const accounts: Domain = {
  async routes(app, services) {
    for (const routes of [authRoutes, twoFactorRoutes, accountRoutes]) await routes(app, services);
  },
  syncRules: { effects: [followName, rememberFormerPlaces] },
  jobs: [{ name: 'forget expired sessions and codes', everyHours: 1, run: ({ db }) => forgetExpired(db) }],
};
