import type { ReactElement, ReactNode } from 'react';
import { confirmDiscard, SubmitButton, type Form } from '../forms';
import { Sheet } from '../ui';
import { useLeaveGuard } from './useLeaveGuard';

interface FormSheetProps {
  title: string;
  form: Pick<Form<object>, 'submit' | 'submitting' | 'failure' | 'dirty' | 'isUnderWay'>;
  submitLabel?: string;
  onClose(): void;
  children: ReactNode;
}

/** A sheet with a form's button at its foot. It asks before it drops what was typed. */
export function FormSheet({ title, form, submitLabel, onClose, children }: FormSheetProps): ReactElement {
  useLeaveGuard(form);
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
