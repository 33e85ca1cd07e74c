import { rowsOf } from '../support/people';
import { button, expect, goOffline, goOnline, input, shown, test } from './fixtures';

const HEADER = 'Datum,Beschreibung,Kategorie,Kosten,Währung,Ben Roth,Anni,Chi';
const EXPORT = [
  HEADER,
  '2026-05-01,Hütte,Hotel,300.00,EUR,80.00,20.00,-100.00',
  '2026-05-02,Einkauf,Lebensmittel,30.00,EUR,-10.00,20.00,-10.00',
  '2026-05-04,Chi hat Ben R. bezahlt,Zahlung,50.00,EUR,-50.00,0.00,50.00',
  '2026-06-01,Gesamtbilanz, , ,EUR,20.00,40.00,-60.00',
];

async function choose(page, lines) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /Choose (another )?file/).click(),
  ]);
  await chooser.setFiles({
    name: 'ski-week_2026-06-01_export.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

test('a Splitwise export becomes a group with the same balances, offline too', async ({ server, open }) => {
  const ana = await server.signUp('Ana');
  const page = await open(ana, '/groups/import');
  await expect(button(page, 'Choose file')).toBeVisible();
  await goOffline(page);
  await choose(page, ['Date,Payee,Amount', '2026-05-01,Bakery,-3.20']);
  await expect(page.getByRole('alert')).toContainText('not a Splitwise export');

  await choose(page, EXPORT);
  await expect(input(page, 'Group name')).toHaveValue('Ski week');
  await expect(shown(page, '2 expenses and 1 payment')).toBeVisible();
  await button(page, /1 split rebuilt/).click();
  await expect(shown(page, 'Hütte')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Import').click();
  await expect(shown(page, 'Choose your own name')).toBeVisible();
  await page.getByRole('radio', { name: 'Anni gets back €40.00' }).click();
  await button(page, 'Import').click();
  await expect(button(page, /Chi paid Ben Roth/)).toBeVisible();
  await expect(shown(page, 'You get back €40.00')).toBeVisible();

  await goOnline(page);
  await expect.poll(() => ana.sync().then(() => rowsOf(ana, 'expenses'))).toHaveLength(2);
  await page.goto('/groups/import');
  await choose(page, EXPORT);
  await expect(shown(page, '“Ski week” seems to hold this history already')).toBeVisible();
});

test('dates in doubt are asked about, and each currency becomes a group', async ({ server, open }) => {
  const page = await open(await server.signUp('Ben'), '/groups/import');
  await choose(page, [
    HEADER,
    '03/04/2025,Ramen,Allgemein,3000.00,JPY,2000.00,-1000.00,-1000.00',
    '03/04/2025,Taxi,Taxi,30.00,EUR,-10.00,20.00,-10.00',
  ]);
  await button(page, '3 April 2025').click();
  await expect(page.getByRole('radio', { name: 'Ben Roth' })).toBeChecked();
  await button(page, 'Import').click();
  await expect(button(page, /Ski week \(EUR\).*€10.00/)).toBeVisible();
  await button(page, /Ski week \(JPY\).*¥2,000/).click();
  await expect(button(page, /^Apr 3 Ramen/)).toBeVisible();
});
