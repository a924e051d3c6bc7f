module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/tests/{engine,command,server}/**/*.test.js'],
    },
    '<rootDir>/tests/app/jest.config.js',
    { displayName: 'phone', testMatch: ['<rootDir>/tests/phone/**/*.test.js'] },
  ],
};
