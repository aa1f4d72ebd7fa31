import { cityInstant } from '@kinbite/rules/cityTime';
import { REGULAR_EMAIL } from '../../dev/sample/diners.js';
import { populateSample } from '../../dev/sample/populate.js';
import { getCityDate } from '../browser/support/mates.js';
import { requestDeletion } from '../support/accounts.js';
import { joinChat } from '../support/chat.js';
import { targetOf } from '../support/reports.js';
import { tableForTwo } from '../support/tables.js';

async function createChat(kinbite, { host, guest, place }) {
  const meetAt = cityInstant(`${getCityDate(kinbite, 2)} 20:30`, kinbite.server.city.timeZone);
  const { table } = await tableForTwo(kinbite, { host, guest, place, meetAt, note: 'The platter is for two.' });
  const [hostChat, guestChat] = await Promise.all([host, guest].map((diner) => joinChat(kinbite, diner, table)));
  await hostChat.say('Hello! Shall we share the platter?');
  await guestChat.say('Yes please. As spicy as they will make it.');
  await hostChat.say('I will book the table by the window.');
  await guestChat.say('See you there. I will be in a green jacket.');
  hostChat.socket.close();
  guestChat.socket.close();
  return table;
}

async function fillModerationQueues({ reporter, moderator, place }) {
  const [openCase, closedCase] = await reporter.all(`/restaurants/${place.id}/reviews`);
  await reporter.post('/reports', { ...targetOf('review', openCase), reason: 'False or misleading' });
  await reporter.post('/reports', { ...targetOf('review', closedCase), reason: 'Spam or advertising' });
  await moderator.post('/moderation/dismissals', targetOf('review', closedCase));
  await reporter.post('/suggestions', { kind: 'closed', restaurantId: place.id, note: 'The sign is gone.' });
}

/** Populates the sample community and the records that it lacks. Returns what screenStates.js refers to. */
export async function createSampleData(kinbite) {
  await populateSample(kinbite.server);
  const accounts = {
    regular: await kinbite.signIn(REGULAR_EMAIL),
    withoutProfile: await kinbite.signIn(),
    newcomer: await kinbite.newDiner({ nickname: 'first_bite' }),
    // 16 characters, the maximum length of a nickname.
    guest: await kinbite.newDiner({ nickname: 'midnight_noodles', spicySalty: 5 }),
    moderator: await kinbite.newModerator(),
    pendingDeletion: await kinbite.newDiner(),
  };
  const { regular, guest, moderator, pendingDeletion } = accounts;

  const { items: places } = await regular.get('/recommendations?limit=30');
  const [place] = places.filter(({ photoUrl }) => photoUrl).sort((a, b) => b.summary.count - a.summary.count);
  const unratedPlace = await kinbite.addPlace({
    name: 'Restaurante y Parrillada La Esquina del Mercado',
    address: 'Avenida General Rondeau 1820',
    area: 'Aguada',
  });
  const hostedTable = (await regular.all('/mate-requests')).find(({ hostId }) => hostId === regular.id);
  const chatTable = await createChat(kinbite, { host: regular, guest, place });
  const blockedDiner = await kinbite.newDiner({ nickname: 'watch_seller' });

  await fillModerationQueues({ reporter: guest, moderator, place });
  for (const { id } of places.slice(1, 4)) await regular.put(`/me/saved/${id}`, {});
  for (const query of ['Pocitos', 'kimchi']) await regular.post('/activity', { type: 'search', query });
  await regular.put(`/me/blocks/${blockedDiner.id}`, {});
  // A single saved place is at the centre of the map, where a press opens its card.
  await guest.put(`/me/saved/${place.id}`, {});
  await guest.review(place, { line: 'Properly hot, and the portions are huge.' });
  await requestDeletion(pendingDeletion);

  const ids = {
    placeId: place.id,
    unratedPlaceId: unratedPlace.id,
    hostedTableId: hostedTable.id,
    chatTableId: chatTable.id,
    dinerId: guest.id,
  };
  return { accounts, ids };
}
