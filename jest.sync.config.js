const appConfig = require('./jest.config');

module.exports = {
  ...appConfig,
  testMatch: ['<rootDir>/test/sync/*.test.ts'],
  testPathIgnorePatterns: [],
};
