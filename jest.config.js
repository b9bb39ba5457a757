// Jest runs the *.phone.test files, once with each platform's native module mocks.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@noble',
  '@scure',
  '@digitalbazaar',
  'cborg',
  'marked',
  'p-limit',
  'cheap-ruler',
  'stemmer',
  'yocto-queue',
];

export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.phone.test.{ts,tsx}'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // cborg exports only an "import" condition, which Jest's CommonJS resolver skips.
      '^cborg$': '<rootDir>/node_modules/cborg',
    },
    modulePathIgnorePatterns: ['<rootDir>/.cache'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  })),
};
