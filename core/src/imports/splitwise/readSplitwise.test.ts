import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSplitwise, type SplitwiseExpense, type SplitwiseFile } from '..';
import { negate, sumMinor, toDecimalText } from '../../money';
import { addsUp, partOf } from '../../splitting';

const HEADER = 'Date,Description,Category,Cost,Currency,Ida,Jun,Kofi';
const readLines = (...lines: string[]) => readSplitwise(Buffer.from(lines.join('\n')));
const read = (...rows: string[]) => readLines(HEADER, '', ...rows.map((row) => `2025-03-14,${row}`));

const asRow = (expense: SplitwiseExpense) => ({
  ...expense,
  groupCurrency: expense.currency,
  groupAmountMinor: expense.amountMinor,
  rate: '1',
  payers: expense.payers.map((payer) => ({
    ...payer,
    memberId: payer.name,
    groupAmountMinor: payer.amountMinor,
  })),
  shares: expense.shares.map((share) => ({ ...share, memberId: share.name })),
});

const balanceFromEntries = ({ entries }: SplitwiseFile, name: string) =>
  sumMinor(
    entries.map((entry) => {
      if (entry.kind === 'payment')
        return entry.amountMinor * (Number(entry.from === name) - Number(entry.to === name));
      const { paidMinor, shareMinor } = partOf(asRow(entry), name);
      return paidMinor - shareMinor;
    }),
  );

const byName = (parts: { name: string; amountMinor: number }[]) =>
  parts.map((part) => `${part.name} ${part.amountMinor}`).join(', ');

test.each([
  ['10.00,EUR,6.66,-3.33,-3.33', 'equal', 'Ida 1000', 'Ida 334, Jun 333, Kofi 333', false],
  ['10.00,EUR,6.67,-3.33,-3.34', 'exact', 'Ida 1000', 'Ida 333, Jun 333, Kofi 334', false],
  ['7.00,EUR,0.00,7.00,-7.00', 'equal', 'Jun 700', 'Kofi 700', false],
  ['-9.00,EUR,-6.00,3.00,3.00', 'equal', 'Ida -900', 'Ida -300, Jun -300, Kofi -300', false],
  ['9.00,EUR,2.00,1.00,-3.00', 'equal', 'Ida 500, Jun 400', 'Ida 300, Jun 300, Kofi 300', true],
  ['0.02,EUR,0.00,0.00,0.00', 'equal', 'Ida 1, Jun 1', 'Ida 1, Jun 1', true],
  ['0.00,EUR,4.00,-4.00,0.00', 'equal', 'Ida 400', 'Jun 400', true],
])('makes an expense of %s', async (money, splitMode, payers, shares, reconstructed) => {
  const expense = (await read(`Ferry,Transportation - Other,${money}`)).entries[0] as SplitwiseExpense;
  expect(expense).toMatchObject({ line: 3, categoryId: 'transport', splitMode, reconstructed });
  expect([byName(expense.payers), byName(expense.shares)]).toEqual([payers, shares]);
});

test('makes payments, also to several people and in a language that it does not know', async () => {
  const file = await read(
    'Ausgleich,Zahlung,5.00,EUR,-2.00,5.00,-3.00',
    'Kofi alimlipa Ida,Malipo,1.00,EUR,-1.00,0.00,1.00',
    'Nichts,Zahlung,0.00,EUR,0.00,0.00,0.00',
  );
  expect(file.entries).toMatchObject([
    { kind: 'payment', from: 'Jun', to: 'Ida', amountMinor: 200 },
    { kind: 'payment', from: 'Jun', to: 'Kofi', amountMinor: 300 },
    { kind: 'payment', from: 'Kofi', to: 'Ida', amountMinor: 100 },
  ]);
  expect(file.skipped).toMatchObject([{ line: 5, reason: 'noMoney' }]);
});

test('rounds hundredths of a yen without letting them pile up', async () => {
  const rows = Array<string>(30).fill('Soba,Dining out,1000.00,JPY,666.67,-333.33,-333.34');
  const file = await read(...rows, 'Sum, , ,JPY,20000.10,-9999.90,-10000.20');
  expect(file.entries[0]).toMatchObject({ amountMinor: 1000, rounded: true, reconstructed: false });
  expect(file.balancesMinor).toEqual({ JPY: { Ida: 20000, Jun: -10000, Kofi: -10000 } });
  expect(file.totalsChecked).toBe(true);
});

