import { releaseTables } from '../mates/release.js';
import { markForDeletion, unmarkForDeletion } from './queries.js';

export async function requestDeletion(tx, request) {
  const { diner, now } = request;
  await markForDeletion(tx, diner.id, now);
  await releaseTables(tx, diner.id, request);
  return diner.id;
}

export async function callDeletionOff(tx, { diner }) {
  await unmarkForDeletion(tx, diner.id);
  return diner.id;
}
