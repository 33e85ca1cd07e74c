import type { Adapters } from '../src/shared/session/dependencies';
import { createDeviceNotifications } from './deviceNotifications';
import { createHttpSyncTransport } from './httpSyncTransport';
import { instanceLock } from './instanceLock';
import { createPhotoFiles } from './photoFiles';
import { defaultServerUrl } from './platform';
import { sqliteDatabases } from './sqliteDatabases';
import { tokenStorage } from './tokenStorage';

export const releaseAdapters: Adapters = {
  databases: sqliteDatabases,
  instanceLock,
  tokens: tokenStorage,
  createSyncTransport: createHttpSyncTransport,
  createNotifications: createDeviceNotifications,
  createPhotoFiles,
  defaultServerUrl,
};
