import { EventEmitter } from 'node:events';
import { findSessionDiner } from '@kinbite/server/features/auth/queries.js';

/** The server of the local Notifier. It forwards each notice to the diner's open sockets and stores none. */
export function createNotifier() {
  const notices = new EventEmitter().setMaxListeners(0);

  function handleSocket(socket, { diner, server, log }) {
    async function forwardNotice(notice) {
      try {
        const sessionDiner = await findSessionDiner(server.db, diner.sessionId);
        if (sessionDiner) socket.send(JSON.stringify(notice));
        else socket.close();
      } catch (error) {
        log.error({ err: error }, 'notice_not_sent');
      }
    }

    notices.on(diner.id, forwardNotice);
    socket.on('close', () => notices.off(diner.id, forwardNotice));
  }

  return {
    register(app) {
      const routeOptions = { websocket: true, config: { access: 'signedIn' }, schema: { response: {} } };
      app.get('/dev/notices', routeOptions, handleSocket);
    },

    notify: (userId, type, payload) => notices.emit(userId, { type, payload }),
  };
}
