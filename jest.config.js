const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@rn-primitives',
  '@shopify',
  'expo',
  'fast-check',
  'lucide',
  'nativewind',
  'pure-rand',
  'react-native',
  'sonner-native',
  'standard-navigation',
];

// These suites have no platform-specific code, so one preset is enough.
const PLATFORM_NEUTRAL_TESTS = String.raw`/src/lib/(?!files|push).*\.test\.ts$`;
const SCRIPT_PATTERN = String.raw`\.[jt]sx?$`;

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform[SCRIPT_PATTERN];
  // Tests run what the React Compiler produces, as the app does.
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  const scriptTransform = [babelJest, { ...babelOptions, caller }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testPathIgnorePatterns: platform === 'ios' ? [PLATFORM_NEUTRAL_TESTS] : [],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { [SCRIPT_PATTERN]: scriptTransform, '\\.mjs$': scriptTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/jest/empty-module.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // The Node build has the HTTP adapter that reaches the test server.
      '^axios$': require.resolve('axios'),
    },
    globalSetup: '<rootDir>/test/jest/global-setup.js',
    globalTeardown: '<rootDir>/test/jest/global-teardown.js',
    setupFilesAfterEnv: [
      'expo-router/testing-library',
      '<rootDir>/test/files/setup.ts',
      '<rootDir>/test/jest/setup.ts',
    ],
    restoreMocks: true,
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  maxWorkers: 2,
  testTimeout: 240_000,
};
