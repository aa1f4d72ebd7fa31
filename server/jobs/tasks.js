import { lastMail, purgeDueAccounts } from '../features/account/purge.js';
import { sweep } from './sweep.js';

// About two days of growing pauses. A job that fails for good would stay in the queue, and this one holds an address.
const LAST_MAIL_ATTEMPTS = 17;

export const HOURLY_TASKS = ['purge', 'sweep'];

/** Each task is safe to run twice, and beside itself on another server. */
export const createTasks = ({ db, clock, mailer, settings }) => ({
  purge: () => purgeDueAccounts(db, clock.now()),
  sweep: () => sweep(db, clock.now()),
  async sendLastMail(recipient, { job }) {
    if (job.attempts <= LAST_MAIL_ATTEMPTS) await mailer.send(lastMail(recipient, settings));
  },
});
