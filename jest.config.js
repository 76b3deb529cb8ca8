const BABEL_PATTERN = '\\.[jt]sx?$';

function createProject(platform, testDirectories) {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [transformer, { caller, ...options }] = preset.transform[BABEL_PATTERN];
  // Components are compiled as in a release build, with React Compiler.
  const babelTransform = [
    transformer,
    { ...options, caller: { ...caller, supportsReactCompiler: true } },
  ];
  return {
    ...preset,
    roots: testDirectories.map((directory) => `<rootDir>/test/${directory}`),
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
    },
    // lucide-react-native ships ES modules with the .mjs extension.
    transform: {
      ...preset.transform,
      [BABEL_PATTERN]: babelTransform,
      '\\.mjs$': babelTransform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(lucide-react-native|@shopify/flash-list|'),
    ),
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setup-property-tests.ts',
      '<rootDir>/test/support/setup-react-native.ts',
    ],
  };
}

module.exports = {
  // The first test of a file also transforms the React Native module graph.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      roots: ['<rootDir>/test/unit'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup-property-tests.ts'],
    },
    {
      displayName: 'build',
      roots: ['<rootDir>/test/build'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    },
    createProject('ios', ['screens', 'device']),
    createProject('android', ['screens', 'device']),
  ],
};
