import AxeBuilder from '@axe-core/playwright';
import { sizes } from '@kinbite/app/theme.js';
import { expect, switchLanguage, test } from '../screenshots/fixtures.js';
import { SCREEN_STATES } from '../screenshots/screenStates.js';
import { findSmallTargets, findTextFaults, scaleText } from './support/layout.js';

const SMALLEST_VIEWPORT = { width: 320, height: 568 };
const FONT_SCALES = [1, 1.5];

async function findSeriousViolations(page) {
  // Legacy mode runs inside the page instead of opening a second one. It differs only for cross-origin frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function expectTextToFit(page, languageName) {
  for (const fontScale of FONT_SCALES) {
    await scaleText(page, fontScale);
    await expect.poll(() => findTextFaults(page), `${languageName} text at font scale ${fontScale}`).toEqual([]);
  }
}

// Loading a state costs more than checking it, so its checks share one test.
for (const state of SCREEN_STATES) {
  test(`${state.name} is accessible on a 320 px screen`, async ({ openState }) => {
    const page = await openState(state, { language: 'en', viewport: SMALLEST_VIEWPORT });

    expect(await findSeriousViolations(page)).toEqual([]);
    expect(await findSmallTargets(page, sizes.target)).toEqual([]);
    await expectTextToFit(page, 'English');

    const koreanPage = state.requiresReload
      ? await openState(state, { language: 'ko', viewport: SMALLEST_VIEWPORT })
      : await switchLanguage(page, state, 'ko');
    await expectTextToFit(koreanPage, 'Korean');
  });
}
