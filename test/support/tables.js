import dayjs from 'dayjs';

export const applyTo = (table, diner) => diner.post(`/mate-requests/${table.id}/applications`, {});

/** Gives the whole reply, since a refusal is often what a test is after. */
export const decide = (diner, application, status) =>
  diner.try.patch(`/mate-applications/${application.id}`, { status });

export async function tableFields(kinbite, { place, ...fields } = {}) {
  const { id } = place ?? (await kinbite.addPlace());
  return { restaurantId: id, meetAt: dayjs(kinbite.clock.now()).add(2, 'day').toISOString(), seats: 1, ...fields };
}

export const openTable = async (kinbite, host, fields) =>
  host.post('/mate-requests', await tableFields(kinbite, fields));

export async function seatAt(table, host, guest) {
  const { id } = await applyTo(table, guest);
  return host.patch(`/mate-applications/${id}`, { status: 'accepted' });
}

/** A table whose chat is open, with its host and one guest. */
export async function tableForTwo(kinbite, { host, guest, ...fields } = {}) {
  [host, guest] = await Promise.all([host ?? kinbite.newDiner(), guest ?? kinbite.newDiner()]);
  const table = await openTable(kinbite, host, fields);
  return { table, host, guest, application: await seatAt(table, host, guest) };
}
