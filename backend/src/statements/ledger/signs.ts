import { groupBy } from '@fairpenny/core/collections';
import type { PrintedRow } from '../layout/rows';
import { count, sumBy } from '../tally';
import type { Mark } from '../text/amounts';
import { textOf } from '../text/lines';
import type { TokenLine } from '../text/tokens';
import { CARD_BILL, INCOME } from '../vocabulary/directions';
import { fold } from '../vocabulary/phrases';

export interface Direction {
  isOut: boolean;
  /**
   * A `printed` direction is final. The balances may reverse a `guess` on its own,
   * and any other together with the rows that share its basis.
   */
  basis: 'printed' | 'guess' | 'column' | `section ${string}`;
}

const markOf = (row: PrintedRow): Mark | undefined => row.movement.amount.mark;
const readsAsIncome = (row: PrintedRow): boolean => INCOME.foundIn(fold(row.description));

/** Whether figures are printed from the lender's side: spending and debt plain, repayments with a minus. */
export function isPrintedAsDebt(lines: readonly TokenLine[], rows: readonly PrintedRow[]): boolean {
  // A current account's rows may mention paying a card, so only the text around them counts.
  const mentions = count(lines, ({ words }) => CARD_BILL.foundIn(fold(textOf(words))));
  const isCard = mentions > count(rows, (row) => CARD_BILL.foundIn(fold(row.description)));

  const signed = rows.filter(
    (row) => !row.movement.side && markOf(row) !== 'debit' && markOf(row) !== 'credit',
  );
  const minus = signed.filter((row) => markOf(row) === 'minus');
  const plain = signed.filter((row) => markOf(row) !== 'minus');
  if (!isCard) {
    return (
      minus.length > 0 &&
      plain.length > 2 * minus.length &&
      minus.every(readsAsIncome) &&
      !plain.some(readsAsIncome)
    );
  }
  // Some issuers print spending with a minus. Most of a card's rows are spending, and few of those read as income.
  const spending = (group: PrintedRow[]): number => sumBy(group, (row) => (readsAsIncome(row) ? -2 : 1));
  const lead = spending(plain) - spending(minus);
  return minus.length === 0 || lead > 0 || (lead === 0 && !plain.every(markOf));
}

/** Gives each row the direction that its sign, its column or its heading implies, in that order. */
export function directionReader(
  rows: readonly PrintedRow[],
  asDebt: boolean,
): (row: PrintedRow) => Direction {
  // Where a card's spending is left plain, a plus marks a repayment.
  const plusIsOut =
    asDebt && count(rows, (row) => markOf(row) === 'plus') > count(rows, (row) => !markOf(row));
  const meansOut = (mark: Mark): boolean =>
    ({ debit: true, credit: false, minus: !asDebt, plus: plusIsOut })[mark];
  const marksIn = (group: readonly PrintedRow[]): Mark[] =>
    group.flatMap((row) => (row.movement.side ? [] : (markOf(row) ?? [])));
  const marks = marksIn(rows);
  const [marksOut, marksIncome] = [marks.some(meansOut), !marks.every(meansOut)];
  const sectionsMarkingIncome = new Set(
    [...groupBy(rows, (row) => row.section)].flatMap(([section, group]) =>
      marksIn(group).every(meansOut) ? [] : section,
    ),
  );
  const debits = rows.filter((row) => row.movement.side === 'out');
  const debitsCarryMinus = count(debits, (row) => markOf(row) === 'minus') * 2 >= debits.length;

  return (row) => {
    const { side, underLabel, amount } = row.movement;
    const { mark } = amount;
    if (mark === 'debit' || mark === 'credit') return { isOut: mark === 'debit', basis: 'printed' };
    if (side) {
      const isReversal = mark === 'minus' && (side === 'out' ? !debitsCarryMinus : !asDebt);
      return { isOut: (side === 'out') !== isReversal, basis: underLabel ? 'printed' : 'column' };
    }
    if (mark) return { isOut: meansOut(mark), basis: 'printed' };

    const { section = 'mixed' } = row;
    if (section !== 'mixed' && !sectionsMarkingIncome.has(section)) {
      return { isOut: section === 'payments' ? !asDebt : section !== 'in', basis: `section ${section}` };
    }
    // Where only one direction is ever marked, no mark means the other.
    if (marksOut !== marksIncome) return { isOut: marksIncome, basis: 'column' };
    return { isOut: !readsAsIncome(row), basis: 'guess' };
  };
}
