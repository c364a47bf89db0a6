const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Workers inherit this zone. It has daylight saving and an offset, so UTC mistakes fail a test.
process.env.TZ ??= 'Europe/Berlin';

const sharedOptions = {
  roots: ['<rootDir>/mobile', '<rootDir>/dev'],
  modulePathIgnorePatterns: ['<rootDir>/(mobile|dev)/(dist|output)/'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: './mobile/babel.config.js',
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
  },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/mobile/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};

const SERVICE_TESTS = '<rootDir>/mobile/src/services/';

module.exports = {
  // The first screen test of a worker transforms React Native on a cold Babel cache.
  testTimeout: 120_000,
  // Each screen test file loads React Native again, so a long-lived worker is replaced.
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [SERVICE_TESTS],
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual/|make-plural/)'],
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/dev/testing/nativeSetup.ts'],
      testMatch: ['**/*.test.tsx', `${SERVICE_TESTS}**/*.test.ts`],
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(make-plural|'),
      ),
    },
  ],
};
