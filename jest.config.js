module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@solar-icons|standard-navigation|react-error-boundary|memoize-one))',
  ],
  moduleNameMapper: {
    '^@solar-icons/react-native/(.+)$':
      '<rootDir>/node_modules/@solar-icons/react-native/dist/icons/$1.mjs',
  },
  clearMocks: true,
  testTimeout: 60_000,
};
