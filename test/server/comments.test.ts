import { describe, expect, it } from 'vitest';
import { admit } from '../../backend/src/groups/admit';
import { expenseDraft } from '../../dev/drafts';
import { draftKeeper } from '../../frontend/src/features/comments/drafts';
import { markRead } from '../../frontend/src/features/comments/markRead';
import { readThread } from '../../frontend/src/features/comments/thread';
import { deleteComment, editComment, postComment } from '../../frontend/src/features/comments/writes';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';
import { dinnerForTwo, syncInTurn } from '../support/threads';

const server = await serverForTests();
const DAY = 86_400_000;

const threadOn = (device, expense, count = 40) => readThread(device.store.db, expense, count);
const textsOn = async (device, expense) => (await threadOn(device, expense)).comments.map(({ text }) => text);
const unreadOn = async (device) => (await rowsOf(device, 'unreadComments')).map(({ id }) => id);

function wrongClock() {
  const hardware = { error: 0, clock: () => Date.now() + hardware.error };
  return hardware;
}

describe('order', () => {
  it('is the same everywhere after two people wrote offline', async () => {
    const { ana, ben, chi, expense } = await dinnerForTwo(server);
    for (const number of [1, 2, 3])
      await Promise.all(
        [ana, ben].map(({ store, displayName }) => postComment(store, expense, displayName + number)),
      );
    await syncInTurn(ben, ana, ben, chi);

    const texts = await textsOn(chi, expense);
    expect(texts.filter((text) => text.startsWith('Ana'))).toEqual(['Ana1', 'Ana2', 'Ana3']);
    expect(texts.filter((text) => text.startsWith('Ben'))).toEqual(['Ben1', 'Ben2', 'Ben3']);
    for (const device of [ana, ben]) expect(await textsOn(device, expense)).toEqual(texts);
  });

  it.each([-DAY, DAY])('keeps replies after their question with a clock that is %i ms off', async (error) => {
    const hardware = wrongClock();
    const { ana, ben, expense, say } = await dinnerForTwo(server, hardware);
    await say(ana, 'Question');
    await ben.sync();
    hardware.error = error;
    await postComment(ben.store, expense, 'Answer');
    await say(ben, 'Afterthought');
    await ana.sync();
    await say(ana, 'Thanks');

    const { comments } = await threadOn(ana, expense);
    expect(comments.map(({ text }) => text)).toEqual(['Question', 'Answer', 'Afterthought', 'Thanks']);
    expect(comments.at(-1).notBefore).toBeLessThan(Date.now() + DAY / 2);
  });
});

describe('unread marks', () => {
  it('add up when two devices read different comments offline', async () => {
    const { ana, ben, say } = await dinnerForTwo(server);
    const [first, second, third] = [await say(ben, 'One'), await say(ben, 'Two'), await say(ben, 'Three')];
    const tablet = await server.signIn(ana);
    await syncInTurn(ana, tablet);
    expect(await unreadOn(tablet)).toHaveLength(3);
    expect(await unreadOn(ben)).toEqual([]);

    await markRead(ana.store, [second.id]);
    await markRead(tablet.store, [first.id]);
    const laptop = await server.signIn(ana);
    await syncInTurn(tablet, ana, tablet, laptop);
    for (const device of [ana, tablet, laptop]) expect(await unreadOn(device)).toEqual([third.id]);
  });

  it('count a comment that is uploaded late, and the thread reaches back to it', async () => {
    const hardware = wrongClock();
    const { ana, ben, chi, expense, say } = await dinnerForTwo(server, hardware);
    hardware.error = -30 * DAY;
    const late = await postComment(ben.store, expense, 'From the mountains');
    for (const text of ['One', 'Two', 'Three']) await say(chi, text);
    await ana.sync();
    await markRead(ana.store);
    expect((await threadOn(ana, expense, 2)).cutAt).not.toBeNull();

    await syncInTurn(ben, ana);
    const thread = await threadOn(ana, expense, 2);
    expect(thread).toMatchObject({ unreadIds: [late.id], cutAt: null });
    expect(thread.comments[0].id).toBe(late.id);
  });

  it('leave out what was said before the user joined', async () => {
    const [ana, dee] = [await server.signUp('Ana'), await server.signUp('Dee')];
    const group = await server.groupOf([ana, 'Dee']);
    const expense = await ana.store.edit((edit) => edit.save('expenses', expenseDraft(group, 500)));
    await postComment(ana.store, expense, 'Before');
    await ana.sync();
    await server.services.transact(async (work) =>
      work.put(
        'members',
        await admit(work, await work.get('members', group.id, group.memberIds[1]), dee.userId),
      ),
    );
    const after = await postComment(ana.store, expense, 'After');
    await syncInTurn(ana, dee);
    expect(await unreadOn(dee)).toEqual([after.id]);
  });

  it('go with a deleted expense, and come back with it and its comments', async () => {
    const { ana, ben, expense, say } = await dinnerForTwo(server);
    const comment = await say(ben, 'Tip included?');
    await ana.sync();
    await ana.store.edit((edit) => edit.save('expenses', { ...expense, description: 'Lunch' }));
    await ana.store.edit((edit) => edit.remove('expenses', [expense]));
    expect(await unreadOn(ana)).toEqual([]);
    await ana.store.edit((edit) => edit.restore('expenses', [expense]));
    await ana.sync();
    expect(await threadOn(ana, expense)).toMatchObject({
      unreadIds: [comment.id],
      comments: [{ text: 'Tip included?' }],
    });
  });
});

