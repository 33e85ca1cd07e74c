import type { Change } from '@fairpenny/core/api/sync';
import type { ErrorBody } from '@fairpenny/core/errors';
import type { Generated } from 'kysely';

export interface SyncTables {
  /** Changes that the server has not answered yet, in the order in which they were made. */
  outbox: Change & { sequence: Generated<number>; attempts: number };
  /** How far each scope has been pulled. A stranded scope is one that a restored server no longer lists. */
  cursors: { scopeId: string; stamp: number; stranded: boolean };
  /** One row. `clockOffset` is the server's time less the device's. */
  syncState: { epoch: string | null; clockOffset: number };
  /** Changes that the server did not take, kept with their content until the user lets them go. */
  refusals: {
    id: string;
    scopeName: string | null;
    /** The members' names by id, which must outlive the scope. */
    names: Record<string, string>;
    refusedAt: number;
    error: ErrorBody;
    changes: Change[];
  };
}

export const sync = `
  create table outbox (
    sequence integer primary key,
    id text not null,
    batchId text not null,
    "table" text not null,
    op text not null,
    scopeId text not null,
    rowId text not null,
    baseVersion text,
    updatedAt integer not null,
    attempts integer not null,
    payload json not null
  );
  create index outboxByRow on outbox (scopeId, "table", rowId);

  create table cursors (scopeId text primary key, stamp integer not null, stranded boolean not null);

  create table syncState (epoch text, clockOffset integer not null);
  insert into syncState values (null, 0);

  create table refusals (
    id text primary key, scopeName text, names json not null, refusedAt integer not null,
    error json not null, changes json not null
  );`;
