import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationSwitches } from '../../shared/notifications/switches';
import { useSession } from '../../shared/session/session';
import { usePermission } from '../notifications/permission';
import { useIsInFront } from '../notifications/useIsInFront';
import { alarmsFor, setAlarms } from './alarms';
import { useTripDeviceState } from './deviceState';
import { useFollowedTrips } from './queries';

/** One update at a time, or a slow one could set an alarm that a later one has cancelled. */
let updates: Promise<unknown> = Promise.all([useTripDeviceState.loaded, useNotificationSwitches.loaded]);

/**
 * Keeps this device's scheduled notifications in step with the user's trips. They are set afresh when the app
 * comes back, perhaps in another time zone, and once notifications are allowed, since iOS refuses them till then.
 */
export function useTripReminders(): void {
  const { notifications } = useSession();
  const { language } = useTranslation().i18n;
  const trips = useFollowedTrips();
  const switchedOn = useNotificationSwitches((switches) => switches.trips);
  const permission = usePermission().data;
  const inFront = useIsInFront();

  useEffect(() => {
    let current = true;
    async function update(): Promise<void> {
      if (!trips || !current) return;
      await setAlarms(notifications, alarmsFor(switchedOn ? trips : [], Date.now()), {
        earlier: useTripDeviceState.getState().alarms,
        remember: (alarms) => useTripDeviceState.setState({ alarms }),
      });
    }
    updates = updates.then(update).catch(console.error);
    return () => void (current = false);
  }, [notifications, trips, switchedOn, language, permission, inFront]);
}
