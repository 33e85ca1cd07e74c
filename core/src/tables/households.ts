import { z } from 'zod';
import { defineTable } from './define';
import * as field from './fields';

export const householdFields = z.object({
  name: field.name,
  baseCurrency: field.currency,
  monthStartDay: field.monthStartDay,
});

export const householdTables = {
  households: defineTable({
    scopes: ['household'],
    root: true,
    schema: householdFields,
    writer: 'member',
    history: { headline: ['name'] },
  }),
};
