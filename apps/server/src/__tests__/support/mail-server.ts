import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server without TLS. `answer` may hold back or refuse the confirmation of each mail. */
export async function startMailServer({ answer = (done) => done(), ...options } = {}) {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      // Undoes quoted-printable's soft line breaks and its escaped equals sign.
      const body = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      mails.push({ to: envelope.rcptTo[0].address, body });
      answer(done);
    },
    ...options,
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const url = `smtp://127.0.0.1:${server.server.address().port}`;
  return { mails, url, close: () => new Promise((resolve) => server.close(resolve)) };
}
