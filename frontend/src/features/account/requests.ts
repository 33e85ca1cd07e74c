// The changes to an account that only the server can make, and that therefore need a connection.
import type {
  ChangeEmailRequest,
  ChangePasswordRequest,
  ConfirmationCodeRequest,
} from '@fairpenny/core/api/account';
import { usePreferences, type Preferences } from '../../shared/device/preferences';
import { currentLanguage, switchLanguage } from '../../shared/i18n/language';
import type { Session } from '../../shared/session/session';

export const mailConfirmationCode = ({ api }: Session, data: ConfirmationCodeRequest = {}): Promise<void> =>
  api.call({ method: 'POST', url: '/account/email/code', data });

export async function confirmEmail({ api, sync }: Session, code: string): Promise<void> {
  await api.call({ method: 'POST', url: '/account/email/confirm', data: { code } });
  await sync.syncNow();
}

export const changeEmail = ({ api }: Session, data: ChangeEmailRequest): Promise<void> =>
  api.call({ method: 'POST', url: '/account/email', data });

export const changePassword = ({ api }: Session, data: ChangePasswordRequest): Promise<void> =>
  api.call({ method: 'POST', url: '/account/password', data });

/** Changes the app's language. Mail follows if the server can be reached. */
export async function chooseLanguage({ api }: Session, language: Preferences['language']): Promise<void> {
  usePreferences.setState({ language });
  await switchLanguage(language);
  api
    .call({ method: 'PATCH', url: '/account', data: { language: currentLanguage() } })
    .catch(() => undefined);
}
