import { AppError } from '../errors';
import type { Content } from '../tables';
import { ownerOf, type Circle, type Member } from './places';

type Departure = Content<'departures'>;

/** The placeholder that a user leaves behind. */
export const vacated = (place: Member): Member => ({
  ...place,
  userId: null,
  formerUserId: place.userId,
  joinedAt: null,
  claimed: false,
  bankAccount: null,
});

/** A request that waited offline must not hit someone who has taken the place since, or has come back to it. */
export const endsStayAt = (departure: Departure, place: Member): boolean =>
  place.scopeId === departure.fromScopeId &&
  place.id === departure.memberId &&
  place.userId === departure.userId &&
  (departure.joinedAt === null || place.joinedAt === departure.joinedAt);

/** A place remembers who held it, unless it was never theirs. */
export const traceOf = ({ wrongClaim, userId }: Departure): Pick<Member, 'formerUserId'> => ({
  formerUserId: wrongClaim ? null : userId,
});

export const usersBeside = (place: Member, places: readonly Member[]): Member[] =>
  places.filter(({ id, userId }) => userId && id !== place.id);

/** Anyone may leave, and only the person in charge removes others. */
export function assertMayDepart(
  { root, places }: Circle,
  place: Member,
  actorId: string,
  { wrongClaim, mayErase }: Departure,
): void {
  if (place.userId !== actorId && ownerOf(root, places) !== actorId) throw new AppError('owner_only');
  // Undoing takes the user's past shares out of their budget, which is right only if the place was another's.
  if (wrongClaim && !place.claimed) throw new AppError('forbidden');
  if (!mayErase && usersBeside(place, places).length === 0) throw new AppError('last_member');
}
