import { refreshRequest, sessionResponse, signInRequest, signUpRequest } from '@fairpenny/core/api/auth';
import { SIGNED_OUT } from '../http/authentication';
import type { Routes } from '../services';
import { clearSessionCookie, deliverSession, presentedRefreshToken } from './sessionDelivery';
import { closeSession, refreshSession } from './sessions';
import { signIn } from './signIn';
import { signUp } from './signUp';

const response = { 200: sessionResponse };

export const accountRoutes: Routes = (app, services) => {
  const { db, settings } = services;

  app.post(
    '/auth/signup',
    { config: SIGNED_OUT, schema: { summary: 'Create an account', body: signUpRequest, response } },
    async ({ body, ip }, reply) => deliverSession(reply, settings, await signUp(services, body, ip)),
  );

  app.post(
    '/auth/login',
    { config: SIGNED_OUT, schema: { summary: 'Sign in', body: signInRequest, response } },
    async ({ body, ip }, reply) => deliverSession(reply, settings, await signIn(services, body, ip)),
  );

  app.post(
    '/auth/refresh',
    {
      config: SIGNED_OUT,
      schema: { summary: 'Swap a refresh token for new tokens', body: refreshRequest, response },
    },
    async (request, reply) =>
      deliverSession(
        reply,
        settings,
        await refreshSession(db, presentedRefreshToken(request, request.body?.refreshToken)),
      ),
  );

  app.post(
    '/auth/logout',
    { config: SIGNED_OUT, schema: { summary: 'End a session', body: refreshRequest } },
    async (request, reply) => {
      await closeSession(db, presentedRefreshToken(request, request.body?.refreshToken));
      clearSessionCookie(reply);
      return reply.code(204).send();
    },
  );
};
