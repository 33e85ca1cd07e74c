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

const SIGNED = `
    03.03.2025   Bäcker                         12,50-
    03.03.2025   Verein                         40,00-
    14.03.2025   Mühle                       2.100,00+`;
const LABELS = `
    Datum        Vorgang                        Betrag`;

test.each([
  [
    'the balance of the last bill',
    `${LABELS}
    28.02.2025   Saldo letzte Abrechnung     1.000,00+${SIGNED}
                 Neuer Saldo                 3.047,50+`,
  ],
  [
    'a balance below its label',
    `${LABELS}
                 Alter Saldo                 1.000,00+${SIGNED.replace('03.03.2025   V', '             V')}
    Filiale                                Neuer Saldo
    Nord                                     3.047,50+`,
  ],
  [
    'an interest calculation after the closing balance',
    `${LABELS}
                 Alter Saldo                 1.000,00+${SIGNED}
                 Neuer Saldo                 3.047,50+
    01.01.2025   bis 31.03.2025 Zins             0,40`,
  ],
  [
    'an overdraft limit after the last balance',
    `${LABELS}
                 Kontostand am 28.02.2025    1.000,00+${SIGNED.replace('03.03.2025   V', '             V')}
                 Kontostand am 31.03.2025    3.047,50+
                 Dispositionskredit            500,00`,
  ],
  [
    'a dated line of closing totals',
    `${ACCOUNT}
    31/03/2025   Closing totals     52.50     2,100.00`,
  ],
])('%s is not a row', (_, text) => {
  const statement = parseText(text);
  expect(datesAndAmounts(statement)).toEqual(ROWS);
  expect(statement.balanceCheck).toEqual(BALANCES);
});

test.each([
  [
    'sum up their rows',
    'Withdrawals          2 items totaling $52.50',
    'Deposits       1 item totaling $2,100.00',
  ],
  ['stand between rules', '------   WITHDRAWALS   ------', '------   DEPOSITS   ------'],
])('headings that %s give the direction', (_, spent, received) => {
  const statement = parseText(`
    ${spent}
    Date          Amount   Description
    03/03/2025     12.50   Bakery
    03/03/2025     40.00   Club deposit

    ${received}
    Date          Amount   Description
    03/14/2025  2,100.00   Mill`);
  expect(datesAndAmounts(statement)).toEqual(ROWS);
});

const CARD = `
    Card statement        GSTIN 00AAAAA0000A1Z0
    Name        Payment due date        Total dues
    A Rao       20/04/2025                  952.50

    Date         Details                      Amount (in ?)
    03/03/2025   Bakery                               12.50
    05/03/2025   Club                                 40.00
    14/03/2025   Mill                              2,100.00 CR`;
const CARD_ROWS = ['2025-03-03 -1250', '2025-03-05 -4000', '2025-03-14 210000'];

test('neither the box above a card’s rows nor its small print gives a row or the currency', () => {
  const statement = parseText(`${CARD}
    Pay at least the minimum amount due (MAD) by the day shown, or your balance will attract a charge.
                 Saved this year                      17.00`);
  expect(datesAndAmounts(statement)).toEqual(CARD_ROWS);
  expect(statement.currency).toBe('INR');
});

test('the operators in a summary are not signs', () => {
  const { balanceCheck } = parseText(`
    Opening balance      Credits      Debits      Closing balance
         3,000.00 -     2,100.00 +     52.50 =             952.50
    ${CARD}`);
  expect(balanceCheck).toEqual({ openingMinor: -300000, closingMinor: -95250, addsUp: true });
});

test('billed instalments are rows', () => {
  const statement = parseText(`${CARD}
    Instalment plan transactions
    20/03/2025   Sofa                                 90.00`);
  expect(datesAndAmounts(statement)).toEqual([...CARD_ROWS, '2025-03-20 -9000']);
});

test('an amount half a line above its date keeps that date', () => {
  const [runs = []] = pagesOf(CARD);
  const staggered = runs.map((run) => (run.text === '40.00' ? { ...run, y: run.y - 6 } : run));
  expect(datesAndAmounts(parseStatement([staggered]))).toEqual(CARD_ROWS);
});

test('a card bill that signs both directions is taken at its word', () => {
  const statement = parseText(`
    Kreditkartenabrechnung
    ${LABELS}
    03.03.2025   Bäcker                         12,50-
    14.03.2025   Lastschrift                    30,00+`);
  expect(datesAndAmounts(statement)).toEqual(['2025-03-03 -1250', '2025-03-14 3000']);
});

test('a summary without rows is refused, although its totals add up', () => {
  const summary = `
    1/15 Mill Lane
    Opening balance          -$500.00
    Total payments           +$700.00
    Total withdrawals        -$200.00
    Closing balance             $0.00`;
  expect(() => parseText(summary)).toThrow(expect.objectContaining({ code: 'unsupported_statement' }));
});

test('abbreviated Swedish labels make packed figures dates', () => {
  const statement = parseText(`
    Kontoutdrag 2025-03-01 - 2025-03-31

    Bokf.dag   Text         Uttag   Insättningar
    250303     Bageri       12,50
    250303     Klubb        40,00
    250314     Kvarn                    2 100,00`);
  expect(datesAndAmounts(statement)).toEqual(ROWS);
});
