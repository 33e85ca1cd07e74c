import type { ReadOptions, Statement } from '@fairpenny/core/api/statements';
import type { ErrorBody } from '@fairpenny/core/errors';

export interface ParserLimits {
  timeoutMs: number;
  memoryMegabytes: number;
}

/** What the server sends to a parser process. */
export interface ParserRequest {
  bytes: Uint8Array;
  options: ReadOptions;
  limits: ParserLimits;
}

/** A refusal is the file's fault. A failure is ours. */
export type ParserReply = { statement: Statement } | { refusal: ErrorBody } | { failure: unknown };
