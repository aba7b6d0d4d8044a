const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

/** @param {string} platform */
const phone = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx', `<rootDir>/src/**/*.${platform}.test.ts`],
    setupFiles: ['<rootDir>/tools/testing/phone-setup.js'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...alias },
  };
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/(src|tools)/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.(ios|android)\\.test\\.ts$', '<rootDir>/tools/native/'],
      transform: { '\\.tsx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      moduleNameMapper: alias,
    },
    phone('ios'),
    phone('android'),
  ],
};
