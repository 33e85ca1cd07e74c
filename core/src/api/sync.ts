import { z } from 'zod';
import type { ErrorBody } from '../errors';
import { field, type Row, type Rows, type TableName } from '../tables';

/**
 * - `save`, `delete` and `restore` are what a person does. The last two only flip `deleted`.
 * - `generate` and `retract` are what a rule does, and touch no row that a person has.
 * - `offer` hands a whole stored row to a server that was restored from a backup.
 */
const OPERATIONS = ['save', 'delete', 'restore', 'generate', 'retract', 'offer'] as const;
export type Operation = (typeof OPERATIONS)[number];

const change = z.object({
  id: field.id,
  /** Neighbouring changes with the same `batchId` apply together or not at all. */
  batchId: field.id,
  table: z.string().max(40),
  op: z.enum(OPERATIONS),
  scopeId: field.id,
  rowId: field.id,
  /** The version that the change was made on; null for a new row. */
  baseVersion: field.id.nullable(),
  updatedAt: field.moment,
  payload: z.unknown(),
});

export const pushRequest = z.object({ epoch: field.id.nullish(), changes: z.array(change) });

export type PushRequest = z.infer<typeof pushRequest>;
export type SentChange = z.infer<typeof change>;
export type Change = SentChange & { table: TableName };

export interface ChangeResult {
  id: string;
  outcome: 'applied' | 'stale' | 'rejected';
  /** Whether the scope's history has an entry for the change. */
  recorded: boolean;
  error?: ErrorBody;
  /**
   * The server's row, or null if it has none. Absent when the caller may not read it, or when this push has
   * just written it, so that the next pull brings it anyway.
   */
  row?: Row | null;
}

export interface PushResponse {
  /** When it differs from the request's, nothing was applied. */
  epoch: string;
  results: ChangeResult[];
}

export type RowsByTable = { [T in TableName]?: Rows[T][] };

export interface PullResponse {
  epoch: string;
  serverTime: number;
  /** Every scope of the user, with the stamp up to which the device now holds it. */
  cursors: Cursors;
  rows: RowsByTable;
  /** Rows that did not fit this page. */
  remaining: number;
}

/** Microsecond stamps that the server handed out, by scope id. */
export type Cursors = Record<string, number>;

// Base 36 keeps the address for the most scopes a user can have within the 8 kB that proxies accept.
const STAMP_RADIX = 36;

export const formatCursors = (cursors: Cursors): string =>
  Object.entries(cursors)
    .map(([scopeId, stamp]) => `${scopeId}_${stamp.toString(STAMP_RADIX)}`)
    .join('.');

const cursorList = z
  .string()
  .regex(/^([\da-f-]{36}_[\da-z]{1,11}(\.|$))*$/)
  .transform((text): Cursors => {
    const pairs = text
      .split('.')
      .filter(Boolean)
      .map((pair) => pair.split('_'));
    return Object.fromEntries(pairs.map(([scopeId, stamp = '']) => [scopeId, parseInt(stamp, STAMP_RADIX)]));
  });

const plainTime = z
  .union([
    z.iso.datetime({ offset: true }).transform(Date.parse),
    z
      .string()
      .regex(/^\d{1,13}$/)
      .transform(Number),
  ])
  .transform((milliseconds) => milliseconds * 1000);

/** `since` is a cursor for each scope, or a plain time that stands for all of them. */
export const pullQuery = z.object({ since: z.union([cursorList, plainTime]).optional() });

export const waitQuery = z.object({ since: cursorList });
