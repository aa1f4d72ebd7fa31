import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { SCREENS } from './screenStates.js';

const NAVIGATION_DIRECTORY = join(import.meta.dirname, '../../src/navigation');

// The navigation modules import JSX, which Node cannot load, so their screen names are read from the source.
function readScreenNames(fileName) {
  const source = readFileSync(join(NAVIGATION_DIRECTORY, fileName), 'utf8');
  return [...source.matchAll(/\bname: '(\w+)'/g)].map(([, screenName]) => screenName);
}

test('the table of screen states has exactly the screens of src/navigation', () => {
  const expectedNames = readdirSync(NAVIGATION_DIRECTORY).flatMap(readScreenNames);

  assert.deepEqual(Object.keys(SCREENS).sort(), expectedNames.sort());
});
