import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, use } from 'react';
import { Api } from '../api/api';
import type { SqlConnection } from '../database/connection';
import type { NotificationService } from '../notifications/service';
import type { PhotoFiles } from '../photos/photoFiles';
import { LiveReads } from '../store/liveReads';
import { Store, type Deriver } from '../store/store';
import { SyncEngine } from '../sync/engine';
import type { Account } from './account';
import type { Adapters } from './dependencies';

/** Everything that belongs to the signed-in user on this device. */
export interface Session {
  userId: string;
  api: Api;
  store: Store;
  sync: SyncEngine;
  queryClient: QueryClient;
  reads: LiveReads;
  notifications: NotificationService;
  photoFiles: PhotoFiles;
}

export async function openSession(
  adapters: Adapters,
  { serverUrl, userId }: Account,
  sqlite: SqlConnection,
  derivers: readonly Deriver[],
): Promise<Session> {
  const store = await Store.open(sqlite, { userId, derivers, newId: randomUUID, clock: () => Date.now() });
  const api = new Api(serverUrl, userId, adapters.tokens);
  // Left to itself, React Query would pause even local reads while the device is offline.
  const always = { networkMode: 'always', retry: false } as const;
  const queryClient = new QueryClient({
    defaultOptions: { queries: { ...always, refetchOnWindowFocus: false }, mutations: always },
  });
  return {
    userId,
    api,
    store,
    queryClient,
    reads: new LiveReads(store, queryClient),
    sync: new SyncEngine(store, adapters.createSyncTransport(api)),
    notifications: adapters.createNotifications(api),
    photoFiles: adapters.createPhotoFiles(api),
  };
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('Nobody is signed in');
  return session;
}
