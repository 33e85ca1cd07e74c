import type { Domain } from '../services';
import { appLinkRoutes } from './appLinks';
import { forgetExpiredInvites, revokeOnDeparture } from './revoke';
import { inviteRoutes } from './routes';

export const invites: Domain = {
  async routes(app, services) {
    await inviteRoutes(app, services);
    await appLinkRoutes(app, services);
  },
  syncRules: { effects: [revokeOnDeparture] },
  jobs: [{ name: 'forget expired invites', everyHours: 24, run: ({ db }) => forgetExpiredInvites(db) }],
};
