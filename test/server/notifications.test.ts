import i18next from 'i18next';
import { describe, expect, it } from 'vitest';
import { clearOldNotices } from '../../backend/src/notifications/clear';
import { sendThrough } from '../../frontend/adapters/deviceNotifications/send';
import { markRead } from '../../frontend/src/features/comments/markRead';
import { deleteComment, editComment } from '../../frontend/src/features/comments/writes';
import { setGroupPreference } from '../../frontend/src/features/groups/writes';
import { announceNews, withdrawOldNews } from '../../frontend/src/features/notifications/announce';
import translation from '../../frontend/src/shared/i18n/locales/en';
import { recordNotifications } from '../support/notifications';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';
import { dinnerForTwo } from '../support/threads';

const server = await serverForTests();
await i18next.init({ lng: 'en', resources: { en: { translation } }, interpolation: { escapeValue: false } });

const REMINDER = { title: 'Ana reminds you', body: 'You owe €15.00', path: '/activity' };

/** `hear` syncs as an open app does, and gives the texts of the notifications that are then showing. */
async function listen(device) {
  const notifications = recordNotifications();
  async function hear(wishes = {}) {
    await device.sync();
    await withdrawOldNews(device.store, notifications);
    await announceNews(device.store, notifications, { comments: true, reminders: true, ...wishes });
    return notifications.texts().map(({ body }) => body);
  }
  await hear();
  return { ...notifications, hear };
}

describe('a comment', () => {
  it('is announced once to those on the expense, in the thread or mentioned', async () => {
    const { ana, ben, chi, say, path } = await dinnerForTwo(server);
    const [anas, bens, chis] = await Promise.all([ana, ben, chi].map(listen));
    const comment = await say(ana, 'Tip included?');
    await bens.hear();
    expect(bens.texts()).toEqual([
      { title: 'Dinner · Lisbon', body: 'Ana: Tip included?', path: `${path}?show=comments` },
    ]);
    expect([await anas.hear(), await chis.hear()]).toEqual([[], []]);

    await editComment(ana.store, comment, 'Was the tip included?');
    await ana.sync();
    await bens.hear();
    expect(bens.calls).toHaveLength(1);

    await say(ana, 'Ask @chi');
    await say(ana, 'She was there');
    expect(await chis.hear()).toEqual(['Ana mentioned you: Ask @Chi Nguyễn\nand 1 more comment']);
    await markRead(chi.store);
    await say(chi, 'It was');
    await say(ben, '{{name}} $t(common.you)');
    expect(await chis.hear()).toEqual(['Ben: {{name}} $t(common.you)']);
  });

  it('stays silent, for good, when muted, switched off, in view or part of a first sync', async () => {
    const { ana, ben, group, expense, say } = await dinnerForTwo(server);
    await say(ana, 'History');
    const bens = await listen(ben);
    await say(ana, 'Switched off');
    await bens.hear({ comments: false });
    await say(ana, 'In view');
    await bens.hear({ inView: expense });
    await setGroupPreference(ben.store, group.id, { muted: true });
    await say(ana, 'Muted, @Ben');
    await bens.hear();
    await setGroupPreference(ben.store, group.id, { muted: false });

    await say(ana, 'News');
    expect(await bens.hear()).toEqual(['Ana: News']);
    expect(await rowsOf(ben, 'unreadComments')).toHaveLength(5);
  });

  it('leaves the tray when it is deleted, or read on another device', async () => {
    const { ana, ben, say } = await dinnerForTwo(server);
    const bens = await listen(ben);
    const mistake = await say(ana, 'Oops');
    await bens.hear();
    await say(ana, 'Hello');
    expect(await bens.hear()).toEqual(['Ana: Oops', 'Ana: Hello']);

    await deleteComment(ana.store, mistake);
    await ana.sync();
    expect(await bens.hear()).toEqual(['Ana: Hello']);
    const tablet = await server.signIn(ben);
    await tablet.sync();
    await markRead(tablet.store);
    await tablet.sync();
    expect(await bens.hear()).toEqual([]);
  });
});

it('looking for news reports no change, which would make the app look again', async () => {
  const { ben } = await dinnerForTwo(server);
  const bens = await listen(ben);
  const written = [];
  ben.store.onCommit(({ tables }) => written.push(...tables));
  await bens.hear();
  expect(written).toEqual([]);
});

describe('a notice', () => {
  const CLEARED = [{ title: '', body: '', path: '', deleted: true }];

  it('shows on the next sync, and dismissing it clears it everywhere', async () => {
    const { ana, ben } = await dinnerForTwo(server);
    const tablet = await server.signIn(ben);
    const tablets = await listen(tablet);
    await sendThrough(ana.api)(ben.userId, REMINDER);
    await tablets.hear();
    expect(tablets.texts()).toEqual([REMINDER]);

    await ben.sync();
    const notices = await rowsOf(ben, 'notices');
    await ben.store.edit((edit) => edit.remove('notices', notices));
    await ben.sync();
    expect(await tablets.hear()).toEqual([]);
    expect(await rowsOf(tablet, 'notices')).toMatchObject(CLEARED);
  });

  it('is refused from a stranger, with an outside address, and past the allowance', async () => {
    const { ana, ben, chi } = await dinnerForTwo(server);
    const stranger = await server.signUp('Eve');
    await expect(sendThrough(stranger.api)(ben.userId, REMINDER)).rejects.toMatchObject({
      code: 'forbidden',
    });
    const send = sendThrough(ana.api);
    for (const path of ['https://example.com', '//example.com', '/\\example.com', 'activity'])
      await expect(send(ben.userId, { ...REMINDER, path })).rejects.toMatchObject({
        code: 'invalid_request',
      });

    for (let sent = 0; sent < 3; sent += 1) await send(ben.userId, REMINDER);
    await expect(send(ben.userId, REMINDER)).rejects.toMatchObject({ code: 'too_many_attempts' });
    await send(chi.userId, REMINDER);
    await ben.sync();
    expect(await rowsOf(ben, 'notices')).toHaveLength(3);
  });

  it('is cleared after two weeks', async () => {
    const { ana, ben } = await dinnerForTwo(server);
    await sendThrough(ana.api)(ben.userId, REMINDER);
    async function noticesAfter(days) {
      await server.database.query(`update sent_notices set sent_at = now() - interval '${days} days'`);
      await clearOldNotices(server.services);
      await ben.sync();
      return rowsOf(ben, 'notices');
    }
    expect(await noticesAfter(13)).toMatchObject([REMINDER]);
    expect(await noticesAfter(15)).toMatchObject(CLEARED);
  });

  it('is cleared when its sender deletes their account', async () => {
    const { ana, ben } = await dinnerForTwo(server);
    await sendThrough(ana.api)(ben.userId, REMINDER);
    await ben.sync();
    await ana.api.call({
      method: 'DELETE',
      url: '/account',
      data: { confirmation: 'DELETE', password: ana.password },
    });
    await ben.sync();
    expect(await rowsOf(ben, 'notices')).toMatchObject(CLEARED);
  });
});
