import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../ui';
import type { Form } from './useForm';

interface SubmitButtonProps {
  form: Pick<Form<object>, 'submit' | 'submitting' | 'failure'>;
  label?: string;
  disabled?: boolean;
  danger?: boolean;
}

/** The form's main button, with the reason above it when the last try failed. */
export function SubmitButton({ form, label, ...button }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {form.failure ? <Notice kind="error" text={form.failure} /> : null}
      <Button label={label ?? t('common.save')} busy={form.submitting} onPress={form.submit} {...button} />
    </>
  );
}
