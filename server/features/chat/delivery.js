import { setTimeout } from 'node:timers/promises';
import { listen } from '../../db/listen.js';
import { findDeliveries } from './queries.js';

const READERS_PER_QUERY = 200;
const MESSAGES_PER_BATCH = 50;
const RETRY_MS = 500;

/**
 * Feeds this process's sockets from the database. A NOTIFY only says whom to look at: each reader is sent whatever
 * follows the last message that it got, so a lost or repeated NOTIFY can neither drop nor double a message.
 * A reader is `{ requestId, userId, sessionId, seq, hiddenVersion, send(event), close(reason) }`.
 */
export function startDelivery({ db, settings, log }) {
  const readersByTopic = new Map();
  const due = new Set();
  let delivering = false;

  function wake(readers = []) {
    for (const reader of readers) if (readersByTopic.get(reader.userId)?.has(reader)) due.add(reader);
    if (!delivering) deliverAllDue();
  }

  async function deliverAllDue() {
    delivering = true;
    while (due.size) {
      const readers = [...due].slice(0, READERS_PER_QUERY);
      for (const reader of readers) due.delete(reader);
      await deliver(readers).catch(async (error) => {
        log.error({ err: error }, 'chat_not_delivered');
        await setTimeout(RETRY_MS);
        wake(readers);
      });
    }
    delivering = false;
  }

  async function deliver(readers) {
    const batches = readers.map((reader) => ({ reader, messages: [] }));
    const rows = await findDeliveries(db, readers, MESSAGES_PER_BATCH);
    for (const { index, closeReason, cancelled, hiddenVersion, hiddenIds, ...message } of rows) {
      Object.assign(batches[index], { closeReason, cancelled, hiddenVersion, hiddenIds });
      if (message.id) batches[index].messages.push(message);
    }
    batches.forEach(sendBatch);
  }

  function sendBatch({ reader, messages, closeReason, cancelled, hiddenVersion, hiddenIds }) {
    if (closeReason) return reader.close(closeReason);
    if (hiddenIds) reader.send({ type: 'hidden', ids: hiddenIds });
    reader.hiddenVersion = hiddenVersion;
    const flushed = messages.map((message) => reader.send({ type: 'message', ...message })).at(-1);
    reader.seq = messages.at(-1)?.seq ?? reader.seq;
    // Backpressure: the next batch of a backlog waits until this one is flushed.
    if (messages.length === MESSAGES_PER_BATCH) flushed.then(() => wake([reader]));
    else if (cancelled) reader.close('cancelled');
  }

  /** Returns a function that removes the reader. */
  function add(reader) {
    const topics = [reader.requestId, reader.userId];
    for (const topic of topics) readersByTopic.set(topic, (readersByTopic.get(topic) ?? new Set()).add(reader));
    wake([reader]);
    return () => {
      for (const topic of topics) {
        readersByTopic.get(topic).delete(reader);
        if (!readersByTopic.get(topic).size) readersByTopic.delete(topic);
      }
    };
  }

  const stop = listen(settings.DATABASE_URL, 'chat', {
    onPayload: (topic) => wake(readersByTopic.get(topic)),
    onListening: () => readersByTopic.forEach(wake),
    onLost: (error) => log.warn({ err: error }, 'chat_not_listening'),
  });

  return { add, stop };
}
