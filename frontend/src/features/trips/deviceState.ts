import { storedState } from '../../shared/device/storedState';
import type { AlarmTimes } from './alarms';

interface TripDeviceState {
  /** Kept, because a trip can be gone by the next launch while its alarms are still set. */
  alarms: AlarmTimes;
  /** The last reminder that was dismissed, by the id of the user's place in the group. */
  dismissed: Record<string, string>;
}

export const useTripDeviceState = storedState<TripDeviceState>('trips', {
  alarms: {},
  dismissed: {},
});
