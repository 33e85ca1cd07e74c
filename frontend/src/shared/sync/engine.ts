import { hasCode } from '@fairpenny/core/errors';
import { createStore } from 'zustand/vanilla';
import type { Store } from '../store/store';
import { pullAll } from './pull';
import { pushAll } from './push';
import { knownCursors } from './queries';
import type { SyncTransport } from './transport';

export interface SyncStatus {
  phase: 'syncing' | 'synced' | 'offline' | 'signInNeeded' | 'failed';
  /** Between 0 and 1 during a pull of several pages. */
  progress?: number;
  error?: unknown;
}

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30_000;

/** Jitter keeps all devices from returning to a restarted server in the same instant. */
export const backoffMs = (failures: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LAST_RETRY_MS) * (0.5 + Math.random() / 2);

function phaseAfter(error: unknown): SyncStatus['phase'] {
  if (hasCode(error, 'unauthorized')) return 'signInNeeded';
  return hasCode(error, 'unreachable') ? 'offline' : 'failed';
}

/** Pushes, then pulls, until nothing is unsent. The two never overlap, so neither sees the other half done. */
export async function syncOnce(
  store: Store,
  transport: SyncTransport,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  do {
    await pushAll(store, transport);
    await pullAll(store, transport, onProgress);
  } while (await store.db.selectFrom('outbox').select('sequence').limit(1).executeTakeFirst());
}

/** Keeps an open app in step: it syncs, waits for news or for a local change, and backs off after a failure. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({ phase: 'syncing' }));
  private interruption = new AbortController();
  private waiting: ((status: SyncStatus) => void)[] = [];
  private running = false;
  private loop = Promise.resolve();

  constructor(
    private readonly store: Store,
    private readonly transport: SyncTransport,
  ) {
    store.onCommit(({ queued }) => queued && this.interruption.abort());
  }

  start(): void {
    this.running = true;
    // A loop that has not yet noticed an earlier stop simply goes on, and no second one runs beside it.
    this.loop = this.loop.then(() => this.run());
  }

  stop(): void {
    this.running = false;
    this.interruption.abort();
  }

  /** Ends any wait. Resolves, and never rejects, once a sync that began after this call has ended. */
  syncNow(): Promise<SyncStatus> {
    this.interruption.abort();
    return new Promise((resolve) => this.waiting.push(resolve));
  }

  private async run(): Promise<void> {
    for (let failures = 0; this.running;) {
      this.interruption = new AbortController();
      const { signal } = this.interruption;
      try {
        await this.sync();
        await this.waitForNews(signal);
        failures = 0;
      } catch (error) {
        const phase = this.fail(error);
        await this.pause(phase === 'signInNeeded' ? null : backoffMs(failures++), signal);
      }
    }
  }

  private async sync(): Promise<void> {
    const waiting = this.waiting.splice(0);
    try {
      if (this.status.getState().phase === 'synced') this.status.setState({ phase: 'syncing' }, true);
      await syncOnce(this.store, this.transport, (progress) =>
        this.status.setState({ phase: 'syncing', progress }, true),
      );
      this.status.setState({ phase: 'synced' }, true);
    } catch (error) {
      this.fail(error);
      throw error;
    } finally {
      for (const resolve of waiting) resolve(this.status.getState());
    }
  }

  private fail(error: unknown): SyncStatus['phase'] {
    const phase = phaseAfter(error);
    this.status.setState({ phase, error }, true);
    return phase;
  }

  private async waitForNews(signal: AbortSignal): Promise<void> {
    const cursors = await knownCursors(this.store.db);
    try {
      while (!signal.aborted && !(await this.transport.wait(cursors, signal)));
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  private pause(milliseconds: number | null, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const timer = milliseconds === null ? undefined : setTimeout(resolve, milliseconds);
      const end = (): void => resolve(clearTimeout(timer));
      if (signal.aborted) end();
      signal.addEventListener('abort', end);
    });
  }
}
