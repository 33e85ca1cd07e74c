import {
  acceptRequest,
  acceptResponse,
  inviteRequest,
  inviteResponse,
  mailInviteRequest,
  previewRequest,
  previewResponse,
  scopeRequest,
} from '@fairpenny/core/api/invites';
import type { Routes } from '../services';
import { issueInvite } from './issue';
import { acceptInvite, previewInvite } from './join';
import { mailInvite } from './mail';
import { revokeInvites } from './revoke';

/** Tokens travel in bodies, because proxies log addresses. */
export const inviteRoutes: Routes = (app, services) => {
  const { transact } = services;

  app.post(
    '/invites',
    { schema: { summary: 'Make an invite link', body: inviteRequest, response: { 200: inviteResponse } } },
    async ({ userId, body }) => (await issueInvite(services, userId, body)).link,
  );

  app.post(
    '/invites/mail',
    { schema: { summary: 'Send an invite by e-mail', body: mailInviteRequest } },
    async ({ userId, body, ip }, reply) => {
      await mailInvite(services, userId, body, ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/invites/revoke',
    { schema: { summary: 'Withdraw every invite to a group or household', body: scopeRequest } },
    async ({ userId, body }, reply) => {
      await transact((work) => revokeInvites(work, userId, body.scopeId));
      return reply.code(204).send();
    },
  );

  app.post(
    '/invites/preview',
    {
      schema: {
        summary: 'See what an invite is for',
        body: previewRequest,
        response: { 200: previewResponse },
      },
    },
    ({ userId, body }) => transact((work) => previewInvite(work, userId, body.token)),
  );

  app.post(
    '/invites/accept',
    { schema: { summary: 'Join by an invite', body: acceptRequest, response: { 200: acceptResponse } } },
    ({ userId, body }) => transact((work) => acceptInvite(work, userId, body)),
  );
};
