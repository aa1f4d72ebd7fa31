import { randomUUID } from 'node:crypto';
import { storePlaces } from '@kinbite/server/features/catalogue/store.js';
import { startServer } from '@kinbite/server/start.js';
import sql from 'sql-template-tag';
import { startInbox } from '../../dev/server/inbox.js';
import { freePort } from '../../dev/server/ports.js';
import { readLocalSettings } from '../../dev/server/settings.js';
import { apiClient } from './client.js';
import { movableClock } from './clock.js';
import { scratchDatabase } from './database.js';
import { newDiner, signIn } from './diners.js';

async function addPlaces({ db, city }, places) {
  const usual = { name: 'Test Kitchen', category: 'korean', menuKeywords: [], address: null, area: null };
  const complete = places.map((place) => ({ providerId: randomUUID(), ...usual, ...city.centre, ...place }));
  const stored = await db.transaction((tx) => storePlaces(tx, complete));
  const ids = new Map(stored.map(({ providerId, id }) => [providerId, id]));
  return complete.map((place) => ({ ...place, id: ids.get(place.providerId) }));
}

/** The real server with the bundled city, on a database, a port and an SMTP inbox of its own. */
export async function startKinbite({ settings, ...parts } = {}) {
  const database = await scratchDatabase();
  const inbox = await startInbox();
  const clock = movableClock();
  const PORT = await freePort();
  const server = await startServer({
    settings: readLocalSettings({ DATABASE_URL: database.url, SMTP_URL: inbox.url, PORT, ...settings }),
    clock,
    ...parts,
  });
  const url = server.settings.PUBLIC_URL;

  const kinbite = {
    url,
    server,
    db: server.db,
    inbox,
    clock,
    guest: apiClient(url),
    signIn: (email) => signIn(kinbite, email),
    newDiner: (stated) => newDiner(kinbite, stated),
    async newModerator() {
      const moderator = await newDiner(kinbite);
      await server.db.run(sql`UPDATE users SET role = 'moderator' WHERE id = ${moderator.id}`);
      return moderator;
    },
    addPlaces: (places) => addPlaces(server, places),
    addPlace: async (place) => (await addPlaces(server, [place]))[0],
    async stop() {
      await server.close();
      await inbox.close();
      await database.drop();
    },
  };
  return kinbite;
}
