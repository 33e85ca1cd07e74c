import { z } from 'zod';
import { defineTable } from './define';
import { checkGroupCurrency } from './expenses';
import * as field from './fields';

export const paymentTables = {
  payments: defineTable({
    scopes: ['group'],
    schema: z
      .object({
        fromMemberId: field.id,
        toMemberId: field.id,
        amountMinor: field.positiveMinor,
        groupCurrency: field.currency,
        date: field.day,
        method: z.enum(['manual', 'qr']),
        note: field.description,
        /** Identifies the state of the group's expenses when this was recorded: see `planBasis`. */
        basis: field.id.nullable(),
        /** The estimated and pinned rates that the payer saw, which stay for as long as the payment does. */
        pinnedRates: z.array(
          z.object({ expenseId: field.id, date: field.day, currency: field.currency, rate: field.rate }),
        ),
        /** Set once someone has said that this is no duplicate of a payment that looks like it. */
        confirmed: z.boolean(),
        imported: z.boolean(),
      })
      .refine((payment) => payment.fromMemberId !== payment.toMemberId, {
        path: ['toMemberId'],
        error: 'samePerson',
      }),
    writer: 'member',
    fixedFields: ['basis', 'pinnedRates'],
    references: ({ fromMemberId, toMemberId }) => ({ members: [fromMemberId, toMemberId] }),
    check: checkGroupCurrency,
    history: {
      headline: ['fromMemberId', 'toMemberId', 'amountMinor', 'groupCurrency'],
      arrivesQuietly: (payment) => payment.imported,
    },
  }),
};
