import type { Circle, Member } from '@fairpenny/core/members';
import { ROOT_TABLES } from '@fairpenny/core/tables';
import type { Db } from '../../shared/database/open';
import { readPlaces } from './places';

export type OwnCircle = Circle & { me: Member };

/** Null unless the user is in the group or household. */
export async function readCircle(db: Db, userId: string, scopeId: string): Promise<OwnCircle | null> {
  const places = await readPlaces(db, scopeId);
  const me = places.find((place) => place.userId === userId);
  for (const kind of ['group', 'household'] as const) {
    const root = await db
      .selectFrom(ROOT_TABLES[kind])
      .selectAll()
      .where('scopeId', '=', scopeId)
      .executeTakeFirst();
    if (root && me) return { kind, root, places, me };
  }
  return null;
}
