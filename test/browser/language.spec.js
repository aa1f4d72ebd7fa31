import { button, radio, tab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('text cached from the server follows a change of language', async ({ kinbite, openApp }) => {
  await kinbite.addPlace({ category: 'korean' });
  const page = await openApp('/', { as: await kinbite.newDiner() });
  const firstCard = page.getByTestId('place-card').first();
  await expect(firstCard).toContainText('You like Korean');

  await tab(page, 'Me').click();
  await button(page, 'Settings').click();
  await radio(page, '한국어').click();
  await button(page, '뒤로').click();
  await tab(page, '홈').click();

  await expect(firstCard).toContainText('좋아하는 한식');
});
