import type { Day } from '../../dates';
import { LIMITS } from '../../limits';
import type { GroupCategory } from '../../tables/expenses';
import { cellAt, type Line } from '../sheet/lines';
import { tidyText } from '../values/text';
import { categoryNamed } from './categories';
import { COLUMN } from './layout';
import {
  paymentsFromNets,
  splitFromNets,
  type ImportedPayment,
  type ImportedSplit,
  type Net,
} from './splits';

interface EntryFields {
  line: number;
  date: Day;
  description: string;
  currency: string;
  /** The file gives fractions of a currency that has none, such as 333.33 yen. */
  rounded: boolean;
}

export type SplitwiseExpense = EntryFields & ImportedSplit & { kind: 'expense'; categoryId: GroupCategory };
export type SplitwisePayment = EntryFields & ImportedPayment & { kind: 'payment' };
export type SplitwiseEntry = SplitwiseExpense | SplitwisePayment;

interface BookedRow extends Pick<EntryFields, 'date' | 'currency' | 'rounded'> {
  costMinor: number;
  nets: Net[];
}

/** In any language, a payment moves its whole cost between two people, and its description names both. */
function readsLikePayment(description: string, { costMinor, nets }: BookedRow): boolean {
  const involved = nets.filter((net) => net.amountMinor !== 0);
  const words = description.split(' ');
  return (
    involved.length === 2 &&
    involved.every(
      (net) => Math.abs(net.amountMinor) === costMinor && words.includes(net.name.split(' ')[0] ?? ''),
    )
  );
}

/** An expense, one or more payments, or nothing for a row that holds no money. */
export function entriesOf(line: Line, row: BookedRow): SplitwiseEntry[] {
  const { costMinor, nets, date, currency, rounded } = row;
  const label = tidyText(cellAt(line, COLUMN.category), LIMITS.descriptionLength);
  const description = tidyText(cellAt(line, COLUMN.description), LIMITS.descriptionLength) || label || date;
  const fields = { line: line.number, date, description, currency, rounded };
  const categoryId = categoryNamed(label) ?? (readsLikePayment(description, row) ? 'payment' : 'general');

  if (categoryId === 'payment') {
    return paymentsFromNets(nets).map((payment) => ({ kind: 'payment', ...fields, ...payment }));
  }
  if (costMinor === 0 && nets.every((net) => net.amountMinor === 0)) return [];
  return [{ kind: 'expense', categoryId, ...fields, ...splitFromNets(costMinor, nets, currency) }];
}
