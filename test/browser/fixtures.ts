import { test as base, expect } from '@playwright/test';
import { launchOptions, PHONE, signInBrowser } from '../support/chromium';
import { startReleaseServer } from '../support/releaseServer';

/** What Chromium itself prints about a request that failed or was refused. */
const NETWORK_NOISE = /Failed to load resource|net::ERR_|fetching the script|icon from the Manifest/;

/** React Native Paper asks for a native animation driver, of which a browser has none. */
const PAPER_NOISE = /^Animated: `useNativeDriver` is not supported/;

/** Collects whatever a profile logs as a warning or error, and every request that leaves our origin. */
function watch(context, origin, faults) {
  context.on('weberror', (error) => faults.push(error.error().stack));
  context.on('console', (message) => {
    if (
      ['warning', 'error'].includes(message.type()) &&
      ![NETWORK_NOISE, PAPER_NOISE].some((noise) => noise.test(message.text()))
    )
      faults.push(message.text());
  });
  context.on('request', (request) => {
    const foreign = /^(http|ws)/.test(request.url()) && new URL(request.url()).origin !== origin;
    // The user's own visit to their bank is a page of its own, not a request of the app.
    if (foreign && !request.isNavigationRequest() && request.frame().url().startsWith(origin))
      faults.push(`Requested ${request.url()}`);
  });
}

export const test = base.extend({
  launchOptions: [({}, provide) => provide(launchOptions()), { scope: 'worker' }],

  server: [
    async ({}, provide) => {
      const server = await startReleaseServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /**
   * Opens the app in a browser profile of its own, signed in as `user` unless that is null. The test fails if
   * the console is not clean or a request leaves our origin.
   */
  async open({ browser, server }, provide) {
    const contexts = [];
    const faults = [];
    await provide(async (user, path = '/', options = {}) => {
      const { baseURL = server.url } = options;
      const context = await browser.newContext({ ...PHONE, ...options, baseURL });
      contexts.push(context);
      watch(context, baseURL, faults);
      if (user) await signInBrowser(context, baseURL, user);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export { expect };

/** Text that the user can see. Screens further down the stack are in the page too, but hidden. */
export const shown = (page, text, options?) => page.getByText(text, options).filter({ visible: true });

/** A button by its whole name, or by a pattern. */
export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const tab = (page, name) => page.getByRole('tab', { name });

export const input = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Cuts the network, once the app has been kept for offline use. */
export async function goOffline(page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), { timeout: 60_000 })
    .toBe(true);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);
