import { route } from '../../shared/navigation/route';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationRoutes = {
  Notifications: route('settings/notifications', () => NotificationsScreen),
};
