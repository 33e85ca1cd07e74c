import { hasHistory, ownerOf, type Member } from '@fairpenny/core/members';
import { balanceOf } from '@fairpenny/core/settling';
import { useRead, type Loading } from '../../shared/store/hooks';
import { noTotals, readTotals } from '../settling/memberTotals';
import { readCircle, type OwnCircle } from './circle';

export type ListedPerson = Member & { balanceMinor: number; hasHistory: boolean };

export interface Roster extends OwnCircle {
  /** Those to show. A household has no placeholders, so it lists only its co-owners. */
  people: ListedPerson[];
  ownerId: string | null;
}

export function useRoster(scopeId: string): Loading<Roster | null> {
  return useRead(['roster', scopeId], async (db, userId) => {
    const circle = await readCircle(db, userId, scopeId);
    if (!circle) return null;
    const totals = await readTotals(db, scopeId);
    const people = circle.places
      .map((place) => {
        const sums = totals.find(({ memberId }) => memberId === place.id) ?? noTotals(place.id);
        return {
          ...place,
          active: place.active && !place.deleted,
          balanceMinor: balanceOf(sums),
          hasHistory: hasHistory(sums),
        };
      })
      .filter((person) => (circle.kind === 'group' ? !person.deleted || person.hasHistory : person.userId));
    return { ...circle, people, ownerId: ownerOf(circle.root, circle.places) };
  });
}
