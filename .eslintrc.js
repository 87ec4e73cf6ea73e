// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'services',
  'domain',
  'utils',
  'types',
];

const DEVICE_MODULES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-fetch',
  'react-native-ble-plx',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-nitro-image',
  'react-native-sensitive-info',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-tcp-socket',
  'react-native-vision-camera',
];

// Node and Chromium have these, so only the linter can catch their use on Hermes.
const MISSING_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'structuredClone',
  'window',
  'document',
];

const OVERSIZED_MODULES = ['zod', 'zod/mini', '@hookform/resolvers/zod'].map(
  name => ({
    name,
    message:
      "Metro does not tree-shake, so this bundles all of zod 4 and its locales (550 KB). Use 'zod/v3' with createFormResolver.",
  }),
);

const PRODUCTION_FILES = ['App.tsx', 'index.js', 'src/**'];

module.exports = {
  root: true,
  extends: [
    '@react-native',
    'plugin:react/jsx-runtime',
    'plugin:import/typescript',
  ],
  plugins: ['import'],
  settings: {'import/ignore': ['node_modules']},
  ignorePatterns: ['android/', 'ios/', 'server/', 'build/', '*.generated.ts'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'import/order': [
      'error',
      {alphabetize: {order: 'asc'}, 'newlines-between': 'never'},
    ],
    'no-void': ['error', {allowAsStatement: true}],
    'react-hooks/exhaustive-deps': 'error',
  },
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: PRODUCTION_FILES,
      rules: {
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              {
                target: ['App.tsx', 'index.js', 'src'],
                from: ['dev', 'test', 'bench'],
              },
              ...LAYERS.map((layer, index) => ({
                target: `src/${layer}`,
                from: ['platform', ...LAYERS.slice(0, index)].map(
                  name => `src/${name}`,
                ),
              })),
            ],
          },
        ],
        'no-console': ['error', {allow: ['warn', 'error']}],
        'no-restricted-globals': ['error', ...MISSING_GLOBALS],
      },
    },
    {
      files: PRODUCTION_FILES,
      excludedFiles: ['src/platform/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          ...DEVICE_MODULES,
          ...OVERSIZED_MODULES,
        ],
      },
    },
    {
      files: ['src/services/**', 'src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          'react',
          'react-native',
          ...DEVICE_MODULES,
          ...OVERSIZED_MODULES,
        ],
      },
    },
  ],
};
