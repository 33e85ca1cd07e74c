import type { Cursors, PullResponse, PushRequest, PushResponse } from '@fairpenny/core/api/sync';

/** The way to the server. Each call rejects with an `AppError`. */
export interface SyncTransport {
  push(request: PushRequest): Promise<PushResponse>;
  pull(since: Cursors): Promise<PullResponse>;
  /** Resolves to true once there is something to pull, and to false when the server stops waiting. */
  wait(since: Cursors, signal: AbortSignal): Promise<boolean>;
}
