import { compareText } from '../collections';
import type { Day } from '../dates';
import { keyOf, remembering, tidyText } from '../imports/values/text';
import { LIMITS } from '../limits';

/** A transaction as a file, a statement or a bank gives it. */
export interface SourceRow {
  date: Day;
  description: string;
  /** Money out is negative. */
  amountMinor: number;
  currency: string;
  /** What the bank charged on top. */
  feeMinor?: number;
  note?: string;
  category?: string | null;
  transfer?: boolean;
}

export interface PreviewRow extends Required<Omit<SourceRow, 'feeMinor'>> {
  /** Follows the row's place in its file, so it holds when the file is read again with other options. */
  id: string;
  isFee: boolean;
  /** The same for descriptions that differ only in case, accents, spaces and punctuation. */
  descriptionKey: string;
  /** The row as it was read. Stored with it, it tells a second import of the row even after an edit. */
  fingerprint: string;
}

const FINGERPRINT_LENGTH = 100;

/** Newest first. A fee becomes a row of its own, since it is spending even on a transfer. Zeros give no row. */
export function toPreviewRows(
  sourceRows: readonly SourceRow[],
  describeFee: (description: string) => string,
): PreviewRow[] {
  const key = remembering(keyOf);
  const rows: PreviewRow[] = [];

  function add(id: string, source: SourceRow, amountMinor: number, isFee: boolean): void {
    const { date, currency, note = '', category = null, transfer = false } = source;
    const description = tidyText(
      isFee ? describeFee(source.description) : source.description,
      LIMITS.descriptionLength,
    );
    rows.push({
      id,
      date,
      description,
      amountMinor,
      currency,
      note: isFee ? '' : note,
      category: isFee ? null : category,
      transfer: transfer && !isFee,
      isFee,
      descriptionKey: key(description),
      fingerprint: tidyText(
        `${date} ${amountMinor} ${currency} ${key(source.description)}`,
        FINGERPRINT_LENGTH,
      ),
    });
  }

  for (const [place, source] of sourceRows.entries()) {
    if (source.amountMinor) add(String(place), source, source.amountMinor, false);
    if (source.feeMinor) add(`${place} fee`, source, -source.feeMinor, true);
  }
  return rows.sort((a, b) => compareText(b.date, a.date));
}

export interface Period {
  from: Day;
  to: Day;
}

/** The days that rows cover, given newest first. */
export const periodOf = (rows: readonly { date: Day }[]): Period => ({
  from: rows.at(-1)?.date ?? '',
  to: rows[0]?.date ?? '',
});
