import { LIMITS } from '@fairpenny/core/limits';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { answerError } from '../http/errors';
import type { Services } from '../services';
import { statementRoutes } from './routes';
import { drawText, pdfOf, SMALL_STATEMENT } from '../../../test/support/statements/pdf';

const PDF = pdfOf(drawText(SMALL_STATEMENT.replaceAll('£', '$')));
const app = Fastify().setValidatorCompiler(validatorCompiler).setErrorHandler(answerError);

beforeAll(async () => {
  await app.register(async (domain) => statementRoutes(domain, {} as Services));
});
afterAll(() => app.close());

async function upload(bytes: Uint8Array, { name = 'file', query = '' } = {}) {
  const form = new FormData();
  form.set(name, new Blob([new Uint8Array(bytes)]), 'statement.pdf');
  const encoded = new Response(form);
  const reply = await app.inject({
    method: 'POST',
    url: `/import/pdf${query}`,
    headers: Object.fromEntries(encoded.headers),
    payload: Buffer.from(await encoded.arrayBuffer()),
  });
  return { status: reply.statusCode, ...reply.json<object>() };
}

test("answers with the rows, in the caller's dollars", async () => {
  expect(await upload(PDF, { query: '?currency=CAD' })).toMatchObject({
    status: 200,
    currency: 'CAD',
    rows: [{ amountMinor: -420 }, { amountMinor: 90000 }],
  });
});

test('refuses what is not a statement', async () => {
  expect(await upload(Buffer.from('hello'))).toMatchObject({
    status: 422,
    error: { message: 'Unsupported statement' },
  });
});

test.each([1, 1_000_000])('refuses a file %i bytes over the limit', async (excess) => {
  expect(await upload(Buffer.alloc(LIMITS.statementBytes + excess))).toMatchObject({
    status: 413,
    error: { code: 'statement_too_large', params: { limit: 20 } },
  });
});

test('refuses a missing file and an unknown currency', async () => {
  expect(await upload(PDF, { name: 'other' })).toMatchObject({
    status: 400,
    error: { fields: { file: 'required' } },
  });
  expect(await upload(PDF, { query: '?currency=ABC' })).toMatchObject({ status: 400 });
  expect((await app.inject({ method: 'POST', url: '/import/pdf', payload: {} })).statusCode).toBe(400);
});
