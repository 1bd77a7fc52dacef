const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [modulePattern, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  // The default leaves one core free, which halves the speed on two cores.
  maxWorkers: 2,
  // The first test of a file loads React Native's modules, which is slow with a cold cache.
  testTimeout: 30_000,
  transformIgnorePatterns: [
    modulePattern.replace('(?!(', '(?!(supercluster|kdbush|@formatjs|@gorhom|'),
    ...otherPatterns,
  ],
};
