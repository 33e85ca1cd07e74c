import { newMember } from '@fairpenny/core/members';
import type { Content } from '@fairpenny/core/tables';
import type { Edit } from '../../shared/store/edit';

export interface Person {
  name: string;
  /** Null for a placeholder. */
  userId: string | null;
}

/** `people` must include the user. Their order decides who gets leftover cents. */
export async function createGroup(
  edit: Edit,
  content: Content<'groups'>,
  people: readonly Person[],
): Promise<{ groupId: string; memberIds: string[] }> {
  const groupId = edit.newId();
  await edit.save('groups', { ...content, id: groupId, scopeId: groupId });
  const members = await edit.saveAll(
    'members',
    people.map(({ name, userId }, position) => ({ ...newMember(name, position, userId), scopeId: groupId })),
  );
  return { groupId, memberIds: members.map((member) => member.id) };
}
