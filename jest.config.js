const ES_MODULES = ['firebase', '@firebase', '@nkzw', 'nanoid', 'intl-pluralrules', '@notifee'];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    const [untransformed, ...others] = preset.transformIgnorePatterns;
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/test/native'],
      testMatch: ['**/native/*.test.{ts,tsx}', `**/native/${platform}/*.test.{ts,tsx}`],
      setupFilesAfterEnv: ['<rootDir>/test/native/offline.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        untransformed.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
        ...others,
      ],
    };
  }),
};
