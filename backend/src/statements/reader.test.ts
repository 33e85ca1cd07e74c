import { deflateSync } from 'node:zlib';
import { LIMITS } from '@fairpenny/core/limits';
import { expect, test } from 'vitest';
import { parseStatement } from './parse';
import { createStatementReader } from './reader';
import { drawText, pdfOf, SMALL_STATEMENT } from '../../../test/support/statements/pdf';
import { readPdfText } from './text/pdfText';

const [PAGE = ''] = drawText(SMALL_STATEMENT);
const PDF = pdfOf([PAGE]);
const EXPECTED = {
  rows: [
    { date: '2025-03-13', description: 'Corner bakery', amountMinor: -420 },
    { date: '2025-03-14', description: 'Wages', amountMinor: 90000 },
  ],
  currency: 'GBP',
  balanceCheck: { openingMinor: 10000, closingMinor: 99580, addsUp: true },
};
const UNSUPPORTED = { code: 'unsupported_statement' };

const reader = createStatementReader();

test('reads a PDF in another process', async () => {
  expect(await reader.read(PDF)).toEqual(EXPECTED);
});

test.each([
  ['turned left', `0 1 -1 0 800 0 cm ${PAGE}`],
  ['turned right', `0 -1 1 0 0 800 cm ${PAGE}`],
  ['upside down', `-1 0 0 -1 800 800 cm ${PAGE}`],
  ['under a watermark', `${PAGE} BT /F 10 Tf 0.7 0.7 -0.7 0.7 180 724 Tm (COPY) Tj ET`],
])('reads a page %s', async (_name, content) => {
  expect(parseStatement(await readPdfText(pdfOf([content])))).toEqual(EXPECTED);
});

const KEY = `<${'ab'.repeat(32)}>`;

test.each([
  ['that is not a PDF', Buffer.from(SMALL_STATEMENT)],
  ['that is cut short', PDF.subarray(0, 120)],
  ['with only a picture', pdfOf(['800 0 0 800 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G ID x EI'])],
  [
    'that is locked',
    pdfOf([PAGE], {
      trailer: `/ID [${KEY} ${KEY}] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${KEY} /U ${KEY} >>`,
    }),
  ],
])('refuses a file %s', async (_name, bytes) => {
  await expect(reader.read(bytes)).rejects.toMatchObject(UNSUPPORTED);
});

test('names the limit on size and on pages', async () => {
  await expect(reader.read(Buffer.alloc(LIMITS.statementBytes + 1))).rejects.toThrow('at most 20 MB');
  const blanks = Array<string>(LIMITS.statementPages - 1).fill('');
  expect(await reader.read(pdfOf([PAGE, ...blanks]))).toEqual(EXPECTED);
  await expect(reader.read(pdfOf([PAGE, '', ...blanks]))).rejects.toThrow('at most 200 pages');
});

test('gives up at the time cap', async () => {
  await expect(createStatementReader({ timeoutMs: 1 }).read(PDF)).rejects.toMatchObject(UNSUPPORTED);
});

test('gives up on a small file that unpacks past the memory cap, and reads the next', async () => {
  const padded = Buffer.alloc(256 * 2 ** 20, ' ');
  padded.write(PAGE, 'latin1');
  const packed = pdfOf([deflateSync(padded, { level: 1 }).toString('latin1')], {
    stream: '/Filter /FlateDecode',
  });
  const capped = createStatementReader({ memoryMegabytes: 256, concurrency: 1 });
  await expect(capped.read(packed)).rejects.toMatchObject(UNSUPPORTED);
  expect(await capped.read(PDF)).toEqual(EXPECTED);
});

test('is busy once the queue is full', async () => {
  const narrow = createStatementReader({ concurrency: 1, queueLength: 1 });
  const accepted = [narrow.read(PDF), narrow.read(PDF)];
  await expect(narrow.read(PDF)).rejects.toMatchObject({ code: 'server_busy' });
  expect(await Promise.all(accepted)).toEqual([EXPECTED, EXPECTED]);
});
