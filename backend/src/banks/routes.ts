import {
  bankAccountsResponse,
  bankConfirmRequest,
  bankLinkRequest,
  bankLinkResponse,
  bankListResponse,
  bankRef,
  bankRowsResponse,
  PHONE_APP_URL,
} from '@fairpenny/core/api/banks';
import { z } from 'zod';
import { SIGNED_OUT } from '../http/authentication';
import type { Routes } from '../services';
import { logBankFailure, unlinkBank } from './consents';
import { confirmLink, returnFromBank, startLink } from './linking';
import { offersTo } from './offer';
import { readAccounts, readRows } from './reading';
import { returnPage } from './returnPage';

export const bankRoutes: Routes = (app, services) => {
  app.addHook('onError', async (_request, _reply, error) => logBankFailure(services, error));

  app.get(
    '/bank/list',
    {
      schema: { summary: 'The banks on offer, and the access to each', response: { 200: bankListResponse } },
    },
    async ({ userId }) => ({
      banks: (await offersTo(services, userId)).map(({ client, consentId, ...bank }) => bank),
    }),
  );

  app.post(
    '/bank/link',
    {
      schema: {
        summary: 'Ask a bank for access, and get the page where the user approves it',
        body: bankLinkRequest,
        response: { 200: bankLinkResponse },
      },
    },
    (request) => startLink(services, request, request.body),
  );

  app.get(
    '/bank/return/:token',
    {
      config: SIGNED_OUT,
      // It works once, and a link checker's HEAD must not use it up.
      exposeHeadRoute: false,
      schema: { summary: 'Where the bank sends the user back to', params: z.object({ token: z.string() }) },
    },
    async ({ params, ip, headers }, reply) => {
      const appUrl = await returnFromBank(services, params.token, ip);
      if (appUrl && !appUrl.startsWith(PHONE_APP_URL)) return reply.redirect(appUrl, 303);
      return reply
        .code(appUrl ? 200 : 410)
        .type('text/html; charset=utf-8')
        .send(returnPage(appUrl, headers['accept-language']));
    },
  );

  app.post(
    '/bank/confirm',
    { schema: { summary: 'Finish a link with the code from its return', body: bankConfirmRequest } },
    async ({ userId, body }, reply) => {
      await confirmLink(services, userId, body.code);
      return reply.code(204).send();
    },
  );

  app.get(
    '/bank/link/:bankId/accounts',
    {
      schema: {
        summary: 'The accounts at a linked bank',
        params: bankRef,
        response: { 200: bankAccountsResponse },
      },
    },
    async (request) => ({ accounts: await readAccounts(services, request, request.params.bankId) }),
  );

  app.get(
    '/bank/link/:bankId/transactions',
    {
      schema: {
        summary: "An account's booked transactions of the last 90 days",
        params: bankRef,
        querystring: z.object({ accountId: z.string() }),
        response: { 200: bankRowsResponse },
      },
    },
    (request) => readRows(services, request, request.params.bankId, request.query.accountId),
  );

  // Open outside the EU too: someone who has moved can still end their access.
  app.delete(
    '/bank/link/:bankId',
    { schema: { summary: 'End the access to a bank', params: bankRef } },
    async ({ userId, params }, reply) => {
      await unlinkBank(services, userId, params.bankId);
      return reply.code(204).send();
    },
  );
};
