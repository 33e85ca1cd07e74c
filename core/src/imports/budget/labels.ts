import { currencyNamed } from '../values/currencies';
import { keyOf, keysOf } from '../values/text';

/** What apps and banks call their columns. Where a file has several of a kind, the earliest label here wins. */
const LABELS = {
  date: `booking date, Buchungstag, Buchungsdatum, könyvelés dátuma, date, transaction date, trans date, tran date,
    txn date, created on, started date, date started, Datum, Buchung, date opération, date d'opération,
    date de l'opération, dateop, fecha, fecha operación, fecha de operación, f operación, data, data operazione,
    data movimento, data mov, data da operação, data operacji, data transakcji, data tranzactiei, transactiedatum,
    boekdatum, boekingsdatum, dato, transaktionsdatum, bokföringsdag, bokföringsdatum, bogføringsdato,
    bokføringsdato, kirjauspäivä, päivämäärä, pvm, kuupäev, datums, datum zaúčtování, datum provedení, ημερομηνία,
    дата, дата операции, posting date, post date, posted date, completed date, date comptable,
    date de comptabilisation, fecha contable, data contabile, data lançamento, data księgowania, value date,
    Wertstellung, Valutadatum, date de valeur, date valeur, fecha valor, data valuta, data valor`,
  description: `payee, merchant, merchant name, counterparty, partner name, target name, Begünstigter/Auftraggeber,
    Empfänger/Auftraggeber Name, tegenrekeninghouder, handelaar, partner neve, Zahlungsempfänger*in,
    Zahlungsempfänger, Empfänger, Auftraggeber/Begünstigter, Auftraggeber/Empfänger,
    Beguenstigter/Zahlungspflichtiger, Begünstigter/Zahlungspflichtiger, Name Zahlungsbeteiligter,
    naam/omschrijving, naam tegenpartij, bénéficiaire, beneficiario, partner név, saaja/maksaja, mottagare,
    kontrahent, dane kontrahenta, nadawca/odbiorca, název protiúčtu, name, description 1, description, desc,
    transaction description, Beschreibung, Verwendungszweck, libellé, libellé simplifié, libellé opération,
    libellé de l'opération, concepto, descripción, descrizione, descrizione operazione, causale, descrição,
    descritivo, omschrijving, omschrijving-1, opis, opis operacji, opis transakcji, tytuł, popis, beskrivning,
    beskrivelse, forklaring, rubrik, selitys, selgitus, descriere, περιγραφή, описание, details,
    transaction details, narrative, particulars, text, tekst, naam, title, label, original description,
    original statement, Buchungstext, reason, memo, notes, note, Notiz, mededelingen, mededeling, közlemény,
    könyvelési információk, viesti, poznámka, payment reference, reference`,
  payer: 'payer, source name, Zahlungspflichtige*r, Auftraggeber, avsändare',
  amount: `amount, transaction amount, source amount, Buchungsbetrag, Betrag, Umsatz, montant,
    montant de l'opération, importe, monto, importo, montante, bedrag, transactiebedrag, kwota, kwota operacji,
    kwota transakcji, částka, objem, suma, összeg, belopp, beløb, beløp, määrä, summa, iznos, znesek, ποσό, сумма,
    сума, value, valor, gross, Brutto`,
  moneyOut: `outflow, debit, debits, debit amount, money out, paid out, out, withdrawal, withdrawals,
    withdrawal amount, withdrawal amt, dr, Lastschrift, expense, expenses, spent, Soll, Ausgang, Ausgaben,
    Belastung, cargo, cargos, debe, gastos, uscite, addebiti, dare, débito, af, debet, obciążenia, uttag, ut,
    ut fra konto, terhelés, χρέωση`,
  moneyIn: `inflow, credit, credits, credit amount, money in, paid in, in, deposit, deposits, deposit amount,
    income, deposit amt, cr, received, Haben, Eingang, Einnahmen, Gutschrift, abono, abonos, haber, ingresos,
    entrate, accrediti, avere, crédito, bij, kredit, uznania, insättning, inn, inn på konto, jóváírás, πίστωση`,
  sign: `debit/credit, credit/debit, debit or credit, credit debit indicator, dr/cr, cr/dr, d/c, c/d, sign, direction,
    in/out, income/expense, Soll/Haben, Soll/Haben-Kennzeichen, S/H, af bij, debet/credit, deebet/kreedit, d/k,
    sens, signo, segno`,
  fee: 'fee, source fee amount, Gebühr, Entgelt, frais',
  currency: `currency code, currency, source currency, ccy, Buchungswährung, monnaie, monn, valutacode, Währung,
    Waehrung, devise, moneda, divisa, moeda, munt, muntsoort, waluta, měna, devizanem, valuutta, valuuta, νόμισμα,
    валюта, valuta`,
  category: `category, category name, Kategorie, catégorie, categoría, kategoria, kategori, luokka, κατηγορία,
    категория`,
  note: `memo, notes, note, notes and #tags, comment, comments, Notiz, Notizen, Kommentar, Bemerkung, commentaire,
    nota, notas, comentario, notitie, opmerking, anteckning, notat, notatka, poznámka`,
  state: 'state, status, statut, état, estado, stato',
  impact: 'balance impact, Auswirkung auf Guthaben',
  type: 'type, transaction type, Typ, Art',
  account: 'account',
};

export type Role = keyof typeof LABELS;

const KEYS = new Map(Object.entries(LABELS).map(([role, labels]) => [role, keysOf(labels)]));

// A label can end in its unit: "Betrag (€)", "Amount EUR", "Montant en euros".
const UNIT = /^(.+?)(?: ?[([](.*)[)\]]|(?: in| en)?[ _](\S+))$/;
const LONGEST_LABEL = 60;

export interface Label {
  key: string;
  currency?: string;
}

export function parseLabel(text: string): Label {
  const label = text.slice(0, LONGEST_LABEL);
  const [, name = label, bracketed, lastWord] = UNIT.exec(label) ?? [];
  const currency = currencyNamed(bracketed ?? lastWord ?? '');
  return { key: keyOf(currency || bracketed !== undefined ? name : label), currency };
}

/** The positions of the columns that play a role, the likeliest first. */
export function columnsFor(role: Role, labels: readonly Label[]): number[] {
  const keys = KEYS.get(role) ?? [];
  return labels
    .map(({ key }, column) => ({ column, rank: keys.indexOf(key) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ column }) => column);
}
