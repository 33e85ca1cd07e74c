import { useReducer } from 'react';
import type { Typed } from './formProps';

export const useTyped = (initial: Typed): [Typed, (changes: Typed) => void] =>
  useReducer((typed: Typed, changes: Typed) => ({ ...typed, ...changes }), initial);
