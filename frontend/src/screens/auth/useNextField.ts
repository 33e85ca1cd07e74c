import { useRef } from 'react';
import type { TextInput } from 'react-native';
import type { TextFieldProps } from '../../shared/forms';

type Props = Omit<TextFieldProps, 'label'>;

/** The props of two fields, which make the keyboard's return key lead from the first to the second. */
export function useNextField(): [from: Props, to: Props] {
  const next = useRef<TextInput>(null);
  return [
    { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => next.current?.focus() },
    { ref: next },
  ];
}
