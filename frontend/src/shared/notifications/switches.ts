import { storedState } from '../device/storedState';

/** Which kinds of notification this device shows. */
export const useNotificationSwitches = storedState('notifications', {
  comments: true,
  reminders: true,
  trips: true,
  priceRises: true,
  limits: true,
});
