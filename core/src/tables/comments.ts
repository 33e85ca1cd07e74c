import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { defineTable } from './define';
import * as field from './fields';

export const COMMENTS_PER_READ_MARK = 500;

export const BLANK_NOTICE = { title: '', body: '', path: '' };

export const commentTables = {
  comments: defineTable({
    scopes: ['group'],
    schema: z.object({
      expenseId: field.id,
      /** A mention is a bare "@" here, so that a new name shows and an erased one does not live on. */
      text: field.text(LIMITS.commentLength),
      /** `at` is the index of the mention's "@" in the text. */
      mentions: z
        .array(z.object({ at: z.int().min(0), memberId: field.id }))
        .max(LIMITS.commentLength)
        .default([]),
      /** Just after the last comment that the writer had seen, so that no slow clock puts a reply first. */
      notBefore: field.moment.default(0),
      edited: z.boolean().default(false),
      /** When it reached the server, which may be long after it was written. */
      receivedAt: field.moment.nullable().default(null),
    }),
    writer: 'author',
    serverFields: { receivedAt: null },
    fixedFields: ['expenseId', 'notBefore', 'edited'],
    rebase(edit, current) {
      const reworded = edit.text !== current.text || !isEqual(edit.mentions, current.mentions);
      return reworded && current.text ? { ...edit, edited: true } : edit;
    },
    erasedOnDelete: { text: '', mentions: [] },
    references: ({ expenseId }) => ({ expenses: [expenseId] }),
    check({ row, previous }) {
      // Undoing a deletion restores the empty row first, and then saves its text again.
      if (row.deleted || previous?.deleted) return;
      if (!row.text) throw new AppError('invalid_row', undefined, { text: 'required' });
      if (row.mentions.some(({ at }, index, all) => row.text[at] !== '@' || at <= (all[index - 1]?.at ?? -1)))
        throw new AppError('invalid_row', undefined, { mentions: 'invalid' });
    },
    history: { headline: ['expenseId'], creationOnly: true },
  }),

  /**
   * Comments of one thread that the user has read. Marks name comments and not a time, so that one uploaded
   * late is still unread. They are only ever added, so two devices cannot undo each other's.
   */
  commentReads: defineTable({
    scopes: ['user'],
    schema: z.object({
      groupId: field.id,
      expenseId: field.id,
      commentIds: z.array(field.id).min(1).max(COMMENTS_PER_READ_MARK),
    }),
    writer: 'member',
  }),

  /** What another user, `createdBy`, has sent through the server. A device can only dismiss it. */
  notices: defineTable({
    scopes: ['user'],
    schema: z.object({ title: z.string(), body: z.string(), path: z.string() }),
    writer: 'member',
    serverFields: BLANK_NOTICE,
    erasedOnDelete: BLANK_NOTICE,
  }),
};
