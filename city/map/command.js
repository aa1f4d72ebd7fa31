import { existsSync } from 'node:fs';
import path from 'node:path';
import { isWithin } from '@kinbite/rules/geo';
import { readCity } from '@kinbite/server/features/city/city.js';
import { readSettings } from '@kinbite/server/settings.js';
import { Command, InvalidArgumentError } from 'commander';
import { completeCity, writeCity } from './cityFacts.js';

const numbersNamed =
  (...names) =>
  (text) => {
    const numbers = text.split(',').map((part) => (part.trim() ? Number(part) : NaN));
    if (numbers.length !== names.length || !numbers.every(Number.isFinite)) {
      throw new InvalidArgumentError(`Give ${names.join(',').toUpperCase()} in degrees.`);
    }
    return Object.fromEntries(names.map((name, index) => [name, numbers[index]]));
  };

const cityCommand = (name) =>
  new Command(name)
    .option('--name <name>', 'what diners call the city')
    .option('--bounds <w,s,e,n>', 'its edges in degrees', numbersNamed('west', 'south', 'east', 'north'))
    .option('--centre <lat,lng>', 'where the map opens (default: the middle)', numbersNamed('lat', 'lng'))
    .option('--time-zone <zone>', 'such as Asia/Seoul (default: that of the centre)')
    .option('--credit <text>', 'whose data it is, as the app shows it')
    .option('--out <folder>', 'write there for a trial, and leave the app and the server as they are');

const currentCityFile = () => readSettings(process.env, ['CITY_FILE']).CITY_FILE;

async function saveCity(city, { out }) {
  const file = out ? path.join(out, 'city.json') : currentCityFile();
  await writeCity(file, city);
  console.log(`Set up ${city.name} in ${file}
  bounds     ${Object.values(city.bounds)}
  centre     ${Object.values(city.centre)}
  time zone  ${city.timeZone}
  credit     ${city.credit || 'none yet'}`);
}

/** An archive that covers the city already set up is a map for that city. Any other brings a city of its own. */
async function cityFor(archive, options) {
  const current = existsSync(currentCityFile()) && (await readCity(currentCityFile()));
  const area = options.bounds ?? archive.bounds;
  const isForCurrent = current && (!area || isWithin(area, current.centre));
  if (!isForCurrent) return completeCity({ ...archive, ...options });

  const credit = current.credit.includes(archive.credit) ? current.credit : `${archive.credit} ${current.credit}`;
  return completeCity({ ...current, credit: credit.trim(), ...options });
}

async function makeMap(file, options) {
  // SQLite and the canvas are large, and the tool's other commands need neither.
  const { openArchive } = await import('./archive.js');
  const { BUNDLED_MAP, bundleMap } = await import('./bundle.js');
  const archive = await openArchive(file);
  try {
    const city = await cityFor(archive, options);
    const folder = options.out ?? BUNDLED_MAP;
    const made = await bundleMap({ tileAt: archive.tileAt, city, folder, extraFont: options.font });
    await saveCity(city, options);
    console.log(`Wrote its map to ${folder}: ${made.tileCount} tiles, ${made.megabytes} MB with glyphs`);
    if (made.missingLetters.length > 0) {
      const examples = made.missingLetters.slice(0, 10).join(' ');
      console.log(`Labels will lack ${made.missingLetters.length} letters (${examples}). --font adds a font for them.`);
    }
    if (!options.out) console.log('Restart the server, and build the app again.');
  } finally {
    archive.close();
  }
}

export const setupCommand = cityCommand('setup')
  .description('set a city up before it has a map, from --name and --bounds')
  .action((options) => saveCity(completeCity(options), options));

export const mapCommand = cityCommand('map')
  .description('make the app’s map from a tile archive, and set its city up')
  .argument('<file>', 'an .mbtiles or .pmtiles archive in the OpenMapTiles schema')
  .option('--font <file>', 'a font for letters that the app’s own lacks, such as Thai')
  .action(makeMap);
