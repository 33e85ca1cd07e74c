import { describe, expect, test } from 'vitest';
import { parseStatement } from './parse';
import { datesAndAmounts, pagesOf, parseText } from '../../../test/support/statements/pages';

const amounts = (text: string, currency?: string) =>
  parseText(text, { currency }).rows.map((row) => row.amountMinor);
const descriptions = (text: string) => parseText(text).rows.map((row) => row.description);

const table = (top: string, ...rows: [date: string, amount: string][]) =>
  [
    top,
    '',
    'Date                    Description            Amount',
    ...rows.map(([date, amount]) => `${date.padEnd(24)}Shop${amount.padStart(25)}`),
  ].join('\n');

describe('cards', () => {
  test.each([
    ['30.00', '5.00', '-200.00'],
    ['30.00', '5.00', '(200.00)'],
    ['30.00', '5.00', '200.00 CR'],
    ['30.00', '5.00', '+200.00'],
    ['+30.00', '+5.00', '- $200.00'],
    ['30.00-', '5.00-', '200.00+'],
  ])('spending printed as %s and %s, a repayment as %s', (first, second, repayment) => {
    const text = table(
      'Minimum payment  $25.00',
      ['03/13/25', first],
      ['03/14/25', second],
      ['03/15/25', repayment],
    );
    expect(amounts(text)).toEqual([-3000, -500, 20000]);
  });

  test('debt is a negative balance, and a foreign amount is not the billed one', () => {
    const statement = parseText(`
      Previous balance  £200.00      Minimum payment  £5.00
      New balance       £115.40      Statement date 20 March 2025

      Date              Details               Foreign spend    Amount
      Mar 2   Mar 3     NEW BALANCE LEEDS                       90.00
      Mar 4   Mar 5     HOTEL LYON                30.00 EUR     25.40
      Mar 9   Mar 9     DIRECT DEBIT                           200.00
                                                                   CR`);
    expect(datesAndAmounts(statement)).toEqual(['2025-03-02 -9000', '2025-03-04 -2540', '2025-03-09 20000']);
    expect(statement.currency).toBe('GBP');
    expect(statement.balanceCheck).toEqual({ openingMinor: -20000, closingMinor: -11540, addsUp: true });
  });
});

describe('dates', () => {
  test.each([
    ['15 December to 14 January 2026', '30 Dec', '2 Jan', '2025-12-30', '2026-01-02'],
    ['Issued 14.01.2026', '02.01.', '30.12.', '2026-01-02', '2025-12-30'],
    [
      'Opened 05/03/2011    Issued 31/03/2025    Due 20/04/2025',
      '01/03',
      '02/03',
      '2025-03-01',
      '2025-03-02',
    ],
    ['01.01.2024 - 31.12.2024', '29.02.', '30.11.', '2024-02-29', '2024-11-30'],
    ['Member FDIC', '03/04/2025', '04/04/2025', '2025-03-04', '2025-04-04'],
    ['Sort code', '03/04/2025', '04/04/2025', '2025-04-03', '2025-04-04'],
    ['Marzec 2025', '3 marca', '1 kwietnia', '2025-03-03', '2025-04-01'],
    ['', '3 de enero de 2025', 'Tue 4th Feb 2025', '2025-01-03', '2025-02-04'],
    ['', '03JAN25', '2025-02-04 17:30', '2025-01-03', '2025-02-04'],
  ])('under "%s": %s and %s', (top, first, second, ...expected) => {
    const { rows } = parseText(table(top, [first, '-1.00'], [second, '-2.00']));
    expect(rows.map((row) => row.date)).toEqual(expected);
  });
});

describe('currencies', () => {
  test.each([
    ['Currency: JPY', '-1,200', undefined, 'JPY', -1200],
    ['', '-₩45,000', 'EUR', 'KRW', -45000],
    ['Banco de Chile', '-$12.500', undefined, 'CLP', -12500],
    ['', '-12 500 Ft', undefined, 'HUF', -1250000],
    ['Currency: KWD', '-12.500', undefined, 'KWD', -12500],
    ['', '-₹1,23,456.78', undefined, 'INR', -12345678],
    ['', '-$1.15', 'NZD', 'NZD', -115],
    ['', '-$1.15', 'EUR', 'USD', -115],
    ['', '-1.15', 'CHF', 'CHF', -115],
    ['', '-1.15', 'JPY', null, -115],
    ['', '-9,999,999,999.99', undefined, null, -999999999999],
  ])('"%s" with %s, assuming %s', (top, amount, assumed, currency, amountMinor) => {
    const statement = parseText(table(top, ['2025-03-13', amount]), { currency: assumed });
    expect(statement).toMatchObject({ currency, rows: [{ amountMinor }] });
  });

  test('a currency column close beside the amounts', () => {
    expect(
      parseText(`
      Date         Description    Amount  Currency
      2025-03-13   Bakery             -4  CHF`),
    ).toMatchObject({ currency: 'CHF', rows: [{ description: 'Bakery', amountMinor: -400 }] });
  });

  test('rows of an account in another currency say so', () => {
    const { rows, currency } = parseText(
      [
        table('EUR current account', ['2025-03-13', '-1.00'], ['2025-03-14', '-2.00']),
        table('JPY savings account', ['2025-03-15', '-300']),
      ].join('\n\n\n'),
    );
    expect(currency).toBe('EUR');
    expect(rows.map((row) => [row.amountMinor, row.currency])).toEqual([
      [-100, undefined],
      [-200, undefined],
      [-300, 'JPY'],
    ]);
  });
});

