import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { questionIn } from '../../features/imports/files';
import type { Reading, Source } from '../../features/imports/source';
import { QuestionSheet } from './QuestionSheet';

interface FileReading {
  start(reading: Reading): void;
  retry(): void;
  busy: boolean;
  failure: Error | null;
  /** Open while the file cannot be read without the user's answer. */
  questionSheet: ReactNode;
}

export function useFileReading(onRead: (source: Source) => void): FileReading {
  const { mutate, reset, isPending, error, variables } = useMutation({
    mutationFn: async (reading: Reading) => onRead({ ...(await reading.read(reading.options)), reading }),
  });
  const question = questionIn(error);
  const readAgain = (answer?: Partial<Reading['options']>): void =>
    variables && mutate({ ...variables, options: { ...variables.options, ...answer } });

  return {
    start: mutate,
    retry: readAgain,
    busy: isPending,
    failure: question ? null : error,
    questionSheet: question && <QuestionSheet question={question} onAnswer={readAgain} onClose={reset} />,
  };
}
