import type { InstanceLock } from '../src/shared/session/dependencies';

/** A phone runs one instance of an app. */
export const instanceLock: InstanceLock = { acquire: async () => true, reclaim: () => undefined };
