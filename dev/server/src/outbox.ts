import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Outbox = Awaited<ReturnType<typeof startOutbox>>;

/** A real SMTP server on loopback that keeps what it is sent. */
export const startOutbox = async ({ onMail }: { onMail?: (mail: Mail) => void } = {}) => {
  const newestFirst: Mail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, done) => {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          for (const { address: to } of envelope.rcptTo) {
            newestFirst.unshift({ to, subject, text });
            onMail?.({ to, subject, text });
          }
          done();
        }, done);
    },
  });
  // A sender that hangs up is reported here, and would otherwise end the process.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailTo: (address?: string) =>
      newestFirst.filter(({ to }) => !address || to === address.trim().toLowerCase()),
    stop: () => new Promise<void>((resolve) => smtp.close(() => resolve())),
  };
};
