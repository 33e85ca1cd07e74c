import { AppError } from '@fairpenny/core/errors';
import { CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';
import type { SqlConnection, SqlValue } from './connection';

export type Decoders = Map<string, (stored: unknown) => unknown>;

const OUT_OF_SPACE = /disk is full|SQLITE_FULL|disk I\/O error|quota/i;

function encode(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  if (typeof value === 'object' && value !== null) return JSON.stringify(value);
  return (value ?? null) as SqlValue;
}

/**
 * Hands the single connection to one query or transaction at a time. Without that, an unrelated write could
 * join an open transaction and be lost in its rollback.
 */
export class ExclusiveDriver implements Driver, DatabaseConnection {
  private queue: Promise<void> = Promise.resolve();
  private release: () => void = () => undefined;

  constructor(
    private readonly sqlite: SqlConnection,
    private readonly decoders: Decoders,
  ) {}

  async init(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    const turn = this.queue;
    let release = this.release;
    this.queue = new Promise((resolve) => (release = resolve));
    await turn;
    this.release = release;
    return this;
  }

  async releaseConnection(): Promise<void> {
    this.release();
  }

  async beginTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  async commitTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(): Promise<void> {
    // On a full disk SQLite has rolled back by itself, and the error worth reporting is the first one.
    await this.sqlite.execute('rollback').catch(() => undefined);
  }

  async destroy(): Promise<void> {
    await this.acquireConnection();
    await this.sqlite.close();
  }

  async executeQuery<R>({ sql, parameters }: CompiledQuery): Promise<QueryResult<R>> {
    try {
      const rows = await this.sqlite.query(sql, parameters.map(encode));
      for (const column of Object.keys(rows[0] ?? {})) {
        const decode = this.decoders.get(column);
        if (decode) for (const row of rows) if (row[column] !== null) row[column] = decode(row[column]);
      }
      return { rows: rows as R[] };
    } catch (error) {
      throw OUT_OF_SPACE.test(String(error)) ? new AppError('device_full') : error;
    }
  }

  streamQuery(): never {
    throw new Error('The device database does not stream');
  }
}
