const [node] = require('../../jest.config').projects;

module.exports = {
  ...node,
  displayName: 'native',
  rootDir: '../..',
  testMatch: ['<rootDir>/tools/native/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout: 600_000,
};
