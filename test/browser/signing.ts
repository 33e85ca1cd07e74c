import { button, input, tab } from './fixtures';

export async function signIn(page, { email, password }) {
  await input(page, 'E-mail').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** From any tab. */
export async function signOut(page) {
  await tab(page, 'Settings').click();
  await button(page, 'Sync Up to date').waitFor();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await tab(page, 'Sign in').waitFor();
}
