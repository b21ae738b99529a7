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

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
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

module.exports = { projects: ['android', 'ios'].map(createProject), testTimeout: 240_000 };
