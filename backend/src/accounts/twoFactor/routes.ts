import {
  enableTwoFactorRequest,
  passwordRequest,
  recoveryCodesResponse,
  twoFactorSetup,
  twoFactorStatus,
} from '@fairpenny/core/api/account';
import type { Routes } from '../../services';
import { checkPassword } from '../passwords';
import { presentedAccessToken } from '../sessionDelivery';
import { findAuthenticator } from './authenticators';
import { issueRecoveryCodes } from './recoveryCodes';
import { beginSetup, disableTwoFactor, enableTwoFactor } from './setup';

const response = { 200: recoveryCodesResponse };

export const twoFactorRoutes: Routes = (app, services) => {
  const { db } = services;

  app.post(
    '/auth/totp/setup',
    { schema: { summary: 'Get a key for an authenticator app', response: { 200: twoFactorSetup } } },
    ({ userId }) => beginSetup(services, userId),
  );

  app.post(
    '/auth/totp/enable',
    { schema: { summary: 'Turn two-factor on with a first code', body: enableTwoFactorRequest, response } },
    async (request) => {
      const user = await checkPassword(services, request.userId, request.body.password);
      return enableTwoFactor(services, user, request.body.code, presentedAccessToken(request));
    },
  );

  app.post(
    '/auth/totp/disable',
    { schema: { summary: 'Turn two-factor off', body: passwordRequest } },
    async ({ userId, body }, reply) => {
      await disableTwoFactor(services, await checkPassword(services, userId, body.password));
      return reply.code(204).send();
    },
  );

  app.get(
    '/auth/totp/recovery-codes',
    { schema: { summary: 'Count the unused recovery codes', response: { 200: twoFactorStatus } } },
    async ({ userId }) => ({
      recoveryCodesLeft: (await findAuthenticator(db, userId))?.recoveryHashes.length ?? 0,
    }),
  );

  app.post(
    '/auth/totp/recovery-codes',
    { schema: { summary: 'Replace the recovery codes', body: passwordRequest, response } },
    async ({ userId, body }) => {
      await checkPassword(services, userId, body.password);
      return issueRecoveryCodes(db, userId);
    },
  );
};
