import AxeBuilder from '@axe-core/playwright';
import { furnish } from '../support/tour';
import { button, expect, input, shown, test } from './fixtures';

const VIEWS = {
  '390-light-en': { viewport: { width: 390, height: 844 } },
  '320-dark-de': { viewport: { width: 320, height: 640 }, colorScheme: 'dark', locale: 'de-DE' },
  '1280-light-de': { viewport: { width: 1280, height: 800 }, locale: 'de-DE' },
};

const TROUBLE =
  /That did not work|This is not here|Das hat nicht geklappt|Das gibt es hier nicht|undefined|NaN|{{|[\da-f]{8}-[\da-f]{4}-/;

/** Runs in the page: the texts that reach past its edge, outside anything that scrolls sideways. */
function overflowingTexts() {
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(
      (node) =>
        node.checkVisibility({ opacityProperty: true }) &&
        node.getBoundingClientRect().right > innerWidth + 1 &&
        !scrollsSideways(node),
    )
    .filter((node) => !node.closest('[data-testid*=label]'))
    .map((node) => node.textContent);
}

for (const [view, options] of Object.entries(VIEWS)) {
  test(`every screen holds, passes axe and calls only our origin: ${view}`, async ({ server, open }) => {
    test.setTimeout(600_000);
    const ana = await server.signUp('Ana');
    await ana.sync();
    const paths = await furnish(ana.store);
    await ana.sync();
    const page = await open(ana, '/', options);
    const origins = new Set();
    page.context().on('request', (request) => origins.add(new URL(request.url()).origin));

    for (const [index, path] of paths.entries()) {
      await page.goto(path);
      await expect(page.getByRole('heading').first()).toBeVisible();
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          path,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(overflowingTexts), path).toEqual([]);
      expect.soft(await shown(page, TROUBLE).allTextContents(), path).toEqual([]);
      await page.screenshot({ path: test.info().outputPath(`${String(index).padStart(2, '0')}.png`) });
    }
    expect([...origins]).toEqual([server.url]);
  });
}

test('an expense can be entered by keyboard alone', async ({ server, open }) => {
  const ana = await server.signUp('Ana');
  await server.groupOf([ana, 'Ben']);
  const page = await open(ana, '/', { hasTouch: false });
  async function reach(target) {
    await expect(target).toBeVisible();
    for (
      let presses = 0;
      presses < 40 && !(await target.evaluate((node) => node === document.activeElement));
      presses += 1
    )
      await page.keyboard.press('Tab');
    await expect(target).toBeFocused();
  }
  const activate = (target, key = 'Enter') => reach(target).then(() => page.keyboard.press(key));

  await activate(button(page, /^Lisbon/));
  await activate(button(page, 'Add expense'));
  await reach(input(page, 'Amount'));
  await page.keyboard.type('18\nTaxi');
  await activate(button(page, /^Date/));
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await activate(button(page, /^Paid by/));
  await activate(page.getByRole('radio', { name: 'Ben' }), 'Space');
  await activate(button(page, 'Save'));
  await expect(shown(page, 'Expense added')).toBeVisible();
  await activate(button(page, 'Back'));
  await expect(shown(page, 'You owe €9.00')).toBeVisible();
});

test('Back leads up from a deep link, one address at a time', async ({ server, open }) => {
  const ana = await server.signUp('Ana');
  const { id } = await server.groupOf([ana, 'Ben']);
  const page = await open(ana, `/groups/${id}/settle/pay`);
  for (const path of [`/groups/${id}/settle`, `/groups/${id}`, '/']) {
    await button(page, 'Back').click();
    await expect(page).toHaveURL(path);
  }
});
