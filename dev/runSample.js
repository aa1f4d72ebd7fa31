import { exitWithReason } from '@kinbite/server/setupError.js';
import { REGULAR_EMAIL } from './sample/diners.js';
import { populateSample } from './sample/populate.js';
import { develop } from './server/develop.js';
import { databaseName, devDatabaseUrl, withDatabase } from './server/postgres.js';

try {
  const devUrl = devDatabaseUrl();
  await develop({ databaseUrl: withDatabase(devUrl, `${databaseName(devUrl)}_sample`), populate: populateSample });
  console.log(`The places are real; the diners and all that they wrote are generated.
Sign in with any address to start afresh, or as ${REGULAR_EMAIL} for a full Pedia.\n`);
} catch (error) {
  exitWithReason(error);
}
