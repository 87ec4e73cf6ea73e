module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testEnvironment: 'node',
  // A bundle takes minutes on a slow machine when Metro's cache is empty.
  testTimeout: 600_000,
};
