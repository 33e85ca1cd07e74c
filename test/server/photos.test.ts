import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { LIMITS } from '@fairpenny/core/limits';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { releaseAdapters } from '../../backend/adapters';
import { vacate } from '../../backend/src/groups/vacate';
import { removeExpired } from '../../backend/src/photos/expiry';
import { storeFile } from '../../backend/src/photos/upload';
import { startServer } from '../../backend/src/server';
import { expenseDraft } from '../../dev/drafts';
import { fetchReceipt, postReceipt } from '../../frontend/src/shared/photos/transfer';
import { describeImage, invoicePdf, noisyPhoto, photo } from '../support/images';
import { devicesOn, rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const server = await serverForTests({ env: { PHOTO_QUOTA_MB: '1', LOG_LEVEL: 'silent' } });
const { services } = server;

async function pair() {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await server.groupOf([ana, ben]);
  const shares = [{ memberId: group.memberIds[0], value: '1' }];
  const expense = await ana.store.edit((edit) =>
    edit.save('expenses', expenseDraft(group, 3000, { shares })),
  );
  await ana.sync();
  await ben.sync();
  const draft = { scopeId: group.id, expenseId: expense.id, kind: 'image', storageKey: null };
  const newRow = async (device = ana) => {
    const row = await device.store.edit((edit) => edit.save('photos', draft));
    await device.sync();
    return row;
  };
  return { ana, ben, group, expense, draft, newRow };
}

const upload = async (device, row, content = photo()) =>
  (await postReceipt(device.api, new Blob([await content]), { groupId: row.scopeId, photoId: row.id }))
    .storageKey;
const download = (device, key, variant = 'full') => fetchReceipt(device.api, key, variant);
const refusal = (request) =>
  request.then(
    () => 'accepted',
    (error) => error.code,
  );
const allFiles = async () =>
  (await readdir(server.env.PHOTO_DIR, { recursive: true })).filter((name) => name.includes('.'));
const filesOf = async (key) => (await allFiles()).filter((name) => name.includes(key));

async function change(device, how, table, row) {
  await device.store.edit((edit) => edit[how](table, [row]));
  await device.sync();
}

const leave = (group, { userId }) =>
  services.transact(async (work) =>
    vacate(work, (await work.list('members', group.id, { userId }))[0], userId),
  );

async function sweepAfter(days) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + days * 86_400_000 });
  await removeExpired(services).finally(() => vi.useRealTimers());
}

describe('a receipt', () => {
  it('reaches members, and nobody else', async () => {
    const { ana, ben, group, newRow } = await pair();
    const key = await upload(ana, await newRow());
    await ben.sync();
    expect(await rowsOf(ben, 'photos')).toMatchObject([{ storageKey: key }]);
    expect(await describeImage(await download(ben, key))).toMatchObject({ width: 600 });
    expect(await describeImage(await download(ben, key, 'thumbnail'))).toMatchObject({ width: 288 });

    const unsent = await newRow(ben);
    await leave(group, ben);
    for (const outsider of [ben, await server.signUp('Eve')]) {
      expect(await refusal(download(outsider, key))).toBe('no_access');
      expect(await refusal(download(outsider, key, 'thumbnail'))).toBe('no_access');
      expect(await refusal(upload(outsider, unsent))).toBe('no_access');
    }
    expect((await fetch(`${server.url}/photos/${key}`)).status).toBe(401);
    for (const unknown of [randomUUID(), 'no-key'])
      expect(await refusal(download(ana, unknown))).toBe('not_found');
  });

  it('gets its file only from its author, and its key only from the server', async () => {
    const { ana, ben, draft, newRow } = await pair();
    const row = await newRow();
    expect(await refusal(upload(ben, row))).toBe('author_only');
    expect(await refusal(upload(ana, { ...row, id: randomUUID() }))).toBe('missing_reference');

    await ben.store.edit((edit) => edit.save('photos', draft));
    const [queued] = await rowsOf(ben, 'outbox');
    await ben.transport.push({
      changes: [{ ...queued, payload: { ...draft, storageKey: await upload(ana, row) } }],
    });
    await ana.sync();
    expect((await rowsOf(ana, 'photos')).find(({ id }) => id === queued.rowId).storageKey).toBeNull();
  });

  it('is what its content says', async () => {
    const { ana, newRow } = await pair();
    const key = await upload(ana, await newRow(), invoicePdf());
    await ana.sync();
    expect(await rowsOf(ana, 'photos')).toMatchObject([{ kind: 'pdf' }]);
    const response = await ana.api.authorized((headers) => fetch(`${server.url}/photos/${key}`, { headers }));
    expect(response.headers.get('content-type')).toBe('application/pdf');
    expect(await response.text()).toMatch(/^%PDF-/);
    const pages = await ana.api.authorized((headers) =>
      fetch(`${server.url}/photos/${key}/pages`, { headers }),
    );
    expect((await pages.blob()).type).toBe('image/jpeg');
    expect(await refusal(download(await server.signUp('Eve'), key, 'pages'))).toBe('no_access');
  });

  it('that is oversized or no picture is refused, and can still get a good file', async () => {
    const { ana, newRow } = await pair();
    const row = await newRow();
    expect(await refusal(upload(ana, row, Buffer.alloc(LIMITS.receiptBytes + 1)))).toBe('receipt_too_large');
    expect(await refusal(upload(ana, row, 'Dear diary'))).toBe('receipt_unreadable');
    expect(await refusal(ana.api.call({ method: 'POST', url: '/photos', data: {} }))).toBe('invalid_request');
    expect(await refusal(upload(ana, row))).toBe('accepted');
  });

  it('is refused as the eleventh of its expense', async () => {
    const { ana, ben, draft, newRow } = await pair();
    await ana.store.edit((edit) => edit.saveAll('photos', Array(10).fill(draft)));
    await ana.sync();
    await newRow(ben);
    expect(await rowsOf(ben, 'refusals')).toMatchObject([{ error: { code: 'too_many_receipts' } }]);
    expect(await rowsOf(ben, 'photos')).toHaveLength(10);
  });
});

