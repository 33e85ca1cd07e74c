import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const CHANNEL = 'scope_changed';
const EVERYTHING = '*';
const RECONNECT_MS = 1000;
const GATHER_MS = 10;

/**
 * Tells every server process which scopes have changed. Signals go out after the commit, because a NOTIFY
 * inside the transaction makes PostgreSQL commit one at a time. A signal lost in a crash only delays a device
 * until its long poll ends.
 */
export class Signals {
  private readonly listeners = new EventEmitter().setMaxListeners(0);
  private readonly unsent = new Set<string>();
  private client: pg.Client | undefined;
  private sending = false;
  private closed = false;

  constructor(
    private readonly connectionString: string,
    private readonly onError: (error: unknown) => void,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({ connectionString: this.connectionString, keepAlive: true });
    client.on('error', this.onError);
    client.on('notification', ({ payload = '' }) => this.listeners.emit(payload));
    client.once('end', () => void this.reconnect());
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    if (this.closed) return client.end();
    this.client = client;
    this.listeners.emit(EVERYTHING);
    void this.send();
  }

  publish(scopeIds: Iterable<string>): void {
    for (const scopeId of scopeIds) this.unsent.add(scopeId);
    void this.send();
  }

  /** Also calls the listener whenever signals may have been missed. Returns the way to stop listening. */
  subscribe(scopeIds: readonly string[], listener: () => void): () => void {
    const events = [EVERYTHING, ...scopeIds];
    for (const event of events) this.listeners.on(event, listener);
    return () => events.forEach((event) => this.listeners.off(event, listener));
  }

  async close(): Promise<void> {
    this.closed = true;
    this.listeners.emit(EVERYTHING);
    await this.client?.end();
  }

  private async reconnect(): Promise<void> {
    this.client = undefined;
    await sleep(RECONNECT_MS, undefined, { ref: false });
    if (!this.closed) await this.connect().catch(this.onError);
  }

  private async send(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    while (this.client && !this.closed && this.unsent.size > 0) {
      const scopeIds = [...this.unsent];
      this.unsent.clear();
      await this.client
        .query('select pg_notify($1, id) from unnest($2::text[]) as id', [CHANNEL, scopeIds])
        .catch(this.onError);
      await sleep(GATHER_MS);
    }
    this.sending = false;
  }
}
