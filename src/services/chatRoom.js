import { createStore } from 'zustand/vanilla';
import { keepSocketOpen } from './socket.js';

const ECHO_TIMEOUT_MS = 10_000;

const roomsInView = new Set();

/** For a Notifier, which need not announce a message that the diner is looking at. */
export const isRoomInView = (requestId) => roomsInView.has(requestId);

/**
 * The socket state of one table's chat. `messages` arrived in order, and `hiddenIds` lists the messages to omit.
 * `outgoing` holds the diner's messages until their echo, with an `error` if the server rejected one.
 * `onChanged` is called when the chat is closed, turns read-only or denies access.
 */
export function createChatRoom(services, { requestId, onChanged }) {
  const store = createStore(() => ({ connected: false, dropped: false, messages: [], hiddenIds: [], outgoing: [] }));
  const { getState, setState } = store;
  const unanswered = () => getState().outgoing.filter(({ error }) => !error);
  const outgoingBut = (clientId) => getState().outgoing.filter((message) => message.clientId !== clientId);
  let socket;
  let echoTimer;
  let initialSeq;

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
    hidden: ({ ids }) => setState({ hiddenIds: ids }),
    closed: () => onChanged(),
  };

  /** Follows the room from the message numbered `after`, until the function that this returns is called. */
  function enter(after) {
    // A later `after` comes from the history, and could skip the echo of an outgoing message.
    initialSeq ??= after;
    roomsInView.add(requestId);
    socket = keepSocketOpen(services, {
      admissionPath: `/mate-requests/${requestId}/messages?limit=1`,
      path: () => `/ws/chat?requestId=${requestId}&after=${getState().messages.at(-1)?.seq ?? initialSeq}`,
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
