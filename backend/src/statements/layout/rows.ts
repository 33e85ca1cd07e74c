import { count, neighbours } from '../tally';
import type { Amount } from '../text/amounts';
import { cellsOf, drop, joinWords, overlap, startsCell } from '../text/lines';
import type { DateToken, Token } from '../text/tokens';
import type { Section } from '../vocabulary/directions';
import { balanceKindOf, hintsAtSummary, isSummary } from '../vocabulary/summaries';
import { balancesOn, labelOf, type StatedBalance } from './balances';
import { describe, type Extent } from './descriptions';
import type { Fields, Movement } from './fields';
import { liftDates } from './liftedDates';
import type { Table } from './tables';
import { isAligned } from './unlabelled';

/** Why something that looks like a row may not be one. The balances have the last word. */
export type Doubt = 'undated' | 'summary' | 'afterEnd' | 'stray' | 'repeated';

export interface PrintedRow {
  date: DateToken;
  description: string;
  movement: Movement;
  balance?: Amount;
  section?: Section;
  doubt?: Doubt;
  included: boolean;
}

export type Entry = PrintedRow | StatedBalance;
type Draft = Omit<PrintedRow, 'description'> & Extent;

export const isRow = (entry: Entry): entry is PrintedRow => 'movement' in entry;

/** How many lines a date may stand above its amount. */
const DATE_REACH = 8;
/** How many lines a summary may take from its opening to its closing balance. */
const BOX_LINES = 8;
const SENTENCE_WORDS = 12;
const PERIOD_LINK = /^(-|\p{Ll}{1,4})$/u;

/** As the lines of an interest calculation do: "1 Jan to 14 June". */
const spansPeriod = ({ date, line: { words } }: Fields): boolean =>
  date === words[0] && PERIOD_LINK.test(words[1]?.text ?? '') && !!words[2]?.date;

function judge(row: Draft, fields: Fields, model: Draft | undefined, hasEnded: boolean): Partial<Draft> {
  const { size } = fields.line;
  const label = labelOf(fields.text);
  const isDated = row.first < row.last || fields.date !== undefined;
  if (isSummary(label)) {
    // With a date, a single word such as "Total" or "Transport" is more likely the name of a payment.
    return {
      doubt: 'summary',
      included: !!fields.date && (row.balance !== undefined || !label.includes(' ')),
    };
  }
  if (!isDated && row.movement.hasOpposite) return { doubt: 'summary', included: false };
  if (!isDated && hintsAtSummary(label))
    return { doubt: 'summary', included: row.balance !== undefined && !hasEnded };
  if (hasEnded && spansPeriod(fields)) return { doubt: 'stray', included: false };
  // Among amounts with cents, a whole number without a date is a count or an account's number.
  if (!isDated && row.movement.amount.bare && !model?.movement.amount.bare)
    return { doubt: 'stray', included: false };
  if (!model) return {};

  const isInColumn =
    row.movement.side !== model.movement.side || isAligned(row.movement, model.movement, 1.5 * size);
  const isInText = !startsCell(row.movement) && startsCell(model.movement) && !isInColumn;
  if (isInText) return { doubt: 'stray', included: false };
  if (isDated && !hasEnded) return {};
  if (isDated) {
    // The next account's table may set its columns elsewhere.
    const fits = (fields.opensTable ?? false) || (isInColumn && overlap(row.date, model.date) > 0);
    return { doubt: fits ? 'afterEnd' : 'stray', included: fits };
  }
  const fits = isInColumn && !hasEnded && (fields.text.length > 0 || row.balance !== undefined);
  return { doubt: fits ? 'undated' : 'stray', included: fits };
}

/** Where rows of one day each repeat the date, an amount without one is a detail of the row above. */
function dropDetails(rows: Draft[]): void {
  const repeats = count(
    neighbours(rows.filter((row) => !row.doubt)),
    ([a, b]) => a.date.text === b.date.text,
  );
  const undated = rows.filter((row) => row.doubt === 'undated');
  if (repeats === 0 || repeats * 4 < undated.length || undated.some((row) => row.balance)) return;
  for (const row of undated) row.included = false;
}

/** With no date from an opening balance down to a closing one, the amounts between them are totals. */
function isSummaryBox(lines: readonly Fields[]): boolean {
  const end = lines.findIndex(({ text }) => balanceKindOf(labelOf(text)) === 'closing');
  return end > 0 && !lines.slice(0, end).some(({ date }) => date);
}

