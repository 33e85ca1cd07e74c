import { fork } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { ReadOptions, Statement } from '@fairpenny/core/api/statements';
import { AppError } from '@fairpenny/core/errors';
import { inMegabytes, LIMITS } from '@fairpenny/core/limits';
import type { ParserLimits, ParserReply, ParserRequest } from './messages';

export interface StatementReader {
  read(bytes: Uint8Array, options?: ReadOptions): Promise<Statement>;
}

export interface ReaderLimits extends ParserLimits {
  /** How many files are read at once. */
  concurrency: number;
  /** How many more may wait before the server counts as busy. */
  queueLength: number;
}

const DEFAULT_LIMITS: ReaderLimits = {
  timeoutMs: 30_000,
  memoryMegabytes: 512,
  concurrency: 2,
  queueLength: 6,
};

// The parser's entry lies beside this module, both as source and in the build.
const { dir: DIRECTORY, ext: EXTENSION } = path.parse(fileURLToPath(import.meta.url));
const ENTRY = path.join(DIRECTORY, `parserProcess${EXTENSION}`);
const LOADER = EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

/** The signature may follow up to a kilobyte of other bytes. */
const isPdf = (bytes: Uint8Array): boolean => Buffer.from(bytes.subarray(0, 1024)).includes('%PDF-');

/** The file travels over a pipe and ends with the process, which gets none of the server's settings. */
function parseInProcess(request: ParserRequest): Promise<Statement> {
  return new Promise((resolve, reject) => {
    const child = fork(ENTRY, {
      cwd: DIRECTORY,
      env: { NODE_ENV: 'production' },
      execArgv: [...LOADER, `--max-old-space-size=${request.limits.memoryMegabytes}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: request.limits.timeoutMs,
      killSignal: 'SIGKILL',
    });
    child.once('message', (reply: ParserReply) => {
      child.kill('SIGKILL');
      if ('statement' in reply) resolve(reply.statement);
      else if ('refusal' in reply) reject(new AppError(reply.refusal.code, reply.refusal.params));
      else reject(new Error('The statement parser failed.', { cause: reply.failure }));
    });
    child.on('error', reject);
    // Without a reply, a signal means that the file ran into the time or the memory cap.
    child.once('exit', (code, signal) =>
      reject(
        signal
          ? new AppError('unsupported_statement')
          : new Error(`The statement parser exited with ${code}.`),
      ),
    );
    // Sending fails only when the process has ended, and its exit says why.
    child.send(request, () => undefined);
  });
}

/** Reads statement PDFs in short-lived processes, so that no file can stall or exhaust the server. */
export function createStatementReader(overrides: Partial<ReaderLimits> = {}): StatementReader {
  const { concurrency, queueLength, ...limits } = { ...DEFAULT_LIMITS, ...overrides };
  const waiting: (() => void)[] = [];
  let running = 0;

  async function takeTurn(): Promise<void> {
    if (running < concurrency) running++;
    else if (waiting.length < queueLength) await new Promise<void>((resolve) => waiting.push(resolve));
    else throw new AppError('server_busy');
  }

  function passTurn(): void {
    const next = waiting.shift();
    if (next) next();
    else running--;
  }

  return {
    async read(bytes: Uint8Array, options: ReadOptions = {}): Promise<Statement> {
      if (bytes.length > LIMITS.statementBytes) {
        throw new AppError('statement_too_large', { limit: inMegabytes(LIMITS.statementBytes) });
      }
      if (!isPdf(bytes)) throw new AppError('unsupported_statement');
      await takeTurn();
      try {
        return await parseInProcess({ bytes, options, limits });
      } finally {
        passTurn();
      }
    },
  };
}
