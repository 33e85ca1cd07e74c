import { readFile } from 'node:fs/promises';
import { expenseDraft } from '../../dev/drafts';
import { depart } from '../../frontend/src/features/people/writes';
import { fetchReceipt, postReceipt } from '../../frontend/src/shared/photos/transfer';
import * as images from '../support/images';
import { rowsOf } from '../support/people';
import { button, expect, goOffline, goOnline, input, shown, test } from './fixtures';

const UPLOADS = /\/photos\?/;

async function dinner(server) {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await server.groupOf([ana, ben]);
  const expense = await ana.store.edit((edit) => edit.save('expenses', expenseDraft(group, 3000)));
  await ana.sync();

  async function addReceipt(content) {
    const draft = { scopeId: group.id, expenseId: expense.id, kind: 'image', storageKey: null };
    const { id: photoId } = await ana.store.edit((edit) => edit.save('photos', draft));
    await ana.sync();
    return postReceipt(ana.api, new Blob([await content]), { groupId: group.id, photoId });
  }
  return { ana, ben, group, addReceipt, path: `/groups/${group.id}/expenses/${expense.id}` };
}

/** `files` gives each file's content by its name. */
async function pick(page, source, files) {
  await button(page, 'Add receipt').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).click()]);
  const described = Object.entries(files).map(async ([name, content]) => ({
    name,
    mimeType: name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg',
    buffer: Buffer.from(await content),
  }));
  await chooser.setFiles(await Promise.all(described));
}

async function download(page, label = 'Download') {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return readFile(await file.path());
}

