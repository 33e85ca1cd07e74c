import { passwordRequest } from '@fairpenny/core/api/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField, SubmitButton, useForm } from '../../shared/forms';
import { Sheet, Text, type Question } from '../../shared/ui';

interface PasswordSheetProps extends Question {
  onConfirm(password: string): Promise<void>;
  onClose(): void;
}

/** A question that only the password answers. */
export function PasswordSheet({
  title,
  text,
  confirmLabel,
  danger,
  onConfirm,
  onClose,
}: PasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { password: '' },
    schema: passwordRequest,
    onSubmit: ({ password }) => onConfirm(password),
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form} label={confirmLabel} danger={danger} />}
    >
      <Text variant="bodyLarge">{text}</Text>
      <PasswordField
        autoFocus
        label={t('auth.password')}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </Sheet>
  );
}
