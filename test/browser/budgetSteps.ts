import { button, input } from './fixtures';

export async function addTransaction(page, amount, description) {
  await button(page, 'Add transaction').click();
  await input(page, 'Amount').fill(amount);
  await input(page, 'Description').fill(description);
  await button(page, 'Save').click();
}

export async function choose(page, row, choice) {
  await button(page, row).click();
  await page.getByRole('radio', { name: choice }).click();
}

export async function chooseCurrency(page, row, code) {
  await button(page, row).click();
  await page.getByRole('searchbox').fill(code);
  await page.getByRole('radio', { name: new RegExp(code) }).click();
}
