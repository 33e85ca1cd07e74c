// A budget is a scope: a user's own, or a household's. Every amount in it names its currency, so that a change of
// the budget's currency rewrites no row and cannot relabel one that was entered offline meanwhile.
import { z } from 'zod';
import { convertMinor } from '../money';
import { passage } from './activities';
import { defineTable, GENERATED, type RowMeta } from './define';
import { GROUP_CATEGORIES } from './expenses';
import * as field from './fields';

const BUDGETS = ['user', 'household'] as const;
const MAX_ROUTE_STEPS = 500;

export const INCOME_CATEGORIES = ['salary', 'otherIncome'] as const;
export const STARTING_CATEGORIES = [...GROUP_CATEGORIES, 'subscriptions', ...INCOME_CATEGORIES] as const;
export type StartingCategory = (typeof STARTING_CATEGORIES)[number];

export const CATEGORY_SYMBOLS = [
  'tag',
  ...STARTING_CATEGORIES,
  'car',
  'travel',
  'children',
  'pets',
  'sport',
  'education',
  'insurance',
  'coffee',
  'clothes',
] as const;
export type CategorySymbol = (typeof CATEGORY_SYMBOLS)[number];

const isUntouched = ({ updatedAt }: RowMeta): boolean => updatedAt === GENERATED;

/** What a transaction, a repeating rule and one changed occurrence all say. */
const terms = z.object({
  description: field.description,
  /** Negative for money that goes out. */
  amountMinor: field.nonZeroMinor,
  currency: field.currency,
  categoryId: field.id.nullable(),
  /** Between one's own accounts, and so neither income nor spending. */
  isTransfer: z.boolean(),
  /** The household's member who paid or received it. Null for the joint account, and in a personal budget. */
  payerId: field.id.nullable(),
});
export type Terms = z.infer<typeof terms>;

const transactionFields = terms.extend({
  date: field.day,
  note: field.note,
  /** In the currency that the budget had at the time. Without a rate, these two repeat the amount. */
  convertedMinor: field.amountMinor,
  convertedCurrency: field.currency,
  rate: field.rate.nullable(),
  /** The server replaces a rate that is `estimated` or `missing` once it has a better one. */
  rateKind: z.enum(['same', 'published', 'estimated', 'typed', 'missing']),
  source: z.enum(['manual', 'group', 'import', 'bank', 'recurring']),
  /** What an imported row is called in its file or at its bank. For a share, the id that its filing has. */
  sourceRef: field.text(200).nullable(),
  passage,
  /** The repeating item that posted this, or that this is a charge of. */
  seriesId: field.id.nullable(),
  /** The occurrence whose place this charge takes. */
  occurrenceId: field.id.nullable(),
  /** Set once a person has undone its match, so that it is never matched again. */
  isApart: z.boolean(),
  /** The subscription's last amount, on the charge that exceeded it. */
  risenFromMinor: field.amountMinor.nullable(),
  /** Set on a share of a group's expense. */
  share: z
    .object({ groupId: field.id, groupName: field.name, expenseId: field.id, memberId: field.id })
    .nullable(),
});

function convertsAsStated(row: z.infer<typeof transactionFields>): boolean {
  const { amountMinor, currency, convertedMinor, convertedCurrency, rate } = row;
  if (rate === null) return convertedCurrency === currency && convertedMinor === amountMinor;
  try {
    return convertMinor(amountMinor, currency, convertedCurrency, rate) === convertedMinor;
  } catch {
    return false;
  }
}

