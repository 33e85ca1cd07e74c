import { signInRequest } from '@fairpenny/core/api/auth';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callAuth } from '../../shared/api/api';
import { PasswordField, SubmitButton, useForm } from '../../shared/forms';
import { useAdapters } from '../../shared/session/dependencies';
import { Button, Column } from '../../shared/ui';
import { EmailField } from './fields';
import type { StepProps } from './formProps';
import { useNextField } from './useNextField';

export function PasswordStep({
  serverUrl,
  email = '',
  password = '',
  onType,
  onAnswer,
  onForgotten,
}: StepProps & { onForgotten(): void }): ReactElement {
  const { t } = useTranslation();
  const { tokens } = useAdapters();
  const [fromEmail, toPassword] = useNextField();
  const form = useForm({
    initialValues: { email, password },
    schema: signInRequest,
    onSubmit: async (request) => onAnswer(await callAuth(serverUrl, tokens, '/auth/login', request)),
  });
  useEffect(() => onType?.(form.values), [onType, form.values]);

  return (
    <Column gap="md">
      <EmailField {...fromEmail} {...form.field('email')} />
      <PasswordField
        label={t('auth.password')}
        onSubmitEditing={form.submit}
        {...toPassword}
        {...form.field('password')}
      />
      <SubmitButton form={form} label={t('auth.signIn')} />
      <Button kind="text" label={t('auth.forgotten.title')} onPress={onForgotten} />
    </Column>
  );
}
