import { AppError } from '@fairpenny/core/errors';

export interface TurnLimits {
  /** How many tasks run at once. */
  concurrency: number;
  /** How many more may wait before the server counts as busy. */
  queueLength: number;
}

type InTurn = <R>(task: () => Promise<R>) => Promise<R>;

/** Bounds how much heavy work one process takes on. */
export function takeTurns({ concurrency, queueLength }: TurnLimits): InTurn {
  const waiting: (() => void)[] = [];
  let running = 0;

  return async (task) => {
    if (running < concurrency) running++;
    else if (waiting.length < queueLength) await new Promise<void>((resolve) => waiting.push(resolve));
    else throw new AppError('server_busy');
    try {
      return await task();
    } finally {
      const next = waiting.shift();
      if (next) next();
      else running--;
    }
  };
}
