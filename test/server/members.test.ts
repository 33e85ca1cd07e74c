import { ownerOf } from '@fairpenny/core/members';
import { describe, expect, it } from 'vitest';
import { findScope } from '../../backend/src/sync/queries';
import { restoreFromHistory } from '../../frontend/src/features/activity/writes';
import { addPeople } from '../../frontend/src/features/groups/writes';
import { changeMember, deletePlaceholder, depart } from '../../frontend/src/features/people/writes';
import { recordPayment } from '../../frontend/src/features/settling/writes';
import { offerScopes } from '../../frontend/src/shared/sync/recovery';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';
import {
  accept,
  balancesIn,
  dinnerFor,
  invite,
  placesIn,
  preview,
  refusalsOf,
  spend,
  syncAll,
} from '../support/membership';

const server = await serverForTests();

const endStay = async (device, group, position, how?) =>
  depart(device.store, (await placesIn(device, group))[position], how);

/** What a device would send that skipped its own checks. */
const requestAnyway = (device, { scopeId, id, userId, joinedAt }, wrongClaim = false) =>
  device.store.edit((edit) =>
    edit.save('departures', {
      scopeId: device.userId,
      fromScopeId: scopeId,
      memberId: id,
      userId,
      joinedAt,
      wrongClaim,
      mayErase: false,
    }),
  );

describe('any member', () => {
  it("may edit another's expense or payment, and history tells and restores it", async () => {
    const { ana, ben, group, expense, chiId } = await dinnerFor(server);
    const payment = await recordPayment(ana.store, group, {
      fromMemberId: chiId,
      toMemberId: group.memberIds[0],
      amountMinor: 500,
    });
    await syncAll(ana, ben);
    await ben.store.edit((edit) => edit.save('expenses', { ...expense, description: 'Lunch' }));
    await ben.store.edit((edit) => edit.save('payments', { ...payment, amountMinor: 1000 }));
    await syncAll(ben, ana);
    expect(await balancesIn(ana, group)).toEqual([1000, -1000, 0]);

    const edits = (await rowsOf(ana, 'activities')).filter(({ kind }) => kind === 'edited');
    expect(edits.map(({ createdBy }) => createdBy)).toEqual([ben.userId, ben.userId]);
    for (const edit of edits) await restoreFromHistory(ana.store, edit, edit.before);
    await syncAll(ana, ben);
    expect(await rowsOf(ben, 'expenses')).toMatchObject([{ description: 'Dinner' }]);
    expect(await balancesIn(ben, group)).toEqual([1500, -1000, -500]);
  });

  it("may not edit or delete another's comment", async () => {
    const { ana, ben, group, expense } = await dinnerFor(server);
    const comment = await ana.store.edit((edit) =>
      edit.save('comments', { scopeId: group.id, expenseId: expense.id, text: 'With tip' }),
    );
    await syncAll(ana, ben);
    for (const change of [
      (edit) => edit.save('comments', { ...comment, text: 'No' }),
      (edit) => edit.remove('comments', [comment]),
    ])
      await expect(ben.store.edit(change)).rejects.toMatchObject({ code: 'author_only' });
  });

  it('adds people they share a group with, once, while a stranger becomes a placeholder', async () => {
    const { ana, ben, eve } = await dinnerFor(server);
    const group = await server.groupOf([ana]);
    const people = [ben, ben, eve].map(({ displayName, userId }) => ({ name: displayName, userId }));
    await ana.store.edit((edit) => addPeople(edit, group.id, people));
    await syncAll(ana, ben, eve);
    expect((await placesIn(ben, group)).map(({ userId }) => userId)).toEqual([
      ana.userId,
      ben.userId,
      null,
      null,
    ]);
    expect(await rowsOf(eve, 'groups')).toEqual([]);
  });

  it('can rename a placeholder offline while it is being claimed', async () => {
    const { ana, ben, eve, group, chiId } = await dinnerFor(server);
    await changeMember(ben.store, { scopeId: group.id, id: chiId }, { name: 'Chiara' });
    await accept(eve, await invite(ana, group.id), chiId);
    await syncAll(ben, eve);
    expect((await placesIn(eve, group))[2]).toMatchObject({
      name: 'Chiara',
      userId: eve.userId,
      claimed: true,
    });
  });
});

