// Runs in Node, outside Jest's sandbox. Tests reach the result of `startBackend` as the global `backend`.
import { createAccount, createModerator } from '../../support/accounts.js';
import { joinChat } from '../../support/chat.js';
import { lastSignInMail, MIDDLE_TASTE, quickReviewOf } from '../../support/diners.js';
import { startKinbite } from '../../support/kinbite.js';
import { plainPicture, uploadPhoto } from '../../support/reviews.js';
import { openTable, tableForTwo } from '../../support/tables.js';

export async function startBackend() {
  const kinbite = await startKinbite();

  async function sendChatMessage(sender, table, text) {
    const room = await joinChat(kinbite, sender, table);
    await room.say(text);
    room.socket.close();
  }

  /** Creates a moderator `diner` who saved `place` and hosts a `table` there, and its guest `mate` with a `review`. */
  async function createScenario() {
    const diner = await createModerator(kinbite);
    const mate = await createAccount(kinbite);
    const place = await kinbite.addPlace({ name: 'Halmae Gukbap' });
    const review = await mate.post('/reviews', {
      ...quickReviewOf(place),
      kind: 'detailed',
      axes: MIDDLE_TASTE,
      body: 'The broth had simmered all night.',
      photoUrls: [await uploadPhoto(mate)],
    });
    await diner.put(`/me/saved/${place.id}`);
    const { table } = await tableForTwo(kinbite, { host: diner, guest: mate, place, note: 'Sharing a hot pot' });
    return { diner, mate, place, review, table };
  }

  /** Requests a sign-in mail for `email`, and returns the app link on the page that the mail links to. */
  async function requestSignInLink(email) {
    await kinbite.guest.post('/auth/magic', { email });
    const page = await kinbite.guest.get(lastSignInMail(kinbite.inbox, email).link);
    return page.toString().match(/href="(.+?)"/)[1];
  }

  return {
    url: kinbite.url,
    city: kinbite.server.city,
    jpegBytes: await plainPicture().jpeg().toBuffer(),
    addPlace: kinbite.addPlace,
    createAccount: () => createAccount(kinbite),
    createScenario,
    openTable: (host, fields) => openTable(kinbite, host, fields),
    requestSignInLink,
    sendChatMessage,
    stop: kinbite.stop,
  };
}
