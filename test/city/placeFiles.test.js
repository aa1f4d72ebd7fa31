import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { distanceMetres } from '@kinbite/rules/geo';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import { readPlaces, writeTempFile } from '../support/placeFiles.js';

const KOREA = { name: 'Korea', bounds: { west: 124, south: 33, east: 132, north: 39 } };
const ROWS = [
  ['사업장명', '업태구분명', '도로명전체주소', '위도', '경도'],
  ['마포 할매국밥', '한식', '서울특별시 마포구 동교로 10 (연남동)', 37.5625, 126.9235],
  ['바삭한 옛날통닭', '호프/통닭', '서울특별시 중구 을지로3가 5번지', 37.5663, 126.9912],
  ['바닷가 초밥', '일식', '서울특별시 강남구 도산대로 49 (신사동)', 37.5182, 127.0231],
];
const joinCells = (rows, delimiter = ',') => rows.map((cells) => cells.join(delimiter));
const CSV = joinCells(ROWS).join('\n');

const parseFile = async (name, content, options) => (await readPlaces(writeTempFile(name, content), options)).places;
const expectedPlaces = await parseFile('clean.csv', CSV);

test('a row becomes a place with its category, menu and area', () => {
  assert.deepEqual(
    expectedPlaces.map(({ name, category, menuKeywords, area, lat }) => [name, category, menuKeywords, area, lat]),
    [
      ['마포 할매국밥', 'korean', ['국밥'], '마포구 연남동', 37.5625],
      ['바삭한 옛날통닭', 'chicken', ['치킨'], '중구 을지로3가', 37.5663],
      ['바닷가 초밥', 'japanese', ['초밥'], '강남구 신사동', 37.5182],
    ],
  );
});

const FILE_VARIANTS = {
  'tabs.tsv': joinCells(ROWS, '\t'),
  'gzipped.CSV.gz': gzipSync(CSV),
  'semicolons and decimal commas.csv': joinCells(ROWS, ';').map((line) => line.replaceAll('.', ',')),
  'BOM and CRLF.csv': `\uFEFF${CSV.replaceAll('\n', '\r\n')}\r\n`,
  'title and empty rows.csv': `서울시 음식점; 2026년 1월\n\n${CSV.replaceAll('\n', '\n,,,,\n\n')}`,
  'columns reversed.csv': joinCells(ROWS.map((cells) => cells.toReversed())),
  'English headings.csv': joinCells([['NAME', 'Business_Type', ' Address ', 'Latitude', 'LON'], ...ROWS.slice(1)]),
  'NFD.csv': CSV.normalize('NFD'),
  'CP949.csv': iconv.encode(CSV, 'cp949'),
  'UTF-16.txt': iconv.encode(joinCells(ROWS, '\t').join('\r\n'), 'utf-16'),
  'workbook.xlsx': await writeExcelFile([
    { sheet: 'About', data: [['Open data']] },
    { sheet: 'Places', data: [['음식점 현황'], [], ...ROWS] },
  ]).toBuffer(),
};

for (const [name, content] of Object.entries(FILE_VARIANTS)) {
  test(`${name} gives the same places as the clean file`, async () => {
    assert.deepEqual(await parseFile(name, content), expectedPlaces);
  });
}

test('the district in the address takes priority over the district column', async () => {
  const lines = ['업소명,구,주소,lat,lng', '할매국밥,중구,서울특별시 중랑구 면목동 1번지,37.58,127.08'];
  const [place] = await parseFile('districts.csv', lines);
  assert.equal(place.area, '중랑구 면목동');
});

test('the district column is used when the address names no district', async () => {
  const lines = ['업소명,구,주소,lat,lng', '할매국밥,마포구,동교로 10 시장 입구 1층,37.56,126.92'];
  const [place] = await parseFile('districts.csv', lines);
  assert.equal(place.area, '마포구');
});

test('--column maps an unknown heading to a field', async () => {
  const places = await parseFile('custom.csv', CSV.replace('사업장명', '간판'), { column: { name: '간판' } });
  assert.deepEqual(places, expectedPlaces);
});

test('--column removes a heading from its default field', async () => {
  const lines = ['name,category,lat,lng', 'Rex,pizza,37.56,126.97'];
  const [place] = await parseFile('custom.csv', lines, { column: { area: 'category' } });
  assert.deepEqual([place.area, place.category], ['pizza', 'other']);
});

test('--encoding cp949 decodes syllables that EUC-KR lacks', async () => {
  const bytes = iconv.encode('name,lat,lng\n똠양꿍,37.56,126.97', 'cp949');
  const [place] = await parseFile('extended.csv', bytes, { encoding: 'cp949' });
  assert.equal(place.name, '똠양꿍');
});

test('the Korean licence layout is converted from EPSG:5174 with its datum shift', async () => {
  const lines = ['사업장명,좌표정보(X),좌표정보(Y)', '원점,200000,500000'];
  const [origin] = await parseFile('licences.csv', lines, { city: KOREA });

  // The projection's origin on the Korean 1985 datum is about 350 m from the same degrees in WGS 84.
  const shiftMetres = distanceMetres(origin, { lat: 38, lng: 127.00289 });
  assert.ok(origin.lat > 38 && shiftMetres > 330 && shiftMetres < 380, `shiftMetres=${shiftMetres}`);
});

