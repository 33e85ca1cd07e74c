import { unique } from '../../collections';
import { AmbiguousFileError, type BudgetColumns } from '../questions';
import { Contents } from './contents';
import { columnsFor, type Role } from './labels';
import type { Table } from './table';

export interface Layout extends Omit<BudgetColumns, 'description'> {
  /** The first of these that a row fills gives its description. */
  descriptions: number[];
  /** Takes precedence for money in, where the payee is the user. */
  payer?: number;
  fee?: number;
  note?: number;
}

const QUESTION_ROWS = 5;

const only = (columns: number[]): number | undefined => (columns.length === 1 ? columns[0] : undefined);

export const moneyColumns = ({ amount, moneyOut, moneyIn }: Partial<BudgetColumns>): number[] =>
  [amount, moneyOut, moneyIn].filter((column) => column !== undefined);

function askForColumns(table: Table, suggested: Partial<BudgetColumns>): AmbiguousFileError {
  return new AmbiguousFileError({
    kind: 'columns',
    headers: table.header?.cells ?? null,
    samples: table.lines.slice(0, QUESTION_ROWS).map((line) => line.cells),
    suggested,
  });
}

/** Of "Amount (EUR)" and "Amount (USD)", the one in the budget's currency is meant. Otherwise it takes asking. */
function namedAmounts({ labels }: Table, candidates: number[], currency: string): number[] {
  const namesakes = candidates.filter((column) => labels[column]?.key === labels[candidates[0] ?? 0]?.key);
  const withCurrency = namesakes.filter((column) => labels[column]?.currency);
  const own = namesakes.filter((column) => labels[column]?.currency === currency);
  return [own, withCurrency].find((columns) => columns.length > 0) ?? namesakes;
}

/** Goes by the user's answer, then the header, then what the columns hold. Asks if that leaves a doubt. */
export function findLayout(table: Table, currency: string, answer?: BudgetColumns): Layout {
  const contents = new Contents(table);
  const named = (role: Role): number[] => columnsFor(role, table.labels);
  const inUse = (role: Role): number[] => named(role).filter((column) => !contents.isEmpty(column));
  // "Valuta" is the currency in some languages, and the value date in others.
  const namedCurrencies = inUse('currency').filter((column) => !contents.hasDigits(column));

  function withExtras(columns: Omit<Layout, 'descriptions'>, descriptions: number[]): Layout {
    const isBesideMoney = (column: number): boolean =>
      !descriptions.includes(column) && moneyColumns(columns).some((money) => Math.abs(column - money) === 1);
    // Where the amount's label is known, so is its currency's. Any other is that of a foreign amount.
    const unlabelled = named('amount').length > 0 ? undefined : contents.currencies().find(isBesideMoney);
    return {
      ...columns,
      descriptions,
      category: columns.category ?? named('category')[0],
      note: inUse('note')[0],
      currency: columns.currency ?? namedCurrencies[0] ?? unlabelled,
    };
  }

  if (answer) {
    const exists = (column?: number): boolean =>
      column === undefined || (column >= 0 && column < table.width);
    if (moneyColumns(answer).length === 0 || !Object.values(answer).every(exists))
      throw askForColumns(table, {});
    return withExtras(answer, [answer.description]);
  }

  const [moneyOut] = named('moneyOut');
  const [moneyIn] = named('moneyIn');
  const paired = moneyOut !== undefined && moneyIn !== undefined;
  const labelled = paired || named('amount').length > 0;
  const amounts = labelled ? namedAmounts(table, named('amount'), currency) : contents.amounts();
  const amount = only(amounts);
  // A file with both forms leaves the pair blank where the amount is zero.
  const isApart = paired && (amount === undefined || !contents.joins(amount, moneyOut, moneyIn));
  const money = isApart ? { moneyOut, moneyIn } : { amount };
  const date = inUse('date')[0] ?? contents.dates()[0];
  const accountNumbers = contents.accountNumbers();
  const worded = (role: Role): number[] => named(role).filter((column) => !accountNumbers.includes(column));
  const descriptions =
    named('description').length > 0
      ? unique([...worded('description'), ...named('description')])
      : contents.texts().filter((column) => !named('account').includes(column));

  // Under no known label, amounts without any sign could as well be a list of spending as of income.
  const moneyIsClear = moneyColumns(money).some((column) => labelled || contents.showsDirection(column));
  const oneSided = !labelled && (moneyOut ?? moneyIn) !== undefined;
  if (date === undefined || descriptions.length === 0 || !moneyIsClear || oneSided) {
    const likelyMoney = oneSided ? { moneyOut, moneyIn } : money;
    throw askForColumns(table, { date, description: descriptions[0], ...likelyMoney });
  }
  return withExtras({ date, ...money, payer: worded('payer')[0], fee: named('fee')[0] }, descriptions);
}
