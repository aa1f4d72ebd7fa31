import { similarityPercent } from '@kinbite/rules/match';
import { CHAT_AFTER_MEAL_MS, isChatReadOnly, statusAt } from '@kinbite/rules/tableLifecycle';
import { toPage } from '../../http/paging.js';
import { findApplicants, findBoardPositions, findOwnPositions, findTableMatch, findTableRows } from './listQueries.js';

const likenTo = ({ profile }, { id, nickname, ...taste }) => ({
  id,
  nickname,
  similarity: similarityPercent(profile, taste),
});

async function tableCards(db, ids, { diner, now }) {
  const rows = await findTableRows(db, diner.id, ids);
  return rows.map((row) => ({
    ...row,
    status: statusAt(row, now),
    note: row.note ?? '',
    hidden: row.note === null,
    hosting: row.hostId === diner.id,
    host: likenTo(diner, row.host),
    chat: row.inChat ? { readOnly: isChatReadOnly(row, now) } : null,
  }));
}

async function pageOfCards(db, positions, request) {
  const { items, nextCursor } = toPage(positions, request.query.limit, (position) => position);
  const ids = items.map(({ id }) => id);
  return { items: await tableCards(db, ids, request), nextCursor };
}

export async function listBoard(db, request) {
  const { diner, query, now, server } = request;
  const positions = await findBoardPositions(db, { userId: diner.id, now, timeZone: server.city.timeZone }, query);
  return pageOfCards(db, positions, request);
}

export async function listOwnTables(db, request) {
  const { diner, query, now } = request;
  const since = new Date(now - CHAT_AFTER_MEAL_MS);
  return pageOfCards(db, await findOwnPositions(db, { ...query, userId: diner.id, since }), request);
}

/** The host sees who waits and who has a seat, a guest sees the other guests, and anyone else sees neither. */
export async function readTable(db, id, request) {
  const [table] = await tableCards(db, [id], request);
  if (!table) return null;
  const statuses = table.hosting ? ['pending', 'accepted'] : ['accepted'];
  const applications = table.hosting || table.chat ? await findApplicants(db, id, statuses) : [];
  return {
    ...table,
    applications: applications.map((row) => ({ ...row, applicant: likenTo(request.diner, row.applicant) })),
    tableMatch: table.chat && (await findTableMatch(db, id)),
  };
}
