const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only the layers after it. */
const LAYERS = [
  'screens',
  'features',
  'components',
  'hooks',
  'services',
  'api',
  'config',
  'formats',
  'contract',
  'domain',
];
const PORTABLE_LAYERS = ['formats', 'contract', 'domain'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/jest/**'];
const FEATURES = readdirSync(path.join(__dirname, 'src/features'));

const layerZones = LAYERS.map((layer, layerIndex) => ({
  target: `./src/${layer}`,
  from: [
    './src/App.tsx',
    './src/navigation',
    ...LAYERS.slice(0, layerIndex).map((upperLayer) => `./src/${upperLayer}`),
  ],
  message: `src/${layer} must not import a higher layer.`,
}));
const featureZones = FEATURES.map((feature) => ({
  target: [
    './src/App.tsx',
    './src/navigation',
    './src/screens',
    ...FEATURES.filter((other) => other !== feature).map((other) => `./src/features/${other}`),
  ],
  from: `./src/features/${feature}`,
  except: ['./index.ts'],
  message: `Import the ${feature} feature through its index.ts.`,
}));
const programZones = [
  {
    target: ['./index.ts', './src', './server', './pack-builder', './scripts'],
    from: './dev',
    message: 'Only dev/, tests and benchmarks import dev/.',
  },
  { target: './src', from: ['./server', './pack-builder'], message: 'The app must not import Node programs.' },
  {
    target: ['./server', './pack-builder'],
    from: './src',
    except: [...PORTABLE_LAYERS.map((layer) => `./${layer}`), './config/theme.ts', './config/logo.ts'],
    message: 'Node programs import only formats, contract, domain and the theme.',
  },
];

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>.',
};
const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = defineConfig([
  globalIgnores([
    '.cache',
    'build',
    'screenshots',
    'test-results',
    'playwright-report',
    '**/.expo',
    '**/android',
    '**/ios',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      // tsc checks these, and each rule parses every imported package.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|wasm)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...programZones] },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: [ICON_BARREL], patterns: ['node:*'] }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
        ...['DecompressionStream', 'WebAssembly', 'crypto', 'Iterator', 'Buffer'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', property: 'PluralRules' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/config/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours are defined in src/config/theme.ts.',
        },
        {
          selector:
            'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|toArray|take|drop)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
  {
    files: PORTABLE_LAYERS.map((layer) => `src/${layer}/**/*.ts`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(node:|react|expo|@expo|@react-|@shopify|firebase|zustand|i18next)',
              message: 'This layer is shared by the app, the server and the pack builder.',
            },
          ],
        },
      ],
    },
  },
]);
