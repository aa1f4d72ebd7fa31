import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { joinChat } from '../../support/chat.js';
import { quickReviewOf } from '../../support/diners.js';
import { waitUntil } from '../../support/waitUntil.js';

// Both intervals keep a diner below the server's rate limits.
const WRITE_INTERVAL_MS = 600;
const RETRY_INTERVAL_MS = 1100;

function buildReview(restaurant, sequenceNumber) {
  const rating = 1 + (sequenceNumber % 5);
  const review = { ...quickReviewOf(restaurant), tasteScore: rating, revisit: rating > 2 };
  if (sequenceNumber % 2 === 0) return review;
  const axes = { sweetSalty: rating, spicySalty: 6 - rating, moist: 3 };
  return { ...review, kind: 'detailed', axes, body: 'A long lunch, and worth every minute.' };
}

/** Calls `sendWrite(writeIndex, key)` with the same key until it returns an id, as the app's queue does. */
function startWriter(sendWrite, signal) {
  const acknowledgedIds = [];

  async function writeUntilAborted() {
    while (!signal.aborted) {
      const key = randomUUID();
      let id;
      while (!(id = await sendWrite(acknowledgedIds.length, key)))
        await setTimeout(RETRY_INTERVAL_MS, null, { ref: false });
      acknowledgedIds.push(id);
      await setTimeout(WRITE_INTERVAL_MS);
    }
  }

  return { acknowledgedIds, finished: writeUntilAborted() };
}

export function startReviewWriter({ diner, dinerIndex, restaurants, signal }) {
  async function postReview(writeIndex, key) {
    const review = buildReview(restaurants[writeIndex], dinerIndex + writeIndex);
    const response = await diner.try.post('/reviews', review, { 'idempotency-key': key }).catch(() => null);
    if (!response || response.status === 503) return null;
    assert.equal(response.status, 201, JSON.stringify(response.body));
    return response.body.id;
  }

  return startWriter(postReview, signal);
}

export function startMessageWriter({ server, diner, table, signal }) {
  let chat;
  const isConnected = () => chat && chat.socket.readyState === chat.socket.OPEN;

  async function sendMessage(writeIndex, clientId) {
    // after=0 replays the history, which acknowledges a message whose echo was lost.
    if (!isConnected()) chat = await joinChat(server, diner, table, { after: 0 }).catch(() => null);
    if (!chat) return null;

    const findReplies = () => chat.events.filter((event) => event.clientId === clientId);
    const findEcho = () => findReplies().find((event) => event.type === 'message');
    const replyCount = findReplies().length;
    chat.send(`Message ${writeIndex}`, { clientId });
    await waitUntil(() => findEcho() || findReplies().length > replyCount || !isConnected());
    return findEcho()?.id;
  }

  return startWriter(sendMessage, signal);
}