describe('a member with history', () => {
  it('is never deleted, not even by a device that had not heard of it', async () => {
    const { ana, ben, group, chiId } = await dinnerFor(server);
    await expect(deletePlaceholder(ana.store, { scopeId: group.id, id: chiId })).rejects.toMatchObject({
      code: 'member_in_use',
    });

    const names = ['Dev', 'Eli'].map((name) => ({ name, userId: null }));
    const [dev, eli] = await ana.store.edit((edit) => addPeople(edit, group.id, names));
    await syncAll(ana, ben);
    await spend(ben, group, 900, { paidBy: dev.id });
    await deletePlaceholder(ana.store, dev);
    await deletePlaceholder(ana.store, eli);
    await syncAll(ben, ana);
    expect((await placesIn(ana, group)).slice(3)).toMatchObject([{ deleted: false }, { deleted: true }]);
    expect(await refusalsOf(ana)).toEqual(['member_in_use']);
  });

  it('is not deleted when a refund has cancelled their only share', async () => {
    const { ana, group, chiId } = await dinnerFor(server);
    await spend(ana, group, -3000);
    await expect(deletePlaceholder(ana.store, { scopeId: group.id, id: chiId })).rejects.toMatchObject({
      code: 'member_in_use',
    });
  });

  it('keeps balance and access after moving out, can settle, and can come back', async () => {
    const { ana, ben, group } = await dinnerFor(server);
    const [anas, bens] = await placesIn(ana, group);
    await changeMember(ana.store, bens, { active: false });
    await syncAll(ana, ben);
    expect((await placesIn(ben, group))[1]).toMatchObject({ active: false, userId: ben.userId });
    expect(await balancesIn(ben, group)).toEqual([2000, -1000, -1000]);

    await recordPayment(ben.store, group, { fromMemberId: bens.id, toMemberId: anas.id, amountMinor: 1000 });
    await changeMember(ben.store, bens, { active: true });
    await syncAll(ben, ana);
    expect(await balancesIn(ana, group)).toEqual([1000, 0, -1000]);
    expect((await placesIn(ana, group))[1].active).toBe(true);
  });
});

describe('leaving', () => {
  it('shows at once, sends what was entered before, ends all access and leaves the balance', async () => {
    const { ana, ben, group } = await dinnerFor(server);
    const [profile] = await rowsOf(ben, 'profiles');
    await ben.store.edit((edit) => edit.save('profiles', { ...profile, iban: 'DE89370400440532013000' }));
    await ben.sync();
    await spend(ben, group, 600, { paidBy: group.memberIds[1] });
    await endStay(ben, group, 1);
    expect((await placesIn(ben, group))[1].userId).toBeNull();

    await syncAll(ben, ana);
    expect([await rowsOf(ben, 'groups'), await rowsOf(ben, 'expenses'), await refusalsOf(ben)]).toEqual([
      [],
      [],
      [],
    ]);
    expect((await placesIn(ana, group))[1]).toMatchObject({
      name: 'Ben',
      userId: null,
      formerUserId: ben.userId,
      bankAccount: null,
    });
    expect(await balancesIn(ana, group)).toEqual([1800, -600, -1200]);
  });

  it("ends the leaver's own links, and another link gives them their place back for good", async () => {
    const { ana, ben, group } = await dinnerFor(server);
    const [anasLink, bensLink] = [await invite(ana, group.id), await invite(ben, group.id)];
    await endStay(ben, group, 1);
    await ben.sync();
    await expect(accept(ben, bensLink)).rejects.toMatchObject({ code: 'invite_invalid' });
    expect((await preview(ben, anasLink)).places).toMatchObject([
      { name: 'Ben', heldBefore: true },
      { name: 'Chi' },
    ]);

    await accept(ben, anasLink, group.memberIds[1]);
    await ben.store.edit((edit) => offerScopes(edit, [ben.userId]));
    await ben.sync();
    expect((await placesIn(ben, group))[1]).toMatchObject({
      userId: ben.userId,
      formerUserId: null,
      claimed: false,
    });
  });

  it('is refused to someone who became the last user without knowing it', async () => {
    const { ana, ben, group } = await dinnerFor(server);
    await endStay(ana, group, 0);
    await endStay(ben, group, 1);
    await syncAll(ana, ben);
    expect(await refusalsOf(ben)).toEqual(['last_member']);
    expect((await placesIn(ben, group))[1].userId).toBe(ben.userId);
    expect(await balancesIn(ben, group)).toEqual([2000, -1000, -1000]);
  });

  it('erases the group and its links with the last user, even a deleted group', async () => {
    const ana = await server.signUp('Ana');
    const group = await server.groupOf([ana, 'Chi']);
    await invite(ana, group.id);
    const rows = await rowsOf(ana, 'groups');
    await ana.store.edit((edit) => edit.remove('groups', rows));
    await endStay(ana, group, 0);
    await ana.sync();
    const { db } = server.services;
    expect(await findScope(db, group.id)).toBeUndefined();
    for (const table of ['syncedRows', 'invites'])
      expect(await db.selectFrom(table).selectAll().where('scopeId', '=', group.id).execute()).toEqual([]);
    expect([await rowsOf(ana, 'groups'), await refusalsOf(ana)]).toEqual([[], []]);
  });
});

