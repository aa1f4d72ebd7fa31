/**
 * The rules of dining mates over plain objects, written apart from the product's state machine so that each checks
 * the other. A diner is a number. Each action tells whether it was allowed.
 */
export function tableModel() {
  const tables = [];
  const blocks = new Set();

  const isBlocked = (one, other) => blocks.has(`${one}-${other}`) || blocks.has(`${other}-${one}`);
  const guestsAt = ({ applications }) =>
    [...applications.keys()].filter((diner) => applications.get(diner) === 'accepted');
  const isLive = (table, diner) => ['pending', 'accepted'].includes(table.applications.get(diner));
  const isUnwelcome = (table, diner) => [table.host, ...guestsAt(table)].some((other) => isBlocked(diner, other));
  const isAtLimit = (host) => tables.filter((table) => table.host === host && table.status === 'open').length >= 3;

  function end(table, diner, status) {
    if (!isLive(table, diner)) return false;
    table.applications.set(diner, status);
    if (table.status === 'full' && guestsAt(table).length < table.seats)
      table.status = isAtLimit(table.host) ? 'closed' : 'open';
    return true;
  }

  function change(table, from, to) {
    if (!from.includes(table.status)) return false;
    table.status = to;
    return true;
  }

  const actions = {
    post: ({ diner, seats, meetAt }) =>
      !isAtLimit(diner) && tables.push({ host: diner, seats, meetAt, status: 'open', applications: new Map() }) > 0,
    apply({ table, diner }) {
      const isFresh = [undefined, 'withdrawn'].includes(table.applications.get(diner));
      if (table.status !== 'open' || table.host === diner || !isFresh || isUnwelcome(table, diner)) return false;
      table.applications.set(diner, 'pending');
      return true;
    },
    accept({ table, diner }) {
      const isWaiting = table.applications.get(diner) === 'pending';
      if (!isWaiting || !['open', 'closed'].includes(table.status) || isUnwelcome(table, diner)) return false;
      table.applications.set(diner, 'accepted');
      if (guestsAt(table).length === table.seats) table.status = 'full';
      return true;
    },
    decline: ({ table, diner }) => end(table, diner, 'declined'),
    withdraw: ({ table, diner }) => end(table, diner, 'withdrawn'),
    close: ({ table }) => change(table, ['open'], 'closed'),
    reopen: ({ table }) => !isAtLimit(table.host) && change(table, ['closed'], 'open'),
    cancel: ({ table }) => change(table, ['open', 'closed', 'full'], 'cancelled'),
    block({ diner, other }) {
      if (diner === other) return false;
      blocks.add(`${diner}-${other}`);
      // A host can reach the limit midway, and the server takes their tables by id.
      for (const table of tables.toSorted((a, b) => (a.id < b.id ? -1 : 1))) {
        if (table.host === diner) end(table, other, 'declined');
        else if (table.host === other || guestsAt(table).includes(other)) end(table, diner, 'withdrawn');
      }
      return true;
    },
    wait({ until }) {
      for (const table of tables) if (table.meetAt <= until) change(table, ['open', 'closed', 'full'], 'expired');
      return true;
    },
  };

  return { tables, actions, guestsAt, isBlocked };
}
