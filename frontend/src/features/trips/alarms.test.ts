import { plusDays, today } from '@fairpenny/core/dates';
import i18next from 'i18next';
import { expect, it } from 'vitest';
import { recordNotifications } from '../../../../test/support/notifications';
import trips from '../../shared/i18n/locales/en/trips.json';
import { alarmsFor, setAlarms } from './alarms';

await i18next.init({ lng: 'en', resources: { en: { translation: { trips } } } });

const trip = {
  id: 'japan',
  name: 'Japan',
  type: 'trip',
  startDate: '2030-03-10',
  endDate: '2030-03-31',
} as const;
const local = (text) => new Date(text).getTime();

it('goes off at nine in the morning, by the clock of the device', () => {
  expect(alarmsFor([trip], 0).map(({ at, text }) => [at, text.body.split('.')[0], text.path])).toEqual([
    [local('2030-03-07T09:00'), 'Starts in 3 days', '/groups/japan'],
    [local('2030-03-09T09:00'), 'Starts tomorrow', '/groups/japan'],
    [local('2030-04-01T09:00'), 'Last call for expenses', '/groups/japan'],
    [local('2030-04-02T09:00'), 'The trip is over', '/groups/japan/summary'],
  ]);
});

it('never sets one whose time has come', () => {
  expect(alarmsFor([trip], local('2030-03-09T09:00')).map(({ id }) => id)).toEqual([
    'trip/japan/lastCall',
    'trip/japan/summary',
  ]);
});

it('keeps the soonest when there are more than iOS takes', () => {
  const later = Array.from({ length: 30 }, (_, id) => ({
    ...trip,
    id: String(id),
    startDate: '2031-01-10',
    endDate: '2031-01-12',
  }));
  const alarms = alarmsFor([...later, trip], 0);
  expect(alarms.length).toBeLessThan(64);
  expect(alarms.slice(0, 4)).toEqual(alarmsFor([trip], 0));
});

it('moves and cancels alarms with their trip', async () => {
  const notifications = recordNotifications();
  const pending = () => [...notifications.scheduled].map(([id, { date }]) => [id, date.getTime()]);
  let earlier = {};
  const follow = (list) =>
    setAlarms(notifications, alarmsFor(list, Date.now()), {
      earlier,
      remember: (times) => (earlier = times),
    });

  await follow([{ ...trip, startDate: plusDays(today(), 10), endDate: plusDays(today(), 12) }]);
  expect(pending()).toHaveLength(4);
  await follow([{ ...trip, startDate: plusDays(today(), 2), endDate: null }]);
  expect(pending()).toEqual([['trip/japan/tomorrow', local(`${plusDays(today(), 1)}T09:00`)]]);
  await follow([]);
  expect(pending()).toEqual([]);
});
