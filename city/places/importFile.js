import { openDatabase } from '@kinbite/server/db/database.js';
import { migrate } from '@kinbite/server/db/migrate.js';
import { importPlaces, refreshStatistics } from '@kinbite/server/features/catalogue/import.js';
import { readCity } from '@kinbite/server/features/city/city.js';
import { readSettings } from '@kinbite/server/settings.js';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { readTables } from './files/readTables.js';
import { parsePlaces } from './parsePlaces.js';
import { describeChanges, describeFirstPlaces, describeTally, figure } from './report.js';
import { defaultSource } from './source.js';
import { Tally } from './Tally.js';

const PROGRESS_INTERVAL_MS = 3000;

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

async function previewPlaces(places, tally) {
  await finished(Readable.from(places).resume());
  const notice = 'This was a dry run: nothing was written.';
  return tally.places > 0 ? `${describeFirstPlaces(tally)}\n${notice}` : notice;
}

export async function importFile(file, options) {
  const city = await readCity(readSettings(process.env, ['CITY_FILE']).CITY_FILE);
  const tables = await readTables(file, options);
  const tally = new Tally();
  const places = parsePlaces(tables, tally, { ...options, city });
  const { dryRun, wholeList, source = defaultSource(file, tables) } = options;

  let storedCount = 0;
  const onStored = (count) => (storedCount = count);
  const showProgress = () => console.error(`… ${figure(tally.rows)} rows read, ${figure(storedCount)} places written`);
  const progressTimer = setInterval(showProgress, PROGRESS_INTERVAL_MS);
  try {
    const summary = await (dryRun ? previewPlaces(places, tally) : store(places, { source, wholeList, onStored }));
    console.log(`${describeTally(tally)}\n${summary}`);
  } finally {
    clearInterval(progressTimer);
  }
}
