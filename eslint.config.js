import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec}.*', '**/test/**', '**/e2e/**'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|test)/',
  message: 'Shipped code must not import from dev/ or test/.',
};
const ICON_SET_IMPORTS = {
  regex: '^@fortawesome/free-[a-z]+-svg-icons$|^date-fns$',
  message: 'Import each member from its own path: Metro does not tree-shake.',
};
const PLATFORM_IMPORTS = {
  regex:
    '^(react|@react-|node:|zustand)|/(components|contexts|hooks|navigation|screens|services)(/|$)',
  message: 'domain/ must not import React or a platform API.',
};
const APP_IMPORTS = {
  regex: '^@boothwalk/(shared(?!/domain)|web|desk|mobile)|/apps/',
  message: 'The server may import only domain/ from the apps.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/build',
    '**/ios/Pods',
    'data',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['{apps,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: [...TEST_FILES, '**/*.cjs', 'apps/mobile/*.js'],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  restrictImports(['{apps,servers,config}/**']),
  restrictImports(['apps/{shared,mobile}/**'], ICON_SET_IMPORTS),
  restrictImports(
    ['apps/shared/domain/**'],
    ICON_SET_IMPORTS,
    PLATFORM_IMPORTS,
  ),
  restrictImports(['servers/**'], APP_IMPORTS),
  {
    files: ['apps/shared/**', 'apps/mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Locale', message: 'Absent in Hermes.' },
        {
          object: 'AbortSignal',
          property: 'timeout',
          message: 'Absent in React Native.',
        },
      ],
    },
  },
);
