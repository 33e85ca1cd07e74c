import type { Language } from '@fairpenny/core/languages';
import type { Member } from '@fairpenny/core/members';

export interface Person {
  id: string;
  displayName: string;
  language: Language;
}

/** A place as it is now, or as much as a feed entry kept of it. */
export type PlaceState = Partial<Member>;

interface PlaceChange {
  before: PlaceState | null;
  after: PlaceState;
}

export const NEUTRAL_NAMES: Record<Language, string> = { en: 'Former member', de: 'Ehemaliges Mitglied' };

export const holderOf = (state: PlaceState): string | null => state.userId ?? state.formerUserId ?? null;

/** The names under which a place stood for the person, as opposed to whoever had it before or after them. */
export function namesOf(
  person: Person,
  place: Member,
  history: readonly PlaceChange[],
): Set<string | undefined> {
  const states = [place, ...history.flatMap(({ before, after }) => (before ? [before, after] : [after]))];
  const namesHeldBy = (userId: string | null): (string | undefined)[] =>
    states.filter((state) => !state.erased && holderOf(state) === userId).map(({ name }) => name);
  const own = [person.displayName, ...namesHeldBy(person.id)];

  const wasRightlyTheirs =
    place.userId === person.id || states.some((state) => state.formerUserId === person.id);
  if (wasRightlyTheirs) return new Set([...own, ...namesHeldBy(null)]);

  // A place that they claimed by mistake came with somebody else's name.
  const borrowed = history
    .filter(({ before, after }) => after.userId === person.id && before?.userId !== person.id)
    .map(({ before }) => before?.name);
  return new Set(own.filter((name) => !borrowed.includes(name)));
}
