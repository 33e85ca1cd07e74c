import { today, type Day } from '@fairpenny/core/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_MS = 60_000;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_MS);
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** The device's calendar day, kept current while the app stays open past midnight. */
export const useToday = (): Day => useSyncExternalStore(subscribe, today);
