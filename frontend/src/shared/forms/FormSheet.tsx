import type { ReactElement, ReactNode } from 'react';
import { Sheet } from '../ui';
import { SubmitButton } from './SubmitButton';
import type { Form } from './useForm';
import { confirmDiscard } from './confirmDiscard';

interface FormSheetProps {
  title: string;
  form: Pick<Form<object>, 'submit' | 'submitting' | 'failure' | 'dirty'>;
  submitLabel?: string;
  onClose(): void;
  children: ReactNode;
}

/** A sheet with a form's button at its foot. It asks before it drops what was typed. */
export function FormSheet({ title, form, submitLabel, onClose, children }: FormSheetProps): ReactElement {
  async function close(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      {children}
    </Sheet>
  );
}
