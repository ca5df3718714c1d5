const { availableParallelism } = require('node:os');

// Each API test file opens a connection pool, and a stock PostgreSQL allows 100 connections.
const MAX_WORKER_COUNT = 4;

const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.(tsx?|m?js)$': ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }],
  },
  // These ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(jose|@tus|srvx|oauth2-mock-server|is-plain-obj)/)'],
};

function screensOn(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { ...preset.transform['\\.[jt]sx?$'][1], presets: ['babel-preset-expo'] },
      ],
    },
    setupFiles: ['<rootDir>/test/setup/nativeModules.ts'],
  };
}

module.exports = {
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // The first screen test on a cold cache includes Babel's transform of the app.
  testTimeout: 180_000,
  projects: [
    {
      ...onNode,
      displayName: 'rules',
      roots: ['<rootDir>/packages/shared', '<rootDir>/packages/mobile'],
      setupFiles: ['<rootDir>/test/setup/seededProperties.ts'],
    },
    {
      ...onNode,
      displayName: 'api',
      roots: ['<rootDir>/packages/server'],
      setupFiles: ['<rootDir>/test/setup/seededProperties.ts'],
    },
    screensOn('ios'),
    screensOn('android'),
  ],
};
