const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const APP_FILES = ['index.tsx', '{app,components,lib}/**/*.{ts,tsx}'];

const NO_NETWORK = 'Pinfolk makes no network calls.';

const APP_IMPORT_PATTERNS = [
  { regex: '^expo/fetch$', message: NO_NETWORK },
  {
    regex: '(^@/|/)(dev|test|bench|scripts)/',
    message: 'Production code must not import development code.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message:
      'The barrel adds 2.7 MB of bytecode. Import lucide-react-native/icons/<name>.',
  },
];
const UI_IMPORT_PATTERN = {
  regex: '^@/(app|components)/',
  message: 'lib/ must not import the user interface.',
};
const IMPLEMENTATION_IMPORT_PATTERN = {
  regex: '^@/lib/(storage/|device/native-)',
  allowTypeImports: true,
  message: 'Only the entry points choose a storage or device implementation.',
};
const FRAMEWORK_IMPORT_PATTERN = {
  regex: '^(react|expo|zustand|@/lib/(state|storage|device|theme)/)',
  message: 'Schemas and rules are pure: no framework, state or device imports.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...APP_IMPORT_PATTERNS, ...patterns] },
      ],
    },
  };
}

const MISSING_IN_HERMES = 'Hermes does not implement it.';

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '*.config.ts'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
    },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    // Jest hoists jest.mock above imports, so mocked modules need require().
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Array', property: 'fromAsync', message: MISSING_IN_HERMES },
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: MISSING_IN_HERMES,
          }),
        ),
        {
          property: 'localeCompare',
          message:
            'Hermes constructs a collator per call. Reuse an Intl.Collator.',
        },
      ],
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globalObjects: ['global'],
          globals: [
            'fetch',
            'XMLHttpRequest',
            'WebSocket',
            'EventSource',
            'navigator',
          ].map((name) => ({
            name,
            message: NO_NETWORK,
          })),
        },
      ],
    },
  },
  restrictImports(APP_FILES),
  restrictImports(
    ['{app,components}/**/*.{ts,tsx}'],
    IMPLEMENTATION_IMPORT_PATTERN,
  ),
  restrictImports(['lib/**/*.{ts,tsx}'], UI_IMPORT_PATTERN),
  restrictImports(
    [
      'lib/{board,collections,contacts,import,labels,memos,search,settings,text}/**/*.ts',
    ],
    UI_IMPORT_PATTERN,
    FRAMEWORK_IMPORT_PATTERN,
  ),
]);
