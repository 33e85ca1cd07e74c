import { z } from 'zod';
import { LIMITS } from '../limits';
import { defineTable } from './define';
import * as field from './fields';

const RECEIPT_KINDS = ['image', 'pdf'] as const;
export type ReceiptKind = (typeof RECEIPT_KINDS)[number];

export const photoTables = {
  /** A receipt: a photo or a PDF. Its file travels apart from the row. */
  photos: defineTable({
    scopes: ['group'],
    schema: z.object({
      expenseId: field.id,
      kind: z.enum(RECEIPT_KINDS),
      /** What a PDF is listed as. A photo has no name. */
      name: field.text(LIMITS.nameLength).default(''),
      /** Set by the server once it holds the file. */
      storageKey: z.string().nullable(),
    }),
    writer: 'member',
    serverFields: { storageKey: null },
    fixedFields: ['expenseId', 'kind', 'name'],
    references: ({ expenseId }) => ({ expenses: [expenseId] }),
    history: { headline: ['expenseId'] },
  }),
};