describe('removing', () => {
  it('revokes every link, and lists what the removed user had not sent', async () => {
    const { ana, ben, group } = await dinnerFor(server);
    const token = await invite(ana, group.id);
    await spend(ben, group, 600);
    await endStay(ana, group, 1);
    await syncAll(ana, ben);
    expect([await rowsOf(ben, 'groups'), await refusalsOf(ben)]).toEqual([[], ['no_access']]);
    expect(await balancesIn(ana, group)).toEqual([2000, -1000, -1000]);
    await expect(accept(ben, token)).rejects.toMatchObject({ code: 'invite_invalid' });
  });

  it('is for the creator, and after them for the longest-standing user', async () => {
    const { ana, ben, eve, group, chiId } = await dinnerFor(server);
    await accept(eve, await invite(ana, group.id), chiId);
    await ben.sync();
    await expect(endStay(ben, group, 2)).rejects.toMatchObject({ code: 'owner_only' });
    await requestAnyway(ben, (await placesIn(ben, group))[2]);
    await ben.sync();
    expect(await refusalsOf(ben)).toEqual(['owner_only']);
    expect((await placesIn(ben, group))[2].userId).toBe(eve.userId);

    await endStay(ana, group, 0);
    await syncAll(ana, ben, eve);
    expect(ownerOf((await rowsOf(eve, 'groups'))[0], await placesIn(eve, group))).toBe(ben.userId);
    await endStay(ben, group, 2);
    await syncAll(ben, eve);
    expect(await rowsOf(eve, 'groups')).toEqual([]);
  });

  it('does nothing for a stranger, and tells them nothing', async () => {
    const { ben, eve, group } = await dinnerFor(server);
    await requestAnyway(eve, { ...(await placesIn(ben, group))[1], joinedAt: null });
    await syncAll(eve, ben);
    expect((await placesIn(ben, group))[1].userId).toBe(ben.userId);
    expect(await rowsOf(eve, 'departures')).toMatchObject([{ joinedAt: 0 }]);
  });

  it('spares whoever has taken the place while the request waited offline', async () => {
    const { ana, ben, eve, group } = await dinnerFor(server);
    const token = await invite(ana, group.id);
    await endStay(ana, group, 1);
    await endStay(ben, group, 1);
    await ben.sync();
    await accept(eve, token, group.memberIds[1]);
    await ana.sync();
    expect((await placesIn(ana, group))[1].userId).toBe(eve.userId);
  });

  it('works on someone who was added offline a moment ago, who can later be invited back', async () => {
    const { ana, ben } = await dinnerFor(server);
    const group = await server.groupOf([ana]);
    const [place] = await ana.store.edit((edit) =>
      addPeople(edit, group.id, [{ name: 'Ben', userId: ben.userId }]),
    );
    await depart(ana.store, place);
    await syncAll(ana, ben);
    expect(await placesIn(ben, group)).toEqual([]);

    await accept(ben, await invite(ana, group.id, place.id));
    await ana.sync();
    expect((await placesIn(ana, group))[1].userId).toBe(ben.userId);
  });
});

describe('a wrong claim', () => {
  it.each(['eve', 'ana'])('undone by %s leaves the placeholder as it was', async (who) => {
    const people = await dinnerFor(server);
    const { ana, eve, group, chiId } = people;
    const before = await placesIn(ana, group);
    await accept(eve, await invite(ana, group.id), chiId);
    await ana.sync();
    await endStay(people[who], group, 2, { wrongClaim: true });
    expect(await placesIn(people[who], group)).toEqual(before);
    await syncAll(ana, eve);
    expect(await placesIn(ana, group)).toEqual(before);
    expect(await rowsOf(eve, 'groups')).toEqual([]);
  });

  it('can be put right with the same link', async () => {
    const { ana, eve, group, chiId } = await dinnerFor(server);
    const token = await invite(ana, group.id);
    await accept(eve, token, chiId);
    await endStay(eve, group, 2, { wrongClaim: true });
    await eve.sync();
    await accept(eve, token);
    expect((await placesIn(eve, group)).slice(2)).toMatchObject([{ userId: null }, { userId: eve.userId }]);
  });

  it('cannot be alleged of someone who claimed nothing', async () => {
    const { ana, ben, group } = await dinnerFor(server);
    await requestAnyway(ana, (await placesIn(ana, group))[1], true);
    await ana.sync();
    expect(await refusalsOf(ana)).toEqual(['forbidden']);
    expect((await placesIn(ana, group))[1].userId).toBe(ben.userId);
  });
});
