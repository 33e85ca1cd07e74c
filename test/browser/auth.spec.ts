import { mailedCode, otherThan } from '../support/accounts';
import { newLogin } from '../support/people';
import { button, expect, input, shown, tab, test } from './fixtures';
import { signIn, signOut } from './signing';

test('a new user signs up past their mistakes, signs out and signs in again', async ({ server, open }) => {
  const [taken, ana] = [await server.signUp('Ben'), newLogin('Ana')];
  const page = await open(null);
  await input(page, 'E-mail').fill(taken.email);
  await tab(page, 'Create account').click();
  await expect(input(page, 'E-mail')).toHaveValue(taken.email);
  await input(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText(['Please fill this in.', 'Use at least 8 characters.']);

  await input(page, 'Your name').fill('Ana');
  await input(page, 'Password').fill(ana.password);
  await tab(page, 'Sign in').click();
  await tab(page, 'Create account').click();
  await button(page, 'Create account').click();
  await expect(shown(page, 'already exists')).toBeVisible();
  await input(page, 'E-mail').fill(ana.email);
  await page.keyboard.press('Enter');
  await expect(input(page, 'Password')).toBeFocused();
  await page.keyboard.press('Enter');

  await signOut(page);
  await signIn(page, { ...ana, password: 'not the password' });
  await expect(shown(page, 'The e-mail address or password is wrong.')).toBeVisible();
  await signIn(page, ana);
  await tab(page, 'Settings').click();
  await page.reload();
  await expect(shown(page, ana.email)).toBeVisible();
  await expect(button(page, 'Sync Up to date')).toBeVisible();
});

test('a mailed code replaces a forgotten password, and the other device signs in again', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const [other, page] = [await open(ana, '/settings'), await open(null)];
  await expect(button(other, 'Sync Up to date')).toBeVisible();
  await input(page, 'E-mail').fill(ana.email);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send code').click();
  const code = await mailedCode(server, ana, /sign-in code/);
  await input(page, '6-digit code').fill(otherThan(code));
  await input(page, 'New password').fill('another long password');
  await button(page, 'Save and sign in').click();
  await expect(shown(page, 'The code is wrong or has expired.')).toBeVisible();
  await input(page, '6-digit code').fill(code);
  await button(page, 'Save and sign in').click();
  await expect(tab(page, 'Groups')).toBeVisible();

  await button(other, 'Sign in again').click();
  await input(other, 'Password').fill('another long password');
  await button(other, 'Sign in').click();
  await expect(button(other, 'Sync Up to date')).toBeVisible();
});

test('an invite waits through signing up', async ({ open }) => {
  const { email, password } = newLogin('Ana');
  const page = await open(null, '/join/some-token');
  await expect(shown(page, 'An invite is waiting for you')).toBeVisible();
  await input(page, 'Your name').fill('Ana');
  await input(page, 'E-mail').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, 'Create account').click();
  await expect(button(page, 'Back')).toBeVisible();
  await expect(page).toHaveURL('/join/some-token');
});
