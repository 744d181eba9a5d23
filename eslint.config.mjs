import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}'];
const hermesMessage = 'Hermes does not have this API.';
const missingIntlConstructors = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

/** Imports point one way: view → shared, services, design-system → domain. */
function restrictImports(files, forbiddenDirectories) {
  const regex = `^(\\.\\.?/)+(${['dev', 'test', ...forbiddenDirectories].join('|')})(/|$)`;
  return {
    files,
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex, message: 'This import crosses a layer boundary; see docs/architecture.md.' }],
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon from lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
    },
  };
}

export default defineConfig(
  { ignores: ['server', 'android', 'ios', 'dist', 'test-results', 'playwright-report', 'src/shared/api/generated.ts'] },
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { module: 'writable', require: 'readonly', process: 'readonly', __dirname: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { project: ['./tsconfig.json', './tsconfig.tools.json'], tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**', 'domain/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'Buffer'].map(name => ({ name, message: hermesMessage })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          ...missingIntlConstructors.map(property => ({ object: 'Intl', property })),
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'crypto', property: 'randomUUID' },
          { object: 'crypto', property: 'subtle' },
          { property: 'toSorted' },
        ].map(restriction => ({ ...restriction, message: hermesMessage })),
        { property: 'localeCompare', message: 'Slow on Android; use compareStrings or sortByName.' },
      ],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/shared/**', 'src/services/**'], ['view', 'navigation']),
  restrictImports(['src/design-system/**'], ['view', 'navigation', 'hooks', 'shared', 'services']),
  {
    files: ['domain/src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^[^.]', message: 'domain/ has no dependencies.' }] }],
    },
  },
);
