const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-shape',
  'd3-path',
];

function createProject(platform) {
  const babelTransformer = [
    'babel-jest',
    {
      presets: [require.resolve('expo/internal/babel-preset')],
      caller: {name: 'metro', bundler: 'metro', platform},
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {'\\.[jt]sx?$': babelTransformer, '\\.mjs$': babelTransformer},
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [createProject('ios'), createProject('android')],
};
