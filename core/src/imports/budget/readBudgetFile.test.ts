import JSZip from 'jszip';
import { describe, expect, test } from 'vitest';
import { readBudgetFile, type BudgetFileOptions } from '..';

const OPTIONS = { currency: 'EUR', locale: 'en-GB' };
const HEADER = 'Date;Description;Amount';

const read = (lines: string[], options: Partial<BudgetFileOptions> = {}) =>
  readBudgetFile(Buffer.from(lines.join('\n')), { ...OPTIONS, ...options });
const amounts = async (...args: Parameters<typeof read>) =>
  (await read(...args)).rows.map((row) => row.amountMinor);
const days = async (...args: Parameters<typeof read>) => (await read(...args)).rows.map((row) => row.date);
const withAmounts = (...cells: string[]) => [HEADER, ...cells.map((cell) => `2025-03-14;Kiosk;${cell}`)];
const withDates = (...cells: string[]) => [HEADER, ...cells.map((cell) => `${cell};Kiosk;-1`)];

describe('apps', () => {
  test("takes the register from YNAB's zip, tab-separated with decimal commas", async () => {
    const register = [
      'Account\tDate\tPayee\tCategory\tMemo\tOutflow\tInflow',
      'Giro\t01.03.2025\tStarting Balance\tReady to Assign\t\t0,00€\t900,00€',
      'Giro\t02.03.2025\t\tGarden\tTulips\t1.020,50€\t0,00€',
      'Giro\t03.03.2025\tTransfer : Jar\t\t\t5,00€\t0,00€',
    ].join('\r\n');
    const zip = new JSZip().file('Home - Plan.tsv', 'Month\tAssigned').file('Home - Register.tsv', register);
    const { rows } = await readBudgetFile(await zip.generateAsync({ type: 'uint8array' }), {
      currency: 'USD',
    });
    expect(rows).toMatchObject([
      { amountMinor: 90000, category: null, transfer: true },
      {
        date: '2025-03-02',
        description: 'Tulips',
        amountMinor: -102050,
        currency: 'EUR',
        category: 'Garden',
        transfer: false,
      },
      { amountMinor: -500, transfer: true },
    ]);
  });

  test('counts a split from Actual once, and knows its transfers', async () => {
    const file = await read([
      'Account,Date,Payee,Notes,Category,Amount,Split_Amount',
      'Giro,2025-03-01,Depot,(SPLIT INTO 2) ,,0,-9',
      "Giro,2025-03-01,'+Depot,(SPLIT 1 OF 2) ,Paint,-4,0",
      'Giro,2025-03-01,Depot,(SPLIT 2 OF 2) ,Tools,-5,0',
      'Jar,2025-03-02,Giro,,,20,0',
    ]);
    expect(file.rows.map((row) => [row.description, row.amountMinor, row.transfer])).toEqual([
      ['+Depot', -400, false],
      ['Depot', -500, false],
      ['Giro', 2000, true],
    ]);
    expect(file.skipped).toMatchObject([{ line: 2, reason: 'splitParent' }]);
  });

  test('carries a memo into the note, without the mark of a split', async () => {
    const { rows } = await read([
      'Date,Payee,Memo,Amount',
      '2025-03-01,Depot,Split (1/2) Hall paint,-4',
      '2025-03-01,Depot,(SPLIT 2 OF 2) ,-5',
      '2025-03-02,,Tulips,-6',
    ]);
    expect(rows.map((row) => [row.description, row.note])).toEqual([
      ['Depot', 'Hall paint'],
      ['Depot', ''],
      ['Tulips', ''],
    ]);
  });

  test('counts a PayPal purchase once, and its funding as a transfer', async () => {
    const { rows } = await read([
      'Date,Name,Type,Gross,Fee,Net,Balance Impact',
      '2025-03-14,Kiosk,General Authorization,-8.00,0.00,-8.00,Memo',
      '2025-03-14,Kiosk,Express Checkout Payment,-8.00,0.00,-8.00,Debit',
      '2025-03-14,,Bank Deposit to PP Account,8.00,0.00,8.00,Credit',
      '2025-03-15,Mo,General Payment,50.00,-1.60,48.40,Credit',
    ]);
    expect(rows.map((row) => [row.amountMinor, row.feeMinor, row.transfer])).toEqual([
      [-800, 0, false],
      [800, 0, true],
      [5000, 160, false],
    ]);
  });

  test("knows who was paid, and what was only converted, in Wise's history", async () => {
    const { rows } = await read([
      'Direction,Created on,Source name,Source amount (after fees),Source currency,Target name',
      'OUT,2025-03-14 10:00:00,Ida,8.0,CHF,Kiosk',
      'IN,2025-03-14 11:00:00,Mo,5.0,CHF,Ida',
      'NEUTRAL,2025-03-14 12:00:00,Ida,9.0,CHF,Ida',
    ]);
    expect(rows).toMatchObject([
      { description: 'Kiosk', amountMinor: -800, currency: 'CHF', transfer: false },
      { description: 'Mo', amountMinor: 500, transfer: false },
      { transfer: true },
    ]);
  });

  test("keeps Firefly III's local day, and goes by its types", async () => {
    const { rows } = await read([
      'journal_id,type,amount,currency_code,description,date',
      '1,Withdrawal,-1200.000000000000,JPY,Ramen,2025-03-01T00:10:00+09:00',
      '2,Reconciliation,-0.5,NZD,Fix,2025-03-01T23:50:00-08:00',
    ]);
    expect(rows).toMatchObject([
      { date: '2025-03-01', amountMinor: -1200, currency: 'JPY', transfer: false },
      { date: '2025-03-01', amountMinor: -50, currency: 'NZD', transfer: true },
    ]);
  });
});

