import dayjs from 'dayjs';
import sql from 'sql-template-tag';
import { seededChance } from './chance.js';
import { inventDiners, REGULAR_EMAIL } from './diners.js';
import { inventKitchens } from './kitchens.js';
import { SAMPLE_MARK } from './mark.js';
import { inventPhotos } from './photos.js';
import { HISTORY_DAYS, inventLikes, inventReviews } from './reviews.js';
import { storeCommunity } from './store.js';
import { openSampleTables } from './tables.js';

const SEED = 7;
const MAX_PLACES = 1000;

async function addCommunity({ db, city, clock }) {
  const chance = seededChance(SEED);
  const now = clock.now();
  const places = await db.rows(sql`
    SELECT id, category, menu_keywords, area FROM restaurants WHERE listed ORDER BY md5(provider_id) LIMIT ${MAX_PLACES}`);

  const diners = inventDiners(chance, places);
  const reviews = inventReviews(chance, { diners, kitchens: inventKitchens(chance, places), now });
  const likes = inventLikes(chance, { diners, reviews });
  const photos = await inventPhotos(chance, reviews);
  const foundedAt = dayjs(now)
    .subtract(HISTORY_DAYS + 1, 'day')
    .toDate();

  await db.transaction((tx) =>
    storeCommunity(tx, { diners, reviews, likes, photos, foundedAt, timeZone: city.timeZone }),
  );
}

/** Gives a server's places a generated community, unless they have it already, and marks the server as a sample. */
export async function populateSample(server) {
  const isPopulated = await server.db.value(sql`SELECT EXISTS (SELECT FROM users WHERE email = ${REGULAR_EMAIL})`);
  if (!isPopulated) await addCommunity(server);
  await openSampleTables(server);
  server.city.name += SAMPLE_MARK;
}
