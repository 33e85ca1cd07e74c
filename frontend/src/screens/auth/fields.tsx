import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField, TextField, type TextFieldProps } from '../../shared/forms';

type FieldProps = Partial<TextFieldProps>;

export function EmailField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('auth.newPassword')}
      autoComplete="new-password"
      hint={t('validation.passwordShort')}
      {...props}
    />
  );
}

export function CodeField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return <TextField label={t('auth.code')} inputMode="numeric" autoComplete="one-time-code" {...props} />;
}

export function RecoveryCodeField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.recoveryCode')}
      autoComplete="off"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
