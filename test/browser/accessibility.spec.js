import { button, heading, radio, slider } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('an arrow key moves a taste slider, which exposes its value as text', async ({ kinbite, openApp }) => {
  const page = await openApp('/onboarding', { as: await kinbite.signIn() });

  await slider(page, 'Spicy and salty').press('ArrowRight');

  await expect(slider(page, 'Spicy and salty')).toHaveAttribute('aria-valuetext', '4 of 5');
});

test('a star is reached with Tab and checked with Enter', async ({ kinbite, openApp }) => {
  const place = await kinbite.addPlace();
  const page = await openApp(`/restaurants/${place.id}/quick-review`, { as: await kinbite.newDiner() });

  await radio(page, 'No').press('Tab');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('radiogroup', { name: 'How did it taste?' })).toMatchAriaSnapshot(`
    - radio "1 star" [checked=false]
    - radio "2 stars" [checked]
    - radio "3 stars" [checked=false]
  `);
});

for (const [reducedMotion, isAnimationExpected] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a dialog follows the motion preference "${reducedMotion}"`, async ({ kinbite, openApp }) => {
    const page = await openApp('/settings', { as: await kinbite.newDiner(), reducedMotion });
    await page.evaluate(() => {
      window.hasAnimated = false;
      document.addEventListener('animationstart', () => (window.hasAnimated = true));
    });

    await button(page, 'Sign out').click();
    await expect(heading(page.getByRole('dialog'), 'Sign out?')).toBeVisible();

    expect(await page.evaluate(() => window.hasAnimated)).toBe(isAnimationExpected);
  });
}