/** A sentence that runs across the columns from the dates' margin. */
function isSmallPrint({ line }: Fields, model: Draft | undefined): boolean {
  const [cell = []] = cellsOf(line.words);
  return (
    !!model && cell.length > SENTENCE_WORDS && !cell[0]?.date && overlap(joinWords(cell), model.date) > 0
  );
}

function entriesOf(table: Table): Entry[] {
  const lines = liftDates(table.lines);
  const found: (Draft | StatedBalance)[] = [];
  const rows: Draft[] = [];
  let day: { date: DateToken; index: number; isTaken: boolean } | undefined;
  let model: Draft | undefined;
  let hasEnded = false;
  let isBelowSmallPrint = false;
  const lastDated = lines.findLastIndex(({ date, movement }) => date && movement);
  const balanceFigures = new Set<Token | undefined>();

  lines.forEach((fields, index) => {
    if (fields.movement && fields.line.words.some((token) => balanceFigures.has(token))) return;
    if (fields.opensTable) isBelowSmallPrint = false;
    isBelowSmallPrint ||= index > lastDated && isSmallPrint(fields, model);
    const { date, movement, balance } = fields;
    const label = labelOf(fields.text);
    const summarises = isSummary(label);
    const kind = balanceKindOf(label);
    // Words for a carry-over also mean a transfer or a fare.
    const isCarriedRow = kind === 'carried' && date && movement;
    const statesBalance = kind && !isCarriedRow && (summarises || !(date ?? balance));
    // A wrapped row has its amount beside the value date, some lines below its own date.
    const isValueDate =
      date &&
      movement &&
      day?.isTaken === false &&
      model &&
      overlap(day.date, model.date) > 0 &&
      date.left > day.date.right &&
      index - day.index <= DATE_REACH;
    if (date && !isValueDate) day = { date, index, isTaken: summarises && !movement };

    if (movement && day && !statesBalance && table.section !== 'ignored') {
      const first = day.isTaken || index - day.index > DATE_REACH ? index : day.index;
      const row: Draft = {
        date: day.date,
        movement,
        balance: balance?.amount,
        included: true,
        first,
        last: index,
      };
      Object.assign(row, judge(row, fields, model, hasEnded || isBelowSmallPrint));
      day.isTaken = true;
      if (row.included) [model, hasEnded, isBelowSmallPrint] = [row, false, false];
      else hasEnded ||= summarises && !kind;
      rows.push(row);
      found.push(row);
      if (row.included || (!isCarriedRow && !summarises)) return;
    }

    const balances = balancesOn(fields, lines.slice(index + 1, index + 4));
    found.push(...balances);
    const last = rows.at(-1);
    if (balances.length > 0) {
      const stated = balances.at(-1)?.kind;
      hasEnded =
        stated === 'closing' ||
        (stated === 'plain' && index > lastDated && !date) ||
        (stated === 'opening' && isSummaryBox(lines.slice(index, index + BOX_LINES)));
      for (const { below } of balances) balanceFigures.add(below);
      if (day) day.isTaken = true;
    } else if (balance && last && !hintsAtSummary(label) && drop(lines[last.last]?.line, fields.line) < 3) {
      last.balance ??= balance.amount;
    }
  });

  dropDetails(rows);
  const descriptions = describe(lines, rows).values();
  return found.map((entry) =>
    'kind' in entry
      ? entry
      : { ...entry, section: table.section, description: descriptions.next().value ?? '' },
  );
}

/** Some banks list cheques only in a table of their own, and others list them there a second time. */
function dropRepeatedCheques(rows: readonly PrintedRow[]): void {
  const keyOf = (row: PrintedRow): string =>
    `${JSON.stringify(row.date.date)} ${row.movement.amount.magnitude}`;
  const listed = new Set(rows.filter((row) => (row.section ?? 'mixed') === 'mixed').map(keyOf));
  for (const row of rows.filter(({ section, included }) => section === 'cheques' && included)) {
    row.doubt = 'repeated';
    row.included = !listed.has(keyOf(row));
  }
}

/** The rows and the stated balances of a statement, in printed order. */
export function findEntries(tables: readonly Table[]): Entry[] {
  const entries = tables.flatMap(entriesOf);
  dropRepeatedCheques(entries.filter(isRow));
  return entries;
}
