import { route } from '../../shared/navigation/route';

export const notificationRoutes = {
  Notifications: route('settings/notifications', () => import('./NotificationsScreen')),
};
