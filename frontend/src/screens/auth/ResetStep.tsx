import { CODE_MINUTES, resetRequest } from '@fairpenny/core/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mailResetCode } from '../../features/auth/signIn';
import { callAuth } from '../../shared/api/api';
import { SubmitButton, useForm } from '../../shared/forms';
import { useAdapters } from '../../shared/session/dependencies';
import { CodeField, NewPasswordField } from './fields';
import type { StepProps } from './formProps';
import { ResendButton } from './ResendButton';
import { Step } from './Step';
import { useNextField } from './useNextField';

export function ResetStep({
  serverUrl,
  email = '',
  onAnswer,
  onBack,
}: StepProps & { onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const { tokens } = useAdapters();
  const [fromCode, toPassword] = useNextField();
  const form = useForm({
    initialValues: { email, code: '', newPassword: '' },
    schema: resetRequest,
    onSubmit: async (request) => onAnswer(await callAuth(serverUrl, tokens, '/auth/reset', request)),
  });

  return (
    <Step
      title={t('auth.reset.title')}
      text={t('auth.reset.text', { email, minutes: CODE_MINUTES.reset })}
      onBack={onBack}
    >
      <CodeField autoFocus {...fromCode} {...form.field('code')} />
      <NewPasswordField onSubmitEditing={form.submit} {...toPassword} {...form.field('newPassword')} />
      <SubmitButton form={form} label={t('auth.reset.submit')} />
      <ResendButton send={() => mailResetCode(serverUrl, email)} />
    </Step>
  );
}
