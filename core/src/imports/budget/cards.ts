import { negate } from '../../money';
import { keyOf } from '../values/text';

/** How a card's own list words the money that pays it off, which is no income. Matches a description's key. */
export const CARD_PAID_OFF =
  /payment(received)?thankyou|ausgleichkreditkarte|^pagamentorecebido$|erhaltenbestendank/;

/** Many cards list spending as positive. The payment with a minus gives such a file away, and it is turned round. */
export function fromHoldersSide<Row extends { description: string; amountMinor: number }>(
  rows: Row[],
): Row[] {
  const positive = rows.filter((row) => row.amountMinor > 0);
  const negative = rows.filter((row) => row.amountMinor < 0);
  const paysOff = (row: Row): boolean => CARD_PAID_OFF.test(keyOf(row.description));
  const isDebt = positive.length >= negative.length && negative.some(paysOff) && !positive.some(paysOff);
  return isDebt ? rows.map((row) => ({ ...row, amountMinor: negate(row.amountMinor) })) : rows;
}
