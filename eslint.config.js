import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];

const folder = (name, message) => ({ regex: `^\\.\\.?/(.*/)?${name}(/|$)`, message });
const NO_STAND_INS = folder('(dev|test|bench)', 'Nothing that ships may import dev or test code.');
const NO_ADAPTERS = folder('adapters', 'Entry points hand adapters in.');
const NO_SCREENS = folder('(screens|application)', 'Imports run from screens to features to shared.');
const NO_FEATURES = folder('features', 'Imports run from screens to features to shared.');
const NO_SQL = { regex: '^kysely$', message: 'Screens hold no SQL.' };
const NO_ROUTES = folder('routes', 'Imports run from routes to services to queries.');
const NO_PLATFORM = {
  regex: '^(react|expo|node:|fastify|kysely|@fairpenny/)',
  message: 'The core knows no platform.',
};

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [NO_STAND_INS, ...patterns] }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/dist-phones', '**/.expo', '.data', 'test-results']),
  {
    files: ['{frontend,dev/app}/**'],
    extends: [expo],
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker already covers these, far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      'no-control-regex': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{core,backend,frontend,dev}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  forbid(['{backend,frontend}/**']),
  forbid(['core/**'], NO_PLATFORM),
  forbid(['{backend,frontend}/src/**'], NO_ADAPTERS),
  forbid(['backend/src/*/!(index).ts'], NO_ADAPTERS, NO_ROUTES),
  forbid(['frontend/src/screens/**'], NO_ADAPTERS, NO_SQL),
  forbid(['frontend/src/features/**'], NO_ADAPTERS, NO_SCREENS),
  forbid(['frontend/src/shared/**'], NO_ADAPTERS, NO_SCREENS, NO_FEATURES),
  {
    files: ['frontend/src/**/*.tsx'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Text comes from the translation files.' },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
);
