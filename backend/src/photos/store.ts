import type { Readable } from 'node:stream';
import type { Variant } from '@fairpenny/core/receipts';

export interface StoredFile {
  stream: Readable;
  byteCount: number;
}

/** Where receipt files are kept. A key is written once, and nobody is told it before that has ended. */
export interface PhotoStore {
  /** Resolves once the content is on disk. */
  write(key: string, variant: Variant, content: Uint8Array): Promise<void>;
  read(key: string, variant: Variant): Promise<StoredFile | undefined>;
  /** Removes every variant, if there is any. */
  remove(key: string): Promise<void>;
}
