import { openDatabase } from '@kinbite/server/db/database.js';
import { migrate } from '@kinbite/server/db/migrate.js';
import { importPlaces, refreshStatistics } from '@kinbite/server/features/catalogue/import.js';
import { readCity } from '@kinbite/server/features/city/city.js';
import { readSettings } from '@kinbite/server/settings.js';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { readTables } from './files/readTables.js';
import { describeChanges, describeFirstPlaces, describeTally, figure } from './report.js';
import { siftPlaces } from './sift.js';
import { defaultSource } from './source.js';
import { Tally } from './Tally.js';

const PROGRESS_EVERY_MS = 3000;

async function store(places, options) {
  const db = openDatabase(readSettings(process.env, ['DATABASE_URL']).DATABASE_URL);
  try {
    await migrate(db);
    const changes = await importPlaces(db, places, options);
    await refreshStatistics(db);
    return describeChanges(changes, options.source);
  } finally {
    await db.close();
  }
}

async function rehearse(places, tally) {
  await finished(Readable.from(places).resume());
  return `${describeFirstPlaces(tally)}\nThis was a dry run: nothing was written.`;
}

export async function importFile(file, options) {
  const city = await readCity(readSettings(process.env, ['CITY_FILE']).CITY_FILE);
  const tables = await readTables(file, options);
  const tally = new Tally();
  const places = siftPlaces(tables, tally, { ...options, city });
  const { dryRun, wholeList, source = defaultSource(file, tables) } = options;

  let stored = 0;
  const onStored = (count) => (stored = count);
  const showProgress = () => console.error(`… ${figure(tally.rows)} rows read, ${figure(stored)} places written`);
  const progress = setInterval(showProgress, PROGRESS_EVERY_MS);
  try {
    const outcome = await (dryRun ? rehearse(places, tally) : store(places, { source, wholeList, onStored }));
    console.log(`${describeTally(tally)}\n${outcome}`);
  } finally {
    clearInterval(progress);
  }
}
