import { most } from '../tally';
import { drop } from '../text/lines';
import type { DateToken } from '../text/tokens';
import { isSummary } from '../vocabulary/summaries';
import { labelOf } from './balances';
import type { Fields } from './fields';

const isStaggered = (upper: Fields | undefined, lower: Fields | undefined): boolean =>
  !!upper?.movement && !upper.date && !!lower?.date && !lower.movement && drop(upper.line, lower.line) < 1;

/** Beside wrapped text, an amount can sit less than a line above its date. */
const liftStaggeredDates = (lines: readonly Fields[]): Fields[] =>
  lines.map((fields, index) => {
    if (isStaggered(fields, lines[index + 1])) return { ...fields, date: lines[index + 1]?.date };
    return isStaggered(lines[index - 1], fields) ? { ...fields, date: undefined } : fields;
  });

/** Some statements print the date under the description. Moves each up to its amount's line. */
function liftDatesBelow(lines: readonly Fields[]): readonly Fields[] {
  const moved = lines.flatMap((fields, index) => (fields.movement ? [index] : []));
  const dateBelow = (index: number): DateToken | undefined => {
    const next = lines.slice(index + 1, index + 4).find((fields) => fields.date ?? fields.movement);
    return next?.movement || lines[index]?.date ? undefined : next?.date;
  };
  const first = lines.find((fields) => fields.date ?? (fields.movement && !isSummary(labelOf(fields.text))));
  if (first?.date || !most(moved, dateBelow)) return lines;
  return lines.map((fields, index) => ({
    ...fields,
    date: fields.movement && (fields.date ?? dateBelow(index)),
  }));
}

export const liftDates = (lines: readonly Fields[]): readonly Fields[] =>
  liftDatesBelow(liftStaggeredDates(lines));
