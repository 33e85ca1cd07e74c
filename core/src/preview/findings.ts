import { findTwins, type StoredRow, type Twin } from './duplicates';
import { findGroupMatches, type GroupMatch, type GroupMove } from './groupMatches';
import type { PreviewRow } from './rows';

/** Why a row may be counted already. */
export type Finding = Twin | GroupMatch;

/** By row id. */
export type Findings = ReadonlyMap<string, Finding>;

export function findAlreadyCounted(
  rows: readonly PreviewRow[],
  storedRows: readonly StoredRow[],
  moves: readonly GroupMove[],
): Findings {
  const twins = findTwins(rows, storedRows);
  const open = rows.filter((row) => !row.transfer && !row.isFee && twins.get(row.id)?.kind !== 'duplicate');
  return new Map<string, Finding>([...twins, ...findGroupMatches(open, moves)]);
}
