import { Logger, run, runMigrations } from 'graphile-worker';
import { openDatabase } from '../db/database.js';
import { createTasks, HOURLY_TASKS } from './tasks.js';

// The library's own log lines quote errors, and a mail error quotes the address.
const queueOptions = (db) => ({ pgPool: db.pool, logger: new Logger(() => () => {}), noHandleSignals: true });

// A worker quits when it loses the database in mid-job, which by default ends all jobs until a restart.
const replaceLostWorkers = {
  name: 'replaceLostWorkers',
  worker: { middleware: { poolWorkerPrematureExit: (next, event) => event.replaceWithNewWorker() } },
};

/** For a command that queues a job and leaves it to the servers. */
export const prepareJobQueue = (db) => runMigrations(queueOptions(db));

/** Runs the hourly tasks from now on, once among all servers, on connections free of a request's time limit. */
export async function startJobs({ settings, clock, mailer, log }) {
  const db = openDatabase(settings.DATABASE_URL, { max: 3 });
  const runner = await run({
    ...queueOptions(db),
    preset: { plugins: [replaceLostWorkers] },
    taskList: createTasks({ db, clock, mailer, settings }),
    crontab: HOURLY_TASKS.map((task) => `0 * * * * ${task} ?jobKey=${task}`).join('\n'),
  });
  runner.events.on('job:error', ({ job, error }) => log.error({ err: error, task: job.task_identifier }, 'job_failed'));
  for (const task of HOURLY_TASKS) await runner.addJob(task, {}, { jobKey: task });

  return {
    async stop() {
      await runner.stop();
      await db.close();
    },
  };
}
