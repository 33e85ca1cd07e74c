// The release server under failures. These run here because they need its build, and most need no browser.
import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { expenseDraft } from '../../dev/drafts';
import { freePort } from '../../dev/freePort';
import { postComment } from '../../frontend/src/features/comments/writes';
import { depart } from '../../frontend/src/features/people/writes';
import { readTotals } from '../../frontend/src/features/settling/memberTotals';
import { fetchReceipt, postReceipt } from '../../frontend/src/shared/photos/transfer';
import { createTestDatabase } from '../support/database';
import { describeImage, noisyPhoto } from '../support/images';
import { accept, invite, placesIn, spend, syncAll } from '../support/membership';
import { devicesOn, rowsOf } from '../support/people';
import { spawnRelease, startReleaseServer } from '../support/releaseServer';
import { test as base, expect, shown } from './fixtures';

const test = base.extend({
  async own({}, provide) {
    const server = await startReleaseServer({ LOG_LEVEL: 'silent' });
    const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
    await provide({ server, ana, ben, group: await server.groupOf([ana, ben, 'Chi']) });
    await server.close();
  },
});

const saveMany = (device, group, count) =>
  device.store.edit((edit) =>
    edit.saveAll(
      'expenses',
      Array.from({ length: count }, (_, index) => expenseDraft(group, index + 1)),
    ),
  );

const syncUntilItWorks = (device) => expect(() => device.sync()).toPass({ intervals: [50] });

const PUSHES_UNDER_WAY = `select 1 from pg_locks join pg_database on database = oid
  where datname = current_database() and relation = 'answered_changes'::regclass`;

async function untilMidTransaction({ database }) {
  while ((await database.query(PUSHES_UNDER_WAY)).rowCount === 0);
}

async function expectEachOnce(device, count) {
  await syncUntilItWorks(device);
  expect(await rowsOf(device, 'expenses')).toHaveLength(count);
  expect((await rowsOf(device, 'activities')).filter(({ refTable }) => refTable === 'expenses')).toHaveLength(
    count,
  );
}

test('a server killed in the middle of pushes loses and repeats nothing', async ({
  own: { server, ana, ben, group },
}) => {
  await saveMany(ana, group, 3000);
  for (let kills = 0; kills < 2; kills += 1) {
    const outcome = ana.sync().catch((error) => error.code);
    await untilMidTransaction(server);
    await server.restart();
    expect(await outcome).toBe('unreachable');
  }
  await expectEachOnce(ana, 3000);
  await expectEachOnce(ben, 3000);
});

test('a server whose database connections are cut recovers, live updates included', async ({
  own: { server, ana, ben, group },
}) => {
  await saveMany(ana, group, 2000);
  const outcome = ana.sync().catch((error) => error.code);
  await untilMidTransaction(server);
  await server.database.disconnectAll();
  await outcome;
  await expectEachOnce(ana, 2000);
  await expectEachOnce(ben, 2000);

  const cursors = Object.fromEntries(
    (await rowsOf(ben, 'cursors')).map(({ scopeId, stamp }) => [scopeId, stamp]),
  );
  const woken = ben.transport.wait(cursors);
  await spend(ana, group, 100);
  await ana.sync();
  expect(await woken).toBe(true);
});

test('a server killed in the middle of an upload stores the receipt once', async ({
  own: { server, ana, ben, group },
}) => {
  const expense = await spend(ana, group, 3000);
  const row = await ana.store.edit((edit) =>
    edit.save('photos', { scopeId: group.id, expenseId: expense.id, kind: 'image', storageKey: null }),
  );
  await ana.sync();
  const file = new Blob([await noisyPhoto(3000, 2000)]);
  const upload = () => postReceipt(ana.api, file, { groupId: group.id, photoId: row.id });

  // The moments fall in the transfer, in the re-encoding, and around the write.
  for (const killAfterMs of [5, 150, 500]) {
    const cut = upload().catch(() => undefined);
    await sleep(killAfterMs);
    await Promise.all([cut, server.restart()]);
  }
  const { storageKey } = await upload();
  expect(await upload()).toEqual({ storageKey });
  await ben.sync();
  expect(await rowsOf(ben, 'photos')).toMatchObject([{ storageKey }]);
  expect(await describeImage(await fetchReceipt(ben.api, storageKey, 'full'))).toMatchObject({
    format: 'jpeg',
  });
});

