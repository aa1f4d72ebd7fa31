import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startKinbite } from '../support/kinbite.js';
import { closeAllPlaces, searchPath, withBrokenSearchIndex } from '../support/search.js';

const kinbite = await startKinbite();
after(kinbite.stop);

await closeAllPlaces(kinbite);
await kinbite.addPlaces([
  { name: 'Café Brasilero', category: 'cafe', area: 'Ciudad Vieja' },
  { name: 'Phở Đức', category: 'asian', area: 'Cordón' },
  { name: 'Gochu House', menuKeywords: ['kimchi stew'], area: 'Cordón' },
  { name: 'La Cigale', category: 'dessert', menuKeywords: ['helado'], area: 'Pocitos' },
  { name: 'Grido', category: 'dessert', menuKeywords: ['ice cream'], area: 'Cordón' },
  { name: '을지 평양냉면', menuKeywords: ['평양냉면', '수육'], area: '중구 입정동' },
  { name: '김밥천국', category: 'snacks', menuKeywords: ['김밥'], area: '마포구 연남동' },
  { name: '고봉민김밥', category: 'snacks', menuKeywords: ['김밥'], area: '중구 입정동' },
  { name: '스타벅스', category: 'cafe', area: '마포구 합정동' },
  { name: 'Кафе Москва', category: 'western' },
  ...['100% Natural', '1000 Sabores', 'el_fogon', 'El Fogon', 'AC\\DC', "Joe's", 'The "Best" & Co'].map((name) => ({
    name,
    category: 'other',
  })),
]);
const diner = await kinbite.newDiner();

const search = (q, params) => diner.get(searchPath({ q, ...params }));
const getNames = ({ items }) => items.map(({ name }) => name);

/** Each case is the tab, the query, and the expected place names in order. */
const QUERIES = {
  'any case and accents': [
    ['name', 'cafe', 'Café Brasilero'],
    ['name', 'CAFÉ', 'Café Brasilero'],
    ['name', 'pho duc', 'Phở Đức'],
    ['name', 'phở', 'Phở Đức'],
    ['name', 'МОСКВА', 'Кафе Москва'],
    ['area', 'CIUDAD', 'Café Brasilero'],
  ],
  'NFC and NFD': [
    ['name', 'Café'.normalize('NFD'), 'Café Brasilero'],
    ['name', '냉면'.normalize('NFD'), '을지 평양냉면'],
  ],
  'a word inside a compound': [
    ['name', '냉면', '을지 평양냉면'],
    ['menu', '냉면', '을지 평양냉면'],
  ],
  'one or two syllables': [
    ['name', '봉', '고봉민김밥'],
    ['name', '김밥', '김밥천국', '고봉민김밥'],
    ['area', '연남', '김밥천국'],
    ['area', '중구', '을지 평양냉면', '고봉민김밥'],
  ],
  'Hangul initials': [
    ['name', 'ㄱㅂㅊ', '김밥천국'],
    ['name', 'ㅁㄱㅂ', '고봉민김밥'],
    ['name', 'ㅅㅌㅄ', '스타벅스'],
    ['menu', 'ㄴㅁ', '을지 평양냉면'],
    ['area', 'ㅎㅈ', '스타벅스'],
  ],
  'words in any order, with or without spaces': [
    ['name', 'house gochu', 'Gochu House'],
    ['name', 'gochuhouse', 'Gochu House'],
    ['name', 'housegochu', 'Gochu House'],
    ['name', '천국 김밥', '김밥천국'],
    ['name', '을지평양', '을지 평양냉면'],
    ['menu', 'stew kimchi', 'Gochu House'],
    ['area', 'ciudadvieja', 'Café Brasilero'],
  ],
  'a dish in another language, after the same words': [
    ['menu', 'ice cream', 'Grido', 'La Cigale'],
    ['menu', 'helado', 'La Cigale', 'Grido'],
    ['menu', 'cold noodles', '을지 평양냉면'],
    ['menu', '김치찌개', 'Gochu House'],
  ],
  'a food together with an area': [
    ['menu', 'ice cream pocitos', 'La Cigale'],
    ['menu', '마포 김밥', '김밥천국'],
    ['menu', 'ciudad vieja café', 'Café Brasilero'],
  ],
  'a category by its name': [
    ['menu', 'Asian', 'Phở Đức'],
    ['menu', '양식', 'Кафе Москва'],
  ],
  '%, _, quotes and backslashes as plain text': [
    ['name', '%', '100% Natural'],
    ['name', '100%', '100% Natural'],
    ['name', '_', 'el_fogon'],
    ['name', 'el_fogon', 'el_fogon'],
    ['name', 'gr_do'],
    ['name', 'g%o'],
    ['name', '\\', 'AC\\DC'],
    ['name', "joe's", "Joe's"],
    ['name', 'joes', "Joe's"],
    ['name', "'", "Joe's"],
    ['name', '"', 'The "Best" & Co'],
    ['name', "' OR true; --"],
    ['name', '(['],
  ],
};

