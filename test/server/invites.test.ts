import { tokenIn } from '@fairpenny/core/api/invites';
import { describe, expect, it } from 'vitest';
import { forgetExpiredInvites } from '../../backend/src/invites/revoke';
import { addPeople } from '../../frontend/src/features/groups/writes';
import { deletePlaceholder, depart } from '../../frontend/src/features/people/writes';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';
import {
  accept,
  balancesIn,
  dinnerFor,
  householdOf,
  invite,
  placesIn,
  post,
  preview,
  syncAll,
} from '../support/membership';

const server = await serverForTests();
const withoutMail = await serverForTests({
  env: { APPLE_APP_IDS: 'TEAM.app.fairpenny', ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD' },
  adapters: { messenger: { send: () => Promise.reject(new Error('Mailbox unavailable')) } },
});

const invalid = { code: 'invite_invalid' };
const storedInvites = (scope, { services } = server) =>
  services.db.selectFrom('invites').selectAll().where('scopeId', '=', scope.id).execute();

describe('a group link', () => {
  it('offers the placeholders by name, and taking one over keeps its balance', async () => {
    const { ana, ben, eve, group, chiId } = await dinnerFor(server);
    const token = await invite(ben, group.id);
    expect(await preview(eve, token)).toEqual({
      scopeId: group.id,
      kind: 'group',
      name: 'Lisbon',
      inviterName: 'Ben',
      joined: false,
      personal: false,
      places: [{ id: chiId, name: 'Chi', position: 2, heldBefore: false }],
    });

    await accept(eve, token, chiId);
    await ana.sync();
    expect((await placesIn(ana, group))[2]).toMatchObject({ name: 'Chi', userId: eve.userId, claimed: true });
    expect(await balancesIn(eve, group)).toEqual([2000, -1000, -1000]);
    expect(
      (await rowsOf(ana, 'activities')).filter(({ createdBy }) => createdBy === eve.userId),
    ).toMatchObject([{ before: { userId: null }, after: { userId: eve.userId } }]);
  });

  it('makes one member when it is opened twice, even at once', async () => {
    const { ana, eve, group, chiId } = await dinnerFor(server);
    const token = await invite(ana, group.id);
    await Promise.all([1, 2, 3].map(() => post(eve, '/invites/accept', { token })));
    await accept(eve, token, chiId);
    expect((await placesIn(eve, group)).slice(2)).toMatchObject([
      { name: 'Chi', userId: null },
      { name: 'Eve', userId: eve.userId, position: 3, claimed: false },
    ]);
    expect(await preview(eve, token)).toMatchObject({ joined: true, places: [] });
  });

  it('gives a place to only one of two who claim it at once, and never a place that has a user', async () => {
    const { ana, eve, group, chiId } = await dinnerFor(server);
    const [token, fay] = [await invite(ana, group.id), await server.signUp('Fay')];
    await expect(accept(eve, token, group.memberIds[1])).rejects.toMatchObject({ code: 'place_taken' });
    const outcomes = await Promise.allSettled([accept(eve, token, chiId), accept(fay, token, chiId)]);
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['place_taken']);
  });

  it('keeps two people of one name apart', async () => {
    const { ana, group } = await dinnerFor(server);
    const otherBen = await server.signUp('Ben');
    await accept(otherBen, await invite(ana, group.id));
    expect((await placesIn(otherBen, group)).map(({ name }) => name)).toEqual(['Ana', 'Ben', 'Chi', 'Ben 2']);
  });

  it('does not offer the place of a deleted account', async () => {
    const { ana, eve, group, chiId } = await dinnerFor(server);
    await server.services.transact(async (work) =>
      work.put('members', { ...(await work.get('members', group.id, chiId)), erased: true }),
    );
    const token = await invite(ana, group.id);
    expect((await preview(eve, token)).places).toEqual([]);
    await expect(accept(eve, token, chiId)).rejects.toMatchObject({ code: 'place_taken' });
    await expect(invite(ana, group.id, chiId)).rejects.toMatchObject({ code: 'missing_reference' });
  });

  it('takes nobody new into a full group, whose placeholders can still be claimed', async () => {
    const { ana, eve, group, chiId } = await dinnerFor(server);
    const guests = Array.from({ length: 97 }, (_, number) => ({ name: `Guest ${number}`, userId: null }));
    await ana.store.edit((edit) => addPeople(edit, group.id, guests));
    await ana.sync();
    const token = await invite(ana, group.id);
    await expect(accept(eve, token)).rejects.toMatchObject({
      code: 'too_many_members',
      params: { limit: 100 },
    });
    await accept(eve, token, chiId);
    expect(await placesIn(eve, group)).toHaveLength(100);
  });
});

