import escape from 'escape-html';
import Fastify from 'fastify';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1'];

const letter = ({ to, subject, date, textAsHtml }) => `
  <article>
    <h2>${escape(subject)}</h2>
    <small>To ${escape(to)} at ${date.toLocaleTimeString()}</small>
    ${textAsHtml}
  </article>`;

const page = (mails) => `<!doctype html>
  <html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="refresh" content="5">
  <title>Kinbite inbox</title>
  <style>
    body { max-width: 640px; margin: auto; padding: 16px; background: #eaf7f7; font: 16px/1.5 system-ui }
    h1, h2 { margin: 0; color: #185a9d }
    article { margin-top: 16px; padding: 16px; border-radius: 12px; background: #fff; overflow-wrap: anywhere }
  </style>
  <h1>Inbox</h1>
  ${mails.map(letter).join('') || '<p>No mail yet. Ask the app for a sign-in link, with any address.</p>'}`;

export async function serveInboxPage(inbox, port) {
  const server = Fastify({ forceCloseConnections: true });
  server.get('/', (request, reply) =>
    // A web page could otherwise read the mail by pointing its own name at this computer.
    LOOPBACK_NAMES.includes(request.hostname)
      ? reply.type('text/html; charset=utf-8').send(page(inbox.mails))
      : reply.callNotFound(),
  );
  await server.listen({ host: '127.0.0.1', port });
  return server;
}
