const preset = require('@react-native/jest-preset');

// A zone with daylight saving, where local time and UTC differ.
process.env.TZ = 'Europe/Berlin';

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@reduxjs/toolkit',
  '@exodus/bytes',
  'react-redux',
  'react-error-boundary',
  'immer',
  'uuid',
  'p-limit',
  'yocto-queue',
  'd3-',
  'internmap',
];

const transformIgnorePatterns = [
  `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
];

const phone = (platform, folders) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  transform: {
    '\\.(jsx|mjs)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns,
  setupFilesAfterEnv: ['./test/support/setup.js'],
  testMatch: folders.map(folder => `<rootDir>/test/${folder}/*.test.js?(x)`),
});

module.exports = {
  // The first test of a file also waits for Babel to compile the app.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      transformIgnorePatterns,
      testMatch: ['<rootDir>/test/{logic,native}/*.test.js'],
    },
    phone('ios', ['app', 'services']),
    phone('android', ['app', 'services', 'store']),
  ],
};
