module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/tests/{engine,command,server}/**/*.test.js'],
      // These ship as ES modules only.
      transformIgnorePatterns: ['/node_modules/(?!fast-check|pure-rand|cookie/)'],
    },
    '<rootDir>/tests/app/jest.config.js',
    { displayName: 'phone', testMatch: ['<rootDir>/tests/phone/**/*.test.js'] },
  ],
};