const picture = (page, name) => page.getByRole('img', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('a rotated photo attached offline survives a relaunch, uploads once, and arrives without its position', async ({
  server,
  open,
}) => {
  const { ana, ben, path } = await dinner(server);
  const page = await open(ana, path);
  await expect(button(page, 'Add receipt')).toBeVisible();
  await goOffline(page);
  await pick(page, 'Take a photo', { 'camera.jpg': images.sidewaysPhotoWithGps() });
  await expect(shown(page, 'The upload starts when you are back online')).toBeVisible();

  await page.reload();
  await button(page, 'Receipt 1, Waiting to upload').click();
  expect(await images.describeImage(await download(page))).toEqual(images.UPRIGHT_AND_BARE);
  await button(page, 'Close').click();
  const uploads = [];
  page.on('request', (request) => UPLOADS.test(request.url()) && uploads.push(request));
  await goOnline(page);
  await expect(button(page, 'Receipt 1')).toBeVisible();

  const other = await open(ben, path);
  await button(other, 'Receipt 1').click();
  expect(await images.describeImage(await download(other))).toEqual(images.UPRIGHT_AND_BARE);
  await goOffline(other);
  await other.reload();
  await button(other, 'Receipt 1').click();
  await expect(picture(other, 'Receipt 1')).toHaveJSProperty('naturalHeight', 800);
  expect(uploads).toHaveLength(1);
});

test('a failed upload shows as not uploaded to others, until Retry sends it', async ({ server, open }) => {
  const { ana, ben, path } = await dinner(server);
  const [page, other] = [await open(ana, path), await open(ben, path)];
  const full = { error: { code: 'storage_full', params: { limit: 5 } } };
  await page.route(UPLOADS, (route) => route.abort());
  await pick(page, 'Choose a PDF or file', { 'Hotel.pdf': images.invoicePdf() });
  await expect(shown(page, 'Upload failed. The server cannot be reached.')).toBeVisible();

  // The app tries again by itself until it gets an answer. This one leaves the next try to the user.
  await page.route(UPLOADS, (route) => route.fulfill({ status: 413, json: full }));
  await expect(shown(page, 'Your 5 MB of receipt storage are used up.')).toBeVisible();
  await expect(button(other, 'Hotel, Not uploaded yet')).toBeVisible();
  await page.unroute(UPLOADS);
  await button(page, 'Retry').click();

  await button(other, 'Hotel').click();
  await expect(button(other, 'Download')).toBeEnabled();
  const received = String(await download(other));
  expect([received.slice(0, 5), received.includes(images.SECRET)]).toEqual(['%PDF-', false]);
});

test('a PDF shows its pages once it is uploaded, offline too, and is still saved as a PDF', async ({
  server,
  open,
}) => {
  const { ana, path } = await dinner(server);
  const page = await open(ana, path);
  await expect(button(page, 'Add receipt')).toBeVisible();
  await goOffline(page);
  await pick(page, 'Choose a PDF or file', {
    'Hotel.pdf': images.invoicePdf(),
    'Huge.pdf': images.undrawablePdf(),
  });
  await button(page, 'Hotel, Waiting to upload').click();
  expect(String(await download(page, 'Open PDF'))).toMatch(/^%PDF-/);
  await goOnline(page);
  await expect(picture(page, 'Hotel')).toHaveJSProperty('naturalWidth', 1240);
  expect(String(await download(page))).toMatch(/^%PDF-/);
  await button(page, 'Close').click();
  await button(page, 'Huge').click();
  expect(String(await download(page, 'Open PDF'))).toMatch(/^%PDF-/);

  await goOffline(page);
  await page.reload();
  await expect(button(page, 'Hotel').locator('img')).toHaveJSProperty('naturalWidth', 288);
  await button(page, 'Hotel').click();
  await expect(picture(page, 'Hotel')).toHaveJSProperty('naturalWidth', 1240);
});

test('a 12 MB photo and a till roll are taken together, and a broken file is named', async ({
  server,
  open,
}) => {
  const { ana, path } = await dinner(server);
  const large = await images.noisyPhoto(4400, 3300);
  expect(large.length).toBeGreaterThan(12 * 2 ** 20);
  const page = await open(ana, path);
  await pick(page, 'Choose photos', {
    'large.jpg': large,
    'broken.jpg': 'Dear diary',
    'roll.jpg': images.tillRoll(),
  });
  await expect(shown(page, 'Not added: broken.jpg. This file is not a readable photo or PDF.')).toBeVisible();
  await button(page, 'Receipt 2').click();
  expect(await images.describeImage(await download(page))).toMatchObject({
    format: 'jpeg',
    width: 1000,
    height: 6000,
  });
  await button(page, 'Previous receipt').click();
  await expect(picture(page, 'Receipt 1')).toHaveJSProperty('naturalWidth', 2400);
});

test('the viewer swipes, zooms, and deletes with Undo', async ({ server, open }) => {
  const { ben, path, addReceipt } = await dinner(server);
  await addReceipt(images.photo('red'));
  await addReceipt(images.photo('blue'));
  const page = await open(ben, path);
  await button(page, 'Receipt 1').click();
  await expect(button(page, 'Zoom in')).toBeEnabled();

  const touchscreen = await page.context().newCDPSession(page);
  /** `fingers` gives their positions as the gesture goes from 0 to 1. */
  async function gesture(fingers) {
    for (let step = 0; step <= 10; step++) {
      const touchPoints = fingers(step / 10).map(([x, y], id) => ({ x, y, id }));
      await touchscreen.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await touchscreen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  const second = (side) => expect.poll(async () => (await picture(page, 'Receipt 2').boundingBox())[side]);

  await gesture((done) => [[350 - 300 * done, 400]]);
  await expect(heading(page, 'Receipt 2 of 2')).toBeVisible();
  await second('x').toBe(0);
  await gesture((done) => [
    [160 - 100 * done, 400],
    [230 + 100 * done, 400],
  ]);
  await second('width').toBeGreaterThan(600);
  await page.keyboard.press('0');
  await second('width').toBe(390);
  await page.mouse.dblclick(195, 400);
  await second('width').toBe(3 * 390);
  await page.mouse.wheel(0, 2000);
  await second('width').toBe(390);
  await page.keyboard.press('ArrowLeft');
  await expect(heading(page, 'Receipt 1 of 2')).toBeVisible();

  await button(page, 'Delete receipt').click();
  await expect(heading(page, 'Receipt')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Previous receipt').click();
  await expect(heading(page, 'Receipt 1 of 2')).toBeVisible();
  expect(await images.describeImage(await download(page))).toMatchObject({ top: 'red' });
  await gesture((done) => [[195, 250 + 300 * done]]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a double tap deletes one receipt, another viewer stays on its own, and Back closes it', async ({
  server,
  open,
}) => {
  const { ana, ben, group, path, addReceipt } = await dinner(server);
  for (const colour of ['red', 'green', 'blue']) await addReceipt(images.photo(colour));
  const [page, other] = [await open(ana, path), await open(ben, `/groups/${group.id}`)];
  await button(other, /Dinner/).click();
  await button(other, 'Receipt 2').click();
  await button(page, 'Receipt 1').click();
  await button(page, 'Delete receipt').dblclick({ delay: 60 });
  await expect(heading(other, 'Receipt 1 of 2')).toBeVisible();
  expect(await images.describeImage(await download(other))).toMatchObject({ top: 'green' });

  await other.goBack();
  await expect(other.getByRole('dialog')).toHaveCount(0);
  await expect(button(other, /^Receipt \d/)).toHaveCount(2);
  await expect(other).toHaveURL(path);
  await other.goBack();
  await expect(other).toHaveURL(`/groups/${group.id}`);
  await expect(button(other, 'Add expense')).toBeVisible();
});

test('a stranger and a removed member are refused a receipt, and an unsent one can still be saved', async ({
  server,
  open,
}) => {
  const { ana, ben, path, addReceipt } = await dinner(server);
  const { storageKey } = await addReceipt(images.photo());
  const page = await open(ben, path);
  await expect(button(page, 'Receipt 1')).toBeVisible();
  await goOffline(page);
  await pick(page, 'Choose photos', { 'mine.jpg': images.photo('red') });
  await expect(button(page, 'Receipt 2, Waiting to upload')).toBeVisible();

  await depart(
    ana.store,
    (await rowsOf(ana, 'members')).find(({ userId }) => userId === ben.userId),
  );
  await ana.sync();
  await goOnline(page);
  const eve = await server.signUp('Eve');
  for (const [outsider, screen] of [
    [ben, page],
    [eve, await open(eve, path)],
  ]) {
    await expect(shown(screen, 'This is not here')).toBeVisible();
    await expect(fetchReceipt(outsider.api, storageKey, 'full')).rejects.toMatchObject({ code: 'no_access' });
  }

  await page.goto('/settings/sync');
  await expect(shown(page, 'so it cannot be uploaded')).toBeVisible();
  expect(await images.describeImage(await download(page))).toMatchObject({ top: 'red' });
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(shown(page, 'Receipts that only this device has')).toHaveCount(0);
  await ana.sync();
  expect(await rowsOf(ana, 'photos')).toHaveLength(1);
});

test('the editor adds and removes receipts when the expense is saved', async ({ server, open }) => {
  const { ana, group } = await dinner(server);
  const page = await open(ana, `/groups/${group.id}/add`);
  await input(page, 'Amount').fill('12');
  await input(page, 'Description').fill('Taxi');
  const colours = ['red', 'green', 'blue'].map((colour) => [`${colour}.jpg`, images.photo(colour)]);
  await pick(page, 'Choose photos', Object.fromEntries(colours));
  await button(page, 'Remove Receipt 3').click();
  await button(page, 'Save').click();

  await button(page, 'Edit').click();
  await button(page, 'Remove Receipt 1').click();
  await input(page, 'Amount').fill('14');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(button(page, /^Receipt \d/)).toHaveCount(1);
  await button(page, 'Receipt 1').click();
  expect(await images.describeImage(await download(page))).toMatchObject({ top: 'green' });
});

test('deleting the account sends a waiting receipt first, and asks if it cannot', async ({
  server,
  open,
}) => {
  const { ana, ben, path } = await dinner(server);
  const page = await open(ana, path);
  await page.context().route(UPLOADS, (route) => route.abort());
  await pick(page, 'Take a photo', { 'camera.jpg': images.photo() });
  await expect(button(page, 'Retry')).toBeVisible();
  await page.goto('/settings');
  await button(page, 'Delete account').click();
  await input(page, 'Type DELETE to confirm').fill('DELETE');
  await input(page, 'Password').fill(ana.password);
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Not everything is synced')).toBeVisible();
  await button(page, 'Cancel').click();

  await page.context().unroute(UPLOADS);
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  await ben.sync();
  expect(await rowsOf(ben, 'photos')).toMatchObject([{ deleted: false, storageKey: expect.any(String) }]);
});
