// Work on a file from outside runs in a short-lived process, so that no file can stall or exhaust the server.
import { fork } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';
import { AppError, type ErrorBody, type ErrorCode } from '@fairpenny/core/errors';

export interface ProcessLimits {
  timeoutMs: number;
  memoryMegabytes: number;
}

interface Isolation {
  /** The entry's name, and the module that it lies beside, both as source and in the build. */
  entry: { name: string; beside: string };
  limits: ProcessLimits;
  /** What to answer when the file runs into a limit. */
  overLimit: ErrorCode;
}

/** A refusal is the file's fault. A failure is ours. */
type Reply<Output> = { output: Output } | { refusal: ErrorBody } | { failure: unknown };

/** The input travels over a pipe and ends with the process, which gets none of the server's settings. */
export function runIsolated<Output>(
  { entry, limits, overLimit }: Isolation,
  input: unknown,
): Promise<Output> {
  const { dir, ext } = path.parse(fileURLToPath(entry.beside));
  return new Promise((resolve, reject) => {
    const child = fork(path.join(dir, entry.name + ext), {
      cwd: dir,
      env: { NODE_ENV: 'production' },
      execArgv: [
        ...(ext === '.ts' ? ['--import', 'tsx'] : []),
        `--max-old-space-size=${limits.memoryMegabytes}`,
      ],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: limits.timeoutMs,
      killSignal: 'SIGKILL',
    });
    child.once('message', (reply: Reply<Output>) => {
      child.kill('SIGKILL');
      if ('output' in reply) resolve(reply.output);
      else if ('refusal' in reply) reject(new AppError(reply.refusal.code, reply.refusal.params));
      else reject(new Error(`${entry.name} failed.`, { cause: reply.failure }));
    });
    child.on('error', reject);
    // Without a reply, a signal means that the file ran into the time or the memory cap.
    child.once('exit', (code, signal) =>
      reject(signal ? new AppError(overLimit) : new Error(`${entry.name} exited with ${code}.`)),
    );
    // Sending fails only when the process has ended, and its exit says why.
    child.send({ input, limits }, () => undefined);
  });
}

// V8's heap limit does not count buffers, which is where a small PDF can unpack to gigabytes, and parsing
// blocks the main thread. So a second thread watches the whole process. It also ends one whose server has died.
const WATCHDOG = `
  const { workerData } = require('node:worker_threads');
  const end = () => process.kill(process.pid, 'SIGKILL');
  setInterval(() => process.memoryUsage.rss() > workerData.memoryMegabytes * 2 ** 20 && end(), 20);
  setTimeout(end, workerData.timeoutMs);
`;

/** The other end of `runIsolated`, for the entry of the process. */
export function serveIsolated<Input, Output>(task: (input: Input) => Promise<Output>): void {
  async function answer(input: Input, limits: ProcessLimits): Promise<Reply<Output>> {
    try {
      new Worker(WATCHDOG, { eval: true, execArgv: [], workerData: limits }).unref();
      return { output: await task(input) };
    } catch (error) {
      return error instanceof AppError ? { refusal: error.toBody() } : { failure: error };
    }
  }
  process.on('message', ({ input, limits }: { input: Input; limits: ProcessLimits }) => {
    void answer(input, limits).then((reply) => process.send?.(reply));
  });
}
