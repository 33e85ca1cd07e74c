import { randomUUID } from 'node:crypto';
import { AppError } from '@fairpenny/core/errors';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { vacate } from '../../backend/src/groups/vacate';
import { expenseDraft } from '../../dev/drafts';
import { forgetAbandoned, trimCache } from '../../frontend/src/features/receipts/cache';
import { keepFile, loadReceiptFile } from '../../frontend/src/features/receipts/files';
import { isRefused, readSendable, readUnsent } from '../../frontend/src/features/receipts/unsent';
import { startUploads } from '../../frontend/src/features/receipts/uploadQueue';
import { attachReceipt, discardUpload } from '../../frontend/src/features/receipts/writes';
import { postReceipt } from '../../frontend/src/shared/photos/transfer';
import { SyncEngine } from '../../frontend/src/shared/sync/engine';
import { photo } from '../support/images';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const picture = await photo();
const eventually = (read) => expect.poll(read, { timeout: 30_000 });

/** A device that keeps its files in memory. */
async function signUp(name) {
  const device = await server.signUp(name);
  const files = new Map();
  const post = (fileName, target) => postReceipt(device.api, new Blob([files.get(fileName)]), target);
  const photoFiles = {
    write: async (fileName, content) => void files.set(fileName, content),
    uriOf: async (fileName) => (files.has(fileName) ? fileName : undefined),
    remove: async (fileNames) => fileNames.forEach((fileName) => files.delete(fileName)),
    upload: vi.fn(post),
  };
  return { ...device, files, photoFiles, post };
}

async function pair() {
  const [ana, ben] = [await signUp('Ana'), await signUp('Ben')];
  const group = await server.groupOf([ana, ben]);
  const expense = await ana.store.edit((edit) => edit.save('expenses', expenseDraft(group, 3000)));
  await ana.sync();
  await ben.sync();
  return { ana, ben, group, expense };
}

async function stage(device, content = picture) {
  const fileName = randomUUID();
  await keepFile(device, { fileName, groupId: null, photoId: null, variant: 'full' }, content);
  return { fileName, kind: 'image', name: '' };
}

async function attach(device, expense, content?) {
  const staged = await stage(device, content);
  await device.store.edit((edit) => attachReceipt(edit, expense, staged));
  return staged.fileName;
}

function openApp(device) {
  const engine = new SyncEngine(device.store, device.transport);
  const stopUploads = startUploads(device, engine.status);
  engine.start();
  const close = () => (engine.stop(), stopUploads());
  onTestFinished(close);
  return { close, syncNow: () => engine.syncNow() };
}

const uploaded = async (device) => (await rowsOf(device, 'photos')).filter((row) => row.storageKey);

const restoreWithoutReceipts = (group) =>
  sql`
    with lost_rows as (delete from synced_rows where scope_id = ${group.id} and table_name = 'photos'),
         lost_files as (delete from stored_photos where scope_id = ${group.id})
    update sync_epoch set epoch = gen_random_uuid()`.execute(server.services.db);

