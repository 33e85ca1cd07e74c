export { createDeviceNotifications as createLocalNotifications } from '../../frontend/adapters/deviceNotifications';
