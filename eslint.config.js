const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

// Each layer may import only those after it, and core.
const LAYERS = ['app', 'components', 'hooks', 'services', 'utils', 'constants'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: [...LAYERS, 'core/src'], from: ['server', 'scripts', 'e2e', 'test', 'core/test'] },
  { target: 'core/src', from: LAYERS },
  // The live page shares the theme and the plain helpers with the app.
  { target: 'server', from: LAYERS.slice(0, LAYERS.indexOf('utils')) },
];

const NO_REACT = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@react-*/*'],
  message: 'This code also runs without React.',
};
const HANDED_IN = 'core is handed its clock, randomness and I/O.';

// These pass every test here, in Node and Chromium, and would then throw on a phone.
const NOT_IN_HERMES = [
  ...['toSorted', 'groupBy', 'withResolvers', 'fromAsync', 'isWellFormed', 'toWellFormed'].map(
    (property) => ({ property }),
  ),
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'AbortSignal', property: 'timeout' },
].map((api) => ({ ...api, message: 'Phones may lack it.' }));

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // The type check covers these, and they are most of the time that lint takes.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_REACT, { group: ['node:*'], message: HANDED_IN }] }],
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval', 'setImmediate', 'performance', 'crypto', 'fetch', 'process'].map(
          (name) => ({ name, message: HANDED_IN }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES,
        { object: 'Date', property: 'now', message: HANDED_IN },
        { object: 'Math', property: 'random', message: HANDED_IN },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: HANDED_IN },
      ],
    },
  },
  {
    files: ['server/**', 'constants/**', 'utils/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_REACT] }] },
  },
  {
    // The live page is Preact, whose attributes are the DOM's.
    files: ['server/**'],
    rules: { 'react/no-unknown-property': 'off' },
  },
  {
    // A Playwright fixture calls `use`, which is not React's, and must destructure its first argument.
    files: ['e2e/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  { files: ['*.js', 'plugins/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
