import { backoffMs, type SyncEngine } from '../../shared/sync/engine';
import type { Device } from './files';
import { sendUpload } from './sendUpload';
import { readSendable } from './unsent';

const LONGEST_REST_MS = 600_000;

/** Grows well past the sync's backoff, since each try costs the whole file in mobile data. */
const restMs = (failures: number): number => Math.min(backoffMs(failures) * failures, LONGEST_REST_MS);

/** Sends receipts one at a time, beside the sync and never in its way. Returns the way to stop. */
export function startUploads(device: Device, status: SyncEngine['status']): () => void {
  const failures = new Map<string, number>();
  /** Files that have had their try, each with the timer that gives it another. */
  const resting = new Map<string, ReturnType<typeof setTimeout> | undefined>();
  let request: AbortController | undefined;
  let stopped = false;
  let working = false;
  let due = false;

  async function sendNext(): Promise<void> {
    const upload = (await readSendable(device.store.db)).find(
      ({ fileName, uploadState }) => uploadState === 'pending' || !resting.has(fileName),
    );
    if (!upload || stopped) return;
    const { fileName } = upload;
    clearTimeout(resting.get(fileName));
    request = new AbortController();
    const failed = (await sendUpload(device, upload, request)) === 'failed';

    const count = failed ? (failures.get(fileName) ?? 0) + 1 : 0;
    failures.set(fileName, count);
    resting.set(fileName, failed ? setTimeout(() => endRest(fileName), restMs(count)) : undefined);
    due = true;
  }

  async function work(): Promise<void> {
    due = true;
    if (working) return;
    working = true;
    try {
      while (due && !stopped && status.getState().phase === 'synced') {
        due = false;
        await sendNext();
      }
    } catch (error) {
      // Signing out closes the database under an upload.
      if (!stopped) console.error(error);
    }
    working = false;
  }

  function endRest(fileName: string): void {
    clearTimeout(resting.get(fileName));
    resting.delete(fileName);
    void work();
  }

  const endAllRests = (): void => [...resting.keys()].forEach(endRest);

  const listeners = [
    device.store.onCommit(({ tables }) => tables.has('receiptUploads') && void work()),
    status.subscribe(({ phase }, previous) => {
      const wasCutOff = previous.phase !== 'synced' && previous.phase !== 'syncing';
      if (wasCutOff) endAllRests();
      if (phase === 'synced') void work();
    }),
  ];
  void work();

  return () => {
    stopped = true;
    request?.abort();
    endAllRests();
    for (const stop of listeners) stop();
  };
}
