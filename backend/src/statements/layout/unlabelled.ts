import { maxBy, most, neighbours } from '../tally';
import { cellsOf, overlap, startsCell, textOf, type Span } from '../text/lines';
import {
  isDate,
  isMoney,
  type AmountToken,
  type DateToken,
  type Token,
  type TokenLine,
} from '../text/tokens';
import { fold } from '../vocabulary/phrases';
import { isSummary } from '../vocabulary/summaries';
import { isWeekday } from '../vocabulary/weekdays';
import { labelOf } from './balances';
import { detachedMark, withoutFiller, type Fields, type Movement } from './fields';

/** Whether two figures share a column, flush right or flush left. */
export const isAligned = (a: Span, b: Span, tolerance: number): boolean =>
  Math.abs(a.right - b.right) <= tolerance || Math.abs(a.left - b.left) <= tolerance;

/** A row number or a weekday may come first. */
const leadsWithDate = ({ words: [first, second] }: TokenLine): boolean =>
  Boolean(first?.date ?? (second?.date && (first?.amount?.bare ?? isWeekday(first?.text ?? ''))));

/** A first cell such as "1 May to 31 May" dates the statement, not a row. */
function leadsWithPeriod({ words }: TokenLine): boolean {
  const [from, link, to, ...rest] = cellsOf(words)[0] ?? [];
  return (
    Boolean(from?.date && !link?.date && to?.date) && rest.length === 0 && labelOf(words.slice(3)) === ''
  );
}

const datesOn = (line: TokenLine): DateToken[] =>
  (leadsWithPeriod(line) ? [] : line.words).filter(
    (token, index): token is DateToken =>
      isDate(token) && (startsCell(token) || (index <= 2 && leadsWithDate(line) && !!line.words[1]?.date)),
  );

/** Amounts in cells of their own, or else those that end the line. */
function figuresOn({ words }: TokenLine): AmountToken[] {
  const last = words.findLastIndex(isMoney);
  const first = words.findLastIndex((token, index) => index < last && !isMoney(token)) + 1;
  // A branch code or a value date may follow them.
  const tail = words.slice(last + 1).every((token) => token.amount ?? token.date) ? first : words.length;
  const apart = words.findIndex(
    (token, index) => isMoney(token) && startsCell(token) && (index >= tail || startsCell(words[index + 1])),
  );
  const from = apart < 0 ? tail : apart;
  return words.filter(
    (token, index): token is AmountToken =>
      index >= from && isMoney(token) && (startsCell(token) || index >= tail),
  );
}

/** Whether the last figure ever moves from one row to the next by an amount on either. */
const runsOn = (rows: AmountToken[][]): boolean =>
  neighbours(rows).some((pair) => {
    const [a = 0n, b = 0n] = pair.map((figures) => figures.at(-1)?.amount.magnitude);
    const amounts = pair.flatMap((figures) => figures.slice(0, -1));
    return amounts.some(({ amount }) => [a - b, b - a, a + b].includes(amount.magnitude));
  });

/** A balance never stands alone on a row, whereas a billed amount after a foreign one usually does. */
function findBalanceColumn(rows: AmountToken[][]): Span | undefined {
  const pairs = rows.filter((figures) => figures.length > 1);
  const column = pairs[pairs.length >> 1]?.at(-1);
  if (!column || (pairs.length >= rows.length * 0.8 && runsOn(pairs)) || pairs.length === rows.length)
    return column;
  const singles = rows.filter((figures) => figures.length === 1).flat();
  return startsCell(column) && !most(singles, (single) => overlap(single, column) > 0) ? column : undefined;
}

/** Where amounts fall into two columns, the fuller one is taken for money out until a balance says otherwise. */
function findSides(amounts: AmountToken[]): (amount: Span) => Movement['side'] {
  const sorted = amounts.toSorted((a, b) => a.right - b.right);
  const [before, after] = maxBy(neighbours(sorted), ([a, b]) => -overlap(a, b)) ?? [];
  if (!before || !after || overlap(before, after) > 0 || !most(amounts, startsCell)) return () => undefined;
  const isRight = (amount: Span): boolean => amount.right > after.left;
  const isOutRight = most(amounts, isRight);
  return (amount) => (isRight(amount) === isOutRight ? 'out' : 'in');
}

/** Learns the columns from the rows themselves, for statements whose labels are missing or unknown. */
export function unlabelledReader(lines: readonly TokenLine[]): (line: TokenLine) => Fields {
  const dated = lines.filter((line) => datesOn(line).length > 0 && line.words.some(isMoney));
  const datesLead = most(dated, leadsWithDate);
  const rowDates = (line: TokenLine): DateToken[] => (datesLead && !leadsWithDate(line) ? [] : datesOn(line));
  const rows = dated
    .filter(
      (line) =>
        rowDates(line).length > 0 && !isSummary(fold(textOf(line.words.filter((word) => !word.date)))),
    )
    .map(figuresOn)
    .filter((figures) => figures.length > 0);
  const balanceColumn = findBalanceColumn(rows);

  function split(figures: AmountToken[]): { moved?: AmountToken; balance?: AmountToken } {
    const last = figures.at(-1);
    const isBalance = last && balanceColumn && (figures.length > 1 || overlap(last, balanceColumn) > 0);
    const balance = isBalance ? last : undefined;
    return {
      balance,
      moved: figures.findLast((figure) => figure !== balance && figure.amount.magnitude > 0n),
    };
  }
  const sideOf = findSides(rows.flatMap((figures) => split(figures).moved ?? []));

  return (line) => {
    const [dates, figures] = [rowDates(line), figuresOn(line)];
    const { moved, balance } = split(figures);
    const detached = moved && detachedMark(line, moved, []);
    // A lone dash may only fill an empty column, and a balance tells the direction more surely.
    const sign = balance && detached?.mark === 'minus' ? undefined : detached;
    const used = new Set<Token | undefined>([...dates, ...figures, sign?.token]);
    const text = withoutFiller(line.words.filter((token) => !used.has(token)));
    // With no label to vouch for them, figures without words are a summary. A cheque has only its number.
    const isDescribed = labelOf(text) !== '' || text.length === 1 || text.length === 2;
    if (!moved || !isDescribed || leadsWithPeriod(line)) return { line, date: dates[0], balance, text };
    const amount = { ...moved.amount, mark: moved.amount.mark ?? sign?.mark };
    const movement = { ...moved, amount, side: amount.mark ? undefined : sideOf(moved), underLabel: false };
    return { line, date: dates[0], movement, balance, text };
  };
}

/** Splits a line that holds several rows side by side, each a date, a description and an amount. */
export function splitUnlabelled(line: TokenLine): TokenLine[] {
  const parts: Token[][] = [];
  line.words.forEach((token, index) => {
    const previous = line.words[index - 1];
    if (!previous || (isDate(token) && isMoney(previous))) parts.push([]);
    parts.at(-1)?.push(token);
  });
  const isRow = (part: Token[]): boolean =>
    !!part[0]?.date && part.some(isMoney) && part.some((token) => !token.date && !isMoney(token));
  return parts.every(isRow) ? parts.map((words) => ({ ...line, words })) : [line];
}
