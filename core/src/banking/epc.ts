import { toDecimalText } from '../money';
import { isValidIban, toElectronicIban } from './iban';

const MAX_BYTES = 331;
const MAX_NAME_LENGTH = 70;
const MAX_TEXT_LENGTH = 140;
const MAX_AMOUNT_MINOR = 999_999_999_99;

// eslint-disable-next-line no-control-regex
const BREAKS_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;

/** A mark that reorders what the bank's app shows, or half of a surrogate pair, which UTF-8 cannot hold. */
const UNPRINTABLE = /^[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff]$/;

export interface BankTransfer {
  name: string;
  iban: string;
  amountMinor: number;
  currency: string;
  text: string;
}

/** A line break in a name would let whoever typed it supply the IBAN on the next line. */
function toOneLine(text: string): string {
  const printable = [...text].filter((character) => !UNPRINTABLE.test(character));
  return printable.join('').replace(BREAKS_AND_CONTROLS, ' ').trim();
}

const utf8Length = (text: string): number => encodeURIComponent(text).replace(/%../g, '_').length;

function fitLine(text: string, maxLength: number, maxBytes: number): string {
  let line = '';
  for (const character of toOneLine(text)) {
    const longer = line + character;
    if (longer.length > maxLength || utf8Length(longer) > maxBytes) break;
    line = longer;
  }
  return line.trimEnd();
}

/**
 * The text of an EPC069-12 payment QR code. Null where none is possible: the currency is not the euro, the IBAN
 * is invalid, the amount is out of range or the name is blank.
 */
export function epcPayload({ name, iban, amountMinor, currency, text }: BankTransfer): string | null {
  const account = toElectronicIban(iban);
  const isPayable = Number.isInteger(amountMinor) && amountMinor >= 1 && amountMinor <= MAX_AMOUNT_MINOR;
  if (currency !== 'EUR' || !isPayable || !isValidIban(account)) return null;

  const amount = `EUR${toDecimalText(amountMinor, currency)}`;
  // The empty lines hold the places of the BIC, the purpose code and the structured reference.
  const layOut = (payee: string, remittance: string): string =>
    ['BCD', '002', '1', 'SCT', '', payee, account, amount, '', '', remittance].join('\n');
  const bytesLeftBeside = (payee: string): number => MAX_BYTES - utf8Length(layOut(payee, ''));

  const payee = fitLine(name, MAX_NAME_LENGTH, bytesLeftBeside(''));
  if (!payee) return null;
  // Nothing may follow the last line that is used, not even a line break.
  return layOut(payee, fitLine(text, MAX_TEXT_LENGTH, bytesLeftBeside(payee))).trimEnd();
}
