import { byPosition, endsStayAt, traceOf, vacated, type Member } from '@fairpenny/core/members';
import type { Db } from '../../shared/database/open';

/**
 * The members of one group or household, or of all, in order and with the deleted ones. Whoever the user has
 * removed, themselves included, is gone from their place before the server has heard of it.
 */
export async function readPlaces(db: Db, scopeId?: string): Promise<Member[]> {
  const [places, departures] = await Promise.all([
    db
      .selectFrom('members')
      .selectAll()
      .where((where) => where.and(scopeId === undefined ? {} : { scopeId }))
      .execute(),
    db.selectFrom('departures').selectAll().execute(),
  ]);
  return places.sort(byPosition).map((place) => {
    const departure = departures.find((request) => endsStayAt(request, place));
    return departure ? { ...vacated(place), ...traceOf(departure) } : place;
  });
}
