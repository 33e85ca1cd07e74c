import type { GroupType } from '@fairpenny/core/tables';
import type { IconName } from '../../shared/ui';

export const TYPE_ICONS: Record<GroupType, IconName> = {
  trip: 'airplane',
  housemates: 'home-outline',
  couple: 'heart-outline',
  event: 'party-popper',
  other: 'account-group-outline',
};
