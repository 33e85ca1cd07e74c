import { isCurrency } from '@fairpenny/core/money';
import { phrases, type Phrases } from './phrases';

/** The likeliest meaning of a shared symbol comes first. */
const SYMBOLS = new Map(
  Object.entries({
    '€ euro euros': 'EUR',
    '£': 'GBP',
    $: 'USD CAD AUD NZD SGD HKD MXN CLP COP ARS TWD',
    us$: 'USD',
    'c$ ca$': 'CAD',
    'a$ au$': 'AUD',
    nz$: 'NZD',
    s$: 'SGD',
    hk$: 'HKD',
    nt$: 'TWD',
    r$: 'BRL',
    '¥': 'JPY CNY',
    円: 'JPY',
    '₩ 원': 'KRW',
    '₹': 'INR',
    rs: 'INR PKR LKR NPR',
    kr: 'SEK NOK DKK ISK',
    zł: 'PLN',
    kč: 'CZK',
    ft: 'HUF',
    lei: 'RON',
    '₺ tl': 'TRY',
    rp: 'IDR',
    rm: 'MYR',
    '₱': 'PHP',
    '฿': 'THB',
    '₫': 'VND',
    '₪': 'ILS',
    '₦': 'NGN',
  }).flatMap(([symbols, codes]) => symbols.split(' ').map((symbol) => [symbol, codes.split(' ')] as const)),
);

/** Codes that a statement in capitals is far more likely to use as words. */
const ALSO_WORDS = new Set(['ALL', 'BOB', 'CHE', 'CUP', 'SOS', 'STD', 'TOP']);

/** The currencies that a code or symbol can stand for; none when it is any other word. */
export function currenciesOf(unit: string): string[] {
  if (isCurrency(unit)) return ALSO_WORDS.has(unit) ? [] : [unit];
  return SYMBOLS.get(unit.toLowerCase().replace(/\.$/, '')) ?? [];
}

/** Countries and their banking terms, for statements that print a shared symbol or none. */
export const HOMELANDS: [string, Phrases][] = Object.entries({
  USD: 'fdic, ncua',
  CAD: 'canada, canadian, interac',
  AUD: 'australia, bsb, afsl',
  NZD: 'new zealand',
  SGD: 'singapore',
  HKD: 'hong kong',
  MXN: 'clabe',
  CLP: 'chile',
  COP: 'colombia',
  ARS: 'cbu, cuit',
  GBP: 'sort code',
  INR: 'ifsc, gstin, neft',
  NOK: 'norge, kontoutskrift, beløp',
  DKK: 'danmark, kontoudskrift, beløb',
  SEK: 'sverige, kontoutdrag, belopp',
  ISK: 'kennitala',
  JPY: '残高',
  CNY: '人民币',
  MYR: 'malaysia, pidm',
  ZAR: 'south africa',
}).map(([code, list]) => [code, phrases(list)]);

export const CURRENCY_LABEL =
  phrases(`currency, währung, kontowährung, devise, monnaie, moneda, divisa, moeda,
  valuta, waluta, měna`);

export const ACCOUNT_TITLE = phrases(
  'account, statement, savings, konto, compte, cuenta, conto, conta, rekening',
);

export const EXCHANGE =
  phrases(`foreign, original*, exchange, rate, conversion, non sterling, fremdwährung*, kurs,
  wechselkurs, taux, cambio, koers`);
