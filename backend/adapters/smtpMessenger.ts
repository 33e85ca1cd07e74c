import { createTransport } from 'nodemailer';
import type { Messenger } from '../src/mail/messenger';

/** Nodemailer would wait minutes for a silent mail server, long after the app has given up on its request. */
const TIMEOUTS = {
  dnsTimeout: 10_000,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 20_000,
};

export function createSmtpMessenger(smtpUrl: string, from: string): Messenger {
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS }, { from });
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}
