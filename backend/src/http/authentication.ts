import { AppError } from '@fairpenny/core/errors';
import DataLoader from 'dataloader';
import type { FastifyInstance } from 'fastify';
import { usersOfAccessTokens } from '../accounts/sessions';
import type { Database } from '../database/tables';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
  interface FastifyContextConfig {
    signedOut?: true;
  }
}

/** The route config that lets a caller in without a session. */
export const SIGNED_OUT = { signedOut: true } as const;

/** Every route registered on `api` needs a session unless it says otherwise, before its body is read. */
export function requireSession(api: FastifyInstance, db: Database): void {
  // Requests that arrive together share one query.
  const users = new DataLoader((tokens: readonly string[]) => usersOfAccessTokens(db, tokens), {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: setImmediate,
  });
  api.decorateRequest('userId', '');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.signedOut) return;
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const userId = token && (await users.load(token));
    if (!userId) throw new AppError('unauthorized');
    request.userId = userId;
  });
}
