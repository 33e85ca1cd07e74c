import { endsStayAt } from '@fairpenny/core/members';
import { changesTo } from '@fairpenny/core/sync';
import type { Database } from '../database/tables';
import type { Effect } from '../sync/rules';
import type { Work } from '../sync/work';

const allOf = (work: Work, scopeId: string) => work.db.deleteFrom('invites').where('scopeId', '=', scopeId);

export async function revokeInvites(work: Work, userId: string, scopeId: string): Promise<void> {
  await work.enter(scopeId, userId);
  await allOf(work, scopeId).execute();
}

/** Someone who was removed may hold any of the links. Someone who left takes only their own with them. */
export const revokeOnDeparture: Effect = async (work, changes) => {
  for (const { scopeId, before, after } of changesTo('members', changes)) {
    if (!before?.userId || after?.userId) continue;
    const removed = changesTo('departures', changes).some(
      ({ after: departure }) =>
        departure && departure.scopeId !== before.userId && endsStayAt(departure, before),
    );
    const invites = allOf(work, scopeId);
    await (removed ? invites : invites.where('createdBy', '=', before.userId)).execute();
  }
};

export async function forgetExpiredInvites(db: Database): Promise<void> {
  await db.deleteFrom('invites').where('expiresAt', '<', new Date()).execute();
}
