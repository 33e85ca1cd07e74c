import { randomUUID } from 'node:crypto';
import { newMember } from '@fairpenny/core/members';
import { describe, expect, it, vi } from 'vitest';
import { admit } from '../../backend/src/groups/admit';
import { vacate } from '../../backend/src/groups/vacate';
import { expenseDraft } from '../../dev/drafts';
import { openNodeSqlite } from '../../dev/nodeSqlite';
import { sendThrough } from '../../frontend/adapters/deviceNotifications/send';
import { addTransactions } from '../../frontend/src/features/budget/writes';
import { postComment } from '../../frontend/src/features/comments/writes';
import { readTotals } from '../../frontend/src/features/settling/memberTotals';
import { turnOnTwoFactor } from '../support/accounts';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const revokeConsent = vi.fn(async () => undefined);
const server = await serverForTests({
  adapters: { banks: new Map([['bank', { client: { revokeConsent } }]]) },
});
const IBAN = 'DE89370400440532013000';

const save = (device, table, draft) => device.store.edit((edit) => edit.save(table, draft));
const erase = ({ api, password }, changes = {}) =>
  api.call({ method: 'DELETE', url: '/account', data: { confirmation: 'DELETE', password, ...changes } });
const placeOf = async (device, memberId) =>
  (await rowsOf(device, 'members')).find(({ id }) => id === memberId);
const onPlace = (group, index, task) =>
  server.services.transact(async (work) =>
    task(work, await work.get('members', group.id, group.memberIds[index])),
  );
const leave = (group, index, changes?) =>
  onPlace(group, index, (work, place) => vacate(work, place, place.userId, changes));
const claim = (group, index, { userId }, changes = {}) =>
  onPlace(group, index, async (work, before) => {
    const after = { ...(await admit(work, before, userId)), ...changes };
    await work.put('members', after);
    work.record({ kind: 'edited', table: 'members', before, after, actorId: userId });
  });

async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}

/** A user whose device's database can be searched. */
async function witness() {
  const sqlite = openNodeSqlite();
  return { ...(await server.signUp('Ben', { sqlite })), sqlite };
}

/** The rows that match, from every table of the server and of a device. */
async function traces(pattern, { sqlite }) {
  const found = { server: [], device: [] };
  const { query } = server.database;
  for (const { tablename } of (await query(`select tablename from pg_tables where schemaname = 'public'`))
    .rows)
    found.server.push(...(await query(`select * from ${tablename}`)).rows);
  for (const { name } of await sqlite.query(`select name from sqlite_master where type = 'table'`, []))
    found.device.push(...(await sqlite.query(`select * from "${name}"`, [])));
  const matching = (rows) => rows.filter((row) => pattern.test(JSON.stringify(row)));
  return { server: matching(found.server), device: matching(found.device) };
}
const NONE = { server: [], device: [] };

/** A group of the two, in which the second has paid for something and commented on it. */
async function lively(first, second) {
  const group = await server.groupOf([first, second, 'Chi']);
  const expense = await save(second, 'expenses', expenseDraft(group, 3000, { paidBy: group.memberIds[1] }));
  await postComment(second.store, expense, `A remark by ${second.displayName}`);
  await syncAll(second, first);
  return { ...group, expense };
}

async function householdOf(...owners) {
  const id = randomUUID();
  await owners[0].store.edit(async (edit) => {
    await edit.save('households', { id, scopeId: id, name: 'Home', baseCurrency: 'EUR', monthStartDay: 1 });
    for (const [position, { displayName, userId }] of owners.entries())
      await edit.save('members', { ...newMember(displayName, position, userId), scopeId: id });
  });
  return id;
}

