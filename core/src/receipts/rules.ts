import { AppError } from '../errors';
import { inMegabytes, LIMITS } from '../limits';

export interface Size {
  width: number;
  height: number;
}

/** For how long a deleted receipt can be brought back with its file. */
export const DELETED_RECEIPT_DAYS = 30;

const MAX_SHORT_SIDE = 1800;
/** Phones' graphics chips draw nothing much longer. */
const MAX_LONG_SIDE = 8000;

/** The size at which a photo is kept. Going by the short side keeps a long till roll legible. */
export function storedSize({ width, height }: Size): Size {
  const scale = Math.min(
    1,
    MAX_SHORT_SIDE / Math.min(width, height),
    MAX_LONG_SIDE / Math.max(width, height),
  );
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** A file's name without its extension, cut to the limit between characters. */
export const pdfName = (fileName: string): string =>
  fileName
    .replace(/\.pdf$/i, '')
    .slice(0, LIMITS.nameLength)
    .replace(/[\ud800-\udbff]$/, '');

export const receiptTooLarge = (): AppError =>
  new AppError('receipt_too_large', { limit: inMegabytes(LIMITS.receiptBytes) });

export function assertRoomForReceipt(held: number): void {
  if (held >= LIMITS.receiptsPerExpense)
    throw new AppError('too_many_receipts', { limit: LIMITS.receiptsPerExpense });
}
