const createProject = (platform, testFilePattern) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transform: { '\\.mjs$': 'babel-jest' },
  testMatch: [`<rootDir>/__tests__/${testFilePattern}`],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|lucide-|@reduxjs|immer|react-redux|uuid))',
  ],
});

module.exports = {
  // Only components depend on the platform, so the other tests run once.
  projects: [
    createProject('ios', '*.test.ts?(x)'),
    createProject('android', '*.test.tsx'),
  ],
  // The first render in a file includes the transformation of lazy imports.
  testTimeout: 60_000,
};
