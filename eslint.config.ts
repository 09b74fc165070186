import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import tseslint from 'typescript-eslint';

const TESTS = ['test/**', 'mobile/test/**', '**/*.test.{ts,tsx}'];
const CONFIGS = ['**/*.config.ts'];

/** Forbids imports from these workspaces, by name or by path, and any further patterns. */
function neverImports(workspaces, ...patterns) {
  const names = workspaces.join('|');
  const regex = `^(@minha-luz/|(\\.\\./)+)(${names})(/|$)`;
  return {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex, message: 'Imports run one way: see docs/architecture.md.' },
          ...patterns,
        ],
      },
    ],
  };
}

const NO_MODE_BRANCH = {
  selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
  message: 'Product code has one mode. The dev entry hands stand-ins in.',
};

const WHOLE_PACKAGES = {
  regex: '^(lucide-react-native|@brazilian-utils/brazilian-utils)$',
  message: 'Metro does not shake trees: import the one icon or function.',
};

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'mobile/src/locales/compiled',
    'test-results',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    rules: {
      eqeqeq: 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, ...CONFIGS],
    // The rules that need types, and the ban on cycles, are in .oxlintrc.json.
    extends: [tseslint.configs.strict],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreUsingDeclarations: true }],
    },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      ...neverImports(['server', 'mobile', 'dev', 'test', 'bench'], WHOLE_PACKAGES, {
        regex: '^(node:|react|expo)',
        message: 'Core runs everywhere.',
      }),
      'no-restricted-syntax': [
        'error',
        NO_MODE_BRANCH,
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Core has no clock: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['server/src/**'],
    ignores: TESTS,
    rules: {
      ...neverImports(['mobile', 'dev', 'test', 'bench']),
      'no-restricted-syntax': ['error', NO_MODE_BRANCH],
    },
  },
  {
    files: ['mobile/src/**', 'mobile/index.ts'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    rules: {
      ...neverImports(['server', 'dev', 'test', 'bench'], WHOLE_PACKAGES),
      ...reactHooks.configs.recommended.rules,
      'no-restricted-syntax': ['error', NO_MODE_BRANCH],
      'react-native/no-raw-text': ['error', { skip: ['SvgText'] }],
    },
  },
);
