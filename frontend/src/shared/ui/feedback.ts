import { t } from 'i18next';
import { useRef, useState } from 'react';
import { create } from 'zustand';
import { errorText } from '../i18n/errorText';
import { ignoreSecondTap } from './TapShield';

interface Snack {
  text: string;
  action?: { label: string; run(): unknown };
}

export interface Question {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Feedback {
  snack: (Snack & { number: number }) | null;
  question: (Question & { answer(yes: boolean): void }) | null;
}

export const useFeedback = create<Feedback>(() => ({ snack: null, question: null }));

let snacksShown = 0;

/** Shows a snackbar. */
export function notify(text: string, action?: Snack['action']): void {
  useFeedback.setState({ snack: { text, action, number: ++snacksShown } });
}

export const notifyWithUndo = (text: string, undo: () => Promise<unknown>): void =>
  notify(text, { label: t('common.undo'), run: undo });

export const notifyError = (error: unknown): void => notify(errorText(error));

/** Asks before something that cannot be undone. Where it can be, offer Undo instead. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useFeedback.setState({ question: null });
      ignoreSecondTap();
      resolve(yes);
    };
    useFeedback.setState({ question: { ...question, answer } });
    ignoreSecondTap();
  });
}

/** Wraps what a tap does: a second tap is ignored while it runs, and a failure is shown. */
export function useAction<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
): { run(...args: Args): void; busy: boolean } {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  function run(...args: Args): void {
    if (running.current) return;
    setBusy((running.current = true));
    task(...args)
      .catch(notifyError)
      .finally(() => setBusy((running.current = false)));
  }
  return { run, busy };
}

/** A question belongs to the screen that asked it, and must not outlive a step back. */
export const dropQuestion = (): void => useFeedback.getState().question?.answer(false);
