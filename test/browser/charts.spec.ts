import { expenseDraft } from '../../dev/drafts';
import { button, expect, shown, test } from './fixtures';

test('the charts show who paid for what, and each part leads to its expenses', async ({ server, open }) => {
  const ana = await server.signUp('Ana');
  const group = await server.groupOf([ana, 'Ben', 'Chi']);
  const [, ben, chi] = group.memberIds;
  const page = await open(ana, `/groups/${group.id}?tab=charts`);
  const matches = page.getByRole('status', { name: 'Matches' });
  await expect(shown(page, 'Nothing to chart')).toBeVisible();

  await ana.store.edit((edit) =>
    edit.saveAll('expenses', [
      expenseDraft(group, 9000, { categoryId: 'lodging', date: '2025-06-01' }),
      expenseDraft(group, 4500, { categoryId: 'dining', paidBy: ben }),
      expenseDraft(group, 1500, { categoryId: 'dining' }),
      expenseDraft(group, -3000, { categoryId: 'transport', paidBy: chi }),
    ]),
  );
  await ana.sync();
  for (const name of ['You €105.00', 'Chi -€30.00', 'Lodging 60% · 1 expense €90.00'])
    await expect(button(page, name)).toBeVisible();

  await button(page, 'Ben €45.00').click();
  await expect(matches).toHaveText('1 expense€45.00');
  await page.goBack();

  await button(page, /^Transport Refunded/).scrollIntoViewIfNeeded();
  await page.getByRole('group', { name: 'By category' }).tap({ position: { x: 20, y: 100 } });
  await expect(matches).toHaveText('2 expenses€60.00');
  await page.goBack();

  await button(page, 'All dates').click();
  await button(page, 'This month').click();
  await expect(shown(page, 'Your share: €10.00')).toBeVisible();
  await button(page, 'You €15.00').click();
  await expect(matches).toHaveText('1 expense€15.00');
});
