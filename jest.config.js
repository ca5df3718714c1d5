const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.(tsx?|m?js)$': ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }],
  },
  // These ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(jose|@tus|srvx|oauth2-mock-server)/)'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...onNode,
      displayName: 'rules',
      roots: ['<rootDir>/packages/shared'],
      setupFiles: ['<rootDir>/test/setup/seededProperties.ts'],
    },
    {
      ...onNode,
      displayName: 'api',
      roots: ['<rootDir>/packages/server'],
      setupFiles: ['<rootDir>/test/setup/seededProperties.ts'],
    },
  ],
};
