import { createContext, use } from 'react';
import type { Api } from '../api/api';
import type { TokenStorage } from '../api/tokenStorage';
import type { Databases } from '../database/connection';
import type { NotificationService } from '../notifications/service';
import type { PhotoFiles } from '../photos/photoFiles';
import type { SyncTransport } from '../sync/transport';

export interface InstanceLock {
  /** Waits until this instance alone may open the database. False if it has given way to another. */
  acquire(): Promise<boolean>;
  /** Makes the next `acquire` take the database back. */
  reclaim(): void;
}

/** The outside world, as an entry point hands it in. */
export interface Adapters {
  databases: Databases;
  instanceLock: InstanceLock;
  tokens: TokenStorage;
  createSyncTransport(api: Api): SyncTransport;
  createNotifications(api: Api): NotificationService;
  createPhotoFiles(api: Api): PhotoFiles;
  /** The server to offer at sign-in. Empty when the user must name one. */
  defaultServerUrl: string;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('No adapters were handed to the app');
  return adapters;
}
