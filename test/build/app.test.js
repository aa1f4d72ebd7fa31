import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { runExpo } from '../support/expo.js';

const RELEASE = { EXPO_PUBLIC_API_URL: 'https://api.kinbite.example' };

const readJson = async (...path) => JSON.parse(await readFile(join(...path), 'utf8'));

test('the iOS and Android bundles hold the app, the rules and nothing from dev/', async (context) => {
  const folder = await mkdtemp(join(tmpdir(), 'kinbite-export-'));
  context.after(() => rm(folder, { recursive: true }));

  // A release is compiled to bytecode and never minified, but --no-bytecode alone would turn the minifier on.
  await runExpo('src', ['export', '--source-maps', '--no-bytecode', '--no-minify', '--output-dir', folder], RELEASE);

  const { fileMetadata } = await readJson(folder, 'metadata.json');
  assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);
  for (const { bundle } of Object.values(fileMetadata)) {
    const { sources } = await readJson(folder, `${bundle}.map`);
    const workspaces = sources.filter((source) => source.startsWith('/')).map((source) => source.split('/')[1]);
    assert.deepEqual([...new Set(workspaces)].sort(), ['node_modules', 'rules', 'src']);
    assert.ok((await readFile(join(folder, bundle))).includes(RELEASE.EXPO_PUBLIC_API_URL));
  }
});

test('a release build with no API address fails and says what to set', async () => {
  await assert.rejects(
    runExpo('src', ['export'], { EXPO_PUBLIC_API_URL: '' }),
    /Set EXPO_PUBLIC_API_URL to the address/,
  );
});

test('the manifest and the plist ask only for what the app uses', async () => {
  const { stdout } = await runExpo('src', ['config', '--type', 'introspect', '--json'], RELEASE);
  const { android, ios } = JSON.parse(stdout)._internal.modResults;

  const granted = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  assert.deepEqual(granted.map(({ $ }) => $['android:name']).sort(), [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
  ]);
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    ['NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription'],
  );
});
