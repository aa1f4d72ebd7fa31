import { purgeTime } from '@kinbite/rules/deletion';
import { lockDiner } from '../../http/write.js';
import { translatorFor } from '../../translations.js';
import { deleteUser, findPendingDeletions, queueLastMail } from './queries.js';

const isDue = (user, now) => user?.deletionRequestedAt && purgeTime(user.deletionRequestedAt) <= now;

/** The mail is queued in the same transaction, so a crash can neither lose it nor send it for a purge that failed. */
export async function purgeAccount(tx, userId) {
  const recipient = await deleteUser(tx, userId);
  if (recipient.email) await queueLastMail(tx, recipient);
}

export async function purgeDueAccounts(db, now) {
  for (const { id } of (await findPendingDeletions(db)).filter((user) => isDue(user, now))) {
    await db.transaction(async (tx) => {
      // The diner may have called it off just now, or another server may have been first.
      if (isDue(await lockDiner(tx, id), now)) await purgeAccount(tx, id);
    });
  }
}

export function lastMail({ email, language }, { CONTACT_EMAIL }) {
  const t = translatorFor(language);
  return {
    to: email,
    subject: t('account:lastMail.subject'),
    text: t('account:lastMail.text', { contact: CONTACT_EMAIL }),
  };
}
