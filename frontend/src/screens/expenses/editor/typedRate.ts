import { Decimal, parseTypedDecimal, toTypedDecimal } from '@fairpenny/core/money';
import { invertRate } from '@fairpenny/core/rates';
import { field } from '@fairpenny/core/tables';

export interface TypedRate {
  text: string;
  /** Set when the text says what one unit of the group's currency buys, as in 27,000 dong for a euro. */
  inverted: boolean;
}

/** Fewer digits than an inverted rate keeps, so that inverting it back loses the rounding. */
const TYPED_DIGITS = 10;

/** Null when the text is not a rate. */
export function readTypedRate({ text, inverted }: TypedRate, locale: string): string | null {
  const typed = parseTypedDecimal(text, locale);
  return field.rate.safeParse(typed && inverted ? invertRate(typed) : typed).data ?? null;
}

/** A stored rate the way round in which it was typed. It reads back as exactly the same rate. */
export function toTypedRate(rate: string, locale: string): TypedRate {
  const inverse = Decimal(invertRate(rate) ?? 0).prec(TYPED_DIGITS);
  const inverted = inverse.c.length <= Decimal(rate).c.length && invertRate(inverse.toString()) === rate;
  return { text: toTypedDecimal(inverted ? inverse.toString() : rate, locale), inverted };
}
