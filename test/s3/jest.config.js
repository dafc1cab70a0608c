const backendConfig = require('../backend/jest.config');

module.exports = {
  ...backendConfig,
  testMatch: ['<rootDir>/test/s3/*.test.ts'],
  globalSetup: undefined,
};
