import { fieldErrors } from '@fairpenny/core/sync';
import { useFormik, type FormikErrors } from 'formik';
import { useRef } from 'react';
import type { z } from 'zod';
import { errorText, validationText } from '../i18n/errorText';

type TextKeys<Values> = { [K in keyof Values]: Values[K] extends string ? K : never }[keyof Values] & string;

export interface FieldProps {
  value: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  error?: string;
}

export interface Form<Values> {
  values: Values;
  set(changes: Partial<Values>): void;
  /** The props of a text field. */
  field(name: TextKeys<Values>): FieldProps;
  /** A field's error, once the user has filled it in and left it, or has tried to submit. */
  errorOf(name: keyof Values & string): string | undefined;
  submit(): void;
  submitting: boolean;
  /** Why the last submit failed. What was typed is still there. */
  failure: string | undefined;
  dirty: boolean;
}

interface FormOptions<Values, Parsed> {
  initialValues: Values;
  /** Its messages are keys of the `validation` texts. */
  schema: z.ZodType<Parsed>;
  onSubmit(parsed: Parsed, values: Values): Promise<unknown>;
}

export function useForm<Values extends object, Parsed>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Parsed>): Form<Values> {
  const running = useRef(false);
  function validate(values: Values): FormikErrors<Values> {
    const { error } = schema.safeParse(values);
    return (error ? fieldErrors(error) : {}) as FormikErrors<Values>;
  }
  const formik = useFormik<Values>({
    initialValues,
    validate,
    // The errors on show are worked out while rendering, so they never lag behind what was typed.
    validateOnChange: false,
    validateOnBlur: false,
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      await onSubmit(schema.parse(values), values).catch((error: unknown) => setStatus(errorText(error)));
    },
  });
  const { values } = formik;
  const errors = validate(values);

  function errorOf(name: keyof Values & string): string | undefined {
    const message = errors[name];
    return typeof message === 'string' && (formik.touched[name] || formik.submitCount > 0)
      ? validationText(message)
      : undefined;
  }

  return {
    values,
    errorOf,
    set: (changes) =>
      Object.entries(changes).forEach(([name, value]) => void formik.setFieldValue(name, value)),
    field: (name) => ({
      value: values[name] as string,
      onChangeText: (text) => void formik.setFieldValue(name, text),
      onBlur: () => void (values[name] && formik.setFieldTouched(name)),
      error: errorOf(name),
    }),
    submit() {
      if (running.current) return;
      running.current = true;
      void formik.submitForm().finally(() => (running.current = false));
    },
    submitting: formik.isSubmitting,
    failure: formik.status,
    dirty: formik.dirty,
  };
}