describe('an upload', () => {
  it('is stored once, though repeated and sent to two servers at once', async () => {
    const settings = { ...services.settings, port: 0 };
    const second = await startServer(settings, await releaseAdapters(settings));
    onTestFinished(() => second.close());
    const { ana, newRow } = await pair();
    const elsewhere = await devicesOn(second.url).signIn(ana);
    const [row, before] = [await newRow(), await allFiles()];

    const keys = await Promise.all([ana, elsewhere, ana, elsewhere].map((device) => upload(device, row)));
    expect(new Set([...keys, await upload(ana, row, photo('red'))]).size).toBe(1);
    expect(await allFiles()).toHaveLength(before.length + 2);
    expect(await download(elsewhere, keys[0])).toEqual(await download(ana, keys[0]));
  });

  it('that a crash cut short can be repeated, and what it left is removed after a day', async () => {
    const { ana, group, newRow } = await pair();
    const row = await newRow();
    const { storageKey: leftOver } = await storeFile(services, ana.userId, group.id, await photo());
    const key = await upload(ana, row);
    await sweepAfter(0.9);
    expect(await filesOf(leftOver)).toHaveLength(2);
    await sweepAfter(1.1);
    expect(await filesOf(leftOver)).toEqual([]);
    expect(await filesOf(key)).toHaveLength(2);
  });

  it('for no receipt can be fetched by its sender alone', async () => {
    const { ana, ben } = await pair();
    const key = await upload(ana, {});
    expect(await refusal(download(ana, key))).toBe('accepted');
    expect(await refusal(download(ben, key))).toBe('no_access');
  });
});

describe('the quota', async () => {
  const mostOfIt = await noisyPhoto(1200, 1200);

  it('counts for each user, holds against uploads at once, and is freed by deleting, within bounds', async () => {
    const { ana, ben, newRow } = await pair();
    const rows = [await newRow(), await newRow()];
    const answers = await Promise.all(rows.map((row) => refusal(upload(ana, row, mostOfIt))));
    expect([...answers].sort()).toEqual(['accepted', 'storage_full']);
    expect(await refusal(upload(ben, await newRow(ben), mostOfIt))).toBe('accepted');

    const [stored, refused] = answers[0] === 'accepted' ? rows : rows.reverse();
    await change(ana, 'remove', 'photos', stored);
    expect(await refusal(upload(ana, refused, mostOfIt))).toBe('accepted');
    await change(ana, 'remove', 'photos', refused);
    expect(await refusal(upload(ana, await newRow(), mostOfIt))).toBe('storage_full');
  });

  it('is not used up by uploads that the disk did not take', async () => {
    const { ana, newRow } = await pair();
    const row = await newRow();
    vi.spyOn(services.photoStore, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
    expect(await refusal(upload(ana, row, mostOfIt))).toBe('server_error');
    expect(await refusal(upload(ana, row, mostOfIt))).toBe('accepted');
  });
});

describe('a file', () => {
  it('outlives its deleted receipt by 30 days, and stays for one that was restored', async () => {
    const { ana, newRow } = await pair();
    const rows = [await newRow(), await newRow()];
    const [deleted, restored] = [await upload(ana, rows[0]), await upload(ana, rows[1])];
    for (const row of rows) await change(ana, 'remove', 'photos', row);
    await sweepAfter(29);
    expect(await filesOf(deleted)).toHaveLength(2);
    await change(ana, 'restore', 'photos', rows[1]);
    await sweepAfter(31);
    expect(await filesOf(deleted)).toEqual([]);
    expect(await refusal(download(ana, deleted))).toBe('not_found');
    expect(await refusal(download(ana, restored))).toBe('accepted');
  });

  it("outlives its expense, its group's deletion and its uploader, and goes with the last member", async () => {
    const { ana, ben, group, expense, newRow } = await pair();
    const key = await upload(ana, await newRow());
    await change(ana, 'remove', 'expenses', expense);
    await change(ana, 'remove', 'groups', (await rowsOf(ana, 'groups'))[0]);
    expect(await rowsOf(ana, 'refusals')).toEqual([]);
    await leave(group, ana);
    await services.db.deleteFrom('users').where('id', '=', ana.userId).execute();
    await sweepAfter(400);
    expect(await refusal(download(ben, key))).toBe('accepted');

    await leave(group, ben);
    await sweepAfter(0);
    expect(await filesOf(key)).toEqual([]);
  });
});