for (const [kind, queries] of Object.entries(QUERIES)) {
  test(`search finds ${kind}`, async () => {
    for (const [tab, q, ...names] of queries) assert.deepEqual(getNames(await search(q, { tab })), names, q);
  });
}

async function assertRewrites(expectedRewrites) {
  for (const [query, correctedTo] of Object.entries(expectedRewrites)) {
    assert.deepEqual(await search(query), { ...(await search(correctedTo)), correctedTo });
  }
}

test('search corrects one typo, and returns the corrected query', async () => {
  await assertRewrites({
    brasilera: 'brasilero',
    brasliero: 'brasilero',
    braslero: 'brasilero',
    brassilero: 'brasilero',
    'gochu huose': 'gochu house',
    'ice creem': 'ice cream',
    positos: 'pocitos',
    냉먼: '냉면',
    스타박스: '스타벅스',
  });
});

test('search removes stop words from a query that has no results', async () => {
  await assertRewrites({ 'best helado in pocitos': 'helado pocitos', '합정역 맛집': '합정' });
});

test('search leaves alone what it finds as typed, and what is more than a typo away', async () => {
  assert.equal((await search('grido', { tab: 'area' })).correctedTo, null);
  for (const q of ['brazilera', '냉채']) {
    const { items, correctedTo, tabs } = await search(q);
    assert.deepEqual([items, correctedTo, tabs], [[], null, { name: false, menu: false, area: false }]);
  }
});

test('search returns the default tab, the tabs with results and the matched text', async () => {
  const summarizeSearch = async (q) => {
    const { tab, tabs, items } = await search(q);
    return [tab, Object.keys(tabs).filter((key) => tabs[key]), items[0].matched];
  };
  assert.deepEqual(await summarizeSearch('grido'), ['name', ['name'], null]);
  assert.deepEqual(await summarizeSearch('김밥'), ['menu', ['name', 'menu'], '김밥']);
  assert.deepEqual(await summarizeSearch('ㄱㅂ'), ['menu', ['name', 'menu'], '김밥']);
  assert.deepEqual(await summarizeSearch('boiled pork'), ['menu', ['menu'], '수육']);
  assert.deepEqual(await summarizeSearch('마포'), ['area', ['area'], '마포구']);
  assert.deepEqual(await summarizeSearch('합정'), ['area', ['area'], '마포구 합정동']);
});

test('an empty or overlong query is refused', async () => {
  for (const q of [' ', 'a'.repeat(101)]) assert.equal((await diner.try.get(searchPath({ q }))).status, 422);
});

test('a plain query answers while the index fails, and says so', async () => {
  await withBrokenSearchIndex(kinbite, async () => {
    const found = await search('CAFE');
    assert.deepEqual([found.fallback, getNames(found)], [true, ['Café Brasilero']]);
    assert.deepEqual(getNames(await search('100%')), ['100% Natural']);
    assert.equal((await search('수육')).items[0].matched, '수육');

    const paged = await diner.all(searchPath({ q: 'cordon', tab: 'area', limit: 1 }));
    assert.deepEqual(getNames({ items: paged }).sort(), ['Gochu House', 'Grido', 'Phở Đức']);

    await diner.post('/activity', { type: 'search', query: 'grido' });
  });

  const { fallback, items } = await search('grido');
  assert.deepEqual([fallback, items[0].match], [false, 43]);
});
