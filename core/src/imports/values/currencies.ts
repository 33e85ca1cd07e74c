import { isCurrency } from '../../money';
import { cellAt, cellError, type Line } from '../sheet/lines';
import { glossary, keyOf } from './text';

const SYMBOLS = glossary({
  EUR: '€, euro, euros',
  GBP: '£',
  PLN: 'zł',
  CZK: 'Kč',
  HUF: 'Ft',
  BGN: 'лв',
  TRY: '₺, TL',
  UAH: '₴, грн',
  RUB: '₽',
  INR: '₹',
  ILS: '₪',
  KRW: '₩',
  THB: '฿',
  VND: '₫',
  PHP: '₱',
  NGN: '₦',
  JPY: '円',
  AED: 'د.إ',
  SAR: 'ر.س',
});

const SHARED_SYMBOL = /^([A-Z]{0,3}\$|[¥元৳\u20a0-\u20bf]|([Kk]r|S?Fr|lei|Rs|Rp|RM|R|S\/|K[Ss]h|руб|р)\.?)$/;

/** The currency that a code or symbol names, if it names exactly one. */
export function currencyNamed(text: string): string | undefined {
  if (isCurrency(text)) return text;
  const key = keyOf(text);
  return isCurrency(key.toUpperCase()) ? key.toUpperCase() : SYMBOLS.get(key);
}

/** Whether the text is a symbol such as $ or kr, which marks money without saying whose. */
export const isSharedSymbol = (text: string): boolean => SHARED_SYMBOL.test(text);

export function readCurrency(line: Line, column: number | undefined): string {
  const currency = currencyNamed(cellAt(line, column));
  if (!currency) throw cellError('import_bad_currency', line, column);
  return currency;
}
