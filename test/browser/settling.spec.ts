import jsQR from 'jsqr';
import sharp from 'sharp';
import { expenseDraft } from '../../dev/drafts';
import { recordPayment } from '../../frontend/src/features/settling/writes';
import { rowsOf } from '../support/people';
import { button, expect, goOffline, input, shown, tab, test } from './fixtures';

const IBAN = 'DE89370400440532013000';

/** Ana gets 30 back, Ben owes 10 and Chi owes 20. */
async function unevenGroup(server, content?) {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await server.groupOf([ana, ben, 'Chi'], content);
  const shares = group.memberIds.slice(1).map((memberId, index) => ({ memberId, value: String(index + 1) }));
  await ana.store.edit((edit) =>
    edit.save('expenses', expenseDraft(group, 3000, { splitMode: 'shares', shares })),
  );
  await ana.sync();
  await ben.sync();
  return { ana, ben, group, settleUp: `/groups/${group.id}/settle` };
}

const transfers = (page) => button(page, / pays? /);

test('Acceptance 3: Settle up shows exactly the two transfers', async ({ server, open }) => {
  const { ana, group } = await unevenGroup(server);
  const page = await open(ana, `/groups/${group.id}`);
  await button(page, 'Settle up').click();
  await expect(transfers(page)).toHaveCount(2);
  await expect(button(page, 'Ben pays you €10.00')).toBeVisible();
  await expect(button(page, 'Chi pays you €20.00')).toBeVisible();
});

test('Acceptance 4: a tap records the payment, and the feed says so', async ({ server, open }) => {
  const { ana, settleUp } = await unevenGroup(server);
  const page = await open(ana, settleUp);
  await button(page, 'Ben pays you €10.00').click();
  await expect(shown(page, 'Payment recorded')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Balances').click();
  await expect(button(page, 'Ben €0.00')).toBeVisible();
  await tab(page, 'Activity').click();
  await expect(shown(page, 'You recorded a payment from Ben to Ana')).toBeVisible();
  await button(page, /^You added Chi/).click();
  await expect(button(page, 'Chi Not joined yet')).toBeVisible();
});

test('Acceptance 5: the QR holds the IBAN and the amount, offline too', async ({ server, open }) => {
  const { ana, ben, settleUp } = await unevenGroup(server);
  const debtor = await open(ben, settleUp);
  await expect(shown(debtor, 'No QR: Ana has no IBAN saved')).toHaveCount(2);

  const creditor = await open(ana, '/settings/iban');
  await input(creditor, 'IBAN').fill(IBAN.replace('89', '98'));
  await button(creditor, 'Save').click();
  await expect(shown(creditor, 'not a valid IBAN')).toBeVisible();
  await input(creditor, 'IBAN').fill(IBAN.toLowerCase());
  await button(creditor, 'Save').click();

  await expect(button(debtor, 'Show QR')).toHaveCount(2);
  await goOffline(debtor);
  await debtor.reload();
  await button(debtor, 'You pay Ana €10.00').locator('..').getByRole('button', { name: 'Show QR' }).click();
  const code = debtor.getByRole('img', { name: 'Bank transfer QR code' });
  await expect(code.locator('svg')).toBeVisible();
  const { data, info } = await sharp(await code.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height).data).toBe(
    `BCD\n002\n1\nSCT\n\nAna\n${IBAN}\nEUR10.00\n\n\nLisbon`,
  );
});

