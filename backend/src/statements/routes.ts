import multipart from '@fastify/multipart';
import { LIMITS } from '@fairpenny/core/limits';
import { field } from '@fairpenny/core/tables';
import { z } from 'zod';
import { uploadedFile } from '../http/uploadedFile';
import type { Routes } from '../services';
import { createStatementReader, statementTooLarge } from './reader';

export const statementRoutes: Routes = async (app) => {
  const reader = createStatementReader();
  await app.register(multipart);

  app.post(
    '/import/pdf',
    {
      schema: {
        summary: 'Read the rows of a bank statement, sent as the multipart field `file`',
        consumes: ['multipart/form-data'],
        querystring: z.object({ currency: field.currency.optional() }),
      },
    },
    async (request) =>
      reader.read(await uploadedFile(request, LIMITS.statementBytes, statementTooLarge), request.query),
  );
};
