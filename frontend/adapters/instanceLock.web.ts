// Only one tab can have the database open, and invite links open new tabs. The newest tab asks for it, and
// the one that has it reloads into a resting state, which ends its SQLite worker and frees the files.
import { AppError } from '@fairpenny/core/errors';
import type { InstanceLock } from '../src/shared/session/dependencies';

const NAME = 'fairpenny-database';
const RESTING = 'fairpenny-resting';

let holding: Promise<boolean> | undefined;

function requestLock(): Promise<boolean> {
  if (!isSecureContext) throw new AppError('insecure_page');
  const channel = new BroadcastChannel(NAME);
  channel.postMessage('hand over');
  channel.onmessage = () => {
    sessionStorage.setItem(RESTING, 'true');
    location.reload();
  };
  return new Promise((resolve) => {
    void navigator.locks.request(NAME, () => {
      void navigator.storage.persist();
      resolve(true);
      return new Promise<never>(() => undefined);
    });
  });
}

export const instanceLock: InstanceLock = {
  acquire: async () => !sessionStorage.getItem(RESTING) && (holding ??= requestLock()),
  reclaim: () => sessionStorage.removeItem(RESTING),
};