test('a double tap makes one payment, and Undo takes it back', async ({ server, open }) => {
  const { ana, settleUp } = await unevenGroup(server, { currency: 'USD' });
  const page = await open(ana, settleUp);
  await expect(shown(page, 'A transfer QR needs euros')).toHaveCount(2);
  await transfers(page).first().dblclick({ delay: 120 });
  await expect(transfers(page)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(transfers(page)).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(shown(page, 'You get back US$30.00')).toBeVisible();
});

test('a double tap that uncovers a transfer does not pay it', async ({ server, open }) => {
  const { ben, group } = await unevenGroup(server);
  const page = await open(ben, `/groups/${group.id}`);
  const { x, y, height } = await button(page, 'Settle up').boundingBox();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  const tap = () => page.mouse.click(x + 20, y + height - 2);
  await tap();
  expect((await transfers(page).first().boundingBox()).y).toBeLessThan(y + height - 2);
  await tap();
  await page.clock.resume();

  await button(page, 'Chi pays Ana €20.00').click();
  await expect(transfers(page)).toHaveText([/You pay Ana/]);
});

test('a tap on one transfer counts while another is still being stored', async ({ server, open }) => {
  const { ana, settleUp } = await unevenGroup(server);
  const page = await open(ana, settleUp);
  await expect(transfers(page)).toHaveCount(2);
  await transfers(page).evaluateAll((lines) => [...lines, ...lines].forEach((line) => line.click()));
  await expect(shown(page, 'Everyone is settled up')).toBeVisible();
  await expect(shown(page, 'Settled', { exact: true })).toHaveCount(2);
});

test('a partial payment shrinks its line, and can be edited and taken back', async ({ server, open }) => {
  const { ana, settleUp } = await unevenGroup(server);
  const page = await open(ana, settleUp);
  await button(page, 'Other amount').last().click();
  await input(page, 'Amount').fill('2,50*2');
  await button(page, 'Save').click();
  await expect(button(page, 'Chi pays you €15.00')).toBeVisible();

  await button(page, 'Back').click();
  await tab(page, 'Activity').click();
  await button(page, /You recorded a payment/).click();
  await input(page, 'Amount').fill('8');
  await button(page, 'Save').click();
  await expect(shown(page, 'You get back €22.00')).toBeVisible();
  await button(page, /Amount: €5.00 → €8.00/).click();
  await button(page, 'Restore the earlier version').click();
  await expect(shown(page, 'You get back €25.00')).toBeVisible();
});

test('a balance explains itself, and the plan can be shared as text', async ({ server, open }) => {
  const { ben, settleUp } = await unevenGroup(server);
  const page = await open(ben, settleUp, { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'Share the plan').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('To settle Lisbon:\nBen pays Ana: €10.00\nChi pays Ana: €20.00');
  await button(page, 'Why do I owe this?').click();
  await expect(page.getByRole('dialog')).toContainText('Share of expenses-€10.00');
  await expect(page.getByRole('dialog')).toContainText('You owe Ana€10.00');
});

async function recordedTwice(server) {
  const { ana, ben, group, settleUp } = await unevenGroup(server);
  const [toMemberId, fromMemberId] = group.memberIds;
  for (const device of [ana, ben])
    await recordPayment(device.store, group, { fromMemberId, toMemberId, amountMinor: 1000 });
  for (const device of [ana, ben]) await device.sync();
  return { ana, ben, group, settleUp };
}

test('keeping a flagged payment and then editing it loses no edit', async ({ server, open }) => {
  const { ana, ben, group } = await recordedTwice(server);
  const page = await open(ben, `/groups/${group.id}`);
  await button(page, /Duplicate\?/).click();
  await button(page, 'Keep both').click();
  await expect(button(page, 'Keep both')).toBeHidden();
  await input(page, 'Note').fill('For the taxi');
  await button(page, 'Save').click();
  const notes = async () => (await ana.sync().then(() => rowsOf(ana, 'payments'))).map(({ note }) => note);
  await expect.poll(notes).toContain('For the taxi');
  expect((await rowsOf(ana, 'activities')).map(({ kind }) => kind)).not.toContain('overruled');
});

test('a payment that both sides recorded is flagged', async ({ server, open }) => {
  const { ben, settleUp } = await recordedTwice(server);
  const page = await open(ben, settleUp);
  await expect(shown(page, 'likely a duplicate')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /Duplicate\?/).click();
  await button(page, 'Delete one').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'You are settled up')).toBeVisible();
});
