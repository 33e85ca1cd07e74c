import { setTimeout as sleep } from 'node:timers/promises';
import type { Job, Services } from './services';

const HOUR_MS = 3_600_000;

/** Returns the way to stop, which waits for the runs under way. */
export function startJobs(jobs: readonly Job[], services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const loops = jobs.map(async (job) => {
    for (;;) {
      await job
        .run(services)
        .catch((error: unknown) => services.log.error({ err: error }, `Could not ${job.name}`));
      await sleep(job.everyHours * HOUR_MS, undefined, { signal: stopping.signal });
    }
  });
  return async () => {
    stopping.abort();
    await Promise.allSettled(loops);
  };
}
