import fc from 'fast-check';
import JSZip from 'jszip';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { readBudgetFile, readRatesFile, readSplitwise } from '.';
import { AppError } from '../errors';
import * as field from '../tables/fields';

const storable = z.object({
  date: field.day,
  description: field.description,
  amountMinor: field.amountMinor,
  currency: field.currency,
});

const budget = {
  read: async (bytes: Uint8Array) => (await readBudgetFile(bytes, { currency: 'EUR', locale: 'de-DE' })).rows,
  schema: storable,
};

const READERS = [
  {
    name: 'a bank file',
    text: 'Date,Payee,Debit,Credit\n14/03/2025,"Inn, old","1,200.50",\n2/3/25,Pay,,€9\n',
    ...budget,
  },
  {
    name: 'a headerless file',
    text: '14.03.2025;Brot;EUR;-3,20;6,80\n15 Mar 2025;Lohn;EUR;1,00;7,80\n',
    ...budget,
  },
  {
    name: 'a Splitwise export',
    text: 'D,D,C,C,C,Ida,Jun\n2025-03-14,Tea,General,5.00,JPY,2.50,-2.50\n2025-03-15,Back,Payment,1.00,EUR,-1.00,1.00\n',
    read: async (bytes: Uint8Array) => (await readSplitwise(bytes)).entries,
    schema: storable,
  },
  {
    name: 'a rates file',
    text: 'Date,USD,ISK,\n2025-03-14,1.125,N/A,\n2025-03-13,1.10,140,\n',
    read: readRatesFile,
    schema: z.object({ date: field.day, base: field.currency, quote: field.currency, rate: field.rate }),
  },
];

const scrap = fc.oneof(
  fc.constantFrom(
    '',
    ...',;."\n\t\0 -+()/\'09€',
    'e9',
    'e-99',
    '000',
    '9'.repeat(20),
    '😀'.repeat(120),
    '__proto__',
  ),
  fc.string({ unit: 'binary', maxLength: 3 }),
);

const edited = (original: Uint8Array) =>
  fc
    .array(fc.tuple(fc.nat(original.length), fc.nat(4), scrap), { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce<Uint8Array>(
        (bytes, [at, cut, text]) =>
          Buffer.concat([bytes.subarray(0, at), Buffer.from(text), bytes.subarray(at + cut)]),
        original,
      ),
    );

describe.each(READERS)('$name', ({ text, read, schema }) => {
  test(
    'gives rows that can be stored, or an AppError, however it is damaged',
    { timeout: 30_000 },
    async () => {
      const zip = await new JSZip()
        .file('table.csv', text, { date: new Date('2025-03-14') })
        .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
      expect((await read(zip)).length).toBeGreaterThan(1);

      const files = fc.oneof(
        { arbitrary: edited(Buffer.from(text)), weight: 6 },
        edited(zip),
        fc.uint8Array(),
      );
      const property = fc.asyncProperty(files, async (bytes) => {
        const rows = await read(bytes).catch((error: unknown) => {
          if (error instanceof AppError) return [];
          throw error;
        });
        for (const row of rows) expect(schema.safeParse(row).error).toBeUndefined();
      });
      await fc.assert(property, { seed: 7, numRuns: 500 });
    },
  );
});