describe('banks', () => {
  test.each([
    [
      'debit and credit',
      'Date;Libellé;Débit euros;Crédit euros',
      '14/03/2025;Pain;3,20;',
      '15/03/2025;Paie;;1 000,00',
    ],
    [
      'debits with a minus',
      'Data;Descrizione;Uscite;Entrate',
      '14/03/2025;Pane;-3,20;-',
      '15/03/2025;Paga;;1.000',
    ],
    [
      'a sign column',
      'Datum;Omschrijving;Af Bij;Bedrag (EUR)',
      '20250314;Brood;Af;3,20',
      '20250315;Loon;Bij;1000',
    ],
    [
      'a type column',
      'Date,Description,Amount,Transaction Type',
      '3/14/2025,Bun,3.2,debit',
      '3/15/2025,Pay,1000,credit',
    ],
    [
      'only credits marked',
      'DATE | DETAILS | AMOUNT',
      '14 Mar 25 | Bun | 3.20',
      '15 Mar 25 | Pay | 1,000.00 CR',
    ],
    [
      'spaces before quotes',
      'Date, Payee, Amount',
      '2025-03-14, "Bun, hot", -3.20',
      '2025-03-15, Pay, "1,000.00"',
    ],
    ['credits with a minus', 'Date,Payee,Debit,Credit', '2025-03-14,Bun,3.20,', '2025-03-15,Inn,,-1000'],
    [
      'a type column and credits with a minus',
      'Date,Payee,Type,Amount',
      '2025-03-14,Bun,Debit,3.20',
      '2025-03-15,Inn,Credit,-1000',
    ],
    ['only credits signed', 'Date,Payee,Amount', '2025-03-14,Bun,3.20', '2025-03-15,Inn,+ 1000.00'],
    [
      'a card that is paid off with a minus',
      'Date,Payee,Amount',
      '2025-03-14,Bun,3.20',
      '2025-03-15,PAYMENT - THANK YOU,-1000',
    ],
    ['unknown labels', 'Siku;Maelezo;Kiasi', '2025-03-14;Mkate;-3.20', '2025-03-15;Mshahara;1000.00'],
    ['no header and a balance', '', '14.03.2025;Brot;96,80;-3,20', '15.03.2025;Lohn;1096,80;1000,00'],
  ])('reads %s', async (_, ...lines) => {
    expect((await read(['Statement, March, 2025', '', ...lines])).rows).toMatchObject([
      { date: '2025-03-14', amountMinor: -320 },
      { date: '2025-03-15', amountMinor: 100000 },
    ]);
  });

  test('gives a fee apart, and lists the lines that are no transactions', async () => {
    const file = await read([
      'Type,Started Date,Description,Amount,Fee,State',
      'Transfer,2025-03-14 09:00:00,To Mo,-8.00,0.30,COMPLETED',
      'Card,2025-03-14 10:00:00,Inn,-70.00,0.00,REVERTED',
      'Total,,,-8.00,,',
      'End of statement',
    ]);
    expect(file.rows).toMatchObject([{ amountMinor: -800, feeMinor: 30, transfer: false }]);
    expect(file.skipped.map(({ reason }) => reason)).toEqual(['cancelled', 'total', 'note']);
  });

  test('lists a row that is not booked yet, and the second line of a description', async () => {
    const file = await read([HEADER, 'Pending;Inn;-9.00', '2025-03-14;Card;-3.20', ';12/03/25 Kiosk']);
    expect(file.rows).toMatchObject([{ amountMinor: -320 }]);
    expect(file.skipped.map(({ reason }) => reason)).toEqual(['pending', 'note']);
  });

  test('reads a card check that fills neither money out nor money in', async () => {
    const lines = [
      'Date,Name,Amount,Money Out,Money In',
      '2025-03-14,Bun,-3.20,-3.20,',
      '2025-03-14,Tram,0.00,,',
    ];
    expect(await amounts(lines)).toEqual([-320, 0]);
  });

  test.each([
    [
      'Datum;Belopp;Avsändare;Mottagare;Rubrik',
      '2025-03-14;-3;1111 22 33333;4444 55 66666;Bun',
      '2025-03-15;9;7777 88 99999;1111 22 33333;Pay',
    ],
    ['Chequing,2025-03-14,Bun,-3.20', 'Chequing,2025-03-15,Pay,9.00'],
  ])('does not describe a row by its account in %s', async (...lines) => {
    expect((await read(lines)).rows.map((row) => row.description)).toEqual(['Bun', 'Pay']);
  });

  test.each(['Amount (EUR),Currency', 'Amount,Original Currency'])('is not misled by %s', async (labels) => {
    const { rows } = await read([`Date,Payee,${labels}`, '2025-03-14,Ryokan,-62.00,JPY']);
    expect(rows).toMatchObject([{ amountMinor: -6200, currency: 'EUR' }]);
  });
});

