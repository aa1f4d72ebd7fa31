import closeWithGrace from 'close-with-grace';
import { readSettings } from './settings.js';
import { exitWithReason } from './setupError.js';
import { startServer } from './start.js';

try {
  const server = await startServer({ settings: readSettings(process.env) });
  closeWithGrace({ logger: server.log }, async ({ err }) => {
    if (err) server.log.error(err);
    await server.close();
  });
} catch (error) {
  exitWithReason(error);
}
