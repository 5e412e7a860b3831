const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@bugsnag',
  'expo',
  '@expo',
  'd3-',
  'internmap',
  'flatbush',
  'flatqueue',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  // Metro resolves density suffixes and the `react-native` entry field, and Jest does not.
  moduleNameMapper: {
    '^react-native-gesture-handler/(ReanimatedSwipeable)$':
      'react-native-gesture-handler/src/components/$1',
    '/assets/markers/(.+)\\.png$': '<rootDir>/assets/markers/$1@3x.png',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
};

function createAdapterProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/platform/**/*.test.{ts,tsx}'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/'],
      // React schedules its work with these, and stalls when a test ends with one pending.
      fakeTimers: { doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] },
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
    },
    createAdapterProject('ios'),
    createAdapterProject('android'),
  ],
};
