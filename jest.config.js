const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transform: { '\\.mjs$': 'babel-jest' },
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|lucide-|@reduxjs|immer|react-redux))',
  ],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file includes the transformation of lazy imports.
  testTimeout: 60_000,
};
