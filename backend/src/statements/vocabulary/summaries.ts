import { phrases } from './phrases';

const OPENING = `opening balance, beginning balance, starting balance, start balance, previous balance,
  initial balance, prior balance, old balance, previous statement, last statement, last month's balance,
  previous account balance, previous closing balance, alter kontostand, alter saldo, anfangssaldo, anfangsbestand,
  saldovortrag, vorsaldo, voriger saldo, letzte abrechnung, letzten abrechnung, letzte rechnung, ancien solde,
  solde précédent, solde initial, solde d'ouverture, solde de départ, saldo anterior, saldo inicial,
  fatura anterior, saldo iniziale, saldo precedente, beginsaldo, vorig openstaand saldo, vorig saldo, oud saldo,
  ingående saldo, föregående saldo, inngående saldo, forrige saldo, forrige utskrift, saldo fra kontoutskrift,
  föregående faktura, startsaldo, primosaldo, tidligere saldo, alkusaldo, saldo początkowe, saldo poprzednie,
  poprzedniego wyciągu, saldo otwarcia, počáteční zůstatek, nyitó egyenleg, sold inițial, saldo awal, 前月残高, 期初余额,
  上期結餘`;

const CLOSING = `closing balance, ending balance, end balance, new balance, final balance, statement balance,
  outstanding balance, total amount due, total desta fatura, total a pagar, importe a pagar, importe a adeudar,
  rechnungsbetrag, neuer kontostand, neuer saldo, endsaldo, schlusssaldo, endbestand, nouveau solde, solde final,
  solde de clôture, solde de fermeture, saldo final, saldo actual, nuevo saldo, saldo atual, saldo finale,
  nieuw openstaand saldo, nuovo saldo, eindsaldo, nieuw saldo, utgående saldo, ny saldo, nytt saldo, att betala,
  slutsaldo, ultimosaldo, loppusaldo, saldo końcowe, saldo zamknięcia, konečný zůstatek, záró egyenleg, sold final,
  saldo akhir, 期末余额, 期末結餘`;

const CARRIED = `brought forward, carried forward, balance forward, carried over, b/f, c/f, b/fwd, c/fwd,
  übertrag, vortrag, report, à reporter, reporté, suma y sigue, suma anterior, riporto, a riportare,
  transporte, a transportar, transport, overført, z przeniesienia, do przeniesienia, 繰越, 承前`;

const BALANCE = `balance, bal, saldo, kontostand, zwischensaldo, tagessaldo, solde, sold, zůstatek, egyenleg,
  bakiye, 残高, 余额, 結餘, 잔액`;

const TOTAL = `total, totals, totaling, totalling, this period, subtotal*, sub total, turnover, summe*, gesamt*,
  zwischensumme, umsatztotal, totaux, sous total, totale, totali, totales, totais, totaal, subtotaal, summa, sum,
  totalt, i alt, yhteensä, suma, razem, obroty, celkem, összesen, toplam, 合計, 合计, 小計, 합계`;

/** Words that keep a balance or a total company without making it a transaction. */
const FILLER = `as, of, at, on, the, for, from, to, and, this, your, in, out, account, statement, period, page, day,
  daily, average, month, end, start, opening, closing, item, items, s, next, current, ledger, grand, amount, due,
  money, debit*, credit*, cr, dr, deposits, withdrawals, payments, fees, transaction*, am, vom, per, um, uhr, zum,
  auf, von, seite, blatt, auszug, nr, der, zu ihren gunsten, au, le, de, des, du, en, votre, faveur, opérations,
  mouvements, al, a, del, do, em, dia, contabile, contable, contabilístico, periodo, op, van, pr, den, från,
  i deres favør, na, dzień, eur, euro, euros, gbp, usd, chf`;

const NOT_BOOKED =
  phrases(`average, available, minimum, maximum, lowest, highest, interest, subject, transfer*, points, reward*,
  cashback, limit, uncleared, mod, verfügbar*, disponib*, disponível, moyen, medio, promedio, dostępne`);

export const ZERO = phrases('nil, nul, null, nulo, nullo, zero');

const SUMMARY_WORDS = phrases(OPENING, CLOSING, CARRIED, BALANCE, TOTAL, FILLER);
const opening = phrases(OPENING);
const closing = phrases(CLOSING);
const carried = phrases(CARRIED);
const balance = phrases(BALANCE);
const total = phrases(TOTAL);

/** A `plain` balance opens or closes, depending on where it stands. */
export type BalanceKind = 'opening' | 'closing' | 'carried' | 'plain';

/** Which booked balance a folded label names, if any. */
export function balanceKindOf(label: string): BalanceKind | null {
  if (NOT_BOOKED.foundIn(label)) return null;
  if (opening.foundIn(label)) return 'opening';
  if (closing.foundIn(label)) return 'closing';
  if (carried.foundIn(label) && SUMMARY_WORDS.shareOf(label) > 0.7) return 'carried';
  return balance.foundIn(label) && SUMMARY_WORDS.shareOf(label) >= 0.5 ? 'plain' : null;
}

/** Also true of shops with names like "Total", so it raises a doubt and no more. */
export const hintsAtSummary = (label: string): boolean =>
  total.foundIn(label) || balance.foundIn(label) || balanceKindOf(label) !== null;

export const isSummary = (label: string): boolean =>
  hintsAtSummary(label) && SUMMARY_WORDS.shareOf(label) > 0.7;
