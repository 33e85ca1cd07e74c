import type { MailInviteRequest } from '@fairpenny/core/api/invites';
import { AppError } from '@fairpenny/core/errors';
import { spendAttempt, type Allowance } from '../accounts/attempts';
import type { Services } from '../services';
import { issueInvite } from './issue';
import { inviteLetter } from './letter';

const PER_SENDER: Allowance = { name: 'invite-mail-sender', tries: 30, minutes: 60 };
const PER_ADDRESS: Allowance = { name: 'invite-mail-address', tries: 200, minutes: 60 };
const PER_RECIPIENT: Allowance = { name: 'invite-mail-recipient', tries: 5, minutes: 60 };

/** Never looks the recipient up, so the answer cannot tell whether they have an account. */
export async function mailInvite(
  services: Services,
  userId: string,
  request: MailInviteRequest,
  address: string,
): Promise<void> {
  const invite = await issueInvite(services, userId, request);
  const refunds: (() => Promise<void>)[] = [];
  try {
    refunds.push(await spendAttempt(services, PER_SENDER, userId));
    refunds.push(await spendAttempt(services, PER_ADDRESS, address));
    refunds.push(await spendAttempt(services, PER_RECIPIENT, request.email));
    await services.messenger.send(inviteLetter(request.email, request.language, invite));
  } catch (error) {
    await services.db.deleteFrom('invites').where('tokenHash', '=', invite.tokenHash).execute();
    for (const refund of refunds) await refund();
    if (error instanceof AppError) throw error;
    // A mail server's message may quote the recipient, so only its code is logged.
    services.log.warn({ code: (error as { code?: string }).code }, 'Could not send an invite');
    throw new AppError('mail_failed');
  }
}
