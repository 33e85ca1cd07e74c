import { tokenIn } from '@fairpenny/core/api/invites';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { dinnerFor, householdOf, invite, placesIn } from '../support/membership';
import { newLogin } from '../support/people';
import { button, expect, goOffline, goOnline, input, shown, test } from './fixtures';

async function scan(image) {
  const { data, info } = await sharp(await image.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test("an invite link leads a second person through sign-up to a placeholder's balance", async ({
  server,
  open,
}) => {
  const { ana, group } = await dinnerFor(server);
  const host = await open(ana, `/groups/${group.id}/settings`);
  await button(host, 'Invite').click();
  const link = await shown(host, /\/join\//).innerText();
  await expect.poll(() => scan(host.getByRole('img', { name: /QR code/ }))).toBe(link);
  await button(host, 'Close').click();

  const { displayName, email, password } = newLogin('Chiara');
  const guest = await open(null, link);
  await guest.getByRole('tab', { name: 'Create account' }).click();
  await input(guest, 'Your name').fill(displayName);
  await input(guest, 'E-mail').fill(email);
  await input(guest, 'Password').fill(password);
  await button(guest, 'Create account').click();

  await expect(shown(guest, 'Which one are you?')).toBeVisible();
  await expect(button(guest, 'Join')).toBeDisabled();
  await guest.getByRole('radio', { name: 'Chi' }).click();
  await button(guest, 'Join as Chi').click();
  await expect(guest).toHaveURL(`/groups/${group.id}`);
  await expect(shown(guest, 'You owe €10.00', { exact: true })).toBeVisible();
  await expect(button(host, 'Chi')).toBeVisible();

  await guest.goto(link);
  await expect(shown(guest, 'You are already in')).toBeVisible();
});

test('a mailed invite is pasted, its wrong claim is undone, and the link is withdrawn', async ({
  server,
  open,
}) => {
  const { ana, eve, group } = await dinnerFor(server);
  const host = await open(ana, `/groups/${group.id}/settings`);
  await button(host, /^Chi/).click();
  await goOffline(host);
  await button(host, /^Invite Chi/).click();
  await expect(shown(host, 'The server cannot be reached')).toBeVisible();
  await goOnline(host);
  await button(host, 'Retry').click();
  await button(host, 'Send by e-mail').click();
  await input(host, 'E-mail').fill(eve.email);
  await button(host, 'Send invite').click();
  await expect(shown(host, `Invite sent to ${eve.email}`)).toBeVisible();
  const { text } = server.mail.find((mail) => mail.to === eve.email && tokenIn(mail.text));

  const guest = await open(eve);
  await button(guest, 'Join with an invite link').click();
  await input(guest, 'Invite link').fill('Lisbon');
  await button(guest, 'Continue').click();
  await expect(shown(guest, 'This is not an invite link')).toBeVisible();
  await input(guest, 'Invite link').fill(text);
  await button(guest, 'Continue').click();
  await button(guest, 'Join as Chi').click();

  await button(guest, 'Group settings').click();
  await button(guest, 'Chi You').click();
  await button(guest, /^I am not Chi/).click();
  await button(guest, 'Free the place').click();
  await expect(shown(guest, 'Create your first group')).toBeVisible();

  await button(host, 'Withdraw all links').click();
  await button(host, 'Withdraw').click();
  await expect(shown(host, 'All links withdrawn')).toBeVisible();
  await expect(button(host, 'Chi Not joined yet')).toBeVisible();
  await guest.goto(`/join/${tokenIn(text)}`);
  await expect(shown(guest, 'This invite has expired or was withdrawn')).toBeVisible();
});

test('a co-owner joins a household by link, adds someone they know, and leaves', async ({ server, open }) => {
  const { ana, ben, eve } = await dinnerFor(server);
  const household = await householdOf(eve);
  const page = await open(ana, `/join/${await invite(eve, household.id)}`);
  await button(page, 'Join').click();
  await button(page, /^Home/).click();
  await button(page, 'Add people').click();
  await button(page, 'Ben Lisbon').click();
  await button(page, 'Add').click();
  await button(page, 'Leave household').click();
  await button(page, 'Leave').click();
  await expect(page).toHaveURL('/settings/households');
  await expect(button(page, /^Home/)).toHaveCount(0);
  await expect
    .poll(() => eve.sync().then(() => placesIn(eve, household)))
    .toMatchObject([{ userId: eve.userId }, { userId: null }, { userId: ben.userId }]);
});
