import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

function parseMessage(source, { envelope }) {
  const [headers, ...paragraphs] = source.split('\r\n\r\n');
  const recipients = envelope.rcptTo.map(({ address }) => address);
  // Removes the soft line breaks of quoted-printable encoding.
  const body = paragraphs.join('\n\n').replaceAll('=\r\n', '');
  return { recipients, headers, body };
}

/** A real SMTP server on loopback. `start` after `stop` listens on the same port again. */
export function createSmtpServer() {
  const messages = [];
  let port = 0;
  let server;

  async function onData(stream, session, callback) {
    messages.push(parseMessage(await text(stream), session));
    callback();
  }

  return {
    getUrl: () => `smtp://127.0.0.1:${port}`,
    getMessagesTo: (email) => messages.filter(({ recipients }) => recipients.includes(email)),
    async start() {
      server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData,
      });
      const listener = server.listen(port, '127.0.0.1');
      await once(listener, 'listening');
      port = listener.address().port;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
