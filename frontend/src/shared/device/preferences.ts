import type { Language } from '@fairpenny/core/languages';
import { storedState } from './storedState';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  recentCurrencies: string[];
}

export const usePreferences = storedState<Preferences>('preferences', {
  theme: 'system',
  language: 'system',
  recentCurrencies: [],
});
