const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'nativewind',
  'react-native',
  'standard-navigation',
];

/** @param {'ios' | 'android'} platform */
function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/testing/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/src/testing/nativeMocks.ts',
      '<rootDir>/src/testing/routerMock.ts',
    ],
    clearMocks: true,
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
};
