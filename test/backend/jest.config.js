const { projects, testTimeout } = require('../../jest.config');

const { testEnvironment, transform, transformIgnorePatterns } = projects[0];

module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/{apps,test}/backend/**/*.test.ts'],
  globalSetup: '<rootDir>/test/backend/requireDatabaseUrl.js',
  testEnvironment,
  testTimeout,
  transform,
  transformIgnorePatterns,
};
