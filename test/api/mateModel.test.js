import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { startKinbite } from '../support/kinbite.js';
import { seeded } from '../support/seed.js';
import { tableModel } from '../support/tableModel.js';
import { decide } from '../support/tables.js';

const DINERS = 4;
const HOUR_MS = 3_600_000;
const WEIGHTS = {
  post: 5,
  apply: 12,
  accept: 10,
  decline: 2,
  withdraw: 3,
  close: 2,
  reopen: 2,
  cancel: 1,
  block: 1,
  wait: 1,
};

const kinbite = await startKinbite();
const place = await kinbite.addPlace();
after(kinbite.stop);

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([action, weight]) => Array(weight).fill(action))),
    diner: fc.nat(DINERS - 1),
    other: fc.nat(DINERS - 1),
    seats: fc.constantFrom(1, 1, 2, 3),
    recency: fc.nat(3),
  }),
  { minLength: 70, maxLength: 70 },
);

/** Makes each of the model's actions happen on the server. */
function realActions(diners, model) {
  const applications = new Map();
  const setStatus =
    (status) =>
    ({ table }) =>
      diners[table.host].try.patch(`/mate-requests/${table.id}`, { status });
  const answer =
    (status) =>
    ({ table, diner }) =>
      decide(diners[status === 'withdrawn' ? diner : table.host], applications.get(table.id + diner) ?? table, status);

  return {
    async post({ diner, seats, meetAt }) {
      const reply = await diners[diner].try.post('/mate-requests', { restaurantId: place.id, seats, meetAt });
      model.tables.at(-1).id ??= reply.body.id;
      return reply;
    },
    async apply({ table, diner }) {
      const reply = await diners[diner].try.post(`/mate-requests/${table.id}/applications`, {});
      if (reply.body.id) applications.set(table.id + diner, reply.body);
      return reply;
    },
    accept: answer('accepted'),
    decline: answer('declined'),
    withdraw: answer('withdrawn'),
    close: setStatus('closed'),
    reopen: setStatus('open'),
    cancel: setStatus('cancelled'),
    block: ({ diner, other }) => diners[diner].try.put(`/me/blocks/${diners[other].id}`),
    async wait({ until }) {
      kinbite.clock.set(until);
      await Promise.all(diners.map((diner) => diner.refresh()));
      return { status: 200 };
    },
  };
}

/** Aims a random step at a recent table, and most at one host and at real applicants, so that limits are reached. */
function aim({ action, diner, other, seats, recency }, { tables }) {
  const table = tables.at(-1 - (recency % tables.length));
  const inHours = (hours) => new Date(kinbite.clock.now().getTime() + hours * HOUR_MS);
  if (!table || action === 'post') return ['post', { diner: other ? 0 : diner, seats, meetAt: inHours(recency + 0.5) }];

  const applicants = [...table.applications.keys()];
  const actor = action === 'apply' ? diner : (applicants[diner % applicants.length] ?? diner);
  return [action, { table, diner: actor, other, until: inHours(1) }];
}

async function checkTablesOf(host, diners, model) {
  const seen = (await diners[host].all('/me/mate-requests?limit=100')).filter(({ hosting }) => hosting);
  const expected = model.tables.filter((table) => table.host === host);

  assert.deepEqual(
    new Map(seen.map(({ id, status, seatsLeft }) => [id, [status, seatsLeft]])),
    new Map(expected.map((table) => [table.id, [table.status, table.seats - model.guestsAt(table).length]])),
  );
  assert.ok(seen.filter(({ status }) => status === 'open').length <= 3);
  for (const { status, seatsLeft } of seen) {
    assert.ok(seatsLeft >= 0);
    if (!['cancelled', 'expired'].includes(status)) assert.equal(status === 'full', seatsLeft === 0);
  }
  for (const party of expected.map((table) => [host, ...model.guestsAt(table)])) {
    assert.ok(party.every((diner) => party.every((other) => !model.isBlocked(diner, other))));
  }
}

test('random actions by several diners do what a plain model of the rules says', async () => {
  const refusals = new Set();

  await fc.assert(
    fc.asyncProperty(steps, async (plan) => {
      const diners = await Promise.all(Array.from({ length: DINERS }, () => kinbite.newDiner()));
      const model = tableModel();
      const real = realActions(diners, model);

      for (const step of plan) {
        const [action, target] = aim(step, model);
        const allowed = model.actions[action](target);
        const { status, body } = await real[action](target);

        assert.ok(allowed ? status < 300 : [404, 422].includes(status), `${action} answered ${status} ${body?.code}`);
        if (allowed) await checkTablesOf(target.table?.host ?? target.diner, diners, model);
        else refusals.add(body.code);
      }
      for (const host of diners.keys()) await checkTablesOf(host, diners, model);
    }),
    { ...seeded(6), unbiased: true, endOnFailure: true },
  );

  for (const code of [
    'too_many_open',
    'table_full',
    'table_closed',
    'table_cancelled',
    'table_expired',
    'own_request',
  ]) {
    assert.ok(refusals.has(code), `The runs never met ${code}`);
  }
});
