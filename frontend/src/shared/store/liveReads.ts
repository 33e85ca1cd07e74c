import { notifyManager, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Db } from '../database/open';
import { noteTables } from '../database/tracking';
import type { Store } from './store';

// By default each result waits for a timer, which costs a screen a frame for every read in a chain.
notifyManager.setScheduler(queueMicrotask);

const HANDED_OVER = 0;

/** A result never ages by time. Only a commit outdates it. */
export const staleTime = ({ state }: { state: { dataUpdatedAt: number } }): number =>
  state.dataUpdatedAt === HANDED_OVER ? 0 : Infinity;

/** Notes which tables each cached read used, and marks it out of date when a commit writes one of them. */
export class LiveReads {
  private readonly tablesByQuery = new WeakMap<object, Set<string>>();

  constructor(
    private readonly store: Store,
    private readonly queryClient: QueryClient,
  ) {
    store.onCommit(({ tables }) => {
      const written = [...tables];
      const predicate = (query: object): boolean =>
        written.some((table) => this.tablesByQuery.get(query)?.has(table));
      void queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
    });
  }

  /** Gives a read something to show until it has run. */
  handOver(queryKey: QueryKey, data: unknown): void {
    this.queryClient.setQueryData(queryKey, data, { updatedAt: HANDED_OVER });
  }

  /** A read that a commit overtakes runs again, so its result never mixes two states. */
  async run<T>(queryKey: QueryKey, read: (db: Db) => Promise<T>): Promise<T> {
    const query = this.queryClient.getQueryCache().find({ queryKey }) ?? {};
    const tables = this.tablesByQuery.get(query) ?? new Set<string>();
    this.tablesByQuery.set(query, tables);

    let overtaken = false;
    const stopWatching = this.store.onCommit(
      (commit) => (overtaken ||= [...commit.tables].some((table) => tables.has(table))),
    );
    const result = await read(this.store.db.withPlugin(noteTables(tables))).finally(stopWatching);
    return overtaken ? this.run(queryKey, read) : result;
  }
}
