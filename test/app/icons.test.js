import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findUsedGlyphs } from '../../dev/art/iconGlyphs.js';
import glyphMap from '../../src/assets/icons/glyphMap.json' with { type: 'json' };

test('the icon font has every icon that the app names', async () => {
  const missingNames = Object.keys(await findUsedGlyphs()).filter((name) => !(name in glyphMap));

  assert.deepEqual(missingNames, [], `Run \`npm run icons\` to add ${missingNames.join(', ')} to the icon font`);
});
