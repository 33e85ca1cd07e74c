import { resetCodeRequest } from '@fairpenny/core/api/auth';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mailResetCode } from '../../features/auth/signIn';
import { SubmitButton, useForm } from '../../shared/forms';
import { EmailField } from './fields';
import type { StepProps } from './formProps';
import { Step } from './Step';

export function ForgottenStep({
  serverUrl,
  email = '',
  onType,
  onSent,
  onBack,
}: StepProps & { onSent(): void; onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { email },
    schema: resetCodeRequest,
    onSubmit: (request) => mailResetCode(serverUrl, request.email).then(onSent),
  });
  useEffect(() => onType?.(form.values), [onType, form.values]);

  return (
    <Step title={t('auth.forgotten.title')} text={t('auth.forgotten.text')} onBack={onBack}>
      <EmailField onSubmitEditing={form.submit} {...form.field('email')} />
      <SubmitButton form={form} label={t('auth.sendCode')} />
    </Step>
  );
}