test('two processes on one database behave as one', async ({ own: { server, ana, ben, group }, open }) => {
  const second = await spawnRelease({ ...server.env, PORT: String(await freePort()) });
  try {
    const page = await open(ben, `/groups/${group.id}`, { baseURL: second.url });
    await expect(shown(page, 'You are settled up')).toBeVisible();
    await spend(ana, group, 3000);
    await ana.sync();
    await expect(shown(page, 'You owe €10.00')).toBeVisible();

    const tries = [];
    for (let count = 0; count < 11; count += 1) {
      const { signIn } = devicesOn(count % 2 ? server.url : second.url);
      tries.push(await signIn({ ...ana, password: 'not the password' }).catch((error) => error.code));
    }
    expect(tries).toEqual([...Array(10).fill('wrong_credentials'), 'too_many_attempts']);
  } finally {
    await second.stop();
  }
});

test('after an old backup is restored, devices bring back what they hold', async ({
  own: { server, ana, ben, group },
}) => {
  const [kept, edited, deleted] = [
    await spend(ana, group, 100),
    await spend(ana, group, 200),
    await spend(ana, group, 300),
  ];
  const [dan, eve] = [await server.signUp('Dan'), await server.signUp('Eve')];
  const left = await server.groupOf([ana, ben], { name: 'Faro' });
  await syncAll(ana, ben);
  let backup;
  await server.restart(
    async () => void (backup = await createTestDatabase({ template: server.database.name })),
  );

  const join = async () => accept(dan, await invite(ana, group.id), group.memberIds[2]);
  await ben.store.edit((edit) => edit.save('expenses', { ...edited, ...expenseDraft(group, 250) }));
  await ana.store.edit((edit) => edit.remove('expenses', [deleted]));
  await postComment(ben.store, kept, 'Was this with the tip?');
  const later = await server.groupOf([ana, ben], { name: 'Porto' });
  await spend(ben, later, 400);
  await depart(ana.store, (await placesIn(ana, left))[1]);
  await join();
  await syncAll(ana, ben, dan);
  await spend(dan, group, 500);
  await dan.sync();
  await spend(ana, later, 600);
  await eve.api.call({
    method: 'DELETE',
    url: '/account',
    data: { confirmation: 'DELETE', password: eve.password },
  });

  try {
    await server.restart(async () => {
      server.env.DATABASE_URL = backup.url;
      execFileSync(process.execPath, ['backend/dist/afterRestore.js', eve.userId], { env: server.env });
    });
    await syncAll(dan, ben, ana);
    expect(await rowsOf(dan, 'cursors')).toContainEqual({ scopeId: group.id, stamp: 0, stranded: true });
    await join();
    await syncAll(dan, ben, ana);

    await expect(server.signIn(eve)).rejects.toMatchObject({ code: 'wrong_credentials' });
    expect(await placesIn(ben, left)).toEqual([]);
    const fresh = await server.signIn(ana);
    await fresh.sync();
    const amounts = (await rowsOf(fresh, 'expenses'))
      .filter((expense) => !expense.deleted)
      .map((expense) => expense.amountMinor);
    expect(amounts.sort()).toEqual([100, 250, 400, 500, 600]);
    expect(await rowsOf(fresh, 'comments')).toMatchObject([
      { text: 'Was this with the tip?', createdBy: ben.userId },
    ]);
    for (const device of [ana, ben, dan]) {
      expect(await readTotals(device.store.db, group.id)).toEqual(await readTotals(fresh.store.db, group.id));
      expect(await rowsOf(device, 'refusals')).toEqual([]);
    }
  } finally {
    await backup.drop();
  }
});
