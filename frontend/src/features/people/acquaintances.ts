import { useRead } from '../../shared/store/hooks';
import { readPlaces } from './places';

export interface Acquaintance {
  userId: string;
  name: string;
  /** The group or household that the name is from. */
  knownFrom: string;
}

/** The users who share a group or household with this one, the latest first. */
export function useAcquaintances(): Acquaintance[] {
  const { data } = useRead(['acquaintances'], async (db, myId) => {
    const places = await readPlaces(db);
    const scopes = await db
      .selectFrom('groups')
      .select(['id', 'name'])
      .unionAll(db.selectFrom('households').select(['id', 'name']))
      .execute();
    const mine = new Set(places.filter(({ userId }) => userId === myId).map(({ scopeId }) => scopeId));

    const known = new Map<string, Acquaintance>();
    for (const { userId, name, scopeId } of places.sort((a, b) => b.createdAt - a.createdAt)) {
      if (!userId || userId === myId || known.has(userId) || !mine.has(scopeId)) continue;
      known.set(userId, { userId, name, knownFrom: scopes.find(({ id }) => id === scopeId)?.name ?? '' });
    }
    return [...known.values()];
  });
  return data ?? [];
}