describe('the upload queue', () => {
  it('tries again by itself after a lost request, and not after a lost reply', async () => {
    const { ana, expense } = await pair();
    const lost = new AppError('unreachable');
    ana.photoFiles.upload.mockRejectedValueOnce(lost).mockImplementationOnce(async (...request) => {
      await ana.post(...request);
      await app.syncNow();
      throw lost;
    });
    await attach(ana, expense);
    expect(await readSendable(ana.store.db)).toEqual([]);
    const app = openApp(ana);
    await eventually(() => uploaded(ana)).toHaveLength(1);
    expect(await rowsOf(ana, 'receiptUploads')).toEqual([]);
    expect(ana.photoFiles.upload).toHaveBeenCalledTimes(2);
  });

  it('lets the expense be edited, deleted and restored mid-upload', async () => {
    const { ana, ben, expense } = await pair();
    let finish;
    ana.photoFiles.upload.mockImplementationOnce(async (...request) => {
      await new Promise((resolve) => (finish = resolve));
      await ana.post(...request);
    });
    const app = openApp(ana);
    await attach(ana, expense);
    await eventually(() => finish).toBeDefined();

    await ana.store.edit((edit) => edit.save('expenses', { ...expense, description: 'Lunch' }));
    await ana.store.edit((edit) => edit.remove('expenses', [expense]));
    await app.syncNow();
    openApp(ben);
    await eventually(() => rowsOf(ben, 'expenses')).toMatchObject([{ description: 'Lunch', deleted: true }]);
    finish();
    await ben.store.edit((edit) => edit.restore('expenses', [expense]));
    await eventually(() => uploaded(ben)).toMatchObject([{ expenseId: expense.id, deleted: false }]);
  });

  it('passes over a refused file, and keeps it until the user gives it up', async () => {
    const { ana, expense } = await pair();
    const broken = await attach(ana, expense, picture.subarray(0, 500));
    await attach(ana, expense);
    openApp(ana);
    await eventually(() => uploaded(ana)).toHaveLength(1);
    await eventually(() => readUnsent(ana.store.db)).toMatchObject([
      { fileName: broken, uploadState: 'refused', error: { code: 'receipt_unreadable' } },
    ]);
    await discardUpload(ana.store, (await readUnsent(ana.store.db))[0]);
    expect((await rowsOf(ana, 'photos')).filter((row) => !row.deleted)).toEqual(await uploaded(ana));
  });

  it('holds back a deleted receipt, and sends it after Undo', async () => {
    const { ana, expense } = await pair();
    await attach(ana, expense);
    const rows = await rowsOf(ana, 'photos');
    await ana.store.edit((edit) => edit.remove('photos', rows));
    await ana.sync();
    await forgetAbandoned(ana);
    await trimCache(ana, 0);
    expect([await readSendable(ana.store.db), await readUnsent(ana.store.db)]).toEqual([[], []]);
    openApp(ana);
    await ana.store.edit((edit) => edit.restore('photos', rows));
    await eventually(() => uploaded(ana)).toHaveLength(1);
  });

  it('sends a file again that a restored server has lost', async () => {
    const { ana, ben, group, expense } = await pair();
    await attach(ana, expense);
    const app = openApp(ana);
    await eventually(() => uploaded(ana)).toHaveLength(1);
    await restoreWithoutReceipts(group);
    await app.syncNow();
    openApp(ben);
    await eventually(() => uploaded(ben)).toHaveLength(1);
    await expect(loadReceiptFile(ben, (await uploaded(ben))[0], 'full')).resolves.toBeDefined();
  });

  it("sends a restored server the last copy of somebody else's receipt", async () => {
    const { ana, ben, group, expense } = await pair();
    await attach(ana, expense);
    const app = openApp(ana);
    await eventually(() => uploaded(ana)).toHaveLength(1);
    app.close();
    await trimCache(ana, 0);
    await ben.sync();
    await loadReceiptFile(ben, (await uploaded(ben))[0], 'full');

    await restoreWithoutReceipts(group);
    await ana.sync();
    await ben.sync();
    await trimCache(ben, 0);
    expect(ben.files.size).toBe(1);
    openApp(ben);
    openApp(ana);
    await eventually(() => uploaded(ana)).toHaveLength(1);
  });
});

describe('a receipt that cannot reach the server', () => {
  it('as the eleventh stays on the device, and the edit saved with it counts', async () => {
    const { ana, ben, expense } = await pair();
    for (let count = 0; count < 10; count++) await attach(ana, expense);
    await expect(attach(ana, expense)).rejects.toMatchObject({ code: 'too_many_receipts' });
    await ana.sync();

    const staged = await stage(ben);
    await ben.store.edit(async (edit) =>
      attachReceipt(edit, await edit.save('expenses', { ...expense, description: 'Lunch' }), staged),
    );
    await ben.sync();
    expect(await rowsOf(ben, 'expenses')).toMatchObject([{ description: 'Lunch' }]);
    expect((await readUnsent(ben.store.db)).map(isRefused)).toEqual([true]);
  });

  it("outlives a lost group, unlike the group's other receipts", async () => {
    const { ben, group, expense } = await pair();
    await attach(ben, expense);
    const app = openApp(ben);
    await eventually(() => uploaded(ben)).toHaveLength(1);
    app.close();
    const fileName = await attach(ben, expense);
    const { userId } = ben;
    await server.services.transact(async (work) =>
      vacate(work, (await work.list('members', group.id, { userId }))[0], userId),
    );
    await ben.sync();
    await trimCache(ben);
    expect([...ben.files.keys()]).toEqual([fileName]);
    expect(await readUnsent(ben.store.db)).toMatchObject([
      { groupName: 'Lisbon', description: 'Dinner', expenseId: null },
    ]);
  });
});

describe('the cache', () => {
  function passDays(days) {
    vi.setSystemTime(Date.now() + days * 86_400_000);
    onTestFinished(() => void vi.useRealTimers());
  }

  it('drops what was seen longest ago, and never an unsent or just picked file', async () => {
    const { ana, ben, expense } = await pair();
    await attach(ana, expense);
    await attach(ana, expense);
    const app = openApp(ana);
    await eventually(() => uploaded(ana)).toHaveLength(2);
    app.close();
    await ben.sync();
    const own = [await attach(ben, expense), (await stage(ben)).fileName];

    const [first, second] = await uploaded(ben);
    const { fileName } = await loadReceiptFile(ben, first, 'full');
    await loadReceiptFile(ben, second, 'full');
    passDays(0.1);
    await loadReceiptFile({ ...ben, api: null }, first, 'full');
    await trimCache(ben, ben.files.get(fileName).length);
    expect([...ben.files.keys()]).toEqual([...own, fileName]);
    await trimCache(ben, 0);
    expect([...ben.files.keys()]).toEqual(own);
  });

  it('lets go of a file that was picked and never saved', async () => {
    const { ana, expense } = await pair();
    const attached = await attach(ana, expense);
    await stage(ana);
    await forgetAbandoned(ana);
    expect(ana.files.size).toBe(2);
    passDays(60);
    await forgetAbandoned(ana);
    expect([...ana.files.keys()]).toEqual([attached]);
  });
});
