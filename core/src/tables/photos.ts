import { z } from 'zod';
import { defineTable } from './define';
import * as field from './fields';

export const photoTables = {
  /** A receipt: a photo or a PDF. Its file travels apart from the row. */
  photos: defineTable({
    scopes: ['group'],
    schema: z.object({
      expenseId: field.id,
      kind: z.enum(['image', 'pdf']),
      /** Set by the server once it holds the file. */
      storageKey: z.string().nullable(),
    }),
    writer: 'member',
    serverFields: { storageKey: null },
    fixedFields: ['expenseId', 'kind'],
    references: ({ expenseId }) => ({ expenses: [expenseId] }),
    history: { headline: ['expenseId'] },
  }),
};
