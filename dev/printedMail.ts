import type { Messenger } from '../backend/src/mail/messenger';

/** Prints each message instead of sending it. */
export const printedMail: Messenger = {
  async send({ to, subject, text }) {
    console.log(`\n── Mail to ${to}: ${subject}\n${text}\n`);
  },
};
