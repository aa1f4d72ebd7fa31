import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server that keeps what it gets, newest first. Its mail signs people in, so it is on loopback only. */
export async function startInbox({ port = 0 } = {}) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({ to, subject, text, textAsHtml, html, date }) => {
        mails.unshift({ to: to.text, subject, text, textAsHtml, html, date });
        done();
      }, done);
    },
  });
  // A sender that hangs up is no reason to stop.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return {
    mails,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
