import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import { AppError } from '@fairpenny/core/errors';
import Fastify, { LogController, type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { connectDatabase, migrate } from './database/connect';
import { DOMAINS } from './domains';
import { requireSession } from './http/authentication';
import { describeApi } from './http/description';
import { answerError, loggableError } from './http/errors';
import { sendProtectiveHeaders } from './http/protection';
import { startJobs } from './jobs';
import type { Adapters, Services } from './services';
import type { Settings } from './settings';
import { Signals } from './sync/signals';
import { createTransact } from './sync/transact';

export interface RunningServer {
  url: string;
  services: Services;
  /** Answers the requests under way, then lets go of the port and the database. */
  close(): Promise<void>;
}

async function openServices(app: FastifyInstance, settings: Settings, adapters: Adapters): Promise<Services> {
  const { log } = app;
  const onError = (error: unknown): void => log.warn({ err: error }, 'Lost a database connection');
  const db = connectDatabase(settings.databaseUrl, onError);
  const signals = new Signals(settings.databaseUrl, onError);
  app.addHook('preClose', () => signals.close());
  app.addHook('onClose', () => db.destroy());
  await migrate(db);
  await signals.connect();

  const syncRules = DOMAINS.flatMap((domain) => domain.syncRules ?? []);
  return {
    ...adapters,
    settings,
    log,
    db,
    signals,
    syncRules,
    transact: createTransact(db, signals, syncRules),
  };
}

function api(services: Services): FastifyPluginAsync {
  return async (app) => {
    app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
    sendProtectiveHeaders(app);
    await app.register(cookie);
    await app.register(compress, {
      encodings: ['gzip'],
      zlibOptions: { level: constants.Z_BEST_SPEED },
      globalDecompression: false,
    });
    requireSession(app, services.db);
    await describeApi(app, services.db);
    for (const { routes } of DOMAINS) await app.register(async (domain) => routes?.(domain, services));
  };
}

/** Migrates the database, then serves the API and, if one is handed in, the web app. */
export async function startServer(
  settings: Settings,
  adapters: Adapters,
  webApp?: FastifyPluginAsync,
): Promise<RunningServer> {
  const app = Fastify({
    // Addresses hold invite tokens, so requests are not logged.
    logController: new LogController({ disableRequestLogging: true }),
    logger: { level: settings.logLevel, serializers: { err: loggableError } },
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
  });
  app.setErrorHandler(answerError).setNotFoundHandler(() => {
    throw new AppError('not_found');
  });

  const services = await openServices(app, settings, adapters);
  await app.register(api(services));
  if (webApp) await app.register(webApp);
  const url = await app.listen({ host: settings.host, port: settings.port });
  const stopJobs = startJobs(
    DOMAINS.flatMap((domain) => domain.jobs ?? []),
    services,
  );

  return {
    url,
    services,
    async close() {
      await stopJobs();
      // A connection that finishes its request while the server closes would otherwise be kept alive.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
      await app.close().finally(() => clearInterval(sweep));
    },
  };
}
