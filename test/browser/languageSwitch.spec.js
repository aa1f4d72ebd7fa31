import { openTable } from '../support/tables.js';
import { button, radio, tab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

/** Chooses Korean in Settings, and returns to the tabs. */
async function switchToKorean(page) {
  await tab(page, 'Me').click();
  await button(page, 'Settings').click();
  await radio(page, '한국어').click();
  await button(page, '뒤로').click();
}

test('the language switch applies to dates', async ({ kinbite, openApp }) => {
  const host = await kinbite.newDiner();
  await openTable(kinbite, host);
  const page = await openApp('/mates?view=mine', { as: host });
  await expect(page.getByTestId('table-card')).toBeVisible();

  await switchToKorean(page);
  await tab(page, '밥친구').click();

  await expect(page.getByTestId('table-card')).toContainText(/\d+월 \d+일.* 오[전후] \d+:\d\d/);
});
