import { z } from 'zod';
import { AppError } from '../errors';
import { SPLIT_MODES } from '../splitting';
import { defineTable } from './define';
import { splitParts } from './expenses';
import * as field from './fields';

export const GROUP_TYPES = ['trip', 'housemates', 'couple', 'event', 'other'] as const;
export type GroupType = (typeof GROUP_TYPES)[number];

export const groupFields = z
  .object({
    name: field.name,
    type: z.enum(GROUP_TYPES),
    currency: field.currency,
    openUntilRepaid: z.boolean(),
    startDate: field.day.nullable(),
    endDate: field.day.nullable(),
    defaultSplit: z.object({ splitMode: z.enum(SPLIT_MODES), shares: splitParts }).nullable(),
  })
  .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
    path: ['endDate'],
    error: 'endBeforeStart',
  });

export const groupTables = {
  groups: defineTable({
    scopes: ['group'],
    root: true,
    schema: groupFields,
    writer: 'member',
    history: { headline: ['name'] },
  }),

  /** A place in a group or household. Without a user it is a placeholder. */
  members: defineTable({
    scopes: ['group', 'household'],
    schema: z.object({
      name: field.name,
      /** On a new row this is a request, which the server grants only for the writer or someone they know. */
      userId: field.id.nullable(),
      /** Who held the place before leaving, so that what they wrote still has a name. */
      formerUserId: field.id.nullable(),
      /** When the user took the place. The earliest is in charge of the group. */
      joinedAt: field.moment.nullable(),
      /** Set when the user took the place over from a placeholder, which may have been a mistake. */
      claimed: z.boolean(),
      /** A copy of the user's own name and IBAN, which nobody else can alter, for the transfer QR. */
      bankAccount: z.object({ name: z.string(), iban: z.string() }).nullable(),
      /** Set when the user deleted their account. The neutral name then stays. */
      erased: z.boolean(),
      /** False once they have moved out. */
      active: z.boolean(),
      /** The order in which members were added. */
      position: z.int().min(0),
    }),
    writer: 'member',
    serverFields: { bankAccount: null, formerUserId: null, joinedAt: null, claimed: false, erased: false },
    fixedFields: ['userId', 'position'],
    rebase: (edit, current) => (current.erased ? { ...edit, name: current.name } : edit),
    check({ row }) {
      if (row.deleted && row.userId) throw new AppError('member_in_use');
    },
    history: {
      headline: ['name', 'userId'],
      omits: ['bankAccount'],
      arrivesQuietly: (member) => member.userId === member.createdBy,
    },
  }),

  /**
   * A request to end someone's stay in a group or household, so that leaving and removing work offline. It is
   * among its author's own rows, which can be written even when the group is deleted or already lost.
   */
  departures: defineTable({
    scopes: ['user'],
    schema: z.object({
      fromScopeId: field.id,
      memberId: field.id,
      userId: field.id,
      /** Tells this stay from a later one. The server fills it in for a device that had yet to hear it. */
      joinedAt: field.moment.nullable(),
      wrongClaim: z.boolean(),
      /** Whether the user knew that they were the last, and so agreed to everything being erased. */
      mayErase: z.boolean(),
    }),
    writer: 'member',
    fixedFields: ['fromScopeId', 'memberId', 'userId', 'joinedAt', 'wrongClaim', 'mayErase'],
  }),

  /** One user's own settings for a group. The row's id is the group's. */
  groupPreferences: defineTable({
    scopes: ['user'],
    schema: z.object({ archived: z.boolean(), muted: z.boolean() }),
    writer: 'member',
  }),
};
