import { orNotFound, Refusal } from '../../http/refusal.js';
import { lockDiner } from '../../http/write.js';
import { releaseTables } from '../mates/release.js';
import { findTarget } from '../reports/queries.js';
import { setHidden } from './hiding.js';
import {
  findOpenCase,
  insertAction,
  reopenReports,
  resolveReportsAgainst,
  resolveReportsOn,
  setBanned,
} from './queries.js';
import { findAction } from './queueQueries.js';

const alreadyDone = () => new Refusal('moderation:already_done');

const log = (tx, { diner, body, now }, entry) =>
  insertAction(tx, { ...entry, moderatorId: diner.id, reason: body?.reason, now });

/** Reads a second time under the author's lock, so that their edits and other moderators take turns with us. */
async function underAuthorLock(tx, find) {
  await lockDiner(tx, orNotFound(await find()).authorId);
  return orNotFound(await find());
}

export async function hide(tx, request) {
  const target = await underAuthorLock(tx, () => findTarget(tx, request.body));
  if (target.hidden) throw alreadyDone();
  await setHidden(tx, target, true);
  const id = await log(tx, request, { ...target, action: 'hide' });
  await resolveReportsOn(tx, target.targetId, id);
  return id;
}

export async function ban(tx, request) {
  const { userId } = request.body;
  const { role, banned } = orNotFound(await lockDiner(tx, userId));
  if (role === 'moderator') throw new Refusal('moderation:is_moderator');
  if (banned) throw alreadyDone();
  await setBanned(tx, userId, true);
  await releaseTables(tx, userId, request);
  const target = await findTarget(tx, { targetType: 'user', targetId: userId });
  const id = await log(tx, request, { ...target, action: 'ban' });
  await resolveReportsAgainst(tx, userId, id);
  return id;
}

export async function dismiss(tx, request) {
  const target = await findOpenCase(tx, request.body);
  if (!target) throw alreadyDone();
  const id = await log(tx, request, { ...target, action: 'dismiss' });
  if (!(await resolveReportsOn(tx, target.targetId, id))) throw alreadyDone();
  return id;
}

export async function undo(tx, request) {
  const earlier = await underAuthorLock(tx, () => findAction(tx, request.params.id));
  if (earlier.undone || earlier.action === 'undo') throw alreadyDone();
  if (earlier.action === 'hide') await setHidden(tx, earlier, false);
  if (earlier.action === 'ban') await setBanned(tx, earlier.authorId, false);
  await reopenReports(tx, earlier.id);
  return log(tx, request, { ...earlier, action: 'undo', undoesId: earlier.id });
}
