import { MAX_OPEN_TABLES } from './mates.js';

export const CHAT_AFTER_MEAL_MS = 24 * 3_600_000;

/** For each status of a table (a mate request), what may happen to it and the status that this leads to. */
const TABLE_MOVES = {
  open: { apply: 'open', seat: 'open', fill: 'full', close: 'closed', cancel: 'cancelled' },
  closed: { seat: 'closed', fill: 'full', reopen: 'open', cancel: 'cancelled' },
  full: { vacate: 'open', vacateAtLimit: 'closed', cancel: 'cancelled' },
  cancelled: {},
  expired: {},
};

/** For each status of an application, the statuses that it may be given, and by whom. */
const APPLICATION_MOVES = {
  pending: { accepted: 'host', declined: 'host', withdrawn: 'applicant' },
  accepted: { declined: 'host', withdrawn: 'applicant' },
  withdrawn: { pending: 'applicant' },
  declined: {},
};

export const TABLE_STATUSES = Object.keys(TABLE_MOVES);
export const APPLICATION_STATUSES = Object.keys(APPLICATION_MOVES);

/** Expiry is never stored: it is true from the moment that the meal's time has come. */
export const statusAt = ({ status, meetAt }, now) => (status !== 'cancelled' && meetAt <= now ? 'expired' : status);

/** Undefined when the move is not allowed. */
export const statusAfter = ({ status }, move) => TABLE_MOVES[status][move];

export const isUpcoming = (table) => Boolean(statusAfter(table, 'cancel'));

export const whoMayGive = (status, application) => APPLICATION_MOVES[application.status][status];

export const mayOpenAnother = (openTables) => openTables < MAX_OPEN_TABLES;
export const seatingMove = (seatsLeft) => (seatsLeft > 1 ? 'seat' : 'fill');
export const vacatingMove = (openTables) => (mayOpenAnother(openTables) ? 'vacate' : 'vacateAtLimit');

export const isChatReadOnly = ({ status, meetAt }, now) => status === 'cancelled' || now - meetAt > CHAT_AFTER_MEAL_MS;
