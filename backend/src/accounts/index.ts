import type { Domain } from '../services';
import { forgetLapsedAttempts } from './attempts';
import { accountRoutes } from './routes';
import { forgetExpiredSessions } from './sessions';

export const accounts: Domain = {
  routes: accountRoutes,
  jobs: [
    { name: 'forget expired sessions', everyHours: 24, run: ({ db }) => forgetExpiredSessions(db) },
    { name: 'forget lapsed attempts', everyHours: 1, run: ({ db }) => forgetLapsedAttempts(db) },
  ],
};
