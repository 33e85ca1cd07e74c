import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. `mail` holds what it has received. */
export async function startInbox() {
  const mail = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((message) => PostalMime.parse(message))
        .then(({ subject, text, html }) => mail.push({ to: envelope.rcptTo[0].address, subject, text, html }))
        .then(() => done(), done);
    },
  });
  // A server that is killed while it sends resets the connection.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    mail,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    close: () => new Promise((done) => smtp.close(done)),
  };
}
