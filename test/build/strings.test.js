import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { describe, test } from 'node:test';
import { CATEGORY_NAMES } from '@kinbite/rules/categoryNames';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@kinbite/rules/languages';
import { ROOT } from '../support/command.js';

const GENERATED_DIRECTORIES = ['node_modules', 'dist', 'ios', 'android', '.expo'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// A string or template literal of the form `namespace:key`.
const KEY_LITERAL = /['`]([a-z]+:(?:[\w.]|\$\{[^}]+\})+)['`]/g;
const NON_NAMESPACE_PREFIX = /^(node|mailto|fingerprint|job):/;

/** The English texts that the specification quotes. */
const REQUIRED_WORDING = {
  src: {
    'common:offline.banner': 'Offline',
    'common:tabs.pedia': 'Pedia',
    'home:forYou': 'For you',
    'moderation:title': 'Moderation queue',
    'reviews:compare.title': 'Compare posts',
    'reviews:detailed.tab': 'Detailed {{total}}',
    'reviews:detailed.write': 'Write detailed review',
    'reviews:place.findMate': 'Find a mate',
    'reviews:quick.tab': 'Quick {{total}}',
    'reviews:quick.write': 'Write quick review',
    'search:fallback': 'Showing saved places',
    'search:none.map': 'Try the map',
    'search:none.title': 'No places found',
    'settings:deletion.action': 'Delete my data',
    'taste:title': 'Taste profile',
  },
  server: { 'reasons:axis.spicySalty': 'spicy-salty match' },
};

const stripPluralSuffix = (key) => key.replace(PLURAL_SUFFIX, '');
const listPlaceholders = (text) => [...new Set(text.match(/\{\{\w+\}\}/g))].sort();

function flattenEntries(strings, prefix) {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenEntries(value, `${prefix}${name}.`),
  );
}

/** Returns the workspace's strings in `language`, as a map from `namespace:key` to text. */
function readStrings(workspace, language) {
  const directory = join(ROOT, workspace, 'locales', language);
  const entries = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) =>
      flattenEntries(JSON.parse(readFileSync(join(directory, fileName))), `${basename(fileName, '.json')}:`),
    );
  return Object.fromEntries([...entries, ...flattenEntries(CATEGORY_NAMES[language], 'categories:')]);
}

function readSources(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const path = join(directory, entry.name);
    if (entry.isDirectory()) return GENERATED_DIRECTORIES.includes(entry.name) ? [] : readSources(path);
    return entry.name.endsWith('.js') ? [readFileSync(path, 'utf8')] : [];
  });
}

/** Returns a RegExp for each key in the workspace's code. A `${…}` in a key matches any one segment. */
function findKeyPatterns(workspace) {
  return readSources(join(ROOT, workspace))
    .flatMap((source) => [...source.matchAll(KEY_LITERAL)].map(([, key]) => key))
    .filter((key) => !NON_NAMESPACE_PREFIX.test(key))
    .map((key) => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '\\w+').replaceAll('.', '\\.')}$`));
}

for (const workspace of ['src', 'server']) {
  describe(`the strings of ${workspace}/`, () => {
    const defaultStrings = readStrings(workspace, DEFAULT_LANGUAGE);
    const definedKeys = Object.keys(defaultStrings).map(stripPluralSuffix);
    const keyPatterns = findKeyPatterns(workspace);

    test('every key in the code is defined', () => {
      const unmatchedPatterns = keyPatterns.filter((pattern) => !definedKeys.some((key) => pattern.test(key)));
      assert.deepEqual(unmatchedPatterns, []);
    });

    test('every defined key is used', () => {
      const unusedKeys = definedKeys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)));
      assert.deepEqual(unusedKeys, []);
    });

    test('the required English wording is exact', () => {
      for (const [key, text] of Object.entries(REQUIRED_WORDING[workspace])) assert.equal(defaultStrings[key], text);
    });

    for (const language of LANGUAGES) {
      const strings = readStrings(workspace, language);

      test(`${language} has the same keys, each in the plural forms of its grammar`, () => {
        const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
        const expectedKeys = Object.keys(defaultStrings).flatMap((key) =>
          PLURAL_SUFFIX.test(key) ? pluralCategories.map((category) => `${stripPluralSuffix(key)}_${category}`) : key,
        );
        assert.deepEqual(Object.keys(strings).sort(), [...new Set(expectedKeys)].sort());
      });

      if (language === DEFAULT_LANGUAGE) continue;

      test(`${language} has the same placeholders`, () => {
        for (const [key, text] of Object.entries(strings)) {
          assert.deepEqual(listPlaceholders(text), listPlaceholders(defaultStrings[key]), key);
        }
      });
    }
  });
}
