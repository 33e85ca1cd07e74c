import Papa from 'papaparse';
import { AppError } from '../../errors';
import { LIMITS } from '../../limits';
import { isDate } from '../values/dateText';
import { decode } from './decode';
import { PREAMBLE_LINES, tooManyRows, type Line } from './lines';
import { unpack } from './unpack';

/** Whether the cells are beyond doubt a header or a row of the kind of file being read. */
type Recogniser = (cells: string[]) => boolean;

// The comma comes last, since texts and amounts hold commas whatever the separator is.
const SEPARATORS = ['\t', ';', '|', ','];
const LONGEST_LINE = 100_000;
const MOST_COLUMNS = 300;
const FEWEST_WRAPPED_COLUMNS = 5;
// Blank lines and line breaks inside cells are not rows, but there is an end to those too.
const LINES_PER_ROW = 5;

/** Refuses a text that would take long to parse, before any of it is. */
function checkShape(text: string, maxRows: number): void {
  for (let start = 0, count = 0; start < text.length; count++) {
    const next = text.indexOf('\n', start) + 1 || text.length;
    if (next - start > LONGEST_LINE) throw new AppError('import_not_csv');
    if (count > maxRows * LINES_PER_ROW) throw tooManyRows(maxRows);
    start = next;
  }
}

/** A spreadsheet set to another separator takes each line for one cell, and may save it back in quotes. */
function unwrapped(cells: string[], delimiter: string): string[] {
  if (cells.length > 1 || !cells[0]?.includes(delimiter)) return cells;
  const [inner = []] = Papa.parse<string[]>(cells[0].replaceAll('\n', ' '), { delimiter }).data;
  // In a sentence, a space follows each comma.
  const tight = inner.filter((cell) => !cell.startsWith(' '));
  return tight.length >= FEWEST_WRAPPED_COLUMNS && inner.length <= MOST_COLUMNS ? inner : cells;
}

// Papa's own guess wants rows of even width, and so is misled by a title and by decimal commas.
function chooseSeparator(text: string, recognises: Recogniser): string {
  const start = text.slice(0, LONGEST_LINE);
  const trials = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(withoutPadding(start, delimiter), {
      delimiter,
      newline: '\n',
      preview: 2 * PREAMBLE_LINES,
    });
    const rows = data
      .map((cells) => unwrapped(cells, delimiter))
      .filter((cells) => cells.length > 1)
      .map((cells) => cells.slice(0, MOST_COLUMNS).map((cell) => cell.trim()));
    if (rows.some(recognises)) return { delimiter, score: Infinity };
    // Only the right separator leaves a date alone in its cell.
    return {
      delimiter,
      score: rows.length + PREAMBLE_LINES * rows.filter((cells) => cells.some(isDate)).length,
    };
  });
  return trials.reduce((best, trial) => (trial.score > best.score ? trial : best)).delimiter;
}

/** Papa takes a quote for the start of a cell only straight after the separator. */
const withoutSpaceBeforeQuotes = (text: string, separator: string): string =>
  text.replace(new RegExp(`[${separator}] +"(?!"[^${separator}\\n])`, 'g'), `${separator}"`);

/** Such a spreadsheet also splits a line at a semicolon in its text, and then pads all the others to match. */
const withoutPadding = (text: string, separator: string): string =>
  separator !== ';' && /^.*;\n/.test(text) ? text.replace(/;{1,20}$/gm, '') : text;

const breaksIn = (cell: string): number => (cell.includes('\n') ? cell.split('\n').length - 1 : 0);

function splitLines(text: string, recognises: Recogniser, maxRows: number): Line[] {
  const separator = chooseSeparator(text, recognises);
  const lines: Line[] = [];
  let number = 1;
  Papa.parse<string[]>(withoutSpaceBeforeQuotes(withoutPadding(text, separator), separator), {
    delimiter: separator,
    newline: '\n',
    step({ data, errors }) {
      if (data.length > MOST_COLUMNS) throw new AppError('import_not_csv');
      const breaks = data.reduce((sum, cell) => sum + breaksIn(cell), 0);
      // A stray quote is harmless within a line, but across lines it swallows rows.
      if (errors.some((error) => breaks > 0 || error.code === 'MissingQuotes')) {
        throw new AppError('import_open_quote', { line: number });
      }
      const cells = unwrapped(data, separator).map((cell) => cell.trim());
      if (cells.some(Boolean)) lines.push({ number, cells });
      if (lines.length > maxRows + 2 * PREAMBLE_LINES) throw tooManyRows(maxRows);
      number += breaks + 1;
    },
  });
  return lines;
}

/** The lines of a CSV or TSV file, zipped or not. There is at least one. */
export async function readLines(
  bytes: Uint8Array,
  recognises: Recogniser,
  maxRows: number = LIMITS.importRows,
): Promise<Line[]> {
  // Fixed-width exports pad their values with NULs.
  const text = decode(await unpack(bytes))
    .replaceAll('\0', '')
    .replace(/\r\n?/g, '\n');
  checkShape(text, maxRows);
  const lines = splitLines(text, recognises, maxRows);
  if (lines.length === 0) throw new AppError('import_empty');
  return lines;
}
