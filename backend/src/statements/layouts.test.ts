import { expect, test } from 'vitest';
import { datesAndAmounts, parseText } from '../../../test/support/statements/pages';

// Every layout holds the same account: 1,000.00 at the start, then these rows.
const ROWS = ['2025-03-03 -1250', '2025-03-03 -4000', '2025-03-14 210000'];

const LAYOUTS: [name: string, currency: string, text: string][] = [
  [
    'German, trailing signs and a carry-over',
    'EUR',
    `
    Datum       Wert        Erläuterung                        Betrag EUR
                Kontostand am 28.02.2025, Auszug Nr. 2          1.000,00+
    03.03.2025  03.03.2025  Kartenzahlung
                            Bäckerei Korn 01.03 12,50 EUR          12,50-
    03.03.2025  04.03.2025Übertrag                                 40,00-
                            Übertrag                              947,50+
    ~~~
    Datum       Wert        Erläuterung                        Betrag EUR
                            Übertrag                              947,50+
    14.03.2025  14.03.2025  Werk GmbH                           2.100,00+
                Kontostand am 31.03.2025 um 20:03 Uhr           3.047,50+`,
  ],
  [
    'German, S and H, no year on rows',
    'EUR',
    `
    EUR-Konto                              Kontoauszug 3/2025
    Bu-Tag  Wert    Vorgang
                    alter Kontostand vom 28.02.2025     1.000,00 H
    03.03.  03.03.  Kartenzahlung PN:931       12,50 S
                    Bäckerei Korn
    03.03.  04.03.  Dauerauftrag               40,00 S
    14.03.  14.03.  Werk GmbH                           2.100,00 H
                    neuer Kontostand vom 31.03.2025     3.047,50 H`,
  ],
  [
    'German, value date on the second line',
    'EUR',
    `
    Alter Saldo     1.000,00 Euro
    Neuer Saldo     3.047,50 Euro

    Buchung      Buchung / Verwendungszweck      Betrag (EUR)
    Valuta
    03.03.2025   Lastschrift Bäckerei                  -12,50
    04.03.2025   Filiale 7
    03.03.2025   Dauerauftrag Verein                   -40,00
    05.03.2025
    14.03.2025   Werk GmbH                           2.100,00
    15.03.2025   Personalnummer 12`,
  ],
  [
    'German, description before the date',
    'EUR',
    `
    Beschreibung                Verbuchungsdatum         Betrag
    Bäckerei Korn                     03.03.2025        -12,50€
    Wertstellung 02.03.2025

    Verein                            03.03.2025        -40,00€
    Belastungen

    Werk GmbH                         14.03.2025     +2.100,00€
    ~~~
    Dein alter Kontostand                            +1.000,00€
    Ausgehende Transaktionen                            -52,50€
    Einkommende Transaktionen                        +2.100,00€
    Dein neuer Kontostand                            +3.047,50€`,
  ],
  [
    'German, year on the next line and a detached sign',
    'EUR',
    `
    Alter Saldo per 28.02.2025                     EUR   + 1.000,00
    Buchung   Valuta   Vorgang                  Soll          Haben
    03.03.    03.03.   Kartenzahlung         - 12,50
    2025      2025     Bäckerei Korn
    03.03.    04.03.   Dauerauftrag          - 40,00
    2025      2025
    14.03.    14.03.   Werk GmbH                         + 2.100,00
    2025      2025
                                                        Neuer Saldo
                                                   EUR   + 3.047,50`,
  ],
  [
    'German, days as headings',
    'EUR',
    `
    Kontowährung Euro
    Angaben zu den Umsätzen      Valuta    zu Ihren Lasten   zu Ihren Gunsten
    Alter Kontostand vom 28.02.2025                                  1.000,00
    Buchungsdatum: 03.03.2025
    Bäckerei Korn                03.03              12,50-
    Verein                       03.03              40,00-
    Buchungsdatum: 14.03.2025
    Werk GmbH                    14.03                               2.100,00
    Neuer Kontostand vom 31.03.2025                                  3.047,50`,
  ],
  [
    'British, amount on the last line and one date a day',
    'GBP',
    `
    Sort code 00-11-22
    Date        Payment type and details      Paid out    Paid in     Balance
    28 Feb 25        BALANCE BROUGHT FORWARD                         1,000.00
    03 Mar 25   VIS  CORNER BAKERY
                     LEEDS                       12.50
                DD   TOTAL FITNESS               40.00                 947.50
    14 Mar 25   CR   MILL LTD                            2,100.00    3,047.50
    31 Mar 25        BALANCE CARRIED FORWARD                         3,047.50`,
  ],
  [
    'British, newest first with the date under the description',
    'GBP',
    `
    GBP balance on 31 March 2025                        3,047.50 GBP
    Description                   Incoming    Outgoing        Amount
    Mill Ltd                      2,100.00                  3,047.50
    14 March 2025 | Ref 3

    Gym                                         -40.00        947.50
    3 March 2025 | Ref 2

    Card use of 15.00 EUR                       -12.50        987.50
    3 March 2025 | Ref 1

    GBP balance on 1 March 2025                         1,000.00 GBP`,
  ],
  [
    'Spanish, newest first',
    'EUR',
    `
    Saldo inicial: 1.000,00 €      Saldo final: 3.047,50 €

    F. Operación   F. Valor      Concepto             Importe          Saldo
    14 mar 2025    14 mar 2025   Talleres SA       2.100,00 €     3.047,50 €
    3 mar 2025     4 mar 2025    Transporte          −40,00 €       947,50 €
    3 mar 2025     3 mar 2025    Panadería           −12,50 €       987,50 €`,
  ],
  [
    'French, dates that look like amounts',
    'EUR',
    `
    Relevé du 28 février 2025 au 31 mars 2025       Monnaie : Euro

    Date    Nature des opérations             Valeur      Débit       Crédit
            SOLDE CREDITEUR AU 28.02.2025                           1 000,00
    03.03   CB BOULANGERIE 01/03              03.03      12 ,50
    03.03   TOTAL                             04.03       40,00
    14.03   VIR ATELIER 12                    14.03                 2 100,00
            TOTAL DES OPERATIONS                          52,50     2 100,00
            SOLDE CREDITEUR AU 31.03.2025                           3 047,50`,
  ],
  [
    'Dutch, Af and Bij in a column',
    'EUR',
    `
    Beginsaldo      Eindsaldo
    € 1.000,00      € 3.047,50

    Datum        Omschrijving     Af/Bij       Bedrag   Mutatiesoort
    03-03-2025   Bakkerij         Af            12,50   Betaalautomaat
    03-03-2025   Sportclub        Af            40,00   Incasso
    14-03-2025   Molen BV         Bij        2.100,00   Overschrijving`,
  ],
  [
    'Italian, description after the amount',
    'EUR',
    `
    Data       Valuta        Uscite      Entrate   Descrizione
    28/02/25                            1.000,00   SALDO INIZIALE IN EURO
    03/03/25   03/03/25       12,50                Panificio
    03/03/25   04/03/25       40,00                Palestra
    14/03/25   14/03/25                 2.100,00   Officina Srl
    31/03/25                            3.047,50   SALDO FINALE IN EURO`,
  ],
  [
    'Portuguese, month first with decimal points',
    'EUR',
    `
    Extrato de 2025/03/01 a 2025/03/31     Moeda: EUR

    Data    Data
    Lanc.   Valor   Descritivo        Débito     Crédito       Saldo
                    SALDO INICIAL                           1 000.00
    3.03    3.03    Padaria            12.50                  987.50
    3.03    3.04    Ginásio            40.00                  947.50
    3.14    3.14    Oficina Lda                 2 100.00    3 047.50
                    SALDO FINAL                             3 047.50`,
  ],
  [
    'Swedish, year first',
    'SEK',
    `
    Ingående saldo    1 000,00 kr

    Bokföringsdag   Text              Belopp        Saldo
    25-03-03        Bageri 12         -12,50       987,50
    25-03-03        Gym               -40,00       947,50
    25-03-14        Verket AB       2 100,00     3 047,50`,
  ],
  [
    'Norwegian, dates without separators',
    'NOK',
    `
    Kontoutskrift 01.03.2025 - 31.03.2025

    Forklaring           Rentedato   Ut av konto   Inn på konto   Bokført
    Inngående saldo                                    1.000,00
    Bakeri                    0303         12,50                     0303
    Trening                   0303         40,00                     0303
    Verket AS                 1403                     2.100,00      1403
    Utgående saldo                                     3.047,50`,
  ],
  [
    'Polish, labels on two lines',
    'PLN',
    `
    Waluta rachunku: PLN

    Data operacji   Typ operacji       Kwota operacji        Saldo
    Data waluty     Opis operacji
                    Saldo poprzednie                      1 000,00
    03.03.2025      ZAKUP                      -12,50       987,50
    01.03.2025      Kwota oryg.: 2,90 EUR
    03.03.2025      PRZELEW                    -40,00       947,50
    14.03.2025      PRZELEW                  2 100,00     3 047,50
                    Saldo końcowe                         3 047,50`,
  ],
  [
    'Swiss, money in first and a collective order',
    'CHF',
    `
    IBAN CH00 0000 0000 0000 0000 0

    Datum      Text            Gutschrift   Lastschrift   Valuta        Saldo
    28.02.25   Kontostand                                            1'000.00
    03.03.25   Bäckerei                           12.50   03.03.25
               Sammelauftrag                      40.00   03.03.25     947.50
               Verein                             25.00
               Zeitung                            15.00
    14.03.25   Werk AG           2'100.00                 14.03.25   3'047.50
    31.03.25   Kontostand                                            3'047.50`,
  ],
  [
    'Indian, numbered rows with Dr and Cr',
    'INR',
    `
    Opening Balance: Rs.1,000.00

    No   Txn Date    Particulars           Amount          Balance
    1    03-Mar-     UPI/CR/1/BAKERY    12.50(Dr)       987.50(Cr)
         2025
    2    03-Mar-     UPI/2/GYM          40.00(Dr)       947.50(Cr)
         2025
    3    14-Mar-     NEFT/MILL       2,100.00(Cr)     3,047.50(Cr)
         2025`,
  ],
  [
    'Australian, figures far right of their labels',
    'AUD',
    `
    BSB 000 111        Period 1 Mar 2025 - 31 Mar 2025

    Date     Transaction               Debit          Credit           Balance
    01 Mar 2025 OPENING BALANCE                                        $1,000.00 CR
    03 Mar 24 SEVEN BAKERY
             Value Date: 01/03/2025            12.50                     $987.50 CR
    03 Mar   GYM                               40.00                     $947.50 CR
    14 Mar   MILL PTY                                        2,100.00  $3,047.50 CR
    31 Mar   CLOSING BALANCE                                           $3,047.50 CR`,
  ],
  [
    'American, directions from headings',
    'USD',
    `
    March 1, 2025 through March 31, 2025
    Beginning balance      $1,000.00
    Ending balance         $3,047.50

    Checks paid
    Check   Date      Amount      Check   Date      Amount
    101     03/03      12.50      102     03/03      40.00

    Deposits and other credits
    Date      Description                           Amount
    03/14     Mill Inc                            2,100.00

    Daily ending balance
    Date      Amount      Date      Amount
    03/03     947.50      03/14   3,047.50`,
  ],
  [
    'no labels, and no sign but the running balance',
    'EUR',
    `
    Opening balance 1,000.00 EUR
    2025-03-03 Bakery 12.50 987.50
    2025-03-03 Deposit on a rented bicycle 40.00 947.50
    2025-03-14 Mill 2,100.00 3,047.50`,
  ],
  [
    'numbered rows in running text, with the direction first',
    'SAR',
    `
    Opening balance SAR 1,000.00
    1 03/03/2025 04/03/2025 BAKERY DR 12.50
    2 03/03/2025 04/03/2025 PAYROLL SERVICE DR 40.00
    3 14/03/2025 14/03/2025 MILL CR 2,100.00
    Closing balance SAR 3,047.50`,
  ],
  [
    'labels in an unknown language',
    'EUR',
    `
    Saldo 28.02.2025    1 000,00 €
    Kuupäev      Selgitus       Sisse      Välja
    03.03.2025   Pagar                     12,50
    03.03.2025   Klubi                     40,00
    14.03.2025   Veski       2 100,00
    Saldo 31.03.2025    3 047,50 €`,
  ],
];

test.each(LAYOUTS)('%s', (_name, currency, text) => {
  const statement = parseText(text);
  expect(datesAndAmounts(statement).sort()).toEqual(ROWS);
  expect(statement.currency).toBe(currency);
  expect(statement.balanceCheck).toEqual({ openingMinor: 100000, closingMinor: 304750, addsUp: true });
});
