import { signUpRequest } from '@fairpenny/core/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callAuth } from '../../shared/api/api';
import { deviceRegion } from '../../shared/device/region';
import { PasswordField, SubmitButton, TextField, useForm } from '../../shared/forms';
import { currentLanguage } from '../../shared/i18n/language';
import { useAdapters } from '../../shared/session/dependencies';
import { Column } from '../../shared/ui';
import type { AuthFormProps } from './SignInForm';

export function SignUpForm({ serverUrl, onSession }: AuthFormProps): ReactElement {
  const { t } = useTranslation();
  const { tokens } = useAdapters();
  const form = useForm({
    initialValues: { displayName: '', email: '', password: '' },
    schema: signUpRequest,
    onSubmit: async (request) =>
      onSession(
        await callAuth(serverUrl, tokens, '/auth/signup', {
          ...request,
          ...deviceRegion(),
          language: currentLanguage(),
        }),
      ),
  });
  return (
    <Column gap="md">
      <TextField label={t('auth.name')} autoComplete="name" {...form.field('displayName')} />
      <TextField
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        {...form.field('email')}
      />
      <PasswordField
        label={t('auth.password')}
        autoComplete="new-password"
        hint={t('validation.passwordShort')}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <SubmitButton form={form} label={t('auth.signUp')} />
    </Column>
  );
}
