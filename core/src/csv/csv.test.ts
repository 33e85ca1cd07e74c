import { expect, test } from 'vitest';
import { writeCsv } from '.';

test('writes a byte-order mark, CRLF and quotes where a cell needs them', () => {
  const rows = [
    ['Name', 'Note', 'Empty'],
    ['Zoë; Kai', 'said "hi",\ntwice', null],
  ];
  expect(writeCsv(rows)).toBe('\ufeffName,Note,Empty\r\n"Zoë; Kai","said ""hi"",\ntwice",\r\n');
});

test.each(['=1+1', '+49 30', '-12.50', '@home', '  =A1', '＝A1'])('keeps the text %j text', (text) => {
  expect(writeCsv([[text]])).toBe(`\ufeff'${text}\r\n`);
});

test('keeps an amount a number, but not text that is passed off as one', () => {
  expect(writeCsv([[{ decimal: '-12.50' }, { decimal: '-1+A1' }]])).toBe("\ufeff-12.50,'-1+A1\r\n");
});
