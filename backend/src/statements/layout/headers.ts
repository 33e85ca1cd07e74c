import { count, most } from '../tally';
import { unitsIn } from '../text/currency';
import { cellsOf, drop, joinWords, overlap, textOf, type Span, type Word } from '../text/lines';
import { isDate, isMoney, type Token, type TokenLine } from '../text/tokens';
import { DEADLINE, PAYMENTS, roleOf, type Role } from '../vocabulary/columns';
import { fold } from '../vocabulary/phrases';

export interface Column extends Span {
  label: string;
  role: Role;
  /** The currency that the label names. */
  unit?: string;
}

export interface Header {
  columns: Column[];
  /** The indexes of its first line and of the line after its last. */
  start: number;
  end: number;
}

const MAX_LABEL_WORDS = 8;
const MAX_LINE_STEP = 1.7;

export const isMovement = ({ role }: Column): boolean => role === 'in' || role === 'out' || role === 'amount';
export const holdsMoney = (column: Column): boolean => isMovement(column) || column.role === 'balance';
const isKnown = ({ role }: Column): boolean => role !== 'unknown';

const isFigure = (token: Token): boolean => isDate(token) || isMoney(token);

function columnOf(cell: readonly Word[]): Column {
  const { left, right, text } = joinWords(cell);
  const [unit] = unitsIn(cell);
  // The "in" of "in EUR" is not money in.
  const label = fold(unit ? text.replace(`in ${unit}`, '').replace(unit, '') : text);
  return { left, right, label, unit, role: unit && !label ? 'value' : roleOf(label) };
}

/** Labels set so tightly that they read as one cell, such as "Debit Credit Balance". */
function splitTight(cell: Word[]): Word[][] {
  const afterUnit = cell.findIndex((word) => unitsIn([word]).length > 0) + 1;
  const halves = [cell.slice(0, afterUnit), cell.slice(afterUnit)];
  if (afterUnit > 1 && halves.map(columnOf).every(isKnown)) return halves;

  const roles = cell.map((word) => roleOf(fold(word.text)));
  const isList = !roles.includes('unknown') && new Set(roles).size === roles.length;
  const hasPair = /out,in|in,out|(in|out|amount),balance|^date,text/.test(roles.join());
  return isList && hasPair && !textOf(cell).includes('/') ? cell.map((word) => [word]) : [cell];
}

/** A currency in brackets belongs to the label before it, however wide the blank between them. */
function closeUpUnit(token: Token, index: number, line: readonly Token[]): Token {
  const isUnit = /^\(.+\)$/.test(token.text) && unitsIn([token]).length > 0;
  return isUnit && roleOf(fold(line[index - 1]?.text ?? '')) === 'amount' ? { ...token, gap: 0 } : token;
}

function labelsOn(line: TokenLine | undefined): Column[] {
  const all = cellsOf(line?.words.map(closeUpUnit) ?? []);
  // A box beside the table can put a caption and its figure on the same line.
  const figureAt = all.findIndex((cell) => cell.some(isFigure));
  const cells = figureAt < 0 ? all : all.slice(0, Math.max(0, figureAt - 1));
  if (cells.some((cell) => cell.length > MAX_LABEL_WORDS)) return [];
  const labels = cells.flatMap(splitTight).map(columnOf);
  return figureAt < 0 || labels[0]?.role === 'date' ? labels : [];
}

/** Adds a line above or below to the labels, unless it is a heading or the start of a description. */
function stack(columns: Column[], labels: Column[], side: 'above' | 'below'): boolean {
  const under = (label: Column): Column[] => columns.filter((column) => overlap(column, label) > 0);
  const [first] = labels;
  if (!first || labels.some((label) => under(label).length > 1)) return false;
  if (labels.length === 1 && first.role !== 'date') {
    const [column] = under(first);
    const isAtMargin = first.left <= (columns[0]?.right ?? 0);
    if (column ? column.role === 'text' || isAtMargin : !isKnown(first)) return false;
  }
  for (const label of labels) {
    const [column] = under(label);
    if (!column) {
      columns.push(label);
      continue;
    }
    column.label = (
      side === 'above' ? `${label.label} ${column.label}` : `${column.label} ${label.label}`
    ).trim();
    const role = roleOf(column.label);
    if (role !== 'unknown') column.role = role;
    column.unit ??= label.unit;
    column.left = Math.min(column.left, label.left);
    column.right = Math.max(column.right, label.right);
  }
  columns.sort((a, b) => a.left - b.left);
  return true;
}

