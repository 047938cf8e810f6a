const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A directory of `src/` imports only from its own layer and from later layers. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['components', 'store', 'contexts', 'hooks'],
  ['persistence'],
  ['core'],
  ['services', 'styles'],
];

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: 'Imports point one way: see docs/architecture.md.',
}));

const entryPointZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test'], message: 'The release builds without dev/ and test/.' },
  {
    target: [...LAYERS.flat().map(toSourcePath), './src/*.tsx'],
    from: './src/adapters',
    message: 'Only an entry point imports adapters. Use the services context.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this feature.';
const ITERATOR_HELPERS = 'map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray';

const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'RegExp', property: 'escape' },
      { object: 'Uint8Array', property: 'fromBase64' },
      { property: 'toBase64' },
      { property: 'throwIfAborted' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'Literal[regex.flags=/v/]',
      "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
      `CallExpression[callee.property.name=/^(${ITERATOR_HELPERS})$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!='Object']`,
    ].map((selector) => ({ selector, message: HERMES_MESSAGE })),
  ],
  'no-restricted-globals': [
    'error',
    ...['WebAssembly', 'Iterator', 'Buffer', 'document', 'window'].map((name) => ({ name, message: HERMES_MESSAGE })),
    { name: '__DEV__', message: 'A dev entry point hands stand-ins in.' },
  ],
};

module.exports = defineConfig([
  { ignores: ['**/.expo', '**/dist', 'android', 'ios', 'assets/generated', 'test/fixtures', '**/test-results'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryPointZones] }],
      // TypeScript checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
  { files: ['src/**', 'index.ts'], rules: hermesRules },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|node:)', message: 'src/core is plain TypeScript.' }] },
      ],
    },
  },
]);
