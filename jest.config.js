const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'immer',
  'react-redux',
  'react-error-boundary',
  'mrz',
  '@exodus/bytes',
  '@noble',
  '@scure',
  'age-encryption',
  'jose',
];

const commonConfig = {
  testEnvironment: '<rootDir>/test/setup/environment.js',
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  testPathIgnorePatterns: [
    '/node_modules/',
    '<rootDir>/apps/backend/',
    '<rootDir>/test/(backend|s3)/',
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '\\.(m?js|tsx?)$': ['babel-jest', { configFile: './test/setup/babel.node.config.js' }],
      },
    },
    {
      ...commonConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      resolver: '<rootDir>/test/setup/resolver.js',
      transform: { '\\.mjs$': 'babel-jest' },
      // Only timeouts and animation frames are faked, so that none fires between a test's steps.
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
      },
      setupFilesAfterEnv: ['<rootDir>/test/setup/nativeLibraries.ts'],
    },
  ],
};
