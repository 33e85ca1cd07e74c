import { noticeRequest } from '@fairpenny/core/api/notifications';
import type { Routes } from '../services';
import { sendNotice } from './send';

export const notificationRoutes: Routes = (app, services) => {
  app.post(
    '/notifications',
    { schema: { summary: 'Send a notice to someone in a shared group or household', body: noticeRequest } },
    async ({ userId, body }, reply) => {
      await sendNotice(services, userId, body);
      return reply.code(204).send();
    },
  );
};
