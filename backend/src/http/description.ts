import swagger from '@fastify/swagger';
import { AppError } from '@fairpenny/core/errors';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import manifest from '../../package.json' with { type: 'json' };
import type { Database } from '../database/tables';
import { SIGNED_OUT } from './authentication';

/** Adds `/openapi.json`, which describes the routes registered after it, and `/health`. */
export async function describeApi(api: FastifyInstance, db: Database): Promise<void> {
  await api.register(swagger, {
    openapi: {
      info: { title: 'Fairpenny', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: { ...schema, security: route.route.config?.signedOut ? [] : [{ session: [] }] } };
    },
  });

  api.get('/openapi.json', { config: SIGNED_OUT, schema: { summary: 'This description' } }, () =>
    api.swagger(),
  );

  api.get(
    '/health',
    { config: SIGNED_OUT, schema: { summary: 'Whether the server and its database answer' } },
    async () => {
      await sql`select 1`.execute(db).catch(() => {
        throw new AppError('server_busy');
      });
      return { status: 'ok', name: 'Fairpenny', version: manifest.version };
    },
  );
}
