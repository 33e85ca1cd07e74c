import { groupBy } from '../collections';
import { daysBetween, type Day } from '../dates';
import { keyOf, remembering } from '../imports/values/text';
import type { PreviewRow } from './rows';

interface Amount {
  /** Money out is negative. */
  amountMinor: number;
  currency: string;
  /** Worked out at a reference rate, which no card quite charges. */
  converted: boolean;
}

/** Money that left or reached the user's own account for a group. The budget has their share of it already. */
export interface GroupMove {
  kind: 'expense' | 'sent' | 'received';
  groupName: string;
  /** The expense's description, or the name of the other person. */
  label: string;
  date: Day;
  /** The same money in each currency that a statement may show it in. */
  amounts: Amount[];
}

export interface GroupMatch {
  kind: 'group';
  move: GroupMove;
  exact: boolean;
}

/** How many days a bank's line may lie from its expense or repayment. */
export const MATCH_DAYS = 7;

/** A converted amount is weaker evidence, so it has to be nearer in time. */
const CONVERTED = { days: 3, percent: 3 };

interface Candidate {
  row: PreviewRow;
  move: GroupMove;
  gapMinor: number;
  days: number;
  named: boolean;
}

const likeliestFirst = (a: Candidate, b: Candidate): number =>
  Number(b.named) - Number(a.named) ||
  Math.sign(a.gapMinor) - Math.sign(b.gapMinor) ||
  a.days - b.days ||
  a.gapMinor - b.gapMinor;

function candidateFinder(rows: readonly PreviewRow[]): (move: GroupMove) => Candidate[] {
  const dayNumber = remembering((day) => daysBetween('2000-01-01', day));
  const rowsByDay = groupBy(rows, (row) => dayNumber(row.date));

  return (move) => {
    const label = keyOf(move.label);
    const found: Candidate[] = [];
    for (const { amountMinor, currency, converted } of move.amounts) {
      const { days, percent } = converted ? CONVERTED : { days: MATCH_DAYS, percent: 0 };
      for (let offset = -days; offset <= days; offset++) {
        for (const row of rowsByDay.get(dayNumber(move.date) + offset) ?? []) {
          const gapMinor = Math.abs(row.amountMinor - amountMinor);
          if (100 * gapMinor > percent * Math.abs(amountMinor) || row.currency !== currency) continue;
          const named = label.length > 2 && row.descriptionKey.includes(label);
          found.push({ row, move, gapMinor, named, days: Math.abs(offset) });
        }
      }
    }
    return found;
  };
}

/** By row id. Each expense or repayment explains one row at most. */
export function findGroupMatches(
  rows: readonly PreviewRow[],
  moves: readonly GroupMove[],
): Map<string, GroupMatch> {
  const matches = new Map<string, GroupMatch>();
  const unclaimed = new Set(moves);
  for (const { row, move, gapMinor } of moves.flatMap(candidateFinder(rows)).sort(likeliestFirst)) {
    if (!matches.has(row.id) && unclaimed.delete(move))
      matches.set(row.id, { kind: 'group', move, exact: gapMinor === 0 });
  }
  return matches;
}
