import iconv from 'iconv-lite';
import JSZip from 'jszip';
import { expect, test } from 'vitest';
import { LIMITS } from '../../limits';
import { checkRowCount } from './lines';
import { readLines } from './readLines';

const read = (bytes: Uint8Array, maxRows?: number) => readLines(bytes, () => false, maxRows);

function zipOf(files: Record<string, string | Uint8Array>) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, content);
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: 1 } });
}

test.each(['utf-8', 'utf-16le', 'utf-16be', 'windows-1252'])(
  'reads %s with its first accent far down',
  async (encoding) => {
    const text = `${'plain;row;1\r\n'.repeat(3000)}Crêperie de la gare;déjeuner à côté;2`;
    const lines = await read(iconv.encode(text, encoding, { addBOM: true }));
    expect(lines[0]).toEqual({ number: 1, cells: ['plain', 'row', '1'] });
    expect(lines.at(-1)).toEqual({ number: 3001, cells: ['Crêperie de la gare', 'déjeuner à côté', '2'] });
  },
);

test('passes over the hidden files of a zip made on a Mac', async () => {
  const zip = await zipOf({ 'out/a.CSV': 'a,b,c', '__MACOSX/out/._a.CSV': 'x' });
  expect(await read(zip)).toEqual([{ number: 1, cells: ['a', 'b', 'c'] }]);
});

test.each([
  ['a workbook', () => zipOf({ 'xl/workbook.xml': '' }), 'import_not_csv'],
  ['two tables', () => zipOf({ 'a.csv': 'a', 'b.csv': 'b' }), 'import_zip_several'],
  ['half a zip', async () => (await zipOf({ 'a.csv': 'a' })).slice(0, 40), 'import_zip_unreadable'],
  ['a zip bomb', () => zipOf({ 'a.csv': new Uint8Array(LIMITS.importBytes + 1) }), 'import_too_large'],
  ['a huge file', async () => new Uint8Array(LIMITS.importBytes + 1), 'import_too_large'],
  ['endless columns', async () => Buffer.from(','.repeat(5000)), 'import_not_csv'],
  ['blank lines', async () => Buffer.from('\n \n,,\n'), 'import_empty'],
])('refuses %s', { timeout: 30_000 }, async (_, make, code) => {
  await expect(read(await make())).rejects.toMatchObject({ code });
});

test('stops at the row limit', async () => {
  await expect(read(Buffer.from('a,b\n'.repeat(400)), 100)).rejects.toThrow('at most 100 rows');
  expect(() => checkRowCount(LIMITS.importRows)).not.toThrow();
  expect(() => checkRowCount(LIMITS.importRows + 1)).toThrow('at most 100000 rows');
});
