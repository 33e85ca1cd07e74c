import { z } from 'zod';
import { defineTable } from './define';
import * as field from './fields';

/**
 * `overruled` keeps a change that lost to another: `after` is what its author wrote, `before` what won.
 * `recovered` is a row that a device brought back after the server was restored from a backup.
 * `lapsed` is a household's repeating item that ended because its person left.
 */
const ACTIVITY_KINDS = [
  'created',
  'edited',
  'deleted',
  'restored',
  'movedIn',
  'movedOut',
  'lapsed',
  'overruled',
  'recovered',
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/**
 * A field for rows that also come and go by a move between scopes, or with an import and its Undo. It tells which of
 * these last happened, and is the only one that a deletion or a restore writes.
 */
export const passage = z.enum(['movedIn', 'movedOut', 'imported', 'unimported']).nullable();
export type Passage = z.infer<typeof passage>;

const snapshot = z.record(z.string(), z.unknown());

export const activityTables = {
  /**
   * The feed and each row's history. `createdBy` is who acted, or null when a rule or the server did. For a
   * rule, `updatedBy` is whose device ran it.
   */
  activities: defineTable({
    scopes: ['group', 'household', 'user'],
    schema: z.object({
      kind: z.enum(ACTIVITY_KINDS),
      refTable: z.string(),
      refId: field.id,
      before: snapshot.nullable(),
      after: snapshot,
    }),
    writer: 'server',
  }),
};
