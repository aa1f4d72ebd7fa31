import { Refusal } from '../../http/refusal.js';
import { relearn } from '../taste/relearn.js';
import { isNicknameHidden, replaceNickname, setMessageHidden, setRequestHidden, setReviewHidden } from './queries.js';

const neutralNickname = (userId) => `diner-${userId.slice(0, 6)}`;

const SET_HIDDEN = {
  async review(tx, { targetId, authorId }, hidden) {
    await setReviewHidden(tx, targetId, hidden);
    await relearn(tx, authorId);
  },

  request: (tx, { targetId }, hidden) => setRequestHidden(tx, targetId, hidden),

  message: (tx, { targetId }, hidden) => setMessageHidden(tx, targetId, hidden),

  user(tx, { targetId, text }, hidden) {
    const neutral = neutralNickname(targetId);
    return replaceNickname(tx, targetId, hidden ? { from: text, to: neutral } : { from: neutral, to: text });
  },
};

/** Hides a target or shows it again. Of a diner, it is the nickname that is hidden. Hold the author's lock. */
export const setHidden = (tx, target, hidden) => SET_HIDDEN[target.targetType](tx, target, hidden);

/** Keeps a profile edit from restoring a nickname that a moderator hid. */
export async function refuseHiddenNickname(tx, userId, nickname) {
  if (await isNicknameHidden(tx, userId, nickname)) throw new Refusal('moderation:nickname_hidden');
}
