module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/integration'],
  testEnvironment: 'node',
  testTimeout: 60_000,
  globalSetup: '<rootDir>/test/integration/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/integration/support/globalTeardown.ts',
};
