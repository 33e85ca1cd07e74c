import { changePasswordRequest } from '@fairpenny/core/api/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changePassword } from '../../features/account/requests';
import { PasswordField, SubmitButton, useForm } from '../../shared/forms';
import { Screen } from '../../shared/navigation/Screen';
import { useLeaveGuard } from '../../shared/navigation/useLeaveGuard';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { Notice, notify, Text } from '../../shared/ui';
import { NewPasswordField } from '../auth/fields';
import { useNextField } from '../auth/useNextField';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const navigator = useNavigator();
  const [fromCurrent, toNew] = useNextField();
  const form = useForm({
    initialValues: { password: '', newPassword: '' },
    schema: changePasswordRequest,
    async onSubmit(request) {
      await changePassword(session, request);
      notify(t('account.password.changed'));
      if (navigator.isFocused()) navigator.goBack();
    },
  });
  useLeaveGuard(form);

  return (
    <Screen title={t('account.password.title')} footer={<SubmitButton form={form} />}>
      <Text variant="bodyLarge">{t('account.othersSignIn')}</Text>
      <PasswordField label={t('account.password.current')} {...fromCurrent} {...form.field('password')} />
      <NewPasswordField onSubmitEditing={form.submit} {...toNew} {...form.field('newPassword')} />
      <Notice text={t('account.password.forgotten')} />
    </Screen>
  );
}
