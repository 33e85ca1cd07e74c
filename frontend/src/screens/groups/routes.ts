import { route } from '../../shared/navigation/route';
import { EditGroupScreen } from './EditGroupScreen';
import { GroupScreen } from './GroupScreen';
import { GroupSettingsScreen } from './GroupSettingsScreen';
import { NewGroupScreen } from './NewGroupScreen';

export const groupRoutes = {
  NewGroup: route('groups/new', () => NewGroupScreen),
  Group: route('groups/:groupId', () => GroupScreen),
  GroupSettings: route('groups/:groupId/settings', () => GroupSettingsScreen),
  EditGroup: route('groups/:groupId/settings/edit', () => EditGroupScreen),
};