describe('amounts', () => {
  test.each([
    '-1,234.50',
    '-1.234,5',
    "−1'234.50",
    '1\u202f234,50- €',
    '($1,234.50)',
    '1234.50 DR',
    '-1.2345e3',
    '-1234.5000000000002',
  ])('reads %s', async (cell) => expect(await amounts(withAmounts(cell))).toEqual([-123450]));

  test('lets the column, the currency or the user say what 1.250 means', async () => {
    expect(await amounts(withAmounts('1.250', '0,5', '-0'))).toEqual([125000, 50, 0]);
    expect(await amounts(withAmounts('1.250', '.5'), { currency: 'KWD' })).toEqual([1250, 500]);
    expect(await amounts(withAmounts('1.250'), { currency: 'VND' })).toEqual([1250]);
    expect(await amounts(withAmounts('1.250'), { decimalMark: '.' })).toEqual([125]);
    await expect(read(withAmounts('1.250'))).rejects.toMatchObject({
      question: { kind: 'decimalMark', line: 2, value: '1.250' },
    });
  });
});

describe('dates', () => {
  test.each([
    '14/03/25',
    '3/14/2025 9:05 PM',
    '2025. 03. 14.',
    '14. März 2025',
    'March 14th, 2025',
    '14 de marzo de 2025',
  ])('reads %s', async (cell) => expect(await days(withDates(cell))).toEqual(['2025-03-14']));

  test('one date proves the order, whatever the locale', async () => {
    expect(await days(withDates('03/04/2025', '03/24/2025'))).toEqual(['2025-03-04', '2025-03-24']);
  });

  test('follows the locale only where the file bears it out, and says so', async () => {
    const lines = withDates('03/04/2025', '03/05/2025');
    expect(await read(lines, { locale: 'en-US' })).toMatchObject({ assumedDateOrder: 'MDY' });
    await expect(read(lines)).rejects.toMatchObject({ question: { kind: 'dateOrder', value: '03/04/2025' } });
    await expect(read(withDates('03/04/2025'))).rejects.toMatchObject({ question: { kind: 'dateOrder' } });
    expect(await days(lines, { dateOrder: 'DMY' })).toEqual(['2025-04-03', '2025-05-03']);
  });
});

