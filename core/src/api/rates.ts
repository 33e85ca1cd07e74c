import { z } from 'zod';
import { field } from '../tables';

/** Bounds an answer that may reach back to 1999. */
export const CURRENCIES_PER_REQUEST = 8;

const currency = z.string().toUpperCase().pipe(field.currency);

export const dayRatesQuery = z.object({ date: field.day.optional(), base: currency.default('EUR') });

export const publicationsQuery = z.object({
  since: z.iso.date('date').refine((day) => day >= '1900', 'date'),
  currencies: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(currency).max(CURRENCIES_PER_REQUEST))
    .optional(),
});
