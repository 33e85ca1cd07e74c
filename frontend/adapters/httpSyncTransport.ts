import { formatCursors } from '@fairpenny/core/api/sync';
import type { Api } from '../src/shared/api/api';
import type { SyncTransport } from '../src/shared/sync/transport';

/** A full page over a poor mobile signal. */
const TRANSFER_TIMEOUT_MS = 120_000;

export function createHttpSyncTransport(api: Api): SyncTransport {
  return {
    push: (data) => api.call({ method: 'POST', url: '/sync/push', data, timeout: TRANSFER_TIMEOUT_MS }),
    pull: (since) =>
      api.call({ url: '/sync/pull', params: { since: formatCursors(since) }, timeout: TRANSFER_TIMEOUT_MS }),
    async wait(since, signal) {
      const { news } = await api.call<{ news: boolean }>({
        url: '/sync/wait',
        params: { since: formatCursors(since) },
        signal,
      });
      return news;
    },
  };
}
