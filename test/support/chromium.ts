import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { COOKIE_SESSION_HEADER } from '@fairpenny/core/api/auth';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const path = process.env.CHROMIUM_PATH || onPath.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Chromium was not found. Put it on the PATH, or set CHROMIUM_PATH.');
  return path;
}

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-IE', hasTouch: true };

/** Gives a browser profile a user's session, as signing in would. */
export async function signInBrowser(context, serverUrl, { email, password, userId }) {
  await context.request.post(`${serverUrl}/auth/login`, {
    data: { email, password },
    headers: { [COOKIE_SESSION_HEADER]: '1' },
  });
  const stored = JSON.stringify({ state: { account: { serverUrl, userId } }, version: 0 });
  await context.addInitScript(
    `if (location.origin === '${serverUrl}') localStorage.account ??= '${stored}';`,
  );
}
