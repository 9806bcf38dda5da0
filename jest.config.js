/** Packages that come as ES modules, or that hold worklets. */
const TRANSFORMED = [
  'firebase',
  '@firebase',
  '@nkzw',
  'nanoid',
  'intl-pluralrules',
  '@notifee',
  '@gorhom',
  'd3-',
  'internmap',
  'supercluster',
  'kdbush',
  '@orama',
];

module.exports = {
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    const [untransformed, ...others] = preset.transformIgnorePatterns;
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/test/native'],
      testMatch: ['**/native/*.test.{ts,tsx}', `**/native/${platform}/*.test.{ts,tsx}`],
      setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
      moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/$1',
        // Jest misreads this package's exports.
        '^chrono-node/(..)$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1',
        // The sources, as Metro takes them. The built copies' worklets do not work.
        '^(@gorhom/bottom-sheet)$': '$1/src',
        '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
      },
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        untransformed.replace('(?!(', `(?!(${TRANSFORMED.join('|')}|`),
        ...others,
      ],
    };
  }),
};
