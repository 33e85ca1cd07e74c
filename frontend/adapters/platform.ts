// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import Constants from 'expo-constants';

/** The server that this build of the phone app was made for, if any: see `app.config.ts`. */
export const defaultServerUrl: string = Constants.expoConfig?.extra?.serverUrl ?? '';
