import { isBookable, MAX_OPEN_TABLES } from '@kinbite/rules/mates';
import { mayOpenAnother, statusAfter } from '@kinbite/rules/tableLifecycle';
import { orNotFound, Refusal } from '../../http/refusal.js';
import { announce } from '../notices/announce.js';
import { findPlace } from '../places/queries.js';
import { screenText } from '../reports/screenText.js';
import { countOpenTables, findLiveApplications, insertTable, lockTable, setTableStatus } from './queries.js';

const REFUSAL_WHEN = {
  open: 'mates:table_open',
  full: 'mates:table_full',
  closed: 'mates:table_closed',
  cancelled: 'mates:table_cancelled',
  expired: 'mates:table_expired',
};

/** Makes a move of the lifecycle on a locked table, or refuses with the status that stands in its way. */
export async function moveTable(tx, table, move) {
  const status = statusAfter(table, move);
  if (!status) throw new Refusal(REFUSAL_WHEN[table.status]);
  if (status !== table.status) await setTableStatus(tx, table.id, status);
}

async function requireRoomToOpen(tx, { diner, now }) {
  if (mayOpenAnother(await countOpenTables(tx, diner.id, now))) return;
  throw new Refusal('mates:too_many_open', { values: { limit: MAX_OPEN_TABLES } });
}

export async function postTable(tx, { diner, body, now }) {
  const place = orNotFound(await findPlace(tx, body.restaurantId));
  if (!place.listed) throw new Refusal('mates:place_closed');
  if (!isBookable(body.meetAt, now)) throw new Refusal('mates:bad_time');
  await requireRoomToOpen(tx, { diner, now });
  const id = await insertTable(tx, { ...body, hostId: diner.id, createdAt: now });
  await screenText(tx, { targetType: 'request', targetId: id, authorId: diner.id, texts: [body.note], now });
  return id;
}

export async function cancelTable(tx, table, { server }) {
  await moveTable(tx, table, 'cancel');
  const applications = await findLiveApplications(tx, [table]);
  announce(tx, server, { event: 'cancelled', table, to: applications.map(({ applicantId }) => applicantId) });
}

async function reopenTable(tx, table, request) {
  if (statusAfter(table, 'reopen')) await requireRoomToOpen(tx, request);
  await moveTable(tx, table, 'reopen');
}

const closeTable = (tx, table) => moveTable(tx, table, 'close');

const CHANGE_TO = { open: reopenTable, closed: closeTable, cancelled: cancelTable };

export async function changeTable(tx, request) {
  const { diner, params, body, now } = request;
  const table = orNotFound(await lockTable(tx, params.id, now));
  if (table.hostId !== diner.id) throw new Refusal('errors:forbidden', { status: 403 });
  await CHANGE_TO[body.status](tx, table, request);
  return table.id;
}