test('keeps namesakes apart, marks who was removed, and passes over a column of remarks', async () => {
  const file = await readLines(
    'Our flat',
    'Data;Descrizione;Categoria;Costo;Valuta;Noa;Noa;Uri (removed);Remarks;',
    '14.03.2025;Gas;Utenze;6,00;EUR;4,00;-1,00;-3,00;checked;',
  );
  expect(file.people.map((person) => person.removed)).toEqual([false, false, true]);
  expect(file.balancesMinor).toEqual({ EUR: { Noa: 400, 'Noa (2)': -100, 'Uri (removed)': -300 } });
});

test.each([
  ['Sum, , ,EUR,5.00,-5.00,0.00', 'Line 4: the total for Ida is 5.00 EUR, but the rows add up to 2.00.'],
  ['Tea,General,4.00,EUR,2.00,-1.99,0.00', 'Line 4: the amounts of the people add up to 0.01, not to zero.'],
  ['Tea,General,4.00,BTC,2.00,-2.00,0.00', 'Line 4: "BTC" is not a known currency code.'],
])('refuses %s', async (row, message) => {
  await expect(read('Tea,General,4.00,EUR,2.00,-2.00,0.00', row)).rejects.toThrow(message);
});

test('refuses another kind of table', async () => {
  await expect(readLines('Date,Payee,Amount', '2025-03-14,Inn,-5')).rejects.toThrow('not a Splitwise export');
});

test('any rows give entries that add up, and the balances of the file', async () => {
  const hundredths = fc.oneof(fc.constant(0), fc.integer({ min: -90_000, max: 90_000 }));
  const row = fc.tuple(fc.constantFrom('General', 'Payment'), hundredths, hundredths, hundredths);
  const currencies = fc.constantFrom('EUR', 'JPY', 'KWD');
  const property = fc.asyncProperty(fc.array(row, { minLength: 1 }), currencies, async (rows, currency) => {
    const print = (...values: number[]) => values.map((value) => toDecimalText(value, 'EUR')).join();
    const file = await read(
      ...rows.map(
        ([kind, cost, a, b]) => `Row,${kind},${print(cost)},${currency},${print(a, b, negate(a + b))}`,
      ),
    );
    for (const entry of file.entries) {
      expect(entry.kind === 'payment' ? entry.amountMinor > 0 : addsUp(asRow(entry))).toBe(true);
    }
    for (const { name } of file.people) {
      expect(balanceFromEntries(file, name)).toBe(file.balancesMinor[currency]?.[name]);
    }
    const printed = sumMinor(rows.map(([, , net]) => net));
    const balance = balanceFromEntries(file, 'Ida');
    if (currency === 'JPY') expect(Math.abs(balance * 100 - printed)).toBeLessThanOrEqual(100);
    else expect(balance).toBe(currency === 'KWD' ? printed * 10 : printed);
  });
  await fc.assert(property, { seed: 11, numRuns: 300 });
});

const inOneCell = (line: string) => `"${line.replaceAll('"', '""')}"`;
const SOUP = '2025-03-14,"Soup, bread",General,9.00,EUR,6.00,-3.00,-3.00';
const TRAM = '2025-03-15,Tram; return,General,2.00,EUR,-2.00,2.00,0.00';

test.each([
  ['every line in quotes', [HEADER, SOUP, TRAM].map(inOneCell)],
  ['some lines in quotes, and padded', [`${HEADER};`, ';', `${inOneCell(SOUP)};`, TRAM]],
])('reads an export that a spreadsheet saved as one column, with %s', async (_, lines) => {
  const file = await readLines(...lines);
  expect(file.entries.map((entry) => entry.description)).toEqual(['Soup, bread', 'Tram; return']);
  expect(file.balancesMinor).toEqual({ EUR: { Ida: 400, Jun: -100, Kofi: -300 } });
});
