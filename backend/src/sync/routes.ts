import { pullQuery, pushRequest, waitQuery } from '@fairpenny/core/api/sync';
import { LIMITS } from '@fairpenny/core/limits';
import type { Routes } from '../services';
import { pull } from './pull';
import { createPushQueue } from './pushQueue';
import { waitForNews } from './wait';

export const syncRoutes: Routes = (app, services) => {
  const { db, signals } = services;
  const push = createPushQueue(services);

  app.post(
    '/sync/push',
    {
      bodyLimit: LIMITS.pushBytes,
      schema: { summary: "Apply a device's changes in order", body: pushRequest },
    },
    ({ userId, body }) => push({ ...body, userId }),
  );

  app.get(
    '/sync/pull',
    { schema: { summary: 'Fetch a page of changed rows', querystring: pullQuery } },
    ({ userId, query }) => pull(db, userId, query.since),
  );

  app.get(
    '/sync/wait',
    { schema: { summary: 'Wait until there is something to pull', querystring: waitQuery } },
    async ({ userId, query }) => ({
      news: await waitForNews(db, signals, userId, query.since),
    }),
  );
};