describe('deleting an account', () => {
  it('needs the typed word and the password', async () => {
    const ana = await server.signUp('Ana');
    await expect(erase(ana, { confirmation: 'delete' })).rejects.toMatchObject({
      fields: { confirmation: 'confirmation' },
    });
    await expect(erase(ana, { password: 'not it' })).rejects.toMatchObject({ code: 'wrong_password' });
    const other = await server.signIn(ana);

    await erase(ana);
    await expect(server.signIn(ana)).rejects.toMatchObject({ code: 'wrong_credentials' });
    await expect(other.sync()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it("leaves the balances, and no trace on the server or on another member's device", async () => {
    const [zelda, ben] = [await server.signUp('Zelda Quill'), await witness()];
    const group = await lively(ben, zelda);
    const about = { scopeId: group.id, expenseId: group.expense.id };
    await save(ben, 'members', { ...(await placeOf(ben, group.memberIds[1])), name: 'Zizi' });
    await postComment(ben.store, group.expense, 'Thanks @Zizi');
    await postComment(zelda.store, group.expense, 'The xylophone was mine');
    const receipt = await save(zelda, 'photos', { ...about, kind: 'image', storageKey: null });
    await save(zelda, 'profiles', { ...(await rowsOf(zelda, 'profiles'))[0], iban: IBAN });
    await server.groupOf([zelda, 'Chi'], { name: 'Xylophone lessons' });
    const bought = { date: '2026-03-01', amountMinor: -9900, description: 'Xylophone' };
    await zelda.store.edit((edit) => addTransactions(edit, zelda.userId, [bought]));
    const householdId = await householdOf(zelda, ben);
    const post = ({ api }, url, data) => api.call({ method: 'POST', url, data });
    await post(zelda, '/notifications', {
      userId: ben.userId,
      title: 'Zelda reminds you',
      body: '',
      path: '/',
    });
    await post(zelda, '/invites', { scopeId: group.id });
    await post(ben, '/invites/mail', { scopeId: group.id, email: zelda.email });
    const consent = { bankId: 'bank', consentId: 'quill', stage: 'linked', tokenHash: '', returnUrl: '' };
    await server.services.db
      .insertInto('bankConsents')
      .values({ ...consent, userId: zelda.userId })
      .execute();
    await turnOnTwoFactor(zelda);
    await syncAll(ben, zelda);
    await server.services.transact((work) => work.put('photos', { ...receipt, storageKey: receipt.id }));
    const pattern = new RegExp(`zelda|quill|zizi|xylophone|${IBAN}`, 'i');
    expect((await traces(pattern, ben)).device.length).toBeGreaterThan(3);
    const totals = await readTotals(ben.store.db, group.id);

    await erase(zelda);
    await ben.sync();
    expect(await traces(pattern, ben)).toEqual(NONE);
    expect(revokeConsent).toHaveBeenCalledWith('quill');
    expect(await placeOf(ben, group.memberIds[1])).toMatchObject({
      name: 'Former member',
      userId: null,
      erased: true,
    });
    expect(await readTotals(ben.store.db, group.id)).toEqual(totals);
    expect(await rowsOf(ben, 'photos')).toMatchObject([{ deleted: false }]);
    expect((await rowsOf(ben, 'comments')).filter(({ deleted }) => !deleted)).toMatchObject([
      { text: 'Thanks @' },
    ]);
    // Her id lives on only as the author of shared rows, where it no longer leads to anyone.
    const byId = (await traces(new RegExp(zelda.userId), ben)).server;
    expect(byId.filter((row) => !row.data || ![group.id, householdId].includes(row.scope_id))).toEqual([]);
  });

  it('reaches groups that the user has left, and places that are no longer theirs', async () => {
    const [yusuf, ben, dora] = [await server.signUp('Yusuf'), await witness(), await server.signUp('Dora')];
    const [left, handedOn] = [await lively(ben, yusuf), await lively(ben, yusuf)];
    await leave(left, 1);
    await leave(handedOn, 1);
    await claim(handedOn, 1, dora);
    const mistaken = await server.groupOf([ben, 'Chi']);
    await claim(mistaken, 1, yusuf, { name: 'Yusuf' });
    await leave(mistaken, 1, { formerUserId: null, name: 'Chi' });
    await save(yusuf, 'profiles', { ...(await rowsOf(yusuf, 'profiles'))[0], displayName: 'Joe' });
    await syncAll(yusuf, ben);

    await erase(yusuf);
    await syncAll(ben, dora);
    expect(await traces(/yusuf/i, ben)).toEqual(NONE);
    expect(await placeOf(ben, left.memberIds[1])).toMatchObject({
      name: 'Former member',
      erased: true,
      formerUserId: null,
    });
    expect(await placeOf(dora, handedOn.memberIds[1])).toMatchObject({
      name: 'Dora',
      erased: false,
      userId: dora.userId,
    });
    expect(await placeOf(ben, mistaken.memberIds[1])).toMatchObject({ name: 'Chi', erased: false });
  });

  it('is not undone by an edit that was made offline', async () => {
    const [wanda, ben] = [await server.signUp('Wanda'), await witness()];
    const group = await lively(ben, wanda);
    await erase(wanda);
    await save(ben, 'members', { ...(await placeOf(ben, group.memberIds[1])), name: 'Wanda W.' });
    await save(ben, 'members', { ...(await placeOf(ben, group.memberIds[1])), active: false });
    await ben.sync();
    expect(await placeOf(ben, group.memberIds[1])).toMatchObject({ name: 'Former member', active: false });
    expect(await traces(/wanda/i, ben)).toEqual(NONE);
  });

  it('reaches the placeholder that came of adding the user twice', async () => {
    const [vera, ben, chi] = [await server.signUp('Vera'), await witness(), await server.signUp('Chi')];
    await server.groupOf([ben, chi, vera]);
    const group = await server.groupOf([ben, chi]);
    await syncAll(ben, chi);
    for (const device of [ben, chi])
      await save(device, 'members', { ...newMember('Vera', 2, vera.userId), scopeId: group.id });
    await syncAll(ben, chi);

    await erase(vera);
    await ben.sync();
    expect(await traces(/vera/i, ben)).toEqual(NONE);
  });

  it('clears the reminders of someone whose only place has been handed on', async () => {
    const [ulla, ben, dora] = [await server.signUp('Ulla'), await witness(), await server.signUp('Dora')];
    const group = await server.groupOf([ben, ulla]);
    await sendThrough(ulla.api)(ben.userId, { title: 'Ulla reminds you', body: '', path: '/' });
    await leave(group, 1);
    await claim(group, 1, dora);

    await erase(ulla);
    await ben.sync();
    expect(await traces(/ulla/i, ben)).toEqual(NONE);
  });

  it("leaves a household's imports standing, and nobody waiting for a receipt", async () => {
    const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
    const { id: scopeId, expense } = await lively(ben, ana);
    await save(ana, 'imports', { scopeId: await householdOf(ana, ben), rowCount: 3 });
    await save(ana, 'photos', { scopeId, expenseId: expense.id, kind: 'image', storageKey: null });
    await ana.sync();

    await erase(ana);
    await ben.sync();
    expect.soft(await rowsOf(ben, 'imports')).toMatchObject([{ deleted: false }]);
    expect(await rowsOf(ben, 'photos')).toMatchObject([{ deleted: true }]);
  });

  it("reaches a refused change on another member's device", async () => {
    const [tilda, ben] = [await server.signUp('Tilda'), await witness()];
    await tilda.sync();
    await save(tilda, 'profiles', { ...(await rowsOf(tilda, 'profiles'))[0], iban: IBAN });
    const group = await server.groupOf([tilda, ben]);
    await syncAll(tilda, ben);
    const groups = await rowsOf(tilda, 'groups');
    await tilda.store.edit((edit) => edit.remove('groups', groups));
    await save(ben, 'members', { ...(await placeOf(ben, group.memberIds[0])), active: false });
    await syncAll(tilda, ben);

    await erase(tilda);
    await ben.sync();
    expect(await rowsOf(ben, 'refusals')).toMatchObject([{ changes: [{ payload: { active: false } }] }]);
    expect(await traces(new RegExp(`tilda|${IBAN}`, 'i'), ben)).toEqual(NONE);
  });

  it('keeps two former members apart, and erases the group with its last user', async () => {
    const [ana, ben, chi] = [
      await server.signUp('Ana'),
      await server.signUp('Ben'),
      await server.signUp('Chi'),
    ];
    const group = await server.groupOf([ana, ben, chi]);
    await Promise.all([erase(ana), erase(ben)]);
    await chi.sync();
    expect((await rowsOf(chi, 'members')).map(({ name }) => name).sort()).toEqual([
      'Chi',
      'Former member',
      'Former member 2',
    ]);
    await erase(chi);
    expect(await traces(new RegExp(group.id), await witness())).toEqual(NONE);
  });
});
