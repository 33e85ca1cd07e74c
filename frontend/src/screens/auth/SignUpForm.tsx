import { signUpRequest } from '@fairpenny/core/api/auth';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callAuth } from '../../shared/api/api';
import { deviceRegion } from '../../shared/device/region';
import { SubmitButton, TextField, useForm } from '../../shared/forms';
import { currentLanguage } from '../../shared/i18n/language';
import { useAdapters } from '../../shared/session/dependencies';
import { Column } from '../../shared/ui';
import { EmailField, NewPasswordField } from './fields';
import type { AuthFormProps } from './formProps';
import { useNextField } from './useNextField';

export function SignUpForm({
  serverUrl,
  onSession,
  onType,
  displayName = '',
  email = '',
  password = '',
}: AuthFormProps): ReactElement {
  const { t } = useTranslation();
  const { tokens } = useAdapters();
  const [fromName, toEmail] = useNextField();
  const [fromEmail, toPassword] = useNextField();
  const form = useForm({
    initialValues: { displayName, email, password },
    schema: signUpRequest,
    async onSubmit(typed) {
      const request = { ...typed, ...deviceRegion(), language: currentLanguage() };
      await onSession(await callAuth(serverUrl, tokens, '/auth/signup', request));
    },
  });
  useEffect(() => onType?.(form.values), [onType, form.values]);

  return (
    <Column gap="md">
      <TextField
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        {...fromName}
        {...form.field('displayName')}
      />
      <EmailField {...toEmail} {...fromEmail} {...form.field('email')} />
      <NewPasswordField
        label={t('auth.password')}
        onSubmitEditing={form.submit}
        {...toPassword}
        {...form.field('password')}
      />
      <SubmitButton form={form} label={t('auth.signUp')} />
    </Column>
  );
}
