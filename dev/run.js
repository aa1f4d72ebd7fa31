import { exitWithReason } from '@kinbite/server/setupError.js';
import { develop } from './server/develop.js';
import { devDatabaseUrl } from './server/postgres.js';

try {
  await develop({ databaseUrl: devDatabaseUrl() });
} catch (error) {
  exitWithReason(error);
}
