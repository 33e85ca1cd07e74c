import { LIMITS } from '@fairpenny/core/limits';
import { most } from '../tally';
import { drop, textOf } from '../text/lines';
import { isSummary } from '../vocabulary/summaries';
import { labelOf } from './balances';
import type { Fields } from './fields';

/** The indexes of a row's date line and amount line, which are often the same. */
export interface Extent {
  first: number;
  last: number;
}

/** Later lines hold mandate and card numbers rather than who was paid. */
const MAX_LINES = 3;
const MAX_LINE_STEP = 2.1;
/** A separate line this close to a row was printed over it. */
const OVERPRINTED = 0.25;
/** How much wider than the line spacing a gap must be to separate two rows. */
const CLEAR_GAP = 1.15;

const isLoose = (fields: Fields | undefined): boolean =>
  fields !== undefined && !fields.movement && !isSummary(labelOf(fields.text));

const stepTo = (lines: readonly Fields[], index: number): number =>
  drop(lines[index - 1]?.line, lines[index]?.line);

/** Where a row's text begins. The lines between two rows are divided at the widest gap. */
function startOf(lines: readonly Fields[], row: Extent, floor: number, amountComesLast: boolean): number {
  let top = row.first;
  while (top > floor && isLoose(lines[top - 1]) && stepTo(lines, top) <= MAX_LINE_STEP) top--;
  const startsAbove = amountComesLast && !lines[row.first]?.date;
  let start = startsAbove ? top : row.first;
  for (let index = row.first; index >= top; index--) {
    // Text at the top of a page finishes the last row of the page before.
    const step = stepTo(lines, index) === Infinity && index > 0 ? 0 : stepTo(lines, index);
    if (step > stepTo(lines, start) * CLEAR_GAP) start = index;
  }
  return start;
}

/** Each row's description, gathered from its own lines and the wrapped ones around them. */
export function describe(lines: readonly Fields[], rows: readonly Extent[]): string[] {
  const dated = rows.filter((row) => lines[row.first]?.date);
  const amountComesLast = most(dated, (row) => row.last > row.first);
  const starts = rows.map((row, index) =>
    startOf(lines, row, (rows[index - 1]?.last ?? -1) + 1, amountComesLast),
  );
  return rows.map((row, index) => {
    const limit = starts[index + 1] ?? lines.length;
    let end = row.last + 1;
    while (end < limit && isLoose(lines[end]) && stepTo(lines, end) <= MAX_LINE_STEP) end++;
    const own = lines[row.last]?.line;
    const texts = lines
      .slice(starts[index], end)
      .filter(({ line }) => line === own || Math.abs(drop(own, line)) > OVERPRINTED)
      .map((fields) => textOf(fields.text));
    return texts.filter(Boolean).slice(0, MAX_LINES).join(' ').slice(0, LIMITS.descriptionLength).trim();
  });
}
