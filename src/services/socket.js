const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;
const CONNECT_TIMEOUT_MS = 10_000;

// The random part keeps every phone from coming back in the same instant after an outage.
const backoff = (failures) => (Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures) * (1 + Math.random())) / 2;

/**
 * A signed-in WebSocket of JSON events that reconnects until it is closed or refused. A failed handshake does not say
 * why, so each try first reads `admissionPath`: that renews an expired token, and tells a refusal from an outage.
 */
export function keepSocketOpen({ api, session }, { admissionPath, path, onOpen, onEvent, onDown, onRefused }) {
  let socket = null;
  let timer;
  let failures = 0;
  let closed = false;

  function drop() {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
    onDown?.();
  }

  function reconnect() {
    drop();
    if (!closed) timer = setTimeout(connect, backoff(failures++));
  }

  function open() {
    if (closed) return;
    socket = new WebSocket(api.defaults.baseURL.replace(/^http/, 'ws') + path(), [
      'bearer',
      session.getState().accessToken,
    ]);
    timer = setTimeout(reconnect, CONNECT_TIMEOUT_MS);
    socket.onopen = () => {
      clearTimeout(timer);
      failures = 0;
      onOpen?.();
    };
    socket.onmessage = ({ data }) => onEvent(JSON.parse(data));
    socket.onclose = reconnect;
  }

  function connect() {
    api.get(admissionPath).then(open, (error) => (error.isRefusal ? onRefused?.() : reconnect()));
  }

  connect();
  return {
    send: (event) => socket.send(JSON.stringify(event)),
    reconnect,
    close() {
      closed = true;
      drop();
    },
  };
}
