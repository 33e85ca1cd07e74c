import 'expo';
// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import Constants from 'expo-constants';

// Expo's decoder knows only UTF-8, and the library that reads imported files needs UTF-16 too.
Object.assign(globalThis, { TextDecoder });

/** The server that this build of the phone app was made for, if any: see `app.config.ts`. */
export const defaultServerUrl: string = Constants.expoConfig?.extra?.serverUrl ?? '';
