import { writeCsv } from '@fairpenny/core/csv';
import type { Row, TableName } from '@fairpenny/core/tables';
import { cellsOf, columnsOf, type Legend } from './cells';

export async function* csvFile(
  table: TableName,
  pages: AsyncIterable<Row[]>,
  legend: Legend,
): AsyncGenerator<string> {
  const columns = columnsOf(table);
  yield writeCsv([columns.map((column) => column.replace(/Minor$/, ''))]);
  // Only the start of the file keeps its byte-order mark.
  for await (const rows of pages)
    yield writeCsv(rows.map((row) => cellsOf(table, row, columns, legend))).slice(1);
}

/** One row a line, exactly as stored. */
export async function* jsonFile(pages: AsyncIterable<Row[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[\n';
  for await (const rows of pages) {
    yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}
