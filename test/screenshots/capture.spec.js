import { join } from 'node:path';
import { test } from './fixtures.js';
import { SCREEN_STATES } from './screenStates.js';
import { waitForMaps } from './waitForMaps.js';

const { SCREENSHOT_SIZE: size = '390x844', SCREENSHOT_LANGUAGE: language = 'en' } = process.env;
const [width, height] = size.split('x').map(Number);
const outputDirectory = join(import.meta.dirname, '../../screenshots', `${size}-${language}`);

test.use({ deviceScaleFactor: 2 });

for (const state of SCREEN_STATES) {
  test(state.name, async ({ openState }) => {
    const page = await openState(state, { language, viewport: { width, height } });
    await waitForMaps(page);
    await page.screenshot({ path: join(outputDirectory, `${state.name}.png`), animations: 'disabled' });
  });
}
