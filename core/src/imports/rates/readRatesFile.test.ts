import JSZip from 'jszip';
import { expect, test } from 'vitest';
import { readRatesFile } from '..';

const read = (...lines: string[]) => readRatesFile(Buffer.from(lines.join('\n')));
const euro = (date: string, quote: string, rate: string) => ({ date, base: 'EUR', quote, rate });

test('reads the history, zipped or not, without gaps and dead currencies', async () => {
  const history = 'Date,USD,CYP,ISK,\n2005-03-02,1.25,0.58,N/A,\n2005-03-01,1.125,0.57,80,\n';
  const zip = await new JSZip().file('history.csv', history).generateAsync({ type: 'uint8array' });
  const expected = [
    euro('2005-03-02', 'USD', '1.25'),
    euro('2005-03-01', 'USD', '1.125'),
    euro('2005-03-01', 'ISK', '80'),
  ];
  expect(await read(history)).toEqual(expected);
  expect(await readRatesFile(zip)).toEqual(expected);
});

test('reads the daily file, and drops its padding zeros', async () => {
  expect(await read('Date, GBP, ISK, ', '4 March 2025, 0.81200, 140.00, ')).toEqual([
    euro('2025-03-04', 'GBP', '0.812'),
    euro('2025-03-04', 'ISK', '140'),
  ]);
});

test.each([
  ['no header', '2025-03-04,VND,EUR,0.000036'],
  ['columns in another order', 'Rate,Quote,Base,Date\n3.6e-5,eur,vnd,2025-03-04'],
  ['a title and decimal commas', 'Our rates\n\ndate;base;quote;rate\n04.03.2025;VND;EUR;0,000036'],
])('reads plain rows with %s', async (_, text) => {
  expect(await read(text)).toEqual([{ date: '2025-03-04', base: 'VND', quote: 'EUR', rate: '0.000036' }]);
});

test.each([
  ['2025-03-04,EUR,USD,0', 'import_bad_rate'],
  ['2025-03-04,EUR,USD,-1.1', 'import_bad_rate'],
  ['2025-03-04,EUR,USD,soon', 'import_bad_rate'],
  ['2025-03-04,EUR,UDS,1.1', 'import_bad_currency'],
  ['2025-02-30,EUR,USD,1.1', 'import_bad_date'],
  ['2025-03-04,EUR,USD,1,1', 'import_extra_cells'],
  ['2025-03-04,EUR,KRW,"1,450"', 'import_decimal_mark_unclear'],
  ['03/04/2025,EUR,USD,1.1', 'import_date_order_unclear'],
])('refuses %s, naming the line', async (row, code) => {
  await expect(read(row)).rejects.toMatchObject({ code, params: { line: 1 } });
});

test.each(['<html>Not found</html>', 'Date,EUR,GBP\n2025-03-04,0.9,0.8'])('refuses %j', async (text) => {
  await expect(read(text)).rejects.toMatchObject({ status: 422 });
});