export const budgetTables = {
  /** A starting category has no row until somebody changes it. */
  categories: defineTable({
    scopes: BUDGETS,
    schema: z
      .object({
        /** Empty while a starting category goes by its translated name. */
        name: field.name.or(z.literal('')),
        starter: z.enum(STARTING_CATEGORIES).nullable(),
        kind: z.enum(['spend', 'income']),
        symbol: z.enum(CATEGORY_SYMBOLS),
        /** Where its transactions count while it is deleted, those entered offline meanwhile included. */
        movedTo: field.id.nullable(),
        passage,
      })
      .refine(({ name, starter }) => name || starter, { path: ['name'], error: 'required' }),
    writer: 'member',
    generated: true,
    fixedFields: ['kind', 'starter'],
    history: {
      headline: ['name', 'starter'],
      arrivesQuietly: (row) => isUntouched(row) || row.passage === 'imported',
    },
  }),

  /** A category's monthly limit, from the budget month that holds `fromDay` until the next such row. */
  categoryLimits: defineTable({
    scopes: BUDGETS,
    schema: z.object({
      categoryId: field.id,
      /** A day and not a month, so that another start day rewrites no limit. */
      fromDay: field.day,
      limitMinor: field.positiveMinor.nullable(),
      currency: field.currency,
    }),
    writer: 'member',
    generated: true,
    history: { headline: ['categoryId', 'fromDay'], arrivesQuietly: isUntouched },
  }),

  /** The budget's own rate for amounts that have no other way into its currency. */
  budgetRates: defineTable({
    scopes: BUDGETS,
    schema: z.object({ fromCurrency: field.currency, toCurrency: field.currency, rate: field.rate }),
    writer: 'member',
    history: { headline: ['fromCurrency', 'toCurrency', 'rate'] },
  }),

  recurringRules: defineTable({
    scopes: BUDGETS,
    schema: terms
      .extend({
        ...field.schedule,
        description: field.description.min(1, 'required'),
        isSubscription: z.boolean(),
      })
      .refine(({ startDate, endDate }) => !endDate || startDate <= endDate, {
        path: ['endDate'],
        error: 'endBeforeStart',
      }),
    writer: 'member',
    fixedFields: ['seriesId'],
    references: ({ payerId }) => ({ members: [payerId] }),
    history: { headline: ['description', 'amountMinor', 'currency', 'seriesId'] },
  }),

  /** "This one only". The row's id is the occurrence's. */
  recurringOverrides: defineTable({
    scopes: BUDGETS,
    schema: terms.extend({
      seriesId: field.id,
      occurrenceDate: field.day,
      /** Null leaves all terms, and the date, as the rule has them. */
      amountMinor: field.nonZeroMinor.nullable(),
      date: field.day,
      skipped: z.boolean(),
    }),
    writer: 'member',
    generated: true,
    references: ({ payerId }) => ({ members: [payerId] }),
    history: { headline: ['description', 'occurrenceDate', 'seriesId'], arrivesQuietly: isUntouched },
  }),

  transactions: defineTable({
    scopes: BUDGETS,
    schema: transactionFields.refine(convertsAsStated, { path: ['rate'], error: 'rate' }),
    writer: 'member',
    generated: true,
    isDerived: ({ source, share }) => source === 'group' || share !== null,
    references: ({ payerId }) => ({ members: [payerId] }),
    history: {
      headline: ['description', 'amountMinor', 'currency'],
      arrivesQuietly: (row) => row.passage === 'imported',
    },
  }),

  /** Stands in the feed for all the rows of one import. Undoing that deletes it. */
  imports: defineTable({
    scopes: BUDGETS,
    schema: z.object({ rowCount: z.int().min(0) }),
    writer: 'author',
    history: { headline: ['rowCount'] },
  }),

  pots: defineTable({
    scopes: BUDGETS,
    schema: z.object({
      name: field.name,
      targetMinor: field.positiveMinor,
      currency: field.currency,
      dueDate: field.day.nullable(),
    }),
    writer: 'member',
    history: { headline: ['name', 'targetMinor', 'currency'] },
  }),

  /** What a pot holds is the sum of these, so that two deposits made offline both count. */
  potDeposits: defineTable({
    scopes: BUDGETS,
    schema: z.object({
      potId: field.id,
      amountMinor: field.nonZeroMinor,
      currency: field.currency,
      date: field.day,
    }),
    writer: 'member',
    fixedFields: ['potId'],
    references: ({ potId }) => ({ pots: [potId] }),
    history: { headline: ['potId', 'amountMinor', 'currency'] },
  }),

  /** The category that a share was re-filed under. The row's id is the share's `sourceRef`. */
  shareFilings: defineTable({
    scopes: BUDGETS,
    schema: z.object({ categoryId: field.id }),
    writer: 'member',
  }),

  /** Where the user's shares of a group count, from which day on. The row's id is the group's. */
  shareRoutes: defineTable({
    scopes: ['user'],
    schema: z.object({
      /** Oldest first. A null `budgetId` is nowhere. Before the first step, it is the user's own budget. */
      routeSteps: z.array(z.object({ from: field.day, budgetId: field.id.nullable() })).max(MAX_ROUTE_STEPS),
    }),
    writer: 'member',
  }),

  /** The shares of one group that stayed in a household's history when the user left it. */
  sharesLeftBehind: defineTable({
    scopes: ['user'],
    schema: z.object({ householdId: field.id, groupId: field.id, expenseIds: z.array(field.id) }),
    writer: 'server',
  }),
};
