const ES_MODULES = [
  'ky/',
  'uuid/',
  'lucide-react-native',
  '@rnmapbox',
  '@sentry',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'supercluster',
  'kdbush',
];

// renderRouter() always turns fake timers on. The tests talk to a real server, so only Date is faked.
const REAL_TIMERS = [
  'nextTick',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'hrtime',
  'performance',
  'requestAnimationFrame',
  'cancelAnimationFrame',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...otherUntransformed] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/tests/support/phone-fetch.js', '<rootDir>/tests/support/phone.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
      ...otherUntransformed,
    ],
    fakeTimers: { advanceTimers: true, doNotFake: REAL_TIMERS },
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/no-styles.js',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/tests/support/start-server.js',
  globalTeardown: '<rootDir>/tests/support/stop-server.js',
  // A file's first test also compiles the app.
  testTimeout: 240_000,
};
