import { refuseHiddenNickname } from '../moderation/hiding.js';
import { screenText } from '../reports/screenText.js';
import { setNickname, upsertProfile } from './queries.js';
import { relearn } from './relearn.js';

export async function saveProfile(tx, { diner, body, now }) {
  await refuseHiddenNickname(tx, diner.id, body.nickname);
  await setNickname(tx, diner.id, body.nickname);
  await screenText(tx, { targetType: 'user', targetId: diner.id, authorId: diner.id, texts: [body.nickname], now });
  await upsertProfile(tx, diner.id, body, now);
  await relearn(tx, diner.id);
  return diner.id;
}
