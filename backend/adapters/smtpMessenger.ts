import { createTransport } from 'nodemailer';
import type { Messenger } from '../src/mail/messenger';

export function createSmtpMessenger(smtpUrl: string, from: string): Messenger {
  const transport = createTransport(smtpUrl, { from });
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}
