import { fieldErrors } from '@fairpenny/core/sync';
import { useFormik } from 'formik';
import { useRef } from 'react';
import type { z } from 'zod';
import { errorText, validationText } from '../i18n/errorText';

/** A save that ends within this time is not worth drawing the form again for. */
const INSTANT_MS = 150;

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
  /** True once a submit has taken long enough to be noticed. */
  submitting: boolean;
  isUnderWay(): boolean;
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
  // Errors are worked out while rendering, so they never lag behind what was typed.
  const formik = useFormik<Values>({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: async () => undefined,
  });
  const { values } = formik;
  const parsed = schema.safeParse(values);
  const errors = parsed.error ? fieldErrors(parsed.error) : {};

  async function send(valid: Parsed): Promise<void> {
    running.current = true;
    if (formik.status) formik.setStatus(undefined);
    const timer = setTimeout(formik.setSubmitting, INSTANT_MS, true);
    try {
      await onSubmit(valid, values);
    } catch (error) {
      formik.setStatus(errorText(error));
    }
    clearTimeout(timer);
    formik.setSubmitting((running.current = false));
  }

  function errorOf(name: keyof Values & string): string | undefined {
    const message = errors[name];
    return message && (formik.touched[name] || formik.submitCount > 0) ? validationText(message) : undefined;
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
      // Formik's own submit only counts the attempt, which brings every error into view.
      void (parsed.success ? send(parsed.data) : formik.submitForm());
    },
    submitting: formik.isSubmitting,
    isUnderWay: () => running.current,
    failure: formik.status,
    dirty: formik.dirty,
  };
}
