import { chunk, groupBy } from '@fairpenny/core/collections';
import { isCurrency } from '@fairpenny/core/money';
import { joinCentredFigures } from '../text/centredFigures';
import { unitsIn } from '../text/currency';
import { cellsOf, drop, textOf } from '../text/lines';
import { isMoney, type TokenLine } from '../text/tokens';
import { CHEQUES } from '../vocabulary/columns';
import { ACCOUNT_TITLE } from '../vocabulary/currencies';
import { sectionOf, TALLY, type Section } from '../vocabulary/directions';
import { fold } from '../vocabulary/phrases';
import { balanceKindOf } from '../vocabulary/summaries';
import { labelOf } from './balances';
import { fieldsUnder, type Fields } from './fields';
import { findHeaders, holdsMoney, type Column, type Header } from './headers';
import { splitUnlabelled, unlabelledReader } from './unlabelled';

/** Lines that share their columns and their heading, over any number of pages. */
export interface Table {
  section?: Section;
  lines: Fields[];
}

interface Block {
  section?: Section;
  columns: Column[];
  lines: TokenLine[];
  /** Whether its labels are printed above it, rather than kept from the block before. */
  isLabelled?: boolean;
}

/** How many lines of notes may stand between a heading and its column labels. */
const HEADING_REACH = 4;
const TITLE_REACH = 2;
const RULE = /^[-=*]{3,}$/;

const rolesOf = (columns: readonly Column[]): string => columns.map(({ role }) => role).join();
const hasRow = ({ words }: TokenLine): boolean => words.some(isMoney) && words.some((token) => token.date);

/** A heading starts at the margin or after a blank, which tells it from a description's second line. */
function headingOn(line: TokenLine, above: TokenLine | undefined, margin: number): Section | null {
  const [cell = [], beside = [], ...others] = cellsOf(line.words).filter(
    (words) => !RULE.test(textOf(words)),
  );
  const hasAmount = cell.some(isMoney) || (beside.some(isMoney) && !TALLY.foundIn(fold(textOf(beside))));
  if (others.length > 0 || cell[0]?.date || hasAmount) return null;
  const step = drop(above, line);
  const standsOut = (cell[0]?.left ?? 0) < margin + line.size || (step > 2.2 && step < Infinity);
  return standsOut ? sectionOf(fold(textOf(cell).replace(/\(.*/, ''))) : null;
}

/** The currency in a title such as "USD savings account". */
function accountCurrency(above: readonly TokenLine[]): string | undefined {
  const titles = above.filter(
    ({ words }) => words.length <= 8 && !words.some(isMoney) && ACCOUNT_TITLE.foundIn(fold(textOf(words))),
  );
  return titles.flatMap(({ words }) => unitsIn(words)).findLast(isCurrency);
}

function blocksOf(lines: readonly TokenLine[], found: readonly Header[]): Block[] {
  const headers = new Map(found.map((header) => [header.start, header]));
  let block: Block = { columns: [], lines: [] };
  const blocks = [block];
  const open = (section: Section | undefined, columns: Column[]): void => {
    block = { section, columns, lines: [], isLabelled: columns !== block.columns };
    blocks.push(block);
  };
  let lastRow: TokenLine | undefined;

  for (let index = 0, line = lines[0]; line; line = lines[++index]) {
    const header = headers.get(index);
    if (block.section === 'ignored' && line.page !== lines[index - 1]?.page) open(undefined, block.columns);
    if (header) {
      const isUnderHeading = block.lines.length <= HEADING_REACH && !block.lines.some(hasRow);
      const continues = rolesOf(header.columns) === rolesOf(block.columns) && lastRow?.page !== line.page;
      const unit = accountCurrency(block.lines.slice(-TITLE_REACH));
      for (const [at, column] of header.columns.entries()) {
        if (holdsMoney(column)) column.unit ??= unit ?? (continues ? block.columns[at]?.unit : undefined);
      }
      const changesColumns =
        lastRow === lines[index - 1] && header.columns.some(({ role }) => role === 'amount');
      open(isUnderHeading || continues || changesColumns ? block.section : undefined, header.columns);
      index = header.end - 1;
      continue;
    }
    const first = lastRow?.words[0];
    // Where descriptions start at the margin, the margin tells nothing.
    const margin = first && block.lines.length > 0 ? (first.date ? first.left : -Infinity) : Infinity;
    const section = headingOn(line, lines[index - 1], headers.has(index + 1) ? Infinity : margin);
    if (section) open(section, block.columns);
    else block.lines.push(line);
    if (hasRow(line) && (line.words[0]?.date || block.columns.length > 0)) lastRow = line;
  }
  return blocks;
}

/** The same columns printed two or more times across the page. */
function panelsOf(columns: Column[]): Column[][] {
  const width = columns.findIndex((column, index) => index > 1 && column.label === columns[0]?.label);
  const panels = width > 0 ? chunk(columns, width) : [];
  const [first = []] = panels;
  return first.some(holdsMoney) && panels.every((panel) => rolesOf(panel) === rolesOf(first))
    ? panels
    : [columns];
}

function readBlock({ columns, lines, isLabelled }: Block, currency?: string): Fields[] {
  const panels = panelsOf(columns);
  function edgeOf(index: number, line: TokenLine): number {
    if (index === 0) return -Infinity;
    const left = panels[index]?.[0]?.left;
    // A balance below the panels stays whole.
    return left === undefined || balanceKindOf(labelOf(cellsOf(line.words)[0] ?? []))
      ? Infinity
      : left - line.size;
  }
  return [...groupBy(lines, (line) => line.page).values()].flatMap((page) =>
    panels.flatMap((panel, index) =>
      page.map((line): Fields => {
        const words = line.words.filter(
          ({ left }) => left >= edgeOf(index, line) && left < edgeOf(index + 1, line),
        );
        const opensTable = line === lines[0] && isLabelled;
        return { ...fieldsUnder({ ...line, words }, panel, currency), opensTable };
      }),
    ),
  );
}

function listsCheques({ columns }: Block): boolean {
  const texts = columns.filter(({ role }) => role !== 'date' && role !== 'amount');
  return texts.length > 0 && texts.every(({ label }) => CHEQUES.foundIn(label));
}

/** Reads the statement by its column labels. A table goes on where its labels are repeated. */
export function labelledTables(lines: readonly TokenLine[], currency?: string): Table[] {
  const tables: (Table & { roles: string })[] = [];
  for (const block of blocksOf(lines, findHeaders(lines)).filter((other) => other.lines.length > 0)) {
    const section = listsCheques(block) ? 'cheques' : block.section;
    const table = { section, roles: rolesOf(block.columns), lines: readBlock(block, currency) };
    const last = tables.at(-1);
    const continues = last?.roles === table.roles && (last.section ?? 'mixed') === (section ?? 'mixed');
    if (continues) last.lines = last.lines.concat(table.lines);
    else tables.push(table);
  }
  return tables;
}

/** Reads the statement by the shape of its rows alone. */
export function unlabelledTables(lines: readonly TokenLine[]): Table[] {
  const labels = new Set(findHeaders(lines).flatMap(({ start, end }) => lines.slice(start, end)));
  const body = joinCentredFigures(lines.filter((line) => !labels.has(line)));
  const blocks = blocksOf(body.flatMap(splitUnlabelled), []);
  const read = unlabelledReader(blocks.flatMap((block) => (block.section === 'ignored' ? [] : block.lines)));
  return blocks.map(({ section, lines: own }) => ({ section, lines: own.map(read) }));
}
