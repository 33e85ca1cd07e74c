import { freeName, type Member } from '@fairpenny/core/members';
import { vacate } from '../../groups/vacate';
import { findRow } from '../../sync/queries';
import type { Work } from '../../sync/work';
import { namesBeside } from '../placeNames';
import { holderOf, namesOf, NEUTRAL_NAMES, type Person, type PlaceState } from './names';

/** Takes a person's name off a place that they hold or once held, and out of its history. Its balance stays. */
export async function erasePlace(work: Work, place: Member, person: Person): Promise<void> {
  const { scopeId } = place;
  const history = await work.list('activities', scopeId, { refTable: 'members', refId: place.id });
  const names = namesOf(person, place, history);
  const taken = await namesBeside(work, place);
  const neutral = freeName(NEUTRAL_NAMES[person.language], taken);

  // Someone who has taken the place over, name and all, goes by their own name from now on.
  const holder = holderOf(place);
  const successor =
    holder && holder !== person.id ? await findRow(work.db, 'profiles', holder, holder) : undefined;
  function renamed<State extends PlaceState>(state: State): State {
    if (!names.has(state.name)) return state;
    return {
      ...state,
      name: successor && holderOf(state) === holder ? freeName(successor.displayName, taken) : neutral,
    };
  }

  for (const entry of history) {
    const [before, after] = [entry.before && renamed(entry.before), renamed(entry.after)];
    if (before !== entry.before || after !== entry.after)
      await work.put('activities', { ...entry, before, after });
  }

  const erased = { name: neutral, erased: true, formerUserId: null };
  if (place.userId === person.id) await vacate(work, renamed(place), person.id, erased);
  else await work.put('members', holder === person.id ? { ...place, ...erased } : renamed(place));
}
