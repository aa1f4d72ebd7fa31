import { createStore } from 'zustand/vanilla';
import { keepSocketOpen } from './socket.js';

const ECHO_TIMEOUT_MS = 10_000;

const roomsInView = new Set();

/** For a Notifier, which need not announce a message that the diner is looking at. */
export const isRoomInView = (requestId) => roomsInView.has(requestId);

/**
 * The live side of one table's chat. `messages` came over the socket, in order. `outgoing` are the diner's own until
 * the server sends them back, and one that it refused has an `error`. `onChanged` is called when the server says that
 * the room is no longer what it was: closed, read-only or not theirs.
 */
export function createChatRoom(services, { requestId, onChanged }) {
  const store = createStore(() => ({ connected: false, dropped: false, messages: [], outgoing: [] }));
  const { getState, setState } = store;
  const unanswered = () => getState().outgoing.filter(({ error }) => !error);
  const outgoingBut = (clientId) => getState().outgoing.filter((message) => message.clientId !== clientId);
  let socket;
  let echoTimer;

  // A socket whose network is gone can look open for minutes, and a missing echo is the first sign of it.
  function expectEchoes() {
    clearTimeout(echoTimer);
    if (unanswered().length) echoTimer = setTimeout(socket.reconnect, ECHO_TIMEOUT_MS);
  }

  function transmit({ clientId, text }) {
    socket.send({ type: 'message', clientId, text });
    expectEchoes();
  }

  const handlers = {
    message: (message) =>
      setState({ messages: [...getState().messages, message], outgoing: outgoingBut(message.clientId) }),
    error({ clientId, code, message: error }) {
      setState({
        outgoing: getState().outgoing.map((sent) => (sent.clientId === clientId ? { ...sent, error } : sent)),
      });
      if (code === 'read_only') onChanged();
    },
    closed: () => onChanged(),
  };

  /** Follows the room from the message numbered `after`, until the function that this returns is called. */
  function enter(after) {
    roomsInView.add(requestId);
    socket = keepSocketOpen(services, {
      admissionPath: `/mate-requests/${requestId}/messages?limit=1`,
      path: () => `/ws/chat?requestId=${requestId}&after=${getState().messages.at(-1)?.seq ?? after}`,
      onOpen() {
        setState({ connected: true, dropped: false });
        unanswered().forEach(transmit);
      },
      onEvent({ type, ...event }) {
        handlers[type]?.(event);
        expectEchoes();
      },
      onDown() {
        clearTimeout(echoTimer);
        setState({ connected: false, dropped: true });
      },
      onRefused: onChanged,
    });
    return () => {
      roomsInView.delete(requestId);
      socket.close();
      setState({ dropped: false });
    };
  }

  /** Sending a `clientId` again retries that message. */
  function send({ clientId, text }) {
    setState({ outgoing: [...outgoingBut(clientId), { clientId, text }] });
    if (getState().connected) transmit({ clientId, text });
  }

  return { store, enter, send };
}
