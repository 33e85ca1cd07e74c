import { expect, test } from 'vitest';
import { parseStatement } from './parse';
import { datesAndAmounts, pagesOf, parseText } from '../../../test/support/statements/pages';

const ROWS = ['2025-03-03 -1250', '2025-03-03 -4000', '2025-03-14 210000'];
const BALANCES = { openingMinor: 100000, closingMinor: 304750, addsUp: true };

const ACCOUNT = `
    Date         Details            Debit       Credit
                 Opening balance              1,000.00
    03/03/2025   Bakery             12.50
    03/03/2025   Club               40.00
    14/03/2025   Mill                         2,100.00
                 Closing balance              3,047.50`;

const FEED = `
    1 March 2025 to 31 March 2025             +3,047.50

    Monday, 3 March 2025
    Bakery                                       -12.50
    Card

    Club                                         -40.00
    Standing order

    Friday, 14 March 2025
    Mill                                      +2,100.00
    Transfer

                                                  1 / 2
    ~~~
    Previous balance                           1,000.00
    Sent                                         -52.50
    Arrived                                   +2,100.00
    New balance                                3,047.50
                                                  2 / 2`;

test.each([
  [
    'labels on staggered lines are one header',
    `
    Date                  Date   Date        Débit     Crédit
    compta
              Libellé     opération valeur   euros      euros
              Solde au 28/02/2025                    1 000,00
    03/03     Boulanger   02/03  03/03       12,50
    03/03     Remise club 02/03  03/03       40,00
    14/03     Moulin      13/03  14/03               2 100,00
              Solde au 31/03/2025                    3 047,50`,
  ],
  [
    'a value date beside a wrapped row’s amount is not its date',
    `
    Date         Details      Value date      Debit      Credit
                 Opening balance                       1,000.00
    03/03/2025   Bakery       01/03/2025      12.50
    03/03/2025   Club
                 Spring term  02/03/2025      40.00
    14/03/2025   Mill         15/03/2025               2,100.00
                 Closing balance                       3,047.50`,
  ],
  [
    'a bracketed currency set apart from its label is not a column',
    `
    Date         Description                     Amount  (HKD)
                 Opening balance                      1,000.00
    03/03/2025   Bakery          GBP    1.20            -12.50
    03/03/2025   Club            GBP    3.85            -40.00
    14/03/2025   Mill            GBP  201.90          2,100.00
                 Closing balance                      3,047.50`,
  ],
  [
    'rows listed again after the closing balance count once',
    `${ACCOUNT}

    Date         Details of your mandates        Debit
    03/03/2025   Club                            40.00

    Date         Details of senders             Amount
    14/03/2025   Mill                         2,100.00`,
  ],
  [
    'a line of account details on each page is not a row',
    `
    02/04/2025   11111   22222   33333333     500,00

                 Solde au 28/02/2025                   1.000,00
    03/03/2025   Boulanger                     12,50
    03/03/2025   Club                          40,00
    14/03/2025   Moulin                                2.100,00
                 Nouveau solde                         3.047,50`,
  ],
  ['day headings date rows; the period, page numbers and a summary do not', FEED],
])('%s', (_name, text) => {
  const statement = parseText(text);
  expect(datesAndAmounts(statement)).toEqual(ROWS);
  expect(statement.balanceCheck).toEqual(BALANCES);
});

test('an amount centred beside two lines of text is a row', () => {
  const [rows = [], summary = []] = pagesOf(FEED);
  const centred = rows.map((run) => (/^[-+]/.test(run.text) ? { ...run, y: run.y + 6 } : run));
  expect(datesAndAmounts(parseStatement([centred, summary]))).toEqual(ROWS);
});

test('a transfer arriving in a second account is not a repeat', () => {
  const statement = parseText(`${ACCOUNT}

    Date         Details            Debit       Credit
    03/03/2025   Club fund                       40.00`);
  expect(datesAndAmounts(statement)).toEqual([...ROWS, '2025-03-03 4000']);
});

test('each account may set its own columns, with its summary below its rows', () => {
  const statement = parseText(`
    Description        Date                 Amount
    Bakery             03.03.2025           -12.50
    Club               03.03.2025           -40.00
    Mill               14.03.2025        +2,100.00
    ~~~
    Previous balance                      1,000.00
    New balance                           3,047.50
    ~~~
    Description                   Date                 Amount
    Gift                          20.03.2025           +25.00
    ~~~
    Previous balance                                     0.00
    New balance                                         25.00`);
  expect(datesAndAmounts(statement)).toEqual([...ROWS, '2025-03-20 2500']);
  expect(statement.balanceCheck).toEqual({ ...BALANCES, closingMinor: 307250 });
});

test('a Dutch card bill states outstanding balances', () => {
  const statement = parseText(`
    Creditcardoverzicht maart 2025
    Vorig openstaand saldo     Nieuw openstaand saldo
    € 10,00                    € 22,50

    Datum      Omschrijving          Bedrag
    03 mrt     Bakker                 12,50 Af`);
  expect(statement.balanceCheck).toEqual({ openingMinor: -1000, closingMinor: -2250, addsUp: true });
});

test('an identical row after an interim balance is kept when the next balance needs it', () => {
  const statement = parseText(`
    Date         Details            Debit       Credit
                 Opening balance                100.00
    03/03/2025   Tram                2.50
                 Balance                         97.50
    ~~~
    Date         Details            Debit       Credit
    03/03/2025   Tram                2.50
                 Closing balance                 95.00`);
  expect(datesAndAmounts(statement)).toEqual(['2025-03-03 -250', '2025-03-03 -250']);
});

test('with no labels, billed amounts after foreign ones are not taken for a balance', () => {
  const statement = parseText(`
    Card statement
    13 Mar 2025   Bakery        1.20        12.50
    14 Mar 2025   Club          3.85        40.00
    15 Mar 2025   Ferry         7.00        72.80
    16 Mar 2025   Museum        9.00        93.60
    17 Mar 2025   Kiosk                     15.00`);
  expect(statement.rows.map((row) => row.amountMinor)).toEqual([-1250, -4000, -7280, -9360, -1500]);
});
