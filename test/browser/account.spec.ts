import { buffer, text } from 'node:stream/consumers';
import jsQR from 'jsqr';
import JSZip from 'jszip';
import sharp from 'sharp';
import { expenseDraft } from '../../dev/drafts';
import { appCode, mailedCode } from '../support/accounts';
import { button, expect, input, shown, tab, test } from './fixtures';
import { signIn, signOut } from './signing';

async function downloadBy(page, label) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  return (await download).createReadStream();
}

async function scan(code) {
  await code.locator('svg').waitFor();
  const { data, info } = await sharp(await code.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

test('Acceptance 12: a deleted account cannot sign in, and leaves a placeholder with its balance', async ({
  server,
  open,
}) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await server.groupOf([ana, ben, 'Chi']);
  await ana.store.edit((edit) => edit.save('expenses', expenseDraft(group, 3000)));
  await ana.sync();
  const other = await open(ben, `/groups/${group.id}`);
  await tab(other, 'Balances').click();
  await expect(button(other, 'Ana +€20.00')).toBeVisible();

  const page = await open(ana, '/settings');
  await button(page, 'Delete account').click();
  await expect(button(page, 'Lisbon you get back €20.00')).toBeVisible();
  await input(page, 'Password').fill('not the password');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await input(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'The password is wrong.')).toBeVisible();
  await input(page, 'Password').fill(ana.password);
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  await signIn(page, ana);
  await expect(shown(page, 'The e-mail address or password is wrong.')).toBeVisible();

  for (const balance of ['Former member +€20.00', 'You -€10.00', 'Chi -€10.00'])
    await expect(button(other, balance)).toBeVisible();
  await tab(other, 'Activity').click();
  await expect(shown(other, '“Dinner”')).toBeVisible();
  await expect(shown(other, /\bAna\b/)).toHaveCount(0);
});

test('two-factor is set up from its QR despite a lost reply, asked for at sign-in, recovered and turned off', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const page = await open(ana, '/settings', { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'Two-factor sign-in Off').click();
  const secret = new URL(await scan(page.getByRole('img', { name: 'QR code' }))).searchParams.get('secret');
  await button(page, 'Copy key').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(secret);
  const firstCode = appCode(secret);
  await input(page, 'Password').fill(ana.password);
  await input(page, '6-digit code').fill(firstCode);
  await page.route('**/totp/enable', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Turn on').click();
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await button(page, 'Turn on').click();
  const recoveryCodes = (await text(await downloadBy(page, 'Save as file'))).match(/^\w{4}-\w{4}-\w{4}$/gm);
  await expect(page.getByRole('listitem')).toHaveText(recoveryCodes);
  await button(page, 'I have saved them').click();
  await button(page, 'Back').click();

  await signOut(page);
  await signIn(page, ana);
  await input(page, '6-digit code').fill(firstCode);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'The code is wrong or has expired.')).toBeVisible();
  await input(page, '6-digit code').fill(appCode(secret, 1));
  await button(page, 'Sign in').click();

  await signOut(page);
  await signIn(page, ana);
  await button(page, 'Use a recovery code').click();
  await input(page, 'Recovery code').fill(recoveryCodes[0]);
  await button(page, 'Sign in').click();
  await tab(page, 'Settings').click();
  await button(page, 'Two-factor sign-in On').click();
  await button(page, /9 unused codes left/).click();
  await input(page, 'Password').fill(ana.password);
  await button(page, 'Continue').click();
  await button(page, 'I have saved them').click();
  await button(page.getByRole('dialog'), 'I have saved them').click();
  await expect(shown(page, '10 unused codes left')).toBeVisible();

  await button(page, 'Turn off two-factor sign-in').click();
  await input(page, 'Password').fill(ana.password);
  await button(page, 'Turn off').click();
  await expect(button(page, 'Two-factor sign-in Off')).toBeVisible();
});

test('address, name, country and password are changed, and the download shows it', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const page = await open(ana, '/settings');
  await button(page, /^Account/).click();
  const moved = { ...ana, email: `new.${ana.email}` };
  await button(page, `E-mail ${ana.email}`).click();
  await input(page, 'E-mail').fill(moved.email);
  await input(page, 'Password').fill(ana.password);
  await button(page, 'Save').click();
  await mailedCode(server, moved, /Confirm/);
  await button(page, 'Confirm address').click();
  await button(page, 'Send a new code').click();
  await input(page, '6-digit code').fill(await mailedCode(server, moved, /Confirm/));
  await button(page, 'Confirm').click();
  await expect(button(page, `E-mail (confirmed) ${moved.email}`)).toBeVisible();

  await button(page, 'Name Ana').click();
  await input(page, 'Your name').fill('Ana Silva');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await button(page, 'Country Germany').click();
  await page.getByRole('searchbox').fill('turkiye');
  await expect(page.getByRole('radio')).toHaveText(['Türkiye']);
  await page.getByRole('searchbox').fill('portu');
  await page.getByRole('radio', { name: 'Portugal' }).click();

  await button(page, 'Change password').click();
  await input(page, 'Current password').fill(ana.password);
  await input(page, 'New password').fill('another long password');
  await page.route('**/account/password', (route) =>
    button(page, 'Back')
      .click()
      .then(() => route.continue()),
  );
  await button(page, 'Save').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
  await expect(button(page, 'Change password')).toBeVisible();
  await expect(server.signIn(moved)).rejects.toMatchObject({ code: 'wrong_credentials' });

  const zip = await JSZip.loadAsync(await buffer(await downloadBy(page, /^Download all my data/)));
  expect(JSON.parse(await zip.file('personal/json/profiles.json').async('text'))).toMatchObject([
    { displayName: 'Ana Silva', country: 'PT', emailConfirmed: true },
  ]);
});
