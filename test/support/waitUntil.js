import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 120_000;

/** Polls `predicate` until it returns a truthy value. The timeout only keeps a failing test from hanging. */
export async function waitUntil(predicate) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) throw new Error(`Predicate is still false after ${TIMEOUT_MS} ms: ${predicate}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
