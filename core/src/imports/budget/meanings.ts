import { LIMITS } from '../../limits';
import { cellAt, type Line, type SkippedLine } from '../sheet/lines';
import { isDate } from '../values/dateText';
import { keyOf, keysOf, remembering, tidyText } from '../values/text';
import { columnsFor } from './labels';
import { moneyColumns, type Layout } from './layout';
import { isKnownHeader, type Table } from './table';

const TOTALS = keysOf(
  `total, totals, subtotal, grand total, sum, balance, opening balance, closing balance, beginning balance,
  ending balance, Summe, Gesamt, Gesamtsumme, Saldo, Anfangssaldo, Endsaldo, Kontostand, alter Kontostand,
  neuer Kontostand, solde, ancien solde, nouveau solde, saldo inicial, saldo final, saldo iniziale, saldo finale,
  totale, totaal, razem, summa`,
);
// As in "Balance as of 31/01/2026".
const AS_OF = /( (as of|on|at|am|vom|per|au|al))? \d[^]*/i;
const CANCELLED = keysOf(
  `reverted, declined, denied, failed, cancelled, canceled, rejected, storniert, abgelehnt, rückgängig gemacht,
  annulé, refusé, rechazado, annullato, slettet, afvist`,
);
// What banks write in place of the date.
const PENDING = keysOf(
  'pending, offen, vorgemerkt, en attente, pendiente, reserverat, reservert, reserveret, varaus',
);
const OWN_MONEY_TYPES = `exchange, Umtausch, neutral, pot transfer, bank deposit to PP account, general card deposit,
  general credit card deposit, general withdrawal, user initiated withdrawal, general currency conversion,
  Bankgutschrift auf PayPal-Konto, allgemeine Währungsumrechnung`;
const TRANSFER_CATEGORIES = keysOf(
  `transfer, transfers, internal transfer, account transfer, credit card payment, balance adjustments,
  transfer for cash spending, Umbuchung, virement interne, traspaso, giroconto`,
);
const NO_CATEGORY = keysOf(
  'uncategorized, uncategorised, ready to assign, inflow: ready to assign, to be budgeted, inflow: to be budgeted',
);
const BOOKKEEPING =
  /^(transfer ?: |(starting|opening) balance$|saldo (anterior|inicial)$|(reconciliation|manual) balance adjustment$)/i;
const SPLIT_MARK = /^(Split \(\d+\/\d+\)|\(Split \d+(\/| of )\d+\)) ?/i;

const columnCalled = ({ labels }: Table, key: string): number =>
  labels.findIndex((label) => label.key === key);

/** Says why a line below the header is not a transaction. One that merely cannot be read is not passed over. */
export function skipReader(table: Table, layout: Layout): (line: Line) => SkippedLine['reason'] | null {
  const [state] = columnsFor('state', table.labels);
  const [impact] = columnsFor('impact', table.labels);
  const splitAmount = columnCalled(table, 'splitamount');
  const amounts = moneyColumns(layout);
  const isCancelled = remembering((word) => CANCELLED.includes(keyOf(word)));
  const isDated = remembering((text) => /^\d/.test(text) || isDate(text));
  const amountMatches = (line: Line, pattern: RegExp): boolean =>
    amounts.some((column) => pattern.test(cellAt(line, column)));

  return (line) => {
    if (isCancelled(cellAt(line, state))) return 'cancelled';
    // PayPal lists an authorisation as well as the payment that follows it.
    if (cellAt(line, impact) === 'Memo') return 'noMoney';
    // Actual lists a split as a whole, with no amount, and then its parts.
    if (/[1-9]/.test(cellAt(line, splitAmount)) && amountMatches(line, /^0([.,]0+)?$/)) return 'splitParent';

    if (isDated(cellAt(line, layout.date)) && amountMatches(line, /./)) return null;
    if (PENDING.includes(keyOf(cellAt(line, layout.date)))) return 'pending';
    // The same header again is harmless. Under another one, the columns would mean something else.
    if (isKnownHeader(line.cells)) return line.cells.join() === table.header?.cells.join() ? 'note' : null;
    if (line.cells.some((cell) => TOTALS.includes(keyOf(cell.replace(AS_OF, ''))))) return 'total';
    if (line.cells.every((cell, column) => !cell || layout.descriptions.includes(column))) return 'note';
    return amountMatches(line, /\d/) || line.cells.some(isDated) ? null : 'note';
  };
}

/** Says whether a row only moves or corrects the user's own money, and so is neither spending nor income. */
export function transferReader(table: Table, layout: Layout): (line: Line, description: string) => boolean {
  // Wise gives a row's type as its direction, and PayPal's monthly report as the description beside the name.
  const [type] = [
    ...columnsFor('type', table.labels),
    ...columnsFor('sign', table.labels),
    ...layout.descriptions.slice(1),
  ];
  const [account] = columnsFor('account', table.labels);
  // Only in Firefly III does the type "Transfer" stay among one's own accounts. At a bank it pays anyone.
  const isFirefly = columnCalled(table, 'journalid') >= 0;
  const ownTypes = keysOf(isFirefly ? 'transfer, opening balance, reconciliation' : OWN_MONEY_TYPES);
  // Actual writes a transfer with the other account as its payee, and no category.
  const accounts = new Set(table.lines.map((line) => cellAt(line, account)).filter(Boolean));
  const key = remembering(keyOf);

  return (line, description) => {
    const category = key(cellAt(line, layout.category));
    return (
      BOOKKEEPING.test(description) ||
      ownTypes.includes(key(cellAt(line, type))) ||
      (category ? !isFirefly && TRANSFER_CATEGORIES.includes(category) : accounts.has(description))
    );
  };
}

/** Undoes the apostrophes that keep a text from being run as a formula, or that a bank wraps it in. */
const unguarded = (text: string): string => text.replace(/^'(?:([=+\-@].*)|(.*)')$/, '$1$2');

const textOf = (cell: string, maxLength: number): string =>
  tidyText(unguarded(cell).replace(SPLIT_MARK, ''), maxLength);

export function descriptionOf(line: Line, layout: Layout, amountMinor: number): string {
  const payer = amountMinor > 0 ? cellAt(line, layout.payer) : '';
  const column = layout.descriptions.find((candidate) => cellAt(line, candidate));
  return textOf(payer || cellAt(line, column), LIMITS.descriptionLength);
}

export function noteOf(cell: string, description: string): string {
  const note = cell && textOf(cell, LIMITS.noteLength);
  return note === description ? '' : note;
}

export function categoryOf(cell: string): string | null {
  const name = textOf(cell, LIMITS.nameLength);
  return keyOf(name) && !NO_CATEGORY.includes(keyOf(name)) ? name : null;
}
