import { AppError } from '@fairpenny/core/errors';
import { inMegabytes, LIMITS } from '@fairpenny/core/limits';
import { kindOfContent } from '@fairpenny/core/receipts';
import { runIsolated, type ProcessLimits } from '../isolation/isolated';
import { takeTurns, type TurnLimits } from '../isolation/turns';
import type { ReadOptions, Statement } from '@fairpenny/core/api/statements';

export interface StatementReader {
  read(bytes: Uint8Array, options?: ReadOptions): Promise<Statement>;
}

type ReaderLimits = ProcessLimits & TurnLimits;

const DEFAULT_LIMITS: ReaderLimits = {
  timeoutMs: 30_000,
  memoryMegabytes: 512,
  concurrency: 2,
  queueLength: 6,
};

const entry = { name: 'parserProcess', beside: import.meta.url };

export const statementTooLarge = (): AppError =>
  new AppError('statement_too_large', { limit: inMegabytes(LIMITS.statementBytes) });

/** Reads statement PDFs, each in a process of its own. */
export function createStatementReader(overrides: Partial<ReaderLimits> = {}): StatementReader {
  const { concurrency, queueLength, ...limits } = { ...DEFAULT_LIMITS, ...overrides };
  const inTurn = takeTurns({ concurrency, queueLength });

  return {
    async read(bytes: Uint8Array, options: ReadOptions = {}): Promise<Statement> {
      if (bytes.length > LIMITS.statementBytes) throw statementTooLarge();
      if (kindOfContent(bytes) !== 'pdf') throw new AppError('unsupported_statement');
      return inTurn(() =>
        runIsolated({ entry, limits, overLimit: 'unsupported_statement' }, { bytes, options }),
      );
    },
  };
}
