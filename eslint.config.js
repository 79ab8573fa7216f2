import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/{test,tests,testing,__mocks__}/**', 'e2e/**'];
const TOOL_CONFIGS = ['**/*.config.ts'];
const ARTIFACTS = 'cloud-service|drone-simulator|operator-app';

const importDirection = [
  {
    regex: `^@remote-drone/(${ARTIFACTS})|^(\\.\\./)+(artifacts|${ARTIFACTS})/`,
    message: 'Nothing imports an artifact. Move what is shared into lib/.',
  },
];

const PURE = 'The state machines are pure: time comes in as an argument, effects go out as values.';

export default defineConfig(
  globalIgnores(['**/{dist,generated,test-results,.expo,.data,.tools}/', '**/expo-env.d.ts']),

  { files: ['artifacts/operator-app/**'], extends: [expo] },
  {
    files: ['artifacts/operator-app/**'],
    // The type checker resolves imports, and unlike these rules it knows the platform twins.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  // The app's config runs in Node, where process.env is an ordinary object.
  { files: TOOL_CONFIGS, rules: { 'expo/no-env-var-destructuring': 'off' } },

  js.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, ...TOOL_CONFIGS],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro bundles assets by require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|wav|mp3)$'] }],
    },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-restricted-imports': ['error', { patterns: importDirection }],
    },
  },
  {
    files: TESTS,
    rules: {
      // Playwright reads a fixture's needs from its first parameter, even when it has none.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // Jest's mock factories cannot use imports.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },

  {
    files: ['lib/handover/src/**'],
    ignores: [...TESTS, 'lib/handover/src/simulation/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'setTimeout',
          'setInterval',
          'setImmediate',
          'performance',
          'fetch',
          'process',
          'console',
        ].map((name) => ({ name, message: PURE })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: PURE },
        { object: 'Math', property: 'random', message: PURE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: PURE },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...importDirection,
            { regex: '^(?!\\.|@remote-drone/link-protocol$)', message: PURE },
          ],
        },
      ],
    },
  },
);
