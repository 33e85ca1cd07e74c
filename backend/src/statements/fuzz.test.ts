import { hasCode } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseText } from '../../../test/support/statements/pages';
import { SMALL_STATEMENT } from '../../../test/support/statements/pdf';

const fragment = fc.oneof(
  fc.constantFrom(
    ...'Date,Amount,Debit,Credit,Balance,Opening balance,Closing balance,Total,Deposits,Minimum payment'.split(
      ',',
    ),
  ),
  fc.constantFrom(
    ...'01.05 31/02/2025 29/02 13/03/2025 2025-12-31 Mar 2025 99 0,00 1.234,56 12.50 999,999,999,999,999.99'.split(
      ' ',
    ),
  ),
  fc.constantFrom(...'- + ( ) CR S € $ JPY KWD % ~~~'.split(' ')),
  fc.string({ unit: 'binary', maxLength: 6 }),
);
const line = fc
  .array(fc.tuple(fc.nat(12), fragment), { maxLength: 8 })
  .map((cells) => cells.map(([blanks, text]) => ' '.repeat(blanks) + text).join(''));
const page = fc.array(fc.oneof(line, fc.constantFrom(...SMALL_STATEMENT.split('\n'))), {
  maxLength: 25,
  size: 'max',
});

function parseOrRefuse(text: string) {
  try {
    return parseText(text);
  } catch (error) {
    if (hasCode(error, 'unsupported_statement')) return null;
    throw error;
  }
}

test('any lines give well-formed rows and a truthful check, or a refusal', () => {
  let parsed = 0;
  fc.assert(
    fc.property(page, (lines) => {
      const statement = parseOrRefuse(lines.join('\n'));
      if (!statement) return;
      parsed++;
      const { rows, balanceCheck: check } = statement;
      for (const { date, amountMinor, description } of rows) {
        expect(new Date(date).toISOString().slice(0, 10)).toBe(date);
        expect(Number.isInteger(amountMinor) && amountMinor !== 0).toBe(true);
        expect(Math.abs(amountMinor)).toBeLessThanOrEqual(LIMITS.amountMinor);
        expect(description.length).toBeLessThanOrEqual(LIMITS.descriptionLength);
        expect(description).not.toMatch(/\p{Cc}/u);
      }
      const total = rows.reduce((sum, row) => sum + row.amountMinor, 0);
      if (check) expect(check.addsUp).toBe(check.openingMinor + total === check.closingMinor);
    }),
    { seed: 4217, numRuns: 500 },
  );
  expect(parsed).toBeGreaterThan(100);
});

test.each(['1', '1 ', '1,', '111 ', '- ', 'Mar ', 'balance '])(
  'a very long line of "%s" does not hang',
  (piece) => {
    expect(parseOrRefuse(piece.repeat(10_000))).toBeNull();
  },
);
