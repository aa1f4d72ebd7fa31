import { EventEmitter } from 'node:events';

/** The server's half of the local Notifier. It passes each notice to the diner's open apps, and keeps none. */
export function createNotifier() {
  const notices = new EventEmitter().setMaxListeners(0);

  return {
    register(app) {
      const route = { websocket: true, config: { access: 'signedIn' }, schema: { response: {} } };
      app.get('/dev/notices', route, (socket, { diner }) => {
        const forward = (notice) => socket.send(JSON.stringify(notice));
        notices.on(diner.id, forward);
        socket.on('close', () => notices.off(diner.id, forward));
      });
    },

    notify: (userId, type, payload) => notices.emit(userId, { type, payload }),
  };
}
