import { storedState } from '../device/storedState';

export interface Account {
  serverUrl: string;
  userId: string;
}

interface AccountState {
  /** Whose data the device holds. It opens the app with or without a network. */
  account: Account | null;
  /** The server that the user last chose. */
  serverUrl: string | null;
  /** A server that could not be told about a sign-out yet. */
  untoldServerUrl: string | null;
}

export const useAccount = storedState<AccountState>('account', {
  account: null,
  serverUrl: null,
  untoldServerUrl: null,
});

export const databaseNameOf = (userId: string): string => `${userId}.db`;
