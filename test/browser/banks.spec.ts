import { openDevice } from '../../dev/headlessDevice';
import { newLogin, rowsOf } from '../support/people';
import { startReleaseServer } from '../support/releaseServer';
import { button, expect, shown, test } from './fixtures';

test.afterEach(({ server }) => void (server.bank.state.outage = null));

test('a bank is linked, imported from, linked again after expiry, and unlinked', async ({ server, open }) => {
  const { state } = server.bank;
  const ana = await server.signUp('Ana');
  const page = await open(ana, `/budget/${ana.userId}/import`);
  await button(page, /^Bank link/).click();

  state.outage = { status: 503, code: 'SERVICE_UNAVAILABLE' };
  await button(page, 'Sandbox Bank').click();
  await expect(shown(page, /The bank did not answer/)).toBeVisible();
  state.outage = null;
  await button(page, 'Retry').click();
  await button(page, 'Deny').click();
  await expect(shown(page, /Access was not approved/)).toBeVisible();
  await button(page, 'Retry').click();
  await button(page, 'Approve').click();

  await expect(button(page, /^Savings account/)).toBeVisible();
  await expect(page).toHaveURL(/\/import\/bank$/);
  await button(page, /^Current account/).click();
  await expect(button(page, /^\d transfers$/)).toBeVisible();
  await button(page, /^Import \d+ rows$/).click();
  const count = parseInt(await shown(page, /transactions imported$/).innerText());
  await expect
    .poll(async () => (await ana.sync(), await rowsOf(ana, 'transactions')).map((row) => row.source))
    .toEqual(Array(count).fill('bank'));

  await button(page, 'Back').click();
  await button(page, /^Current account/).click();
  await expect(button(page, `${count} duplicates`)).toBeVisible();
  await button(page, 'Back').click();

  [...state.consents.values()].at(-1).consentStatus = 'expired';
  await button(page, /^Savings account/).click();
  await button(page, 'Link again').click();
  await button(page, 'Approve').click();
  await button(page, 'Unlink Sandbox Bank').click();
  await button(page, 'Unlink').click();
  await expect(button(page, 'Sandbox Bank')).toBeVisible();
  expect([...state.consents.values()].at(-1).consentStatus).toBe('terminatedByTpp');
});

test('outside the EU no bank link is offered', async ({ server, open }) => {
  const ana = await openDevice(server.url, 'signup', { ...newLogin('Ana'), country: 'US' });
  const page = await open(ana, `/budget/${ana.userId}/import`);
  await expect(button(page, /^Bank statement/)).toBeVisible();
  await expect(button(page, /^Bank link/)).toHaveCount(0);
});

test('a server without banks says so', async ({ open }) => {
  const server = await startReleaseServer({ BANKS_FILE: '' });
  try {
    const ana = await server.signUp('Ana');
    const page = await open(ana, `/budget/${ana.userId}/import/bank`, { baseURL: server.url });
    await expect(shown(page, /No bank is set up/)).toBeVisible();
    await button(page, 'Import a file instead').click();
    await expect(button(page, /^Bank statement/)).toBeVisible();
    await page.context().close();
  } finally {
    await server.close();
  }
});
