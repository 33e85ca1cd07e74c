import { phrases, type Phrases } from './phrases';

/** `value` is an amount in some languages and a value date in others. `aside` holds figures that are not rows. */
export type Role = 'date' | 'text' | 'out' | 'in' | 'amount' | 'balance' | 'value' | 'aside' | 'unknown';

const DATE =
  phrases(`date, dates, dt, day, posted, datum, buchungstag, buchungsdatum, belegdatum, umsatzdatum, kaufdatum,
  bu tag, tag, wertstellung, valutadatum, fecha, f valor, f oper*, dia, data, boekdatum, rentedatum,
  transactiedatum, dato, rentedato, bokført, bogført, bokföringsdag, bokföringsdatum, transaktionsdag,
  transaktionsdatum, valutadag, dag, maksup, arvop, päivä*, kirjauspäivä, arvopäivä, pvm, tarih*, tanggal, dags*,
  értéknap, ngày, дата, ημερομηνία, 日付, 年月日, 取引日, 利用日, 日期, 거래일*, 날짜`);

/** A summary's dates, which would make its figures pass for a row. */
export const DEADLINE = phrases(
  'due date, statement date, fällig*, échéance, vencimiento, vencimento, förfallo*',
);

const TEXT =
  phrases(`description*, details, particulars, narrat*, remarks, payee, merchant, counterparty, memo, credit card,
  beschreibung, erläuterung*, verwendungszweck, buchungstext, vorgang, text, texte, tekst, libellé*, nature,
  détail, concepto*, descripción, detalle*, descrizione, causale, descrição, descritivo, histórico,
  omschrijving, beskrivning, beskrivelse, forklaring, selite, viesti, opis, tytuł, popis, açıklama, keterangan,
  descriere, detalii, megnevezés, описание, περιγραφή, 摘要, 内容, 적요, 내용`);

const ASIDE =
  phrases(`foreign, original*, orig, rate, fee, fees, limit*, due, minimum, points, reward*, cashback,
  daily cash, vat, tax, quantity, fremdwährung*, kurs, gebühr*, origine, cours, cambio, comisión, a adeudar, koers,
  vreemde, utl*`);

const BALANCE =
  phrases(`balance, bal, saldo, saldos, valutensaldo, kontostand, solde, sold, zůstatek, zostatok,
  egyenleg, bakiye, staða, số dư, остаток, υπόλοιπο, 残高, 余额, 餘額, 結餘, 结余, 잔액`);

const OUT = phrases(`debit*, dr, out, outgoing*, outflow*, withdraw*, payment, payments, charges, purchases,
  subtract*, spent, expense*, soll, belastung*, lastschrift*, lasten, ausgang, ausgänge, zahlungsausgang,
  ausgaben, retrait*, sortant, sortie*, dépense*, cargo, cargos, debe, retiro*, gasto*, egreso*, salida*, addebit*,
  uscit*, dare, saída*, af, debet, afschrijving*, afgeschreven, uttag, ut, uttak, hævet, ud, otot, veloitus,
  obciążeni*, wypłat*, wydatki, winien, výdaj*, terhelés*, borç, ghi nợ, расход, χρέωση, 出金, 支払, 引出, 支出,
  提取, 支取, 출금`);

const IN = phrases(`credit*, cr, paid in, money in, payments in, in out, incoming*, inflow*, deposit*,
  receipts, received, addition*, added, income, lodge*, haben, gutschrift*, gunsten, eingang, eingänge,
  zahlungseingang, einnahmen, dépôt*, entrant, entrée*, recette*, abono*, haber, ingreso*, entrada*, accredit*,
  entrat*, avere, bij, bijschrijving*, bijgeschreven, insättning*, inn, innskudd, indsat, ind, panot, hyvitys,
  kredit, uznani*, wpłat*, wpływy, příj*, jóváírás*, alacak, ghi có, приход, πίστωση, 入金, 預り, 預入, 預かり,
  存入, 收入, 입금`);

/** Too common as words to count unless they are the whole label. */
const IN_ALONE = phrases('in, amount in, ma');

const AMOUNT = phrases(`amount*, amt, sum, betrag, umsatz, montant, somme, importe, monto, cantidad, importo,
  montante, quantia, bedrag, belopp, beløp, beløb, määrä, summa, kwota, částka, suma, összeg, tutar*, jumlah,
  mutasi, upphæð, số tiền, сумма, ποσό, 金額, 金额, 금액`);

const VALUE = phrases('value, valor, valeur, valuta, wert, buchung, total');

const MINOR_TEXT = phrases(`transaction*, activity, type, category, ref, reference, number, no, check, cheque,
  chq, name, item, opération*, operación, operazion*, movim*, lançamento*, transaktion*, transactie*, art,
  referen*, naam, estabelecimento, currency, ccy, währung, devise, moneda, divisa, account, status, time`);

const BY_PRECEDENCE: [Role, Phrases][] = [
  ['aside', DEADLINE],
  ['date', DATE],
  ['text', TEXT],
  ['aside', ASIDE],
  ['balance', BALANCE],
  ['out', OUT],
  ['in', IN],
  ['amount', AMOUNT],
  ['value', VALUE],
  ['text', MINOR_TEXT],
];

/** What a column with this folded label holds. */
export function roleOf(label: string): Role {
  if (IN_ALONE.shareOf(label) === 1) return 'in';
  const role = BY_PRECEDENCE.find(([, names]) => names.foundIn(label))?.[0] ?? 'unknown';
  if (role !== 'out' || !IN.foundIn(label)) return role;
  return PAYMENTS.begins(label) ? 'in' : 'amount';
}

/** Money out of an account, but money in to a card. */
export const PAYMENTS = phrases('payment, payments, paiements, pagos, pagamentos');
export const CHEQUES = phrases('check, checks, cheque, cheques');