for (const easting of ['1000000', '1,000,000', '1.000.000', '1,000,000.000', '1.000.000,0', '1 000 000']) {
  test(`--crs converts the easting ${easting}`, async () => {
    const lines = ['name,x,y', `Origin,"${easting}",2000000`];
    const [origin] = await parseFile('projected.csv', lines, { city: KOREA, crs: 'EPSG:5179' });
    assert.deepEqual([origin.lat, origin.lng], [38, 127.5]);
  });
}

test('three decimals in a geographic --crs are not a thousands group', async () => {
  const [place] = await parseFile('degrees.csv', ['name,x,y', 'Rex,126.975,37.565'], { crs: 'EPSG:4326' });
  assert.deepEqual([place.lat, place.lng], [37.565, 126.975]);
});

test('skipped rows are counted by reason, under their numbers in the spreadsheet', async () => {
  const { places, tally } = await readPlaces(
    writeTempFile('mixed.csv', [
      'Licences',
      '업소명,업태명,주소,폐업일자,lat,lng',
      '평양냉면,한식,중구 세종대로 1,,37.56,126.97',
      '',
      '평양 냉면,한식,중구 세종대로  1,,37.5605,126.97',
      '옛집,한식,,20190301,37.56,126.97',
      '모퉁이,편의점,,,37.56,126.97',
      'GS25 시청점,기타,,,37.56,126.97',
      ',한식,,,37.56,126.97',
      '어딘가,한식,,,0,0',
      '거꾸로,한식,,,126.97,37.56',
      '부산집,한식,,,35.1,129.04',
      '쉼표,하나,한식,,,37.56,126.97',
      `${'긴'.repeat(301)},한식,,,37.56,126.97`,
      '대략,한식,,,약 37.56,126.97',
    ]),
  );

  assert.equal(places.length, 1);
  assert.deepEqual(
    Object.fromEntries(Object.entries(tally.skipped).map(([reason, { rows }]) => [reason, rows.join()])),
    {
      duplicate: '5',
      closed: '6',
      otherTrade: '7,8',
      noName: '9',
      noPosition: '10',
      swapped: '11',
      outside: '12',
      tooManyCells: '13',
      tooLong: '14',
      invalidPosition: '15',
    },
  );
});

const INVALID_FILES = {
  'swapped.csv': [
    ['name,lat,lng', 'A,126.97,37.56'],
    /swapped: row 2 has the latitude "126.97" and the longitude "37.56"/,
  ],
  'projected.csv': [['name,x,y', 'A,953000,1952000'], /not degrees.*--crs/],
  'unknown projection.csv': [['name,x,y', 'A,1,2'], /"EPSG:99999" is unknown/, { crs: 'EPSG:99999' }],
  'no position columns.csv': [['name,address', 'A,Main Street 1'], /has no positions/],
  'empty positions.csv': [['name,lat,lng', 'A,,'], /has no positions/],
  'degrees and minutes.csv': [['name,lat,lng', "A,37°33',126°58'"], /not numbers: row 2 has the latitude "37°33'"/],
  'empty names.csv': [['name,lat,lng', ',37.56,126.97'], /have no names.*--column name=HEADING/],
  'unknown column.csv': [['name,lat,lng', 'A,37.56,126.97'], /--column menu=food: /, { column: { menu: 'food' } }],
  'no names.csv': [['sign,lat,lng', 'A,37.56,126.97'], /--column name=HEADING.\nIts columns are: sign, lat, lng/],
  'another city.csv': [['name,lat,lng', 'A,35.1,129.04'], /outside Seoul.*\n.*setup.*=129.03,35.09,129.05,35.11/],
  'wrong encoding.csv': [
    ['name,lat,lng', 'Café Ñandú,37.56,126.97'],
    /garbled in row 2: "CafÃ©/,
    { encoding: 'latin1' },
  ],
  'not UTF-8.csv': [iconv.encode(CSV, 'cp949'), /garbled in the header.*--encoding/, { encoding: 'utf-8' }],
  'unclosed quote.csv': [['name,lat,lng', '"A,37.56,126.97', 'B,37.56,126.97'], /Quote Not Closed/],
  'truncated.csv.gz': [gzipSync(CSV).subarray(0, -20), /Cannot read truncated.csv.gz: unexpected end/],
  'header only.csv': ['name,lat,lng', /lists no open place/],
  'empty.csv': ['', /is empty/],
  'other.json': ['[]', /neither a GeoJSON FeatureCollection nor an Overpass answer/],
  'extract.osm.pbf': ['', /osmium/],
};

for (const [name, [content, expectedMessage, options]] of Object.entries(INVALID_FILES)) {
  test(`${name} is rejected with its cause`, () => assert.rejects(parseFile(name, content, options), expectedMessage));
}
