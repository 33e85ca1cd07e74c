import { AppError, hasCode } from '@fairpenny/core/errors';
import { kindOfContent, type Variant } from '@fairpenny/core/receipts';
import type { ReceiptKind } from '@fairpenny/core/tables';
import { runIsolated } from '../isolation/isolated';
import { takeTurns } from '../isolation/turns';
import { cleanImage } from './cleanImage';

type Files = Partial<Record<Variant, Uint8Array>>;

const CLEANING = {
  entry: { name: 'pdfProcess', beside: import.meta.url },
  limits: { timeoutMs: 30_000, memoryMegabytes: 512 },
  overLimit: 'receipt_unreadable',
} as const;

const DRAWING = {
  entry: { name: 'drawingProcess', beside: import.meta.url },
  limits: { timeoutMs: 20_000, memoryMegabytes: 512 },
  overLimit: 'receipt_unreadable',
} as const;

// Two at once leave half of Node's thread pool to file reads and password hashes.
const inTurn = takeTurns({ concurrency: 2, queueLength: 30 });

/** Drawing has a process of its own, so that a PDF which is too much for it is kept all the same. */
async function cleanAndDraw(bytes: Uint8Array): Promise<Files> {
  const full = await runIsolated<Uint8Array>(CLEANING, bytes);
  const pictures = await runIsolated<Files>(DRAWING, full).catch((error: unknown) => {
    if (!hasCode(error, 'receipt_unreadable')) throw error;
  });
  return { full, ...pictures };
}

/** What is stored of an upload: its content, without anything that tells where, when or by whom it was made. */
export async function cleanReceipt(bytes: Uint8Array): Promise<Files & { kind: ReceiptKind }> {
  const kind = kindOfContent(bytes);
  if (!kind) throw new AppError('receipt_unreadable');
  return { kind, ...(await inTurn<Files>(() => (kind === 'pdf' ? cleanAndDraw(bytes) : cleanImage(bytes)))) };
}
