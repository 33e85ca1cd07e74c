import { today } from '@fairpenny/core/dates';
import { expenseDraft } from '../../dev/drafts';
import { endSeries, saveWithFuture } from '../../frontend/src/features/expenses/series';
import { recordPayment } from '../../frontend/src/features/settling/writes';
import { dinnerFor, spend, syncAll } from '../support/membership';
import { rowsOf } from '../support/people';
import { button, expect, input, shown, test } from './fixtures';

test('each edit that lost in one sync is told by itself', async ({ server, open }) => {
  const { ana, ben, group, expense } = await dinnerFor(server);
  const both = [expense, await spend(ana, group, 900, { description: 'Taxi' })];
  await syncAll(ana, ben);
  for (const device of [ana, ben])
    await device.store.edit((edit) =>
      edit.saveAll(
        'expenses',
        both.map((row) => ({ ...row, note: device.displayName })),
      ),
    );
  await syncAll(ben, ana);

  const page = await open(ana);
  const notice = shown(page, 'another change took its place');
  const first = await notice.textContent();
  await button(page, 'Dismiss').click();
  await expect(notice).toContainText(first.includes('Taxi') ? 'Dinner' : 'Taxi');
  await button(page, 'Dismiss').click();
  await expect(notice).toHaveCount(0);
});

test('the feed names a new split that came with a new description', async ({ server, open }) => {
  const { ana, ben, group, expense } = await dinnerFor(server);
  const shares = [{ memberId: group.memberIds[0], value: '1' }];
  await ben.store.edit((edit) =>
    edit.save('expenses', { ...expense, ...expenseDraft(group, 3000, { description: 'Supper', shares }) }),
  );
  await ben.sync();
  const page = await open(ana, `/groups/${group.id}?tab=activity`);
  await expect(button(page, /Dinner → Supper.*Also changed: Split/)).toBeVisible();
});

test('an open payment says that someone else has changed it', async ({ server, open }) => {
  const { ana, ben, group } = await dinnerFor(server);
  const [toMemberId, fromMemberId] = group.memberIds;
  const payment = await recordPayment(ben.store, group, { fromMemberId, toMemberId, amountMinor: 500 });
  await ben.sync();
  const page = await open(ana, `/groups/${group.id}/payments/${payment.id}`);
  await expect(input(page, 'Amount')).toHaveValue('5.00');
  await ben.store.edit((edit) => edit.save('payments', { ...payment, amountMinor: 800 }));
  await ben.sync();
  await expect(shown(page, 'Someone has just changed this')).toBeVisible();
});

test('a series that is stopped while it is being edited keeps what was typed', async ({ server, open }) => {
  const { ana, ben, group } = await dinnerFor(server);
  await ben.store.edit((edit) =>
    saveWithFuture(edit, expenseDraft(group, 90_000), { frequency: 'monthly', endDate: null }, today()),
  );
  await ben.sync();
  const [rule] = await rowsOf(ben, 'repeatingExpenses');
  const page = await open(ana, `/groups/${group.id}/repeating/${rule.id}`);
  await input(page, 'Amount').fill('950');
  await ben.store.edit((edit) => endSeries(edit, rule, today(), today()));
  await ben.sync();
  await expect(shown(page, 'This has just been stopped')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, '€950.00 a month')).toBeVisible();
});