describe('refusals', () => {
  test('asks for the columns, and takes the answer', async () => {
    const lines = ['Salio;2025-03-31;50.00', 'Siku;Maelezo;Kodi;Jumla', '2025-03-14;Mkate;0.20;3.20'];
    await expect(read(lines)).rejects.toMatchObject({
      question: {
        kind: 'columns',
        headers: ['Siku', 'Maelezo', 'Kodi', 'Jumla'],
        samples: [['2025-03-14', 'Mkate', '0.20', '3.20']],
        suggested: { date: 0, description: 1 },
      },
    });
    expect(await amounts(lines, { columns: { date: 0, description: 1, moneyOut: 3 } })).toEqual([-320]);
  });

  test('does not take an unlabelled list of costs for income', async () => {
    await expect(read(['2025-03-14,Bread,3.20'])).rejects.toMatchObject({ code: 'import_columns_unclear' });
  });

  test.each([
    ['2025-02-30;Kiosk;1', 'import_bad_date'],
    [';Summer camp;1', 'import_no_date'],
    ['2025-03-14;Total;#REF!', 'import_bad_amount'],
    ['2025-03-14;Kiosk;1,2,3', 'import_bad_amount'],
    ['2025-03-14;Kiosk;', 'import_no_amount'],
    ['2025-03-14;Kiosk;0.005', 'import_too_precise'],
    ['2025-03-14;Kiosk;10000000000.01', 'import_amount_too_large'],
    ['2025-03-14;Kiosk;12;50', 'import_extra_cells'],
    ['2025-03-14;"Kiosk;1\n2025-03-15;"Inn";2', 'import_open_quote'],
    ['Date;Amount;Balance', 'import_bad_date'],
  ])('stops at %j', async (row, code) => {
    const lines = [HEADER, '2025-03-13;"Two\nlines";-1.00', '', row];
    await expect(read(lines)).rejects.toMatchObject({ code, params: { line: 5 } });
  });

  test('stops at a direction that it does not know', async () => {
    const lines = [
      'Date,Payee,Amount,Type',
      '2025-03-14,A,1,spent',
      '2025-03-14,B,1,spent',
      '2025-03-14,C,1,credit',
    ];
    await expect(read(lines)).rejects.toThrow(
      'Line 2: "spent" does not say whether money came in or went out.',
    );
  });

  test('does not take a damaged first row for a header', async () => {
    const lines = ['someday,Bread,-3.20', '2025-03-14,Milk,-1.10', '2025-03-15,Eggs,-2.10'];
    await expect(read(lines)).rejects.toMatchObject({ params: { line: 1, value: 'someday' } });
  });
});
