import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rethrowNamingOutage } from '../db/database.js';
import { fingerprint } from '../fingerprint.js';
import { Refusal } from './refusal.js';

function refuseExcess(outcome) {
  if (!(outcome instanceof RateLimiterRes)) rethrowNamingOutage(outcome);
  const seconds = Math.ceil(outcome.msBeforeNext / 1000);
  throw new Refusal('errors:rate_limited', {
    status: 429,
    headers: { 'retry-after': seconds },
    values: { count: Math.ceil(seconds / 60) },
  });
}

/**
 * Adds `app.spend(limit, who)`, which refuses once `who` has used up a limit of `{ name, times, minutes }`.
 * The counts are in PostgreSQL, so all server processes share them.
 */
export function limitRates(app) {
  app.decorate('spend', async ({ name, times, minutes }, who) => {
    const limiter = new RateLimiterPostgres({
      storeClient: app.db.pool,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: times,
      duration: minutes * 60,
    });
    await limiter.consume(fingerprint(app.settings, who)).catch(refuseExcess);
  });
}
