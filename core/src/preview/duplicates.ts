import { groupBy } from '../collections';
import type { Day } from '../dates';
import { keyOf, remembering } from '../imports/values/text';
import type { PreviewRow } from './rows';

/** A transaction that a budget holds already. */
export interface StoredRow {
  scopeId: string;
  date: Day;
  description: string;
  amountMinor: number;
  currency: string;
  fingerprint: string | null;
}

export interface Twin {
  /** A lookalike has the same day and amount under other words, so it may well be another payment. */
  kind: 'duplicate' | 'lookalike';
  stored: StoredRow;
}

type KeyOf = (row: StoredRow | PreviewRow) => string | null;

/** By row id. Each stored row stands for one row only, since two identical payments can both be real. */
export function findTwins(rows: readonly PreviewRow[], storedRows: readonly StoredRow[]): Map<string, Twin> {
  const twins = new Map<string, Twin>();
  const unclaimed = new Set(storedRows);

  function pairBy(pairKey: KeyOf, kind: Twin['kind']): void {
    if (unclaimed.size === 0 || twins.size === rows.length) return;
    const candidates = groupBy(unclaimed, pairKey);
    for (const row of rows) {
      const stored = twins.has(row.id) ? undefined : candidates.get(pairKey(row))?.pop();
      if (!stored) continue;
      unclaimed.delete(stored);
      twins.set(row.id, { kind, stored });
    }
  }

  const wordsOf = remembering(keyOf);
  const dayAndAmount: KeyOf = ({ date, amountMinor, currency }) => `${date} ${amountMinor} ${currency}`;
  pairBy((row) => row.fingerprint, 'duplicate');
  pairBy((row) => dayAndAmount(row) + wordsOf(row.description), 'duplicate');
  pairBy(dayAndAmount, 'lookalike');
  return twins;
}
