import { plusDays, today } from '@fairpenny/core/dates';
import { nextOccurrence } from '@fairpenny/core/repeating';
import { expenseDraft } from '../../dev/drafts';
import { addRule } from '../../frontend/src/features/budget/repeatingWrites';
import { addTransactions } from '../../frontend/src/features/budget/writes';
import { postComment } from '../../frontend/src/features/comments/writes';
import { saveWithFuture } from '../../frontend/src/features/expenses/series';
import { createGroup } from '../../frontend/src/features/groups/writes';
import { createHousehold } from '../../frontend/src/features/households/writes';
import { recordPayment } from '../../frontend/src/features/settling/writes';

const LONG = 'Donaudampfschifffahrtsgesellschaft and the whole wedding party';
const LARGE = 98_765_432_109;

/** Enters one of everything, with long names and large amounts, and gives an address for every screen. */
export async function furnish(store) {
  const { userId } = store;
  const trip = {
    name: LONG,
    type: 'trip',
    currency: 'EUR',
    openUntilRepaid: true,
    startDate: plusDays(today(), -9),
    endDate: plusDays(today(), -3),
    defaultSplit: null,
  };
  const people = [
    { name: 'Ana', userId },
    { name: LONG, userId: null },
    { name: 'Chi Nguyễn', userId: null },
  ];
  const { groupId, memberIds } = await store.edit((edit) => createGroup(edit, trip, people));
  const handle = { id: groupId, currency: 'EUR', memberIds };
  const monthly = { frequency: 'monthly', endDate: null };
  const expense = await store.edit((edit) =>
    saveWithFuture(edit, expenseDraft(handle, LARGE, { description: LONG }), monthly, today()),
  );
  const payment = await recordPayment(store, handle, {
    fromMemberId: memberIds[1],
    toMemberId: memberIds[0],
    amountMinor: 500,
  });
  await postComment(store, expense, 'Was this with the tip? https://example.com/menu');

  const terms = {
    description: LONG,
    amountMinor: -LARGE,
    currency: 'EUR',
    categoryId: null,
    isTransfer: false,
    payerId: null,
    date: today(),
  };
  const { household, rule, pot, transaction } = await store.edit(async (edit) => ({
    household: await createHousehold(edit, { name: LONG }),
    rule: await addRule(edit, userId, { ...terms, ...monthly, isSubscription: true }),
    pot: await edit.save('pots', {
      scopeId: userId,
      name: LONG,
      targetMinor: LARGE,
      currency: 'EUR',
      dueDate: plusDays(today(), 200),
    }),
    transaction: (
      await addTransactions(edit, userId, [{ ...terms, description: 'Bakery', amountMinor: -420 }])
    )[0],
  }));
  const occurrence = nextOccurrence(rule, plusDays(today(), 1));

  const under = (base, ...rests) => ['', ...rests].map((rest) => `${base}${rest}`);
  return [
    '/',
    '/groups/new',
    '/groups/import',
    '/join/expired',
    '/budget',
    ...under('/activity', `/${household.id}`),
    ...under(
      `/groups/${groupId}`,
      '?tab=balances',
      '?tab=charts',
      '?tab=activity',
      '/add',
      '/search',
      '/summary',
      `/payments/${payment.id}`,
      ...under('/settle', '/pay'),
      ...under('/settings', '/edit'),
      ...under(`/expenses/${expense.id}`, '/edit'),
      ...under('/repeating', `/${expense.seriesId}`),
    ),
    ...under(
      `/budget/${userId}`,
      '/add',
      '/categories',
      '/trends',
      ...under('/transactions', `/${transaction.id}`),
      ...under('/pots', '/new', `/${pot.id}`),
      ...under('/repeating', '/new', ...under(`/${rule.seriesId}`, `/${occurrence.id}`)),
      ...under('/import', '/preview', '/bank'),
    ).slice(1),
    ...under(
      '/settings',
      '/iban',
      '/sync',
      '/notifications',
      '/two-factor',
      '/delete-account',
      ...under('/account', '/email', '/password'),
      ...under('/about', '/licences'),
      ...under('/households', '/new', `/${household.id}`),
    ),
  ];
}
