import { parseTypedDecimal, toTypedDecimal } from '@fairpenny/core/money';
import { field } from '@fairpenny/core/tables';
import { currentFormat } from '../../shared/i18n/format';

/** Null unless the text is a rate above zero. */
export const readRate = (text: string): string | null =>
  field.rate.safeParse(parseTypedDecimal(text, currentFormat().locale)).data ?? null;

export const rateText = (rate: string | null | undefined): string =>
  rate ? toTypedDecimal(rate, currentFormat().locale) : '';
