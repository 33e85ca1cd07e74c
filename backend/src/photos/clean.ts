import { AppError } from '@fairpenny/core/errors';
import { kindOfContent } from '@fairpenny/core/receipts';
import type { ReceiptKind } from '@fairpenny/core/tables';
import { runIsolated } from '../isolation/isolated';
import { takeTurns } from '../isolation/turns';
import { cleanImage } from './cleanImage';

export interface CleanReceipt {
  kind: ReceiptKind;
  full: Uint8Array;
  thumbnail?: Uint8Array;
}

const PDF_PROCESS = {
  entry: { name: 'pdfProcess', beside: import.meta.url },
  limits: { timeoutMs: 30_000, memoryMegabytes: 512 },
  overLimit: 'receipt_unreadable',
} as const;

// Two at once leave half of Node's thread pool to file reads and password hashes.
const inTurn = takeTurns({ concurrency: 2, queueLength: 30 });

/** What is stored of an upload: its content, without anything that tells where, when or by whom it was made. */
export async function cleanReceipt(bytes: Uint8Array): Promise<CleanReceipt> {
  const kind = kindOfContent(bytes);
  if (!kind) throw new AppError('receipt_unreadable');
  return inTurn(async () =>
    kind === 'pdf'
      ? { kind, full: await runIsolated<Uint8Array>(PDF_PROCESS, bytes) }
      : { kind, ...(await cleanImage(bytes)) },
  );
}
