import { route } from '../../shared/navigation/route';

export const groupRoutes = {
  NewGroup: route('groups/new', () => import('./NewGroupScreen')),
  Group: route('groups/:groupId', () => import('./GroupScreen')),
  GroupSettings: route('groups/:groupId/settings', () => import('./GroupSettingsScreen')),
  EditGroup: route('groups/:groupId/settings/edit', () => import('./EditGroupScreen')),
};
