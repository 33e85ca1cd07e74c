import { CHEQUES, PAYMENTS } from './columns';
import { phrases } from './phrases';

/** What a heading says of the lines below it. `ignored` lists figures that are not booked rows. */
export type Section = 'in' | 'out' | 'payments' | 'cheques' | 'mixed' | 'ignored';

const IGNORED = phrases(`daily balance*, daily ending balance*, daily ledger balance*, daily account balance*,
  balance by date, balance activity, pending, upcoming, scheduled, reverted, declined, interest rate*,
  interest charge calculation, interest calculation, rate change*, instalment plan*, installment plan*,
  vorgemerkt*, zinsstaffel, à venir, en attente, pendientes, scalare, próximas faturas, lançamentos futuros,
  reserverade, blokady`);

/** The instalments billed this time, as opposed to the plans themselves. */
const BILLED = phrases('plan transactions');

const IN = `deposits, credits, additions, refunds, receipts, income, incoming, money in, paid in, gutschriften,
  eingänge, einzahlungen, dépôts, reçus, versements, abonos, ingresos, depósitos, créditos, entradas, accrediti,
  entrate, bijschrijvingen, insättningar, uznania`;

const OUT = `withdrawals, debits, subtractions, deductions, purchases, charges, fees, advances, expenses, outgoing,
  money out, paid out, belastungen, ausgänge, auszahlungen, retraits, prélèvements, émis, achats, cargos, retiros,
  compras, gastos, débitos, saídas, addebiti, uscite, afschrijvingen, uttag, obciążenia`;

const LISTS = 'transactions, transaction, activity, umsätze, opérations, movimientos, movimenti';

const FILLER = `and, other, of, your, account, atm, debit, credit, card, electronic, online, banking, bank, service,
  cash, new, adjustments, transfers, interest, ach, paid, written, cleared, charged, summary, detail*, history,
  continued, cont, payments, checks, cheques, direct, misc*, und, et, autres, virements, y, e, otros, outros`;

const moneyIn = phrases(IN);
const moneyOut = phrases(OUT);
const lists = phrases(LISTS);
const headingWords = phrases(IN, OUT, LISTS, FILLER);

export function sectionOf(heading: string): Section | null {
  if (IGNORED.shareOf(heading) >= 0.3) return BILLED.foundIn(heading) ? 'mixed' : 'ignored';
  if (headingWords.shareOf(heading) < 0.6) return null;
  if (moneyIn.foundIn(heading)) return moneyOut.foundIn(heading) ? 'mixed' : 'in';
  if (moneyOut.foundIn(heading)) return 'out';
  if (CHEQUES.foundIn(heading)) return 'cheques';
  if (PAYMENTS.foundIn(heading)) return 'payments';
  return lists.foundIn(heading) ? 'mixed' : null;
}

/** A heading may sum up its section, as in "12 items totaling $80.00". */
export const TALLY = phrases('totaling, totalling, for a total of');

/** Descriptions that suggest money in: the last resort when the layout gives no sign. */
export const INCOME = phrases(`salary, payroll, wages, deposit, refund*, reversal, rebate, cashback, dividend,
  interest paid, interest earned, interest credit, direct credit, received, thank you, transfer from, gehalt, lohn,
  gutschrift*, erstattung, einzahlung, erhalten, überweisung von, salaire, remboursement, remise, reçu, dépôt,
  nómina, abono, ingreso, devolución, recibida, su pago, stipendio, accredito, rimborso, salário, estorno, recebid*,
  depósito, salaris, terugbetaling, lön, lønn, løn, insättning, palkka, wynagrodzenie, wpłata, zwrot, 給与`);

/** Wording that belongs to a card bill, where balances are debts and spending has no minus. */
export const CARD_BILL = phrases(`minimum payment, minimum repayment, minimum amount due, minimum due,
  min amount due, payment due date, total amount due, card statement, cardmember, kreditkartenabrechnung,
  kartenabrechnung, mindestzahlung, mindestbetrag, paiement minimum, relevé de carte, pago mínimo,
  extracto de tarjeta, extracto tarjeta, liquidación tarjeta, liquidación de tarjeta, pagamento mínimo,
  total da fatura, estratto conto carta, creditcardoverzicht, bestedingslimiet, lägsta belopp, minstebeløp,
  minimalna spłata, 利用代金明細`);
