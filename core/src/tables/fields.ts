import { z } from 'zod';
import { LIMITS } from '../limits';
import { isCurrency } from '../money';

// A schema's messages are keys of the app's `validation` texts, so that a form and the server share one rule.

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const STORABLE = /^(?:[^\u0000\ud800-\udfff]|[\ud800-\udbff][\udc00-\udfff])*$/;

export const id = z.string().regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'invalid');

export const text = (maxLength: number): z.ZodString =>
  z.string().trim().max(maxLength, { error: 'tooLong', abort: true }).regex(STORABLE, 'invalid');

export const name = text(LIMITS.nameLength).min(1, 'required');
export const description = text(LIMITS.descriptionLength);
export const note = text(LIMITS.noteLength);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254, 'tooLong')
  .check(z.email('email'));

export const day = z.iso.date('date').refine((value) => value >= '1970' && value < '2200', 'date');

/** Milliseconds since 1970. */
export const moment = z.int().min(0);

export const currency = z.string().refine(isCurrency, { error: 'currency', abort: true });

export const amountMinor = z
  .int()
  .min(-LIMITS.amountMinor, { error: 'amountTooLarge', abort: true })
  .max(LIMITS.amountMinor, { error: 'amountTooLarge', abort: true });
export const nonZeroMinor = amountMinor.refine((value) => value !== 0, { error: 'amountZero', abort: true });
export const positiveMinor = amountMinor.positive('amountZero');

/** A positive decimal. It is text, so that no float touches it. */
export const rate = z.string().regex(/^(?=.*[1-9])\d{1,18}(\.\d{1,36})?$/, { error: 'rate', abort: true });

export const monthStartDay = z.int().min(1).max(28);

export const FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** When something repeats. `seriesId` stays the same when "this and future" starts a new rule. */
export const schedule = {
  seriesId: id,
  frequency: z.enum(FREQUENCIES),
  startDate: day,
  endDate: day.nullable(),
  /** The intended day, where the start date's month is too short to have it. */
  dayOfMonth: z.int().min(1).max(31).nullable(),
};
