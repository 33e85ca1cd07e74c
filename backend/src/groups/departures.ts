import { assertMayDepart, endsStayAt, traceOf } from '@fairpenny/core/members';
import { isMember } from '../sync/queries';
import type { Guard } from '../sync/rules';
import { circleOf } from './circle';
import { vacate } from './vacate';

/** No stay began at this moment, so a request that names it can never hit one. */
const NO_STAY = 0;

/**
 * Carries a request out here and not in an effect, so that the changes queued after it already find the place
 * empty. A request that comes too late, because either user is gone by now, is kept and does nothing.
 */
export const departures: Guard<'departures'> = async ({ work, row, previous, actorId }) => {
  if (previous) return row;
  const { fromScopeId } = row;
  const circle = isMember(await work.scope(fromScopeId), actorId)
    ? await circleOf(work, fromScopeId)
    : undefined;
  const place = circle?.places.find((candidate) => endsStayAt(row, candidate));
  if (circle && place) {
    assertMayDepart(circle, place, actorId, row);
    await vacate(work, place, actorId, traceOf(row));
  }
  return { ...row, joinedAt: row.joinedAt ?? place?.joinedAt ?? NO_STAY };
};