describe("one placeholder's link", () => {
  it('gives that place and no other, once', async () => {
    const [ana, eve, fay] = await Promise.all(['Ana', 'Eve', 'Fay'].map((name) => server.signUp(name)));
    const group = await server.groupOf([ana, 'Ben', 'Chi']);
    const [, benId, chiId] = group.memberIds;
    const token = await invite(ana, group.id, chiId);
    expect(await preview(eve, token)).toMatchObject({ personal: true, places: [{ name: 'Chi' }] });
    await expect(accept(eve, token, benId)).rejects.toMatchObject({ code: 'place_taken' });

    await accept(eve, token);
    expect((await placesIn(eve, group)).map(({ userId }) => userId)).toEqual([ana.userId, null, eve.userId]);
    await expect(accept(fay, token)).rejects.toMatchObject({ code: 'place_taken' });
  });

  it('ends with the placeholder', async () => {
    const [ana, eve] = [await server.signUp('Ana'), await server.signUp('Eve')];
    const group = await server.groupOf([ana, 'Chi']);
    const token = await invite(ana, group.id, group.memberIds[1]);
    await deletePlaceholder(ana.store, (await placesIn(ana, group))[1]);
    await ana.sync();
    await expect(accept(eve, token)).rejects.toMatchObject(invalid);
  });
});

describe('a token', () => {
  it('is stored as a hash and never synced', async () => {
    const { ana, group } = await dinnerFor(server);
    const { url } = await post(ana, '/invites', { scopeId: group.id });
    expect(url).toMatch(new RegExp(`^${server.env.PUBLIC_URL}/join/[\\w-]{32}$`));
    expect(await storedInvites(group)).toHaveLength(1);
    expect(JSON.stringify([await storedInvites(group), await ana.transport.pull({})])).not.toContain(
      tokenIn(url),
    );
  });

  it('stops working when it expires, and is then forgotten', async () => {
    const { ana, eve, group } = await dinnerFor(server);
    const token = await invite(ana, group.id);
    const { db } = server.services;
    await db
      .updateTable('invites')
      .set({ expiresAt: new Date(0) })
      .where('scopeId', '=', group.id)
      .execute();
    await expect(accept(eve, token)).rejects.toMatchObject(invalid);
    await forgetExpiredInvites(db);
    expect(await storedInvites(group)).toEqual([]);
  });

  it('can be withdrawn by any member, and made or withdrawn by no stranger', async () => {
    const { ana, ben, eve, group } = await dinnerFor(server);
    const token = await invite(ana, group.id);
    for (const url of ['/invites', '/invites/mail', '/invites/revoke'])
      await expect(post(eve, url, { scopeId: group.id, email: eve.email })).rejects.toMatchObject({
        code: 'no_access',
      });
    await expect(invite(eve, eve.userId)).rejects.toMatchObject({ code: 'forbidden' });

    await post(ben, '/invites/revoke', { scopeId: group.id });
    await expect(preview(eve, token)).rejects.toMatchObject(invalid);
    await expect(preview(eve, 'made-up')).rejects.toMatchObject(invalid);
  });

  it('opens no deleted group', async () => {
    const [ana, eve] = [await server.signUp('Ana'), await server.signUp('Eve')];
    const group = await server.groupOf([ana]);
    const token = await invite(ana, group.id);
    const rows = await rowsOf(ana, 'groups');
    await ana.store.edit((edit) => edit.remove('groups', rows));
    await ana.sync();
    await expect(accept(eve, token)).rejects.toMatchObject(invalid);
    await expect(invite(ana, group.id)).rejects.toMatchObject({ code: 'scope_deleted' });
  });
});

