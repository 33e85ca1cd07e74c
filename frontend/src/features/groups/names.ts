import { t } from 'i18next';
import type { Group } from './queries';

/** Enough of a member for a name or an avatar, even while their row is still on its way. */
export function memberOf(group: Group, memberId: string): { name: string; position: number } {
  return group.members.find((member) => member.id === memberId) ?? { name: t('common.someone'), position: 0 };
}

/** "You" for the user's own place. */
export const nameOf = (group: Group, memberId: string): string =>
  memberId === group.me.id ? t('common.you') : memberOf(group, memberId).name;
