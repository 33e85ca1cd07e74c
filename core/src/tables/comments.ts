import { z } from 'zod';
import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { defineTable } from './define';
import * as field from './fields';

export const commentTables = {
  comments: defineTable({
    scopes: ['group'],
    schema: z.object({ expenseId: field.id, text: field.text(LIMITS.commentLength) }),
    writer: 'author',
    fixedFields: ['expenseId'],
    erasedOnDelete: { text: '' },
    references: ({ expenseId }) => ({ expenses: [expenseId] }),
    check({ row }) {
      if (!row.deleted && !row.text) throw new AppError('invalid_row', undefined, { text: 'required' });
    },
    history: { headline: ['expenseId'], creationOnly: true },
  }),
};
