import { once } from 'node:events';
import WebSocket from 'ws';

/** Opens a table's socket as a diner. It rejects, naming the status, when the server refuses. */
export async function joinChat({ url }, diner, table, query) {
  const socket = new WebSocket(`${url}/ws/chat?${new URLSearchParams({ requestId: table.id, ...query })}`, {
    headers: { authorization: `Bearer ${diner.session.accessToken}` },
  });
  const events = [];
  socket.on('message', (bytes) => events.push(JSON.parse(bytes)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  /** The first event, past or to come, that has these fields. */
  async function heard(fields) {
    const find = () => events.find((event) => Object.entries(fields).every(([key, value]) => event[key] === value));
    while (!find()) await once(socket, 'message', { signal: AbortSignal.timeout(20_000) });
    return find();
  }
  const send = (text, fields) => socket.send(JSON.stringify({ type: 'message', text, ...fields }));

  return {
    socket,
    events,
    closed,
    heard,
    send,
    texts: () => events.filter(({ type }) => type === 'message').map(({ text }) => text),
    say(text, fields) {
      send(text, fields);
      return heard({ text });
    },
  };
}
