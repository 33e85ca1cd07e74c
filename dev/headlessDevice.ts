import { randomUUID } from 'node:crypto';
import type { SessionResponse } from '@fairpenny/core/api/auth';
import { createHttpSyncTransport } from '../frontend/adapters/httpSyncTransport';
import { DERIVERS } from '../frontend/src/application/derivers';
import { Api } from '../frontend/src/shared/api/api';
import { callServer } from '../frontend/src/shared/api/http';
import type { SqlConnection } from '../frontend/src/shared/database/connection';
import { Store, type StoreOptions } from '../frontend/src/shared/store/store';
import { syncOnce } from '../frontend/src/shared/sync/engine';
import type { SyncTransport } from '../frontend/src/shared/sync/transport';
import { openNodeSqlite } from './nodeSqlite';

export interface Login {
  displayName: string;
  email: string;
  password: string;
  country?: string;
}

/** The app's own store and sync, without its screens. */
export interface Device extends Login {
  userId: string;
  api: Api;
  store: Store;
  transport: SyncTransport;
  sync(): Promise<void>;
}

type Hardware = Partial<Omit<StoreOptions, 'userId'>> & { sqlite?: SqlConnection };

export async function openDevice(
  serverUrl: string,
  how: 'signup' | 'login',
  login: Login,
  { sqlite = openNodeSqlite(), ...options }: Hardware = {},
): Promise<Device> {
  const { displayName, email, password, country } = login;
  const data = { displayName, email, password, country };
  const session = await callServer<SessionResponse>(serverUrl, { method: 'POST', url: `/auth/${how}`, data });
  const { userId } = session;
  let token: string | undefined;
  const api = new Api(serverUrl, userId, {
    usesCookie: false,
    read: async () => token,
    write: async (next) => void (token = next),
  });
  await api.adopt(session);

  const store = await Store.open(sqlite, {
    userId,
    derivers: DERIVERS,
    newId: randomUUID,
    clock: Date.now,
    ...options,
  });
  const transport = createHttpSyncTransport(api);
  return { ...data, userId, api, store, transport, sync: () => syncOnce(store, transport) };
}
