import { expect, it } from 'vitest';
import { routeShares } from '../../frontend/src/features/households/writes';
import { depart } from '../../frontend/src/features/people/writes';
import { accept, dinnerFor, householdOf, invite, placesIn } from '../support/membership';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const server = await serverForTests();

it.each(['with leaving', 'after leaving'])(
  'counts a share once whose route changed %s its group',
  async (when) => {
    const { ana, ben, group } = await dinnerFor(server);
    const route = (budgetId) =>
      ben.store.edit((edit) => routeShares(edit, group.id, { from: '2000-01-01', budgetId }));
    const shares = async () => (await rowsOf(ben, 'transactions')).filter((row) => !row.deleted);
    await route((await householdOf(ben)).id);
    await ben.sync();

    const place = (await placesIn(ben, group)).find(({ userId }) => userId === ben.userId);
    await depart(ben.store, place);
    if (when === 'after leaving') await ben.sync();
    await route(ben.userId);
    await ben.sync();
    expect(await shares()).toHaveLength(1);

    await accept(ben, await invite(ana, group.id), place.id);
    expect(await shares()).toMatchObject([{ scopeId: ben.userId, amountMinor: -1000 }]);
  },
);
