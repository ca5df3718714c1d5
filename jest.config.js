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
  testTimeout: 60_000,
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
