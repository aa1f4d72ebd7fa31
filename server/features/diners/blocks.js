import { toPage } from '../../http/paging.js';
import { orNotFound, Refusal } from '../../http/refusal.js';
import { separateDiners } from '../mates/release.js';
import { deleteBlock, findBlocked, insertBlock, userExists } from './queries.js';

export async function block(tx, request) {
  const pair = { blockerId: request.diner.id, blockedId: request.params.id };
  if (pair.blockedId === pair.blockerId) throw new Refusal('mates:own_block');
  orNotFound(await userExists(tx, pair.blockedId));
  await insertBlock(tx, pair, request.now);
  await separateDiners(tx, pair, request);
  return pair.blockedId;
}

export async function unblock(tx, { diner, params }) {
  await deleteBlock(tx, { blockerId: diner.id, blockedId: params.id });
  return params.id;
}

export async function listBlocked(db, { diner, query }) {
  return toPage(await findBlocked(db, diner.id, query), query.limit, ({ blockedAt, id }) => ({ blockedAt, id }));
}
