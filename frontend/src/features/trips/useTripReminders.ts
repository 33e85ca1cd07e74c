import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useNotificationSwitches } from '../../shared/notifications/switches';
import { useSession } from '../../shared/session/session';
import { alarmsFor, setAlarms } from './alarms';
import { useTripDeviceState } from './deviceState';
import { useFollowedTrips } from './queries';

/** One update at a time, or a slow one could set an alarm that a later one has cancelled. */
let updates: Promise<unknown> = Promise.all([useTripDeviceState.loaded, useNotificationSwitches.loaded]);

/** Keeps this device's scheduled notifications in step with the user's trips. */
export function useTripReminders(): void {
  const { notifications } = useSession();
  const { language } = useTranslation().i18n;
  const trips = useFollowedTrips();
  const switchedOn = useNotificationSwitches((switches) => switches.trips);

  useEffect(() => {
    if (!trips) return undefined;
    let current = true;
    const apply = (): Promise<void> =>
      setAlarms(notifications, alarmsFor(switchedOn ? trips : [], Date.now()), {
        earlier: useTripDeviceState.getState().alarms,
        remember: (alarms) => useTripDeviceState.setState({ alarms }),
      });
    const update = (): void =>
      void (updates = updates.then(() => (current ? apply() : undefined)).catch(console.error));

    update();
    // By the time the app comes back, a traveller's morning may be in another time zone.
    const appState = AppState.addEventListener('change', (state) => state === 'active' && update());
    // A phone may have refused what was scheduled before the user allowed notifications.
    const stopWatching = useTripDeviceState.subscribe(
      (state, before) => state.askedToNotify !== before.askedToNotify && update(),
    );
    return () => {
      current = false;
      appState.remove();
      stopWatching();
    };
  }, [notifications, trips, switchedOn, language]);
}
