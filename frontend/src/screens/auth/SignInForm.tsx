import { signInRequest, type SessionResponse } from '@fairpenny/core/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callAuth } from '../../shared/api/api';
import { PasswordField, SubmitButton, TextField, useForm } from '../../shared/forms';
import { useAdapters } from '../../shared/session/dependencies';
import { Column } from '../../shared/ui';

export interface AuthFormProps {
  serverUrl: string;
  onSession(session: SessionResponse): Promise<void>;
}

export function SignInForm({
  serverUrl,
  onSession,
  email = '',
}: AuthFormProps & { email?: string }): ReactElement {
  const { t } = useTranslation();
  const { tokens } = useAdapters();
  const form = useForm({
    initialValues: { email, password: '' },
    schema: signInRequest,
    onSubmit: async (request) => onSession(await callAuth(serverUrl, tokens, '/auth/login', request)),
  });
  return (
    <Column gap="md">
      <TextField
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        {...form.field('email')}
      />
      <PasswordField label={t('auth.password')} onSubmitEditing={form.submit} {...form.field('password')} />
      <SubmitButton form={form} label={t('auth.signIn')} />
    </Column>
  );
}
