import closeWithGrace from 'close-with-grace';
import { startJobs } from './jobs/start.js';
import { readSettings } from './settings.js';
import { exitWithReason } from './setupError.js';
import { startServer } from './start.js';

try {
  const server = await startServer({ settings: readSettings(process.env) });
  const jobs = await startJobs(server);
  closeWithGrace({ logger: server.log }, async ({ err }) => {
    if (err) server.log.error(err);
    await Promise.all([server.close(), jobs.stop()]);
  });
} catch (error) {
  exitWithReason(error);
}
