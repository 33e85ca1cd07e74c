import type { RowChange } from '@fairpenny/core/sync';
import type { Row, TableName } from '@fairpenny/core/tables';
import type { Work } from './work';

export interface GuardedWrite<T extends TableName> {
  work: Work;
  row: Row<T>;
  previous: Row<T> | undefined;
  actorId: string;
}

/** Judges a pushed row against the rest of the database. Gives the row to store, or throws an `AppError`. */
export type Guard<T extends TableName> = (write: GuardedWrite<T>) => Promise<Row<T>>;

/** Writes what follows from changes, in their transaction. It is called again with what effects wrote. */
export type Effect = (work: Work, changes: readonly RowChange[]) => Promise<void>;

/** What a domain adds to the rules of the table registry. */
export interface SyncRules {
  guards?: { [T in TableName]?: Guard<T> };
  effects?: Effect[];
}
