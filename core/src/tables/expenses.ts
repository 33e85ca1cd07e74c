import { z } from 'zod';
import { AppError } from '../errors';
import { keepSettledRate } from '../expenses/pricing';
import { LIMITS } from '../limits';
import { addsUp, SPLIT_MODES, SPLIT_VALUE_PLACES } from '../splitting';
import { defineTable, type WriteCheck } from './define';
import * as field from './fields';

export const GROUP_CATEGORIES = [
  'general',
  'groceries',
  'dining',
  'transport',
  'lodging',
  'rent',
  'utilities',
  'household',
  'entertainment',
  'shopping',
  'health',
  'gifts',
] as const;
export type GroupCategory = (typeof GROUP_CATEGORIES)[number];

/**
 * Where an expense's rate came from. Only `estimated` is ever replaced: by `published` once the day's rate is
 * final, or by `pinned` once a repayment has been made on it.
 */
const RATE_KINDS = ['same', 'published', 'estimated', 'pinned', 'typed', 'charged'] as const;

const people = <Part extends z.ZodType>(part: Part): z.ZodArray<Part> =>
  z.array(part).min(1, { abort: true }).max(LIMITS.membersPerGroup, { abort: true });

export const splitValue = z
  .string()
  .regex(new RegExp(`^\\d{1,13}(\\.\\d{1,${SPLIT_VALUE_PLACES}})?$`), { abort: true });

const splitPart = z.object({ memberId: field.id, value: splitValue });

export const splitParts = people(splitPart);

/** An expense travels whole, so that two offline edits can never merge into shares that do not add up. */
export const expenseFields = z.object({
  description: field.description.min(1, 'required'),
  note: field.note,
  date: field.day,
  categoryId: z.enum(GROUP_CATEGORIES),
  /** Negative for a refund. */
  amountMinor: field.nonZeroMinor,
  currency: field.currency,
  groupCurrency: field.currency,
  groupAmountMinor: field.amountMinor,
  rate: field.rate,
  rateKind: z.enum(RATE_KINDS),
  /** The day on which a looked-up rate was published. */
  rateDate: field.day.nullable(),
  splitMode: z.enum(SPLIT_MODES),
  payers: people(
    z.object({ memberId: field.id, amountMinor: field.nonZeroMinor, groupAmountMinor: field.amountMinor }),
  ),
  /** `amountMinor` is in the group's currency. */
  shares: people(splitPart.extend({ amountMinor: field.amountMinor })),
  /** The repeating expense that this is an occurrence of. */
  seriesId: field.id.nullable(),
  imported: z.boolean(),
});

/** Refuses money that was entered while the group had another currency. */
export function checkGroupCurrency({ row, root }: WriteCheck<{ groupCurrency: string }>): void {
  if (!row.deleted && row.groupCurrency !== root?.currency) throw new AppError('currency_changed');
}

/** What each occurrence of a repeating expense has in common. */
const template = expenseFields.omit({ date: true, seriesId: true, imported: true });
export type ExpenseTemplate = z.infer<typeof template>;

const coherent = <Expense extends ExpenseTemplate>(schema: z.ZodType<Expense>): z.ZodType<Expense> =>
  schema
    .refine(
      ({ currency, groupCurrency, rate, rateKind }) =>
        currency === groupCurrency ? rateKind === 'same' && rate === '1' : rateKind !== 'same',
      { path: ['rate'], error: 'rate' },
    )
    .refine(addsUp, { path: ['shares'], error: 'invalid' });

const references = ({ payers, shares }: ExpenseTemplate): { members: string[] } => ({
  members: [...payers, ...shares].map((part) => part.memberId),
});

export const expenseTables = {
  expenses: defineTable({
    scopes: ['group'],
    schema: coherent(expenseFields),
    writer: 'member',
    generated: true,
    rebase: keepSettledRate,
    references,
    check: checkGroupCurrency,
    history: {
      headline: ['description', 'amountMinor', 'currency'],
      arrivesQuietly: (expense) => expense.imported,
    },
  }),

  /**
   * How a series goes on from `startDate`. Its id is the series' id. "This and future" moves the start, and the
   * past needs no rule, since it has been posted as expenses.
   */
  repeatingExpenses: defineTable({
    scopes: ['group'],
    schema: coherent(template.extend({ ...field.schedule, periodsLate: z.int().min(-500).max(500) })),
    writer: 'member',
    fixedFields: ['seriesId'],
    references,
    check({ row }) {
      if (row.id !== row.seriesId) throw new AppError('invalid_row');
    },
    history: { headline: ['description', 'amountMinor', 'currency', 'frequency'] },
  }),
};
