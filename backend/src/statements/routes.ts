import multipart from '@fastify/multipart';
import { AppError } from '@fairpenny/core/errors';
import { inMegabytes, LIMITS } from '@fairpenny/core/limits';
import { field } from '@fairpenny/core/tables';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../services';
import { createStatementReader } from './reader';

/** Room for the multipart boundaries and headers around the file. */
const ENVELOPE_BYTES = 64 * 1024;

const tooLarge = (): AppError =>
  new AppError('statement_too_large', { limit: inMegabytes(LIMITS.statementBytes) });

/** The upload is held in memory only. */
async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > LIMITS.statementBytes + ENVELOPE_BYTES) throw tooLarge();
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
  }
  throw new AppError('invalid_request', undefined, { file: 'required' });
}

export const statementRoutes: Routes = async (app) => {
  const reader = createStatementReader();
  await app.register(multipart, {
    limits: { fileSize: LIMITS.statementBytes, files: 1, fields: 10, fieldSize: 1024 },
  });

  app.post(
    '/import/pdf',
    {
      schema: {
        summary: 'Read the rows of a bank statement, sent as the multipart field `file`',
        consumes: ['multipart/form-data'],
        querystring: z.object({ currency: field.currency.optional() }),
      },
    },
    async (request) => reader.read(await uploadedFile(request), request.query),
  );
};
