import { AppError } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import { newMember, nextPosition, type Member } from '@fairpenny/core/members';
import type { Content, Row } from '@fairpenny/core/tables';
import type { Edit } from '../../shared/store/edit';
import type { Store } from '../../shared/store/store';
import { readPlaces } from '../people/places';
import { hasEntries } from './entries';

export interface Person {
  name: string;
  /** Null for a placeholder. */
  userId: string | null;
}

export type GroupPreference = Content<'groupPreferences'>;

export const NO_PREFERENCE: GroupPreference = { archived: false, muted: false };

/** Adds people to a group or household, after those who are there. */
export async function addPeople(edit: Edit, scopeId: string, people: readonly Person[]): Promise<Member[]> {
  const places = await readPlaces(edit.db, scopeId);
  if (places.filter((place) => !place.deleted).length + people.length > LIMITS.membersPerGroup)
    throw new AppError('too_many_members', { limit: LIMITS.membersPerGroup });
  const first = nextPosition(places);
  return edit.saveAll(
    'members',
    people.map(({ name, userId }, index) => ({ ...newMember(name, first + index, userId), scopeId })),
  );
}

/** `people` must include the user. Their order decides who gets leftover cents. */
export async function createGroup(
  edit: Edit,
  content: Content<'groups'>,
  people: readonly Person[],
): Promise<{ groupId: string; memberIds: string[] }> {
  // The server would refuse it too, but by then a whole trip may have been entered offline.
  if (
    (await readPlaces(edit.db)).filter(({ userId }) => userId === edit.userId).length >= LIMITS.scopesPerUser
  )
    throw new AppError('too_many_scopes', { limit: LIMITS.scopesPerUser });
  const groupId = edit.newId();
  await edit.save('groups', { ...content, id: groupId, scopeId: groupId });
  const members = await addPeople(edit, groupId, people);
  return { groupId, memberIds: members.map((member) => member.id) };
}

export async function assertMayHaveCurrency(edit: Edit, group: Row<'groups'>): Promise<void> {
  const current = await edit.get('groups', group.id, group.id);
  if (group.currency !== current?.currency && (await hasEntries(edit.db, group.id)))
    throw new AppError('currency_fixed');
}

export async function updateGroup(edit: Edit, group: Row<'groups'>, added: readonly Person[]): Promise<void> {
  await assertMayHaveCurrency(edit, group);
  await edit.save('groups', group);
  await addPeople(edit, group.id, added);
}

export async function setGroupPreference(
  store: Store,
  groupId: string,
  changes: Partial<GroupPreference>,
): Promise<void> {
  await store.edit(async (edit) => {
    const current = (await edit.get('groupPreferences', edit.userId, groupId)) ?? NO_PREFERENCE;
    await edit.save('groupPreferences', { ...current, ...changes, id: groupId, scopeId: edit.userId });
  });
}