describe('changing a comment', () => {
  it('marks it as edited, and is for its author alone', async () => {
    const { ana, ben, expense, say } = await dinnerForTwo(server);
    const comment = await say(ben, 'Tpi');
    expect((await editComment(ben.store, comment, 'Tpi')).edited).toBe(false);
    await editComment(ben.store, comment, 'Tip');
    await syncInTurn(ben, ana);
    expect((await threadOn(ana, expense)).comments).toMatchObject([{ text: 'Tip', edited: true }]);
    await expect(editComment(ana.store, comment, 'Mine now')).rejects.toMatchObject({ code: 'author_only' });
    await expect(deleteComment(ana.store, comment)).rejects.toMatchObject({ code: 'author_only' });
  });

  it('erases the text everywhere on deletion, and Undo brings it back as it was', async () => {
    const { ana, ben, group, expense, say } = await dinnerForTwo(server);
    const comment = await say(ben, 'Regrettable, @Ana');
    await ana.sync();
    await markRead(ana.store);
    const undo = await deleteComment(ben.store, comment);
    await syncInTurn(ben, ana);
    const stored = await server.services.db.selectFrom('syncedRows').select('data').execute();
    expect(JSON.stringify([stored, await rowsOf(ana, 'comments')])).not.toContain('Regrettable');

    await undo();
    await syncInTurn(ben, ana);
    expect(await threadOn(ana, expense)).toMatchObject({
      unreadIds: [],
      comments: [{ text: 'Regrettable, @', mentions: [{ memberId: group.memberIds[0] }], edited: false }],
    });
    expect(await rowsOf(ben, 'refusals')).toEqual([]);
  });
});

describe('bad input', () => {
  it('is refused, and the draft is kept', async () => {
    const { ana, ben, expense, say } = await dinnerForTwo(server);
    const text = '🍕'.repeat(1001);
    await draftKeeper(ana.store, expense)({ text, pickedIds: [] });
    await expect(postComment(ana.store, expense, text)).rejects.toMatchObject({
      fields: { text: 'tooLong' },
    });
    await expect(postComment(ana.store, expense, ' \n')).rejects.toMatchObject({
      fields: { text: 'required' },
    });
    expect(await rowsOf(ana, 'commentDrafts')).toMatchObject([{ text }]);

    const longest = await say(ana, '🍕'.repeat(1000));
    await ben.sync();
    expect(await textsOn(ben, expense)).toEqual(['🍕'.repeat(1000)]);
    expect(await rowsOf(ana, 'commentDrafts')).toEqual([]);

    const mentions = [{ at: 1, memberId: expense.id }];
    await expect(
      ana.store.edit((edit) => edit.save('comments', { ...longest, mentions })),
    ).rejects.toMatchObject({ fields: { mentions: 'invalid' } });
  });
});
