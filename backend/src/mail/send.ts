import { AppError, hasCode } from '@fairpenny/core/errors';
import type { Services } from '../services';
import { compose, type Letter } from './compose';

/** Rejects with `mail_failed`. The mail server's own reason goes to the log, for the operator. */
export async function sendLetter({ messenger, log }: Services, letter: Letter): Promise<void> {
  await messenger.send(compose(letter)).catch((error: unknown) => {
    log.warn({ err: error }, 'Could not send mail');
    throw new AppError('mail_failed');
  });
}

/** Lets mail go out after the answer, which then neither waits for it nor fails with it. */
export function sendUnawaited({ log }: Services, sending: Promise<void>): void {
  sending.catch((error: unknown) => {
    if (!hasCode(error, 'mail_failed')) log.warn({ err: error }, 'Could not prepare mail');
  });
}
