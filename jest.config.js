const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
};
const PHONE_TESTS = '\\.phone\\.test\\.tsx?$';
const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
];
const native = {
  resolver: 'react-native-worklets/jest/resolver',
  ...shared,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED.join('|')}))`],
};

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testEnvironment: '<rootDir>/src/testing/zonedEnvironment.js',
      testRegex: '\\.test\\.ts$',
      testPathIgnorePatterns: [PHONE_TESTS],
      transform: { '\\.ts$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
    },
    { ...native, displayName: 'phone', preset: 'jest-expo', testRegex: PHONE_TESTS },
    ...['ios', 'android'].map((system) => ({
      ...native,
      displayName: system,
      preset: `jest-expo/${system}`,
      testMatch: ['**/*.app.test.tsx'],
    })),
  ],
};
