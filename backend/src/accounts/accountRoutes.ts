import {
  changeEmailRequest,
  changePasswordRequest,
  confirmationCodeRequest,
  confirmEmailRequest,
  deleteAccountRequest,
  languageRequest,
} from '@fairpenny/core/api/account';
import type { Routes } from '../services';
import { changeEmail, confirmEmail, mailConfirmationCode } from './email';
import { eraseAccount } from './erasure/eraseAccount';
import { exportAccount } from './export/archive';
import { changePassword, checkPassword } from './passwords';
import { clearSessionCookie, presentedAccessToken } from './sessionDelivery';
import { setLanguage } from './users';

export const accountRoutes: Routes = (app, services) => {
  app.patch(
    '/account',
    { schema: { summary: 'Choose the language of mail', body: languageRequest } },
    async ({ userId, body }, reply) => {
      await setLanguage(services.db, userId, body.language);
      return reply.code(204).send();
    },
  );

  app.post(
    '/account/email',
    { schema: { summary: 'Change the address', body: changeEmailRequest } },
    async ({ userId, body }, reply) => {
      await changeEmail(services, await checkPassword(services, userId, body.password), body.email);
      return reply.code(204).send();
    },
  );

  app.post(
    '/account/email/code',
    { schema: { summary: 'Mail a code that confirms the address', body: confirmationCodeRequest } },
    async ({ userId, body, ip }, reply) => {
      await mailConfirmationCode(services, userId, body, ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/account/email/confirm',
    { schema: { summary: 'Confirm the address', body: confirmEmailRequest } },
    async ({ userId, body }, reply) => {
      await confirmEmail(services, userId, body.code);
      return reply.code(204).send();
    },
  );

  app.post(
    '/account/password',
    { schema: { summary: 'Change the password and end the other sessions', body: changePasswordRequest } },
    async (request, reply) => {
      const user = await checkPassword(services, request.userId, request.body.password);
      await changePassword(services, user, request.body.newPassword, presentedAccessToken(request));
      return reply.code(204).send();
    },
  );

  app.get(
    '/account/export',
    { compress: false, schema: { summary: "Download all of the user's data as a zip file" } },
    async ({ userId }, reply) => {
      const archive = await exportAccount(services, userId);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="fairpenny.zip"')
        .send(archive);
    },
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account for good', body: deleteAccountRequest } },
    async ({ userId, body }, reply) => {
      await eraseAccount(services, await checkPassword(services, userId, body.password));
      clearSessionCookie(reply);
      return reply.code(204).send();
    },
  );
};
