// Tests pass zones in as values. This pins the zone of whatever reads the host.
process.env.TZ = 'UTC';

const packagesToTransform = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'jspdf[^/]*',
  'lucide-react-native',
  'plist',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: 'react-native',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  testTimeout: 120_000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/__tests__/support/setup.js',
  ],
  transform: {'\\.(js|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${packagesToTransform.join('|')})/)`,
  ],
};
