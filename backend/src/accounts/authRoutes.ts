import {
  refreshRequest,
  resetCodeRequest,
  resetRequest,
  secondFactorRequest,
  sessionResponse,
  signInRequest,
  signInResponse,
  signUpRequest,
} from '@fairpenny/core/api/auth';
import { SIGNED_OUT } from '../http/authentication';
import type { Routes } from '../services';
import { answerChallenge } from './challenges';
import { clearSessionCookie, deliverSession, deliverSignIn, presentedRefreshToken } from './sessionDelivery';
import { closeSession, refreshSession } from './sessions';
import { mailResetCode, resetPassword, signIn } from './signIn';
import { signUp } from './signUp';

const response = { 200: sessionResponse };
const sessionOrChallenge = { 200: signInResponse };

export const authRoutes: Routes = (app, services) => {
  const { db, settings } = services;

  app.post(
    '/auth/signup',
    { config: SIGNED_OUT, schema: { summary: 'Create an account', body: signUpRequest, response } },
    async ({ body, ip }, reply) => deliverSession(reply, settings, await signUp(services, body, ip)),
  );

  app.post(
    '/auth/login',
    { config: SIGNED_OUT, schema: { summary: 'Sign in', body: signInRequest, response: sessionOrChallenge } },
    async ({ body, ip }, reply) => deliverSignIn(reply, settings, await signIn(services, body, ip)),
  );

  app.post(
    '/auth/totp/verify',
    {
      config: SIGNED_OUT,
      schema: { summary: 'Finish signing in with a second factor', body: secondFactorRequest, response },
    },
    async ({ body }, reply) => deliverSession(reply, settings, await answerChallenge(services, body)),
  );

  app.post(
    '/auth/reset/code',
    { config: SIGNED_OUT, schema: { summary: 'Mail a sign-in code', body: resetCodeRequest } },
    async ({ body, ip }, reply) => {
      await mailResetCode(services, body, ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/reset',
    {
      config: SIGNED_OUT,
      schema: {
        summary: 'Sign in with a mailed code and set a new password',
        body: resetRequest,
        response: sessionOrChallenge,
      },
    },
    async ({ body, ip }, reply) => deliverSignIn(reply, settings, await resetPassword(services, body, ip)),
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
