import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedEmail {
  recipient: string;
  subject: string;
  text: string;
}

/** Accepts mail on a free loopback port and passes it to `onEmail` instead of delivering it. */
export async function startMailSink(onEmail: (email: ReceivedEmail) => void) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      session.envelope.rcptTo.forEach(({ address }) =>
        onEmail({ recipient: address, subject, text }),
      );
      callback();
    },
  });
  // A client that drops its connection must not stop the other services.
  server.on('error', (error) => console.warn(`SMTP sink: ${error.message}`));

  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.server.address() as { port: number };
  return { port, stop: () => new Promise<void>((resolve) => server.close(resolve)) };
}
