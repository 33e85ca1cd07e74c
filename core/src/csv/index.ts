import Papa from 'papaparse';

/** A string is text. `{ decimal }` is a number, as exact decimal text such as `toDecimalText` gives. */
export type CsvCell = string | { decimal: string } | null;

// Spreadsheets run a cell that starts with one of these, in its full-width form too, even after spaces.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
const PLAIN_DECIMAL = /^-?\d+(\.\d+)?$/;

const asText = (text: string): string => (FORMULA_START.test(text) ? `'${text}` : text);

// Papa's own `escapeFormulae` cannot tell the amount -12.50 from a description that reads "-12.50".
function written(cell: CsvCell): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return asText(cell);
  return PLAIN_DECIMAL.test(cell.decimal) ? cell.decimal : asText(cell.decimal);
}

/** CSV text to save as UTF-8. It starts with a byte-order mark, without which Excel garbles accents. */
export function writeCsv(rows: readonly (readonly CsvCell[])[]): string {
  const body = Papa.unparse(
    rows.map((row) => row.map(written)),
    // Quoting keeps a cell whole in a spreadsheet that is set to split on semicolons or tabs as well.
    { newline: '\r\n', quotes: (cell: string) => /[;\t]/.test(cell) },
  );
  return `${Papa.BYTE_ORDER_MARK}${body}\r\n`;
}
