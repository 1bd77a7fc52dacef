const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/, from the highest layer to the lowest. Imports only go down or sideways. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['components', 'hooks'],
  ['services'],
  ['stores', 'locales'],
  ['api', 'database', 'adapters'],
  ['lib', 'constants'],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  message: 'A layer must not import a higher layer; see docs/app.md.',
}));

const HERMES_MESSAGE = 'Hermes does not support this on every platform.';

module.exports = defineConfig([
  globalIgnores(['server', 'src/api', '.cache', '**/.expo', '**/dist', 'playwright-report']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc reports these faults, and the rules parse every imported package to find them.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
        },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './index.tsx'],
              from: ['./dev', './e2e', './src/testing'],
              message: 'The release must work without development and test code.',
            },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        ...['@expo/vector-icons', '@expo-google-fonts/fraunces', '@expo-google-fonts/inter'].map(
          (name) => ({ name, message: 'Import a subpath, so that only that font is bundled.' }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { property: 'toSorted' },
          { property: 'formatToParts' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
        {
          selector: 'BinaryExpression[left.property.name=/^(OS|EXPO_OS)$/][right.value="web"]',
          message: 'Browser behaviour belongs in an adapter under dev/fakes.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
