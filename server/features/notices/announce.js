import { TOGGLE_OF_NOTICE } from '@kinbite/rules/notices';
import { translatorFor } from '../../translations.js';
import { findRecipients } from './queries.js';

const NOTICE_OF_EVENT = {
  applied: { type: 'application', key: 'notices:applied' },
  accepted: { type: 'acceptance', key: 'notices:accepted' },
  declined: { type: 'refusal', key: 'notices:declined' },
  removed: { type: 'refusal', key: 'notices:removed' },
  wrote: { type: 'message', key: 'notices:wrote' },
  left: { type: 'cancellation', key: 'notices:left' },
  cancelled: { type: 'cancellation', key: 'notices:cancelled' },
};

/**
 * Once `tx` commits, tells those of `to` who want to hear what happened at a table, each in their language.
 * The write neither waits for the Notifier nor fails with it.
 */
export function announce(tx, { db, notifier, log }, { event, table, to, values }) {
  const { type, key } = NOTICE_OF_EVENT[event];
  const logFailure = (error) => log.error({ err: error }, 'notice_not_sent');
  const notify = async ({ id, language }) =>
    notifier.notify(id, type, {
      requestId: table.id,
      title: table.placeName,
      body: translatorFor(language)(key, values),
    });

  tx.afterCommit(async () => {
    const recipients = await findRecipients(db, to, TOGGLE_OF_NOTICE[type]).catch(logFailure);
    recipients?.forEach((recipient) => notify(recipient).catch(logFailure));
  });
}
