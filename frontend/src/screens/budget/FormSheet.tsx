import type { ReactElement, ReactNode } from 'react';
import { confirmDiscard, SubmitButton, type Form } from '../../shared/forms';
import { Sheet } from '../../shared/ui';

interface FormSheetProps {
  title: string;
  form: Pick<Form<object>, 'submit' | 'submitting' | 'failure' | 'dirty'>;
  submitLabel?: string;
  onClose(): void;
  children: ReactNode;
}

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
