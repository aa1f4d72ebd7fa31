import { isUpcoming, seatingMove, statusAfter, vacatingMove, whoMayGive } from '@kinbite/rules/tableLifecycle';
import { orNotFound, Refusal } from '../../http/refusal.js';
import { announce } from '../notices/announce.js';
import { moveTable } from './hosting.js';
import * as queries from './queries.js';

const REFUSAL_WHEN = {
  pending: 'mates:already_applied',
  accepted: 'mates:already_accepted',
  declined: 'mates:already_declined',
  withdrawn: 'mates:already_withdrawn',
};

/** What the other side hears when an application ends, by its status before and after. */
const ENDING_EVENTS = { pending: { declined: 'declined' }, accepted: { declined: 'removed', withdrawn: 'left' } };

export async function apply(tx, { diner, params, now, server }) {
  const table = orNotFound(await queries.lockTable(tx, params.id, now));
  if (table.hostId === diner.id) throw new Refusal('mates:own_request');
  orNotFound(await queries.isShownTo(tx, table.id, diner.id));

  const earlier = await queries.findApplicationBy(tx, diner.id, table.id);
  if (earlier && !whoMayGive('pending', earlier)) throw new Refusal(REFUSAL_WHEN[earlier.status]);
  await moveTable(tx, table, 'apply');

  announce(tx, server, { event: 'applied', table, to: [table.hostId], values: { nickname: diner.nickname } });
  return queries.upsertApplication(tx, { requestId: table.id, applicantId: diner.id, now });
}

async function accept(tx, { table, application }, { server }) {
  await moveTable(tx, table, seatingMove(table.seats - (await queries.countGuests(tx, table.id))));
  if (await queries.isBlockedAtTable(tx, application)) throw new Refusal('mates:cannot_seat');
  await queries.setApplicationStatus(tx, application.id, 'accepted');
  await queries.joinChat(tx, application);
  announce(tx, server, { event: 'accepted', table, to: [application.applicantId] });
}

/** Declines or withdraws an application at a locked table, and frees its seat if it has one. */
export async function endApplication(tx, { table, application, status, silently }, { now, server }) {
  const hadSeat = application.status === 'accepted';
  await queries.setApplicationStatus(tx, application.id, status, hadSeat ? now : null);
  if (hadSeat) await queries.leaveChat(tx, application);
  if (hadSeat && statusAfter(table, 'vacate')) {
    await moveTable(tx, table, vacatingMove(await queries.countOpenTables(tx, table.hostId, now)));
  }

  const event = ENDING_EVENTS[application.status][status];
  if (!event || silently || !isUpcoming(table)) return;
  announce(tx, server, { event, table, to: [status === 'declined' ? application.applicantId : table.hostId] });
}

export async function changeApplication(tx, request) {
  const { diner, params, body, now } = request;
  const { requestId } = orNotFound(await queries.findApplication(tx, params.id));
  const table = await queries.lockTable(tx, requestId, now);
  // Read again, since it may have changed while we waited for the lock.
  const application = orNotFound(await queries.findApplication(tx, params.id));

  const role = orNotFound({ [table.hostId]: 'host', [application.applicantId]: 'applicant' }[diner.id]);
  const allowedRole = whoMayGive(body.status, application);
  if (!allowedRole) throw new Refusal(REFUSAL_WHEN[application.status]);
  if (role !== allowedRole) throw new Refusal('errors:forbidden', { status: 403 });

  const change = body.status === 'accepted' ? accept : endApplication;
  await change(tx, { table, application, status: body.status }, request);
  return application.id;
}
