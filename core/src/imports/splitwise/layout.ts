import { AppError } from '../../errors';
import { LIMITS } from '../../limits';
import { cellAt, filledCells, PREAMBLE_LINES, type Line } from '../sheet/lines';
import { currencyNamed } from '../values/currencies';
import { isDate } from '../values/dateText';
import { isFigure } from '../values/figures';
import { tidyText } from '../values/text';

/** The labels are translated, so columns go by position. One for each person follows these. */
export const COLUMN = { date: 0, description: 1, category: 2, cost: 3, currency: 4, firstPerson: 5 } as const;

export interface SplitwisePerson {
  /** As in the file, with a number added to a namesake's. Entries and balances go by this. */
  name: string;
  /** The file marks them as removed from the group, in brackets after their name. */
  removed: boolean;
}

const REMOVED =
  /\((removed|entfernt|eliminad[oa]|supprimée?|rimoss[oa]|removid[oa]|verwijderd|borttagen)\)$/i;

export function isEntry(cells: string[]): boolean {
  const [cost = '', currency = '', net] = cells.slice(COLUMN.cost);
  if (net === undefined) return false;
  return (
    currencyNamed(currency) !== undefined || (/^[A-Z]{3}$/.test(currency) && isFigure(cost) && isFigure(net))
  );
}

/** Whether the line holds neither a date nor money. A damaged entry still holds one of them. */
export const isWords = (line: Line): boolean =>
  !/^\d/.test(cellAt(line, COLUMN.date)) && !line.cells.some((cell) => isFigure(cell) || isDate(cell));

export function findHeader(lines: readonly Line[]): Line {
  const top = lines.slice(0, PREAMBLE_LINES);
  const firstEntry = top.findIndex((line) => isEntry(line.cells));
  const header = top
    .slice(0, firstEntry < 0 ? undefined : firstEntry)
    .filter((line) => filledCells(line).length > COLUMN.firstPerson)
    .find((line) => !/\d/.test(cellAt(line, COLUMN.date) + cellAt(line, COLUMN.cost)));
  if (!header || (firstEntry < 0 && header !== lines[lines.length - 1])) {
    throw new AppError('import_not_splitwise');
  }
  return header;
}

/** Leaves out a column of remarks that someone added. If it hid money, its rows would not sum to zero. */
export function personColumns(header: Line, rows: readonly Line[]): number[] {
  return [...header.cells.keys()].slice(COLUMN.firstPerson).filter((column) => {
    if (rows.some((line) => isFigure(cellAt(line, column)))) return true;
    return cellAt(header, column) !== '' && !rows.some((line) => cellAt(line, column));
  });
}

export function peopleIn(header: Line, columns: readonly number[]): SplitwisePerson[] {
  const labels = columns.map((column) => tidyText(cellAt(header, column), LIMITS.nameLength));
  if (labels.length === 0 || labels.includes('')) throw new AppError('import_not_splitwise');
  if (labels.length > LIMITS.membersPerGroup) {
    throw new AppError('too_many_members', { limit: LIMITS.membersPerGroup });
  }

  const taken = new Set<string>();
  return labels.map((label) => {
    let name = label;
    for (let count = 2; taken.has(name); count++) {
      const suffix = ` (${count})`;
      name = tidyText(label, LIMITS.nameLength - suffix.length) + suffix;
    }
    taken.add(name);
    return { name, removed: REMOVED.test(label) };
  });
}
