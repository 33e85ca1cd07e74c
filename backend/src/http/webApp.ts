import fastifyStatic from '@fastify/static';
import { AppError } from '@fairpenny/core/errors';
import type { FastifyPluginAsync } from 'fastify';
import { sendProtectiveHeaders } from './protection';

const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

/** Serves the built web app. Any page address gets the app, which then opens that screen. */
export function builtWebApp(directory: string): FastifyPluginAsync {
  return async (app) => {
    sendProtectiveHeaders(app);
    await app.register(fastifyStatic, {
      root: directory,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
    });
    app.addHook('onRequest', async (request, reply) => {
      const immutable = HASHED_NAME.test(request.routeOptions.url ?? '');
      reply.header('cache-control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    app.get('/*', { schema: { hide: true } }, (request, reply) => {
      if (!request.headers.accept?.includes('text/html')) throw new AppError('not_found');
      return reply.sendFile('index.html');
    });
  };
}
