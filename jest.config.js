module.exports = {
  preset: '@react-native/jest-preset',
  // Metro bundles this package from its source. Its CommonJS build has no worklets.
  moduleNameMapper: {
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@notifee|country-to-currency|expo|lucide-react-native))',
  ],
};
