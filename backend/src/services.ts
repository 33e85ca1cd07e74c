import type { FastifyBaseLogger } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Banks } from './banks/client';
import type { Database } from './database/tables';
import type { Messenger } from './mail/messenger';
import type { PhotoStore } from './photos/store';
import type { ReadRatesSource } from './rates/source';
import type { Settings } from './settings';
import type { SyncRules } from './sync/rules';
import type { Signals } from './sync/signals';
import type { Transact } from './sync/transact';

/** The outside world, as an entry point hands it in. */
export interface Adapters {
  messenger: Messenger;
  photoStore: PhotoStore;
  banks: Banks;
  readRatesSource: ReadRatesSource;
}

export interface Services extends Adapters {
  settings: Settings;
  log: FastifyBaseLogger;
  db: Database;
  signals: Signals;
  syncRules: readonly SyncRules[];
  transact: Transact;
}

export type Routes = (app: Parameters<FastifyPluginAsyncZod>[0], services: Services) => void | Promise<void>;

/** Runs at start and then regularly, in every process, so it must be safe to run twice at once. */
export interface Job {
  name: string;
  everyHours: number;
  run(services: Services): Promise<void>;
}

/** What one folder of the server contributes. */
export interface Domain {
  routes?: Routes;
  syncRules?: SyncRules;
  jobs?: Job[];
}
