import { postComment } from '../../frontend/src/features/comments/writes';
import { dinnerForTwo } from '../support/threads';
import { button, expect, goOffline, goOnline, input, shown, test } from './fixtures';

const bubbles = (page) => page.getByRole('log').getByRole('article');
const unsentMarks = (page) => page.getByRole('img', { name: 'Not sent yet' });

async function send(page, text) {
  await input(page, 'Comment').fill(text);
  await button(page, 'Send').click();
  await expect(bubbles(page).last()).toContainText(text);
}

test('two people who comment offline at once end up with one thread, and go on live', async ({
  server,
  open,
}) => {
  const { ana, ben, path } = await dinnerForTwo(server);
  const pages = await Promise.all([open(ana, path), open(ben, path)]);
  const [anas, bens] = pages;
  await Promise.all(pages.map(goOffline));
  await send(anas, 'Was the tip in this?');
  await send(bens, 'I left the tip');
  await send(anas, 'Asking for the receipt');
  await anas.reload();
  await expect(unsentMarks(anas)).toHaveCount(2);

  await goOnline(bens);
  await expect(unsentMarks(bens)).toHaveCount(0);
  await goOnline(anas);
  for (const page of pages)
    await expect(bubbles(page)).toHaveText([/Was the tip/, /I left the tip/, /Asking for/]);

  await input(bens, 'Comment').pressSequentially('Ask @ngu');
  await button(bens, 'Mention Chi Nguyễn').click();
  await bens.keyboard.type('too');
  await button(bens, 'Send').click();
  await expect(bubbles(anas).last()).toContainText('Ask @Chi Nguyễn too');
  await expect(bubbles(anas).last()).toBeInViewport();
});

test('a comment keeps its text whole, and can be edited, deleted and brought back', async ({
  server,
  open,
}) => {
  const { ana, path } = await dinnerForTwo(server);
  const page = await open(ana, path);
  const field = input(page, 'Comment');
  await field.fill('🍕'.repeat(990));
  await expect(shown(page, '10 characters left')).toBeVisible();
  await field.fill('x'.repeat(1002));
  await expect(shown(page, '2 characters over the limit')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  const text = '<b>شكرا</b> 👩‍👩‍👧 example.com/menu javascript:void(0)';
  await send(page, text);
  await expect(bubbles(page).getByRole('link')).toHaveAttribute('href', 'https://example.com/menu');

  await field.fill('Half a thought');
  await button(page, 'Edit or delete this comment').click();
  await button(page, 'Edit comment').click();
  await expect(field).toBeFocused();
  await page.keyboard.type(' ok');
  await button(page, 'Save').click();
  await expect(bubbles(page)).toContainText(`${text} okedited`);
  await page.reload();
  await expect(field).toHaveValue('Half a thought');

  await button(page, 'Edit or delete this comment').click();
  await button(page, 'Delete comment').click();
  await expect(shown(page, 'No comments yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(bubbles(page)).toContainText(`${text} ok`);
});

test('a right-to-left comment stays so behind a mention', async ({ server, open }) => {
  const { ana, ben, say, path } = await dinnerForTwo(server);
  await say(ben, '@Ana هل البقشيش مشمول؟');
  await expect(shown(await open(ana, path), 'البقشيش')).toHaveCSS('direction', 'rtl');
});

test('a long thread opens at what is new, and does not pull a reader away', async ({ server, open }) => {
  const { ana, ben, expense, say, path } = await dinnerForTwo(server);
  for (let number = 1; number <= 60; number += 1)
    await postComment((number <= 40 ? ana : ben).store, expense, `Remark ${number}.`);
  await Promise.all([ana.sync(), ben.sync()]);
  const page = await open(ana, path);
  await expect(shown(page, 'New', { exact: true })).toBeInViewport();
  await expect(shown(page, 'Remark 41.')).toBeInViewport();

  await button(page, 'Show earlier comments').click();
  await expect(bubbles(page)).toHaveCount(60);
  await say(ben, 'One more');
  await expect(button(page, '1 new comment')).toBeVisible();
  await expect(shown(page, 'Remark 21.')).toBeInViewport();
  await button(page, '1 new comment').click();
  await expect(shown(page, 'One more')).toBeInViewport();
  await say(ben, 'And another');
  await expect(shown(page, 'And another')).toBeInViewport();
});
