import assert from 'node:assert/strict';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { mapCommand, setupCommand } from '@kinbite/city/map/command.js';
import { SetupError } from '@kinbite/server/setupError.js';
import { runCommand } from '../support/command.js';
import { readPmtilesFeatures, writeMbtiles } from '../support/tileArchives.js';

const tempDirectory = mkdtempSync(join(tmpdir(), 'kinbite-test-'));
after(() => rmSync(tempDirectory, { recursive: true }));

const createFeature = (type, coordinates, properties) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});
const createPoint = (properties) => createFeature('Point', [129.01, 35.1], properties);

function createStreet(lng, properties) {
  const coordinates = [35.099, 35.101].map((lat) => [lng, lat]);
  return createFeature('LineString', coordinates, { class: 'minor', ...properties });
}

const BOUNDS = { west: 129, south: 35.08, east: 129.12, north: 35.12 };
const ATTRIBUTION = '<a href="https://www.openstreetmap.org/copyright">&copy; OpenStreetMap contributors</a>';
const LAYERS = {
  transportation: [createStreet(129.01, { oneway: 1 }), createStreet(129.11)],
  transportation_name: [
    createStreet(129.01, { 'name:latin': '광복로 Ⅱ' }),
    createStreet(129.11, { name: 'Улица', 'name:latin': 'Ulitsa' }),
  ],
  poi: [createPoint({ class: 'railway', name: '남포' }), createPoint({ class: 'restaurant', name: '국밥집' })],
  housenumber: [createPoint({ housenumber: '7' })],
};

function writeArchive(name, { layers = LAYERS, metadata } = {}) {
  const file = join(tempDirectory, `${name}.mbtiles`);
  writeMbtiles(file, { bounds: BOUNDS, layers, metadata: { name, attribution: ATTRIBUTION, ...metadata } });
  return file;
}

function writeTextFile(fileName) {
  const file = join(tempDirectory, fileName);
  writeFileSync(file, 'not tiles '.repeat(99));
  return file;
}

const createOutputPath = () => join(mkdtempSync(join(tempDirectory, 'run-')), 'map');

/** Runs the city tool, asserts that it succeeds, and returns its output directory. */
async function runCityTool(args, { outputDirectory = createOutputPath(), env } = {}) {
  const { code, output } = await runCommand('city/cli.js', { args: [...args, '--out', outputDirectory], env });
  assert.equal(code, 0, output);
  return outputDirectory;
}

const readCityFile = (directory) => JSON.parse(readFileSync(join(directory, 'city.json')));
const readFeatures = (directory) => readPmtilesFeatures(join(directory, 'tiles.pmtiles'), BOUNDS);

async function readLabels(directory) {
  const features = await readFeatures(directory);
  return new Set(features.flatMap(({ properties }) => properties.name ?? []));
}

function hasGlyphFile(directory, character) {
  const rangeStart = Math.floor(character.codePointAt(0) / 256) * 256;
  return existsSync(join(directory, `Pretendard-Regular-${rangeStart}-${rangeStart + 255}.pbf`));
}

const busanArchive = writeArchive('Busan');

describe('map with an MBTiles archive and no options', () => {
  let directory;
  before(async () => {
    directory = await runCityTool(['map', busanArchive]);
  });

  test('derives the city from the metadata', () => {
    assert.deepEqual(readCityFile(directory), {
      name: 'Busan',
      centre: { lat: 35.1, lng: 129.06 },
      bounds: BOUNDS,
      timeZone: 'Asia/Seoul',
      credit: '© OpenStreetMap contributors',
    });
  });

  test('keeps the local names of streets and landmarks only', async () => {
    assert.deepEqual(await readLabels(directory), new Set(['Улица', '광복로 Ⅱ', '남포']));
  });

  test('drops the layers and fields that the style does not use', async () => {
    assert.doesNotMatch(JSON.stringify(await readFeatures(directory)), /housenumber|oneway/);
  });

  test('writes glyph files for pin numbers and labels', () => {
    for (const character of '7УⅡ') assert.ok(hasGlyphFile(directory, character), character);
  });

  test('writes no glyph file for Hangul, which the device renders', () => {
    assert.ok(!hasGlyphFile(directory, '광'));
  });

  test('requires every glyph file from index.js', () => {
    const source = readFileSync(join(directory, 'index.js'), 'utf8');
    const requiredFiles = [...source.matchAll(/require\('\.\/(.+\.pbf)'\)/g)].map((match) => match[1]);
    const glyphFiles = readdirSync(directory).filter((fileName) => fileName.endsWith('.pbf'));
    assert.deepEqual(new Set(requiredFiles), new Set(glyphFiles));
  });
});

