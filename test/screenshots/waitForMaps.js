import { expect } from '@playwright/test';

// The test browser renders WebGL in software.
const RENDER_TIMEOUT_MS = 30_000;

const isInViewport = (element) =>
  new Promise((resolve) => new IntersectionObserver(([entry]) => resolve(entry.isIntersecting)).observe(element));

/** Waits until every map in the viewport has rendered. A map outside it does not start rendering. */
export async function waitForMaps(page) {
  for (const map of await page.getByTestId('map-canvas').all()) {
    if (await map.evaluate(isInViewport)) {
      await expect(map).toHaveAttribute('aria-busy', 'false', { timeout: RENDER_TIMEOUT_MS });
    }
  }
}