it("a household's link offers nobody else's place, and gives someone who left their own back", async () => {
  const { ana, ben, eve } = await dinnerFor(server);
  const household = await householdOf(ana);
  const token = await invite(ana, household.id);
  await accept(ben, token);
  const [, bens] = await placesIn(ben, household);
  await depart(ben.store, bens);
  await ben.sync();

  expect(await preview(eve, token)).toMatchObject({ kind: 'household', name: 'Home', places: [] });
  await expect(accept(eve, token, bens.id)).rejects.toMatchObject({ code: 'place_taken' });
  await accept(eve, token);
  await accept(ben, token);
  await syncAll(ana);
  expect((await placesIn(ana, household)).map(({ userId }) => userId)).toEqual([
    ana.userId,
    ben.userId,
    eve.userId,
  ]);
});

describe('an invite by e-mail', () => {
  const invitesTo = (address) => server.mail.filter(({ to, text }) => to === address && tokenIn(text));

  it('reads the same with or without an account, and keeps no address', async () => {
    const { ana, eve, group } = await dinnerFor(server);
    for (const email of [eve.email, 'new@example.com'])
      await post(ana, '/invites/mail', { scopeId: group.id, email });
    const [[toEve], [toNew]] = [invitesTo(eve.email), invitesTo('new@example.com')];
    expect(toEve.subject).toBe('Ana invites you to “Lisbon” on Fairpenny');
    expect(toEve.text.replace(tokenIn(toEve.text), '')).toBe(toNew.text.replace(tokenIn(toNew.text), ''));
    expect(JSON.stringify(await storedInvites(group))).not.toContain('example.com');
    expect(await preview(eve, tokenIn(toEve.text))).toMatchObject({ name: 'Lisbon' });
  });

  it("speaks the sender's language and keeps their text as text", async () => {
    const ana = await server.signUp('Ana');
    const group = await server.groupOf([ana], { name: '<b>Rom</b>\r\nim Mai' });
    await post(ana, '/invites/mail', { scopeId: group.id, email: 'de@example.com', language: 'de' });
    const [{ subject, html }] = invitesTo('de@example.com');
    expect(subject).toBe('Ana lädt dich zu „<b>Rom</b> im Mai“ auf Fairpenny ein');
    expect(html).toContain('&lt;b&gt;Rom');
  });

  it('is limited for each recipient and each sender', async () => {
    const { ana, group } = await dinnerFor(server);
    const send = (email) => post(ana, '/invites/mail', { scopeId: group.id, email });
    for (let count = 0; count < 5; count += 1) await send('busy@example.com');
    await expect(send('Busy@example.com')).rejects.toMatchObject({ code: 'too_many_attempts' });
    for (let count = 0; count < 25; count += 1) await send(`guest${count}@example.com`);
    await expect(send('late@example.com')).rejects.toMatchObject({ code: 'too_many_attempts' });
    expect(await storedInvites(group)).toHaveLength(30);
  });

  it('says so when it could not be sent, and leaves no link behind', async () => {
    const { ana, group } = await dinnerFor(withoutMail);
    await expect(
      post(ana, '/invites/mail', { scopeId: group.id, email: 'a@example.com' }),
    ).rejects.toMatchObject({ code: 'mail_failed' });
    expect(await storedInvites(group, withoutMail)).toEqual([]);
  });
});

describe('the files that let a phone open invite links', () => {
  const files = ({ url }) =>
    Promise.all(
      ['apple-app-site-association', 'assetlinks.json'].map((name) => fetch(`${url}/.well-known/${name}`)),
    );

  it('name the apps in the settings', async () => {
    const [apple, android] = await files(withoutMail);
    expect(await apple.json()).toEqual({
      applinks: { details: [{ appIDs: ['TEAM.app.fairpenny'], components: [{ '/': '/join/*' }] }] },
    });
    expect(await android.json()).toMatchObject([
      { target: { package_name: 'app.fairpenny', sha256_cert_fingerprints: ['AA:BB', 'CC:DD'] } },
    ]);
  });

  it('are missing without those settings', async () => {
    expect((await files(server)).map(({ status }) => status)).toEqual([404, 404]);
  });
});
