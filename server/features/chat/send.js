import { isChatReadOnly } from '@kinbite/rules/tableLifecycle';
import { orNotFound, Refusal } from '../../http/refusal.js';
import { lockTable } from '../mates/queries.js';
import { announce } from '../notices/announce.js';
import { findOtherMembers, insertMessage, isInRoom, wasSent } from './queries.js';

const MESSAGES = { name: 'messages', times: 120, minutes: 1 };

/** Stores a message. The sender gets it back like everyone else in the room, and that is its acknowledgement. */
export async function sendMessage({ server, diner, query: { requestId } }, { text, clientId }) {
  const { db, clock, spend } = server;
  if (clientId && (await wasSent(db, diner.id, clientId))) return;
  await spend(MESSAGES, diner.id);

  await db.transaction(async (tx) => {
    const table = await lockTable(tx, requestId, clock.now());
    orNotFound(await isInRoom(tx, requestId, diner.sessionId));
    const sentAt = clock.now();
    if (isChatReadOnly(table, sentAt)) throw new Refusal('mates:read_only');
    if (!(await insertMessage(tx, { requestId, senderId: diner.id, clientId, text, sentAt }))) return;

    const to = await findOtherMembers(tx, requestId, diner.id);
    announce(tx, server, { event: 'wrote', table, to, values: { nickname: diner.nickname, text } });
  });
}
