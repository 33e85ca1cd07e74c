/** Packages that ship as ES modules or with Flow types, and so need Babel. */
const TRANSFORMED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@exodus',
  'color',
  'uuid',
  'country-to-currency',
  'react-error-boundary',
  'gifted-charts',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/../test/phones'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/../test/phones/nativeModules.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`, '/@react-native/babel-preset/'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 300_000,
  // An app is never shut down, so its caches still hold timers when the tests end.
  forceExit: true,
};