/** Settles the labels whose meaning depends on the others. */
function settleRoles(columns: Column[]): void {
  const all = (role: Role): Column[] => columns.filter((column) => column.role === role);
  const value = all('value').findLast((column) => column.label) ?? all('value').at(-1);
  if (value && !columns.some(isMovement)) value.role = 'amount';
  for (const column of all('value')) {
    column.role = column.label && !column.label.includes('total') ? 'date' : 'aside';
  }

  const payments = all('out').find((column) => PAYMENTS.foundIn(column.label));
  if (payments && all('out').length > 1 && all('in').length === 0) payments.role = 'in';

  // With no "Amount out" beside it, "Amount in" goes on to a currency that was not recognised.
  for (const column of all('in')) {
    if (column.label === 'amount in' && all('out').length === 0) column.role = 'amount';
  }

  const [only, ...others] = columns.filter(isMovement);
  if (only && only.role !== 'amount' && others.length === 0) {
    const at = columns.indexOf(only);
    const twin = [columns[at + 1], at > 2 ? columns[at - 1] : undefined].find(
      (next) => next?.role === 'unknown',
    );
    if (twin) twin.role = only.role === 'in' ? 'out' : 'in';
  }

  if (all('in').length === 0 || all('out').length === 0) return;
  for (const column of all('amount')) {
    column.role = column === columns.at(-1) && all('balance').length === 0 ? 'balance' : 'aside';
  }
}

function headerAround(lines: readonly TokenLine[], index: number, earliest: number): Header | null {
  const columns = labelsOn(lines[index]);
  if (count(columns, isKnown) < 2 || cellsOf(lines[index]?.words ?? []).length < 2) return null;
  const hasBoxBeside = lines[index]?.words.some(isFigure);
  const edge = hasBoxBeside ? (columns.at(-1)?.right ?? 0) : Infinity;
  function joins(upper: number, side: 'above' | 'below'): boolean {
    const line = lines[side === 'above' ? upper : upper + 1];
    const labels = line?.words.some(isFigure) ? [] : labelsOn(line).filter(({ left }) => left < edge);
    return drop(lines[upper], lines[upper + 1]) <= MAX_LINE_STEP && stack(columns, labels, side);
  }
  let [start, end] = [index, index + 1];
  while (start > Math.max(earliest, index - 2) && joins(start - 1, 'above')) start--;
  while (end < index + 4 && joins(end - 1, 'below')) end++;

  const isClear = most(columns, isKnown) || count(columns, isKnown) > 3;
  settleRoles(columns);
  const mayLackDates = columns.length > 2 && !columns.some(({ label }) => DEADLINE.foundIn(label));
  const namesRows = columns.some(({ role }) => role === 'date' || (role === 'text' && mayLackDates));
  return namesRows && isClear && columns.some(holdsMoney) ? { columns, start, end } : null;
}

/** Where labels sit on staggered baselines, their lower halves can pass for a header without a date. */
function isRestOf(upper: Header, lower: Header, lines: readonly TokenLine[]): boolean {
  const isDated = ({ columns }: Header): boolean => columns.some(({ role }) => role === 'date');
  return (
    isDated(upper) &&
    !isDated(lower) &&
    drop(lines[upper.end - 1], lines[lower.start]) <= 2 * MAX_LINE_STEP &&
    !lines.slice(upper.end, lower.start).some(({ words }) => words.some(isFigure))
  );
}

function extend(upper: Header, lower: Header): void {
  const added = lower.columns.filter((label) => upper.columns.every((column) => overlap(column, label) <= 0));
  upper.columns = [...upper.columns, ...added].sort((a, b) => a.left - b.left);
  upper.end = lower.end;
}

/** The rows of column labels in a statement, in order. A label may wrap over several lines. */
export function findHeaders(lines: readonly TokenLine[]): Header[] {
  const headers: Header[] = [];
  for (let index = 0; index < lines.length;) {
    const last = headers.at(-1);
    const header = headerAround(lines, index, last?.end ?? 0);
    if (header && last && isRestOf(last, header, lines)) extend(last, header);
    else if (header) headers.push(header);
    index = header?.end ?? index + 1;
  }
  return headers;
}
