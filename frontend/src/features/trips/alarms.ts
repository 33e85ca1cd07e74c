import { startOf } from '@fairpenny/core/dates';
import { remindersOf, stageOn, type Trip } from '@fairpenny/core/trips';
import { setHours } from 'date-fns/setHours';
import type { NotificationService, NotificationText } from '../../shared/notifications/service';
import { reminderText } from './wording';

const HOUR_OF_DAY = 9;

/** iOS keeps only 64 scheduled notifications of an app. Later ones get their turn as these pass. */
const MOST_SCHEDULED = 48;

export interface Alarm {
  id: string;
  at: number;
  text: NotificationText;
}

/** When each alarm that has been set goes off, by its id. */
export type AlarmTimes = Record<string, number>;

/** The reminders still to come, soonest first. */
export function alarmsFor(trips: readonly (Trip & { id: string; name: string })[], now: number): Alarm[] {
  const alarms = trips.flatMap((trip) =>
    remindersOf(trip).flatMap(({ kind, day }) => {
      const at = setHours(startOf(day), HOUR_OF_DAY).getTime();
      const stage = stageOn(day, trip);
      // One that is set for the past would show at once, and again at every launch.
      if (at <= now || !stage) return [];
      const path = `/groups/${trip.id}${kind === 'summary' ? '/summary' : ''}`;
      return {
        id: `trip/${trip.id}/${kind}`,
        at,
        text: { title: trip.name, body: reminderText(stage), path },
      };
    }),
  );
  return alarms.sort((a, b) => a.at - b.at).slice(0, MOST_SCHEDULED);
}

/** Makes `wanted` the only alarms pending. They are remembered first, so that a crash loses track of none. */
export async function setAlarms(
  notifications: Pick<NotificationService, 'schedule' | 'cancel'>,
  wanted: readonly Alarm[],
  { earlier, remember }: { earlier: AlarmTimes; remember(times: AlarmTimes): unknown },
): Promise<void> {
  const times = Object.fromEntries(wanted.map(({ id, at }) => [id, at]));
  for (const [id, at] of Object.entries(earlier)) {
    // Cancelling one that has gone off would take it out of the notification centre, unread.
    if (!(id in times) && at > Date.now()) await notifications.cancel(id);
  }
  await remember(times);
  for (const { id, at, text } of wanted) await notifications.schedule(id, new Date(at), text);
}
