import closeWithGrace from 'close-with-grace';
import { startJobs } from './jobs/start.js';
import { readSettings } from './settings.js';
import { exitWithReason } from './setupError.js';
import { startServer } from './start.js';

try {
  const server = await startServer({ settings: readSettings(process.env) });
  // The server already accepts requests, so the signal handlers must not wait for the job runner.
  const jobsStarted = startJobs(server);
  closeWithGrace({ logger: server.log }, async ({ err }) => {
    if (err) server.log.error({ err }, 'uncaught_exception');
    await Promise.all([server.close(), jobsStarted.then((jobs) => jobs.stop())]);
  });
  await jobsStarted;
} catch (error) {
  exitWithReason(error);
}
