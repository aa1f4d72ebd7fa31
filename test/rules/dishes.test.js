import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CUISINES } from '@kinbite/rules/categories';
import { cuisinesIn, DISHES, dishesIn, mentionsIn } from '@kinbite/rules/dishes';

const keysIn = (text) => dishesIn(text).map((dish) => dish.key);

test('every name of a dish finds that dish and no other', () => {
  for (const { key, names } of DISHES) {
    for (const name of Object.values(names).flat()) assert.deepEqual(keysIn(name), [key], name);
  }
});

test('every category has dishes, and hints are on the sliders’ scale', () => {
  assert.deepEqual(new Set(DISHES.map((dish) => dish.category)), new Set(CUISINES));
  assert.deepEqual(new Set(DISHES.flatMap((dish) => Object.values(dish.hints))), new Set([1, 2, 3, 4, 5]));
});

test('Korean dishes are found inside compounds, the longest first', () => {
  assert.deepEqual(keysIn('을지로평양냉면본점'), ['naengmyeon']);
  assert.deepEqual(keysIn('춘천숯불닭갈비막국수'.normalize('NFD')), ['dakgalbi', 'makguksu']);
  assert.deepEqual(keysIn('BHC치킨 CHICKEN'), ['fried-chicken']);
});

test('Latin dishes are found as whole words, in any case, accent and number', () => {
  assert.deepEqual(keysIn('PHỞ & Chivitos'), ['pho', 'chivito']);
  assert.deepEqual(keysIn('ice_cream;sandwiches'), ['ice-cream', 'sandwich']);
});

test('a dish is not found in a word that only looks like it', () => {
  for (const text of ['Photo Steam', 'Peter Pan', '파리베이커리', '망우동 마을회관', '자갈치', '한국수산', '죽전점']) {
    assert.deepEqual(keysIn(text), [], text);
  }
});

test('a mention gives the usual name in its own language', () => {
  const names = mentionsIn('Heladería y 돈까스').map((mention) => mention.name);
  assert.deepEqual(names, ['helado', '돈가스']);
});

test('cuisines and trades name their categories', () => {
  assert.deepEqual(cuisinesIn('호프/통닭'), ['bar', 'chicken']);
  assert.deepEqual(cuisinesIn('Parrillada El Barco'), ['grill']);
  assert.deepEqual(cuisinesIn('coffee_shop;italian'), ['cafe', 'western']);
  assert.deepEqual(cuisinesIn('제일식당'), []);
});
