// Jest has no phone. These are the libraries' own published stand-ins, and small ones of ours where a library has none.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `fairpenny:/${path}`,
  getLinkingURL: () => null,
  clearInitialURL: () => undefined,
  useLinkingURL: () => null,
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'granted' }),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-IE', languageCode: 'en', regionCode: 'IE', currencyCode: 'EUR' }],
  getCalendars: () => [{ firstWeekday: 2 }],
}));

// What Hermes lacks must be missing here too, or a screen could pass on Node and crash on a phone.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Locale', 'Segmenter'])
  delete Intl[name];
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
