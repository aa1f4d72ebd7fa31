import { setNickname, upsertProfile } from './queries.js';
import { relearn } from './relearn.js';

export async function saveProfile(tx, { diner, body, now }) {
  await setNickname(tx, diner.id, body.nickname);
  await upsertProfile(tx, diner.id, body, now);
  await relearn(tx, diner.id);
  return diner.id;
}
