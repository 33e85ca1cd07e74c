import { z } from 'zod';
import { defineTable } from './define';
import * as field from './fields';

/**
 * `overruled` keeps a change that lost to another: `after` is what its author wrote, `before` what won.
 * `recovered` is a row that a device brought back after the server was restored from a backup.
 */
const ACTIVITY_KINDS = ['created', 'edited', 'deleted', 'restored', 'overruled', 'recovered'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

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
