import { changeEmailRequest } from '@fairpenny/core/api/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../features/account/profile';
import { changeEmail } from '../../features/account/requests';
import { PasswordField, SubmitButton, useForm } from '../../shared/forms';
import { Screen } from '../../shared/navigation/Screen';
import { useLeaveGuard } from '../../shared/navigation/useLeaveGuard';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { notify, Text } from '../../shared/ui';
import { EmailField } from '../auth/fields';
import { useNextField } from '../auth/useNextField';

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const navigator = useNavigator();
  const [fromEmail, toPassword] = useNextField();
  const form = useForm({
    initialValues: { email: useProfile().email, password: '' },
    schema: changeEmailRequest,
    async onSubmit(request) {
      await changeEmail(session, request);
      notify(t('account.email.changed', { email: request.email }));
      if (navigator.isFocused()) navigator.goBack();
    },
  });
  useLeaveGuard(form);

  return (
    <Screen title={t('account.email.change')} footer={<SubmitButton form={form} />}>
      <Text variant="bodyLarge">{t('account.email.use')}</Text>
      <EmailField {...fromEmail} {...form.field('email')} />
      <PasswordField
        label={t('auth.password')}
        onSubmitEditing={form.submit}
        {...toPassword}
        {...form.field('password')}
      />
    </Screen>
  );
}
