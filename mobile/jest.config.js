const shared = {
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/support/setup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/words.js', '<rootDir>/test/support/queryUpdates.js'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|expo.*|@expo.*|@react-navigation|@gorhom|@mapbox|pbf|standard-navigation)/)',
  ],
};

module.exports = {
  projects: [
    { ...shared, displayName: 'iOS', preset: 'jest-expo' },
    // Android compiles everything again, so it runs only the whole app and the tests of native modules.
    { ...shared, preset: 'jest-expo/android', testMatch: ['**/{app,nativeServices}.test.js'] },
  ],
  // React Native compiles its modules on first use, inside a test.
  testTimeout: 240_000,
};