describe('balances', () => {
  test('a missing row shows as not adding up, and printed signs stay', () => {
    const statement = parseText(
      table('Opening balance  10.00    Closing balance  15.00', ['2025-03-13', '-5.00']),
    );
    expect(statement.rows[0]?.amountMinor).toBe(-500);
    expect(statement.balanceCheck).toEqual({ openingMinor: 1000, closingMinor: 1500, addsUp: false });
  });

  test('opening and closing balances settle unsigned rows', () => {
    const text = table(
      'Opening balance  10.00    Closing balance  73.00',
      ['2025-03-13', '5.00'],
      ['2025-03-14', '70.00'],
      ['2025-03-15', '2.00'],
    );
    expect(amounts(text)).toEqual([-500, 7000, -200]);
  });

  test("today's balance alone gives no check", () => {
    expect(parseText(table('Current balance  10.00', ['2025-03-13', '-5.00'])).balanceCheck).toBeNull();
  });

  test('several accounts are summed, through an overdraft and identical rows', () => {
    const statement = parseText(`
      Date         Description         Debit    Credit      Balance
      01/03/2025   Opening balance                             5.00
      13/03/2025   Coffee               3.00      0.00         2.00
      13/03/2025   Coffee               3.00      0.00      1.00 OD
      31/03/2025   Closing balance                          1.00 OD

      Date         Description         Debit    Credit      Balance
      01/03/2025   Opening balance                           500.00
      20/03/2025   Interest                -      1.25       501.25
      31/03/2025   Closing balance                           501.25`);
    expect(statement.rows.map((row) => row.amountMinor)).toEqual([-300, -300, 125]);
    expect(statement.balanceCheck).toEqual({ openingMinor: 50500, closingMinor: 50025, addsUp: true });
  });
});

describe('what is not a row', () => {
  test('a fee column, repeated cheques, pending payments and interest tables', () => {
    expect(
      amounts(`
      Date         Description        Amount     Balance     Fees
      03/13/2025   Check 7            -50.00      150.00
      03/14/2025   Cash               -20.00      130.00     1.50

      Summary of checks
      Number       Date               Amount
      7            03/13/2025          50.00

      Pending transactions
      Date         Description        Amount
      03/31/2025   Hotel              -80.00

      Date         Rate              Balance
      03/01/2025   1.25%              200.00`),
    ).toEqual([-5000, -2000]);
  });

  test('a box beside the table', () => {
    expect(
      parseText(`
      Date         Description      Amount               Overdraft limit     900.00
      13/03/2025   Bakery            -4.00               Fees this year       12.00
                                                         Unused              300.00`).rows,
    ).toEqual([{ date: '2025-03-13', description: 'Bakery', amountMinor: -400 }]);
  });

  test('a footer printed over a row, and text drawn twice', () => {
    const runs = pagesOf(table('', ['2025-03-13', '-5.00'])).flat();
    const footer = { text: 'Registered in the register of companies', left: 0, right: 230, y: 36, size: 10 };
    expect(parseStatement([[...runs, ...runs, footer]]).rows).toEqual([
      { date: '2025-03-13', description: 'Shop', amountMinor: -500 },
    ]);
  });

  test('a letter', () => {
    expect(() => parseText('Dear customer,\n1 May 2025 is when our fee becomes 4.00')).toThrow(
      'Unsupported statement',
    );
  });
});

describe('descriptions', () => {
  test('two rows on one line', () => {
    expect(descriptions('13/03/2025  Bakery  -4.00     14/03/2025  Florist  -9.00')).toEqual([
      'Bakery',
      'Florist',
    ]);
  });

  test('text centred on its row', () => {
    expect(
      descriptions(`
      Date      Description          Amount

      13        Card payment
      Mar                             -4.00
      2025      Bakery

                Standing order
      14 Mar 2025                     -9.00
                Rowing club`),
    ).toEqual(['Card payment Bakery', 'Standing order Rowing club']);
  });
});
