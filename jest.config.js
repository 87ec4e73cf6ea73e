const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@rneui',
  'react-error-boundary',
  'uuid',
];

module.exports = {
  // With an empty cache, the first screen test also transforms React Native's lazy modules.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      roots: ['<rootDir>/test/unit'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test'],
      testMatch: ['<rootDir>/test/{screens,platform}/**/*.test.{ts,tsx}'],
      transform: {
        '\\.ttf$':
          require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
      },
      transformIgnorePatterns: [
        `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      ],
    },
  ],
};
