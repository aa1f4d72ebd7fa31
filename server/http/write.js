import sql from 'sql-template-tag';
import { requireAccess } from './access.js';
import { invalidInput, Refusal } from './refusal.js';

const WRITES = { name: 'writes', times: 300, minutes: 1 };
const MAX_KEY_LENGTH = 128;
const DEADLOCK = '40P01';

function idempotencyScope({ diner, method, url, headers }) {
  const key = headers['idempotency-key'];
  if (key?.length > MAX_KEY_LENGTH) throw invalidInput({ 'Idempotency-Key': `Over ${MAX_KEY_LENGTH} characters` });
  return key ? { userId: diner.id, call: `${method} ${url.split('?')[0]}`, key } : undefined;
}

const earlierResult = (db, { userId, call, key }) =>
  db.value(sql`SELECT result_id FROM idempotency_keys WHERE user_id = ${userId} AND call = ${call} AND key = ${key}`);

const rememberResult = (tx, { userId, call, key }, resultId, now) =>
  tx.run(sql`INSERT INTO idempotency_keys VALUES (${userId}, ${call}, ${key}, ${resultId}, ${now})`);

/**
 * Makes one diner's writes take turns, which is what holds their limits, weights and replays under races.
 * It gives their standing anew, since a ban may have been ahead in the queue.
 */
export const lockDiner = (tx, id) =>
  tx.row(sql`SELECT role, banned, deletion_requested_at FROM users WHERE id = ${id} FOR NO KEY UPDATE`);

/**
 * The handler of a signed-in diner's write: one transaction, safe to replay under an Idempotency-Key.
 * `change(tx, request)` returns the id of what it made or changed, and `answer(tx, id, request)` reads that back.
 * Slow work goes in `prepare(request)`, which holds no connection. Its result is `change`'s third argument.
 */
export function write({ prepare, change, answer = (tx, id) => ({ id }), status = 200, limit = WRITES }) {
  return async (request, reply) => {
    const { db, settings, spend } = request.server;
    const scope = idempotencyScope(request);

    const isReplay = async () => Boolean(scope && (await earlierResult(db, scope)));

    await spend(limit, request.diner.id).catch(async (refusal) => {
      if (!(await isReplay())) throw refusal;
    });
    // A replay is exempt from the rate limit, so it must not repeat the slow work.
    const prepared = prepare && !(await isReplay()) ? await prepare(request) : undefined;

    const attempt = () =>
      db.transaction(async (tx) => {
        const standing = await lockDiner(tx, request.diner.id);
        requireAccess(standing && { ...request.diner, ...standing }, request.routeOptions.config.access, settings);

        let id = scope && (await earlierResult(tx, scope));
        if (!id) {
          id = await change(tx, request, prepared);
          if (scope) await rememberResult(tx, scope, id, request.now);
        }
        return answer(tx, id, request);
      });
    const result = await attempt().catch((error) => (error.code === DEADLOCK ? attempt() : Promise.reject(error)));

    // A replay whose result has since been deleted.
    if (!result) throw new Refusal('errors:gone', { status: 410 });
    return reply.status(status).send(result);
  };
}
