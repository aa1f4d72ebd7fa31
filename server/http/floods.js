const REQUESTS_PER_BATCH = 100;
const MINUTE_MS = 60_000;

const aMinute = (name, requests) => ({ name, times: requests / REQUESTS_PER_BATCH, minutes: 1 });

const FROM_DINER = aMinute('diner-requests', 6000);
// A campus or a mobile carrier puts many diners behind one address, and their photos load with no session.
const FROM_CLIENT = aMinute('client-requests', 30_000);

/**
 * Puts a ceiling on all requests: by diner, or by address where a route needs no session. A process counts in
 * memory and adds to the shared count a batch at a time, so 99 requests in 100 pay no trip to the database.
 */
export function limitFloods(app) {
  const tallies = new Map();
  const forgetting = setInterval(() => tallies.clear(), MINUTE_MS).unref();
  app.addHook('onClose', async () => clearInterval(forgetting));

  app.addHook('onRequest', async (request) => {
    const [limit, who] = request.diner ? [FROM_DINER, request.diner.id] : [FROM_CLIENT, request.ip];
    if (!tallies.has(who)) tallies.set(who, { requests: 0, refusedUntil: 0 });
    const tally = tallies.get(who);

    if (Date.now() < tally.refusedUntil) throw tally.refusal;
    if (++tally.requests % REQUESTS_PER_BATCH) return;

    await app.spend(limit, who).catch((error) => {
      if (error.status === 429) {
        Object.assign(tally, { refusal: error, refusedUntil: Date.now() + error.headers['retry-after'] * 1000 });
      }
      throw error;
    });
  });
}
