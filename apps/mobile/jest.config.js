const UNCOMPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nanoid';

module.exports = {
  testTimeout: 240_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
