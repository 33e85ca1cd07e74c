import { daysBetween, plusDays, today } from '@fairpenny/core/dates';
import { nextOccurrence } from '@fairpenny/core/repeating';
import { afterAll, expect, it, vi } from 'vitest';
import { expenseDraft } from '../../dev/drafts';
import { postRepeatingExpenses, readRules } from '../../frontend/src/features/expenses/posting';
import { saveUpcoming, saveWithFuture } from '../../frontend/src/features/expenses/series';
import { expensesOf } from '../support/people';
import { createRandom } from '../support/random';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const MONTHLY = { frequency: 'monthly', endDate: null };
const SEEDS = Array.from({ length: 20 }, (_, seed) => seed);

// Devices and server share the clock, since what is taken back depends on the day on which a rule was changed.
vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, advanceTimeDelta: 1 });
afterAll(() => vi.useRealTimers());
const wait = (days) => vi.setSystemTime(Date.now() + days * 86_400_000 + 60_000);

it.each(SEEDS)('rent is due once a month after two people move it around offline, seed %i', async (seed) => {
  const random = createRandom(seed);
  vi.setSystemTime(`${2080 + seed}-01-${random.pick(['02', '28', '31'])}T10:00`);
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await server.groupOf([ana, ben]);
  const rentOn = (date) => expenseDraft(group, random.between(90_000, 99_999), { date });
  const rentNear = (date) => rentOn(plusDays(date, random.pick([-3, 0, 3, 4])));

  async function meet() {
    for (const device of [ben, ana, ben, ana]) {
      await device.sync();
      await postRepeatingExpenses(device.store, today());
      await device.sync();
    }
  }

  async function change({ store }) {
    await postRepeatingExpenses(store, today());
    const posted = random.pick((await expensesOf({ store })).slice(-3));
    const moved = { ...posted, ...rentNear(posted.date), seriesId: posted.seriesId };
    const nextOf = (rule) => nextOccurrence(rule, plusDays(today(), 1));
    const rule = (await readRules(store.db, group.id)).find(nextOf);
    await store.edit(
      random.pick([
        (edit) => edit.save('expenses', moved),
        (edit) => saveWithFuture(edit, moved, MONTHLY, today()),
        (edit) => saveUpcoming(edit, rentNear(nextOf(rule).date), MONTHLY, today(), rule),
      ]),
    );
  }

  await ana.store.edit((edit) => saveWithFuture(edit, rentOn(today()), MONTHLY, today()));
  wait(65);
  await meet();
  for (const device of [ana, ben, ana, ben]) {
    wait(random.below(20));
    await change(device);
  }
  await meet();
  wait(70);
  await meet();

  const expenses = await expensesOf(ana);
  expect(await expensesOf(ben)).toEqual(expenses);
  const dates = expenses.map(({ date }) => date);
  const gaps = dates.slice(1).map((date, index) => daysBetween(dates[index], date));
  expect(Math.min(...gaps), dates.join()).toBeGreaterThan(14);
  expect(Math.max(...gaps, daysBetween(dates.at(-1), today())), dates.join()).toBeLessThan(48);
});