describe('map with a PMTiles archive and options', () => {
  const outputDirectory = createOutputPath();
  const staleGlyphFile = join(outputDirectory, 'Pretendard-Bold-3584-3839.pbf');

  before(async () => {
    const archive = join(await runCityTool(['map', busanArchive]), 'tiles.pmtiles');
    mkdirSync(outputDirectory);
    writeFileSync(staleGlyphFile, '');
    const options = ['--name=Nampo', '--bounds=129,35.09,129.02,35.11', '--centre=35.095,129.005', '--credit=Ours'];
    await runCityTool(['map', archive, ...options], { outputDirectory });
  });

  test('keeps only the tiles within --bounds', async () => {
    assert.deepEqual(await readLabels(outputDirectory), new Set(['광복로 Ⅱ', '남포']));
  });

  test('overrides the metadata with the options', () => {
    const { name, centre, credit } = readCityFile(outputDirectory);
    assert.deepEqual(
      { name, centre, credit },
      { name: 'Nampo', centre: { lat: 35.095, lng: 129.005 }, credit: 'Ours' },
    );
  });

  test('deletes the glyph files of the previous map', () => {
    assert.ok(!existsSync(staleGlyphFile));
  });
});

describe('setup, then map with a larger archive', () => {
  let setupDirectory;
  let mapDirectory;

  before(async () => {
    setupDirectory = await runCityTool([
      'setup',
      '--name=영도',
      '--bounds=129.1,35.09,129.12,35.11',
      '--credit=© 영도구',
    ]);
    mapDirectory = await runCityTool(['map', busanArchive], { env: { CITY_FILE: join(setupDirectory, 'city.json') } });
  });

  test('setup writes only the city file', () => {
    assert.deepEqual(readdirSync(setupDirectory), ['city.json']);
  });

  test('map changes only the credit of the city', () => {
    const expectedCity = { ...readCityFile(setupDirectory), credit: '© OpenStreetMap contributors © 영도구' };
    assert.deepEqual(readCityFile(mapDirectory), expectedCity);
  });

  test('map keeps only the tiles within the city', async () => {
    assert.deepEqual(await readLabels(mapDirectory), new Set(['Улица']));
  });
});

describe('invalid input is rejected before anything is written', () => {
  async function assertRejected(command, args, expectedMessage) {
    const outputDirectory = createOutputPath();
    await assert.rejects(command.parseAsync([...args, '--out', outputDirectory], { from: 'user' }), {
      constructor: SetupError,
      message: expectedMessage,
    });
    assert.ok(!existsSync(outputDirectory));
  }

  const cases = [
    ['a missing file', [join(tempDirectory, 'missing.mbtiles')], /no such file/],
    ['an unsupported extension', [writeTextFile('city.osm.pbf')], /not an \.mbtiles or \.pmtiles/],
    ['a corrupt MBTiles file', [writeTextFile('corrupt.mbtiles')], /not a database/],
    ['a corrupt PMTiles file', [writeTextFile('corrupt.pmtiles')], /Cannot read .*PMTiles/],
    ['raster tiles', [writeArchive('Aerial', { metadata: { format: 'png' } })], /no vector tiles/],
    ['another schema', [writeArchive('Roads', { layers: { roads: LAYERS.transportation } })], /OpenMapTiles schema/],
    ['no city name', [writeArchive('OpenMapTiles')], /--name/],
    ['a whole country', [writeArchive('Korea', { metadata: { bounds: '124,33,131,39' } })], /too large.*--bounds/],
    ['--bounds outside the archive', [busanArchive, '--bounds=127,37.5,127.1,37.6'], /no tiles of Busan/],
    ['--bounds with swapped axes', [busanArchive, '--bounds=35.08,129,35.12,129.12'], /WEST,SOUTH,EAST,NORTH/],
    ['--centre with swapped axes', [busanArchive, '--centre=129.06,35.1'], /LAT,LNG/],
    ['an unknown --time-zone', [busanArchive, '--time-zone=Korea/Busan'], /not a time zone/],
    ['a --font that is not a font', [busanArchive, '--font', writeTextFile('font.ttf')], /not a font file/],
  ];
  for (const [title, args, expectedMessage] of cases) {
    test(`map with ${title}`, () => assertRejected(mapCommand, args, expectedMessage));
  }

  test('setup without --bounds', () => assertRejected(setupCommand, ['--name=Busan'], /--bounds/));
});
