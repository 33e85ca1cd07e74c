// What the user changes in a preview is kept as exceptions, so that a tap copies no long list.
import type { Findings } from './findings';
import type { PreviewRow } from './rows';

export interface Signs {
  allFlipped: boolean;
  /** Ids of the rows that go the other way than the rest. */
  exceptions: ReadonlySet<string>;
}

export const SIGNS_AS_READ: Signs = { allFlipped: false, exceptions: new Set() };

export function flipOne(signs: Signs, rowId: string): Signs {
  const exceptions = new Set(signs.exceptions);
  if (!exceptions.delete(rowId)) exceptions.add(rowId);
  return { ...signs, exceptions };
}

/** A fee is money out whichever way the file writes its signs. */
export const withSigns = (rows: readonly PreviewRow[], { allFlipped, exceptions }: Signs): PreviewRow[] =>
  rows.map((row) =>
    (allFlipped && !row.isFee) === exceptions.has(row.id) ? row : { ...row, amountMinor: -row.amountMinor },
  );

/** Card exports often write spending as positive. Few people get money three times as often as they spend it. */
export function looksFlipped(rows: readonly PreviewRow[]): boolean {
  const incoming = rows.filter((row) => row.amountMinor > 0).length;
  return incoming >= 3 && incoming >= 3 * (rows.length - incoming);
}

export interface Ticks {
  /** Null until the user selects all or none. Until then, what is counted already is unticked. */
  all: boolean | null;
  byRow: ReadonlyMap<string, boolean>;
}

export const SUGGESTED_TICKS: Ticks = { all: null, byRow: new Map() };

export function isTicked(rowId: string, { all, byRow }: Ticks, findings: Findings): boolean {
  const finding = findings.get(rowId);
  return byRow.get(rowId) ?? all ?? (!finding || finding.kind === 'lookalike');
}

/** A copy of `byRow` in which each of the rows has the value. */
export function assign<T>(
  byRow: ReadonlyMap<string, T>,
  rows: readonly PreviewRow[],
  value: T,
): Map<string, T> {
  const next = new Map(byRow);
  for (const { id } of rows) next.set(id, value);
  return next;
}
