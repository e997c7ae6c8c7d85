export default {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/apps/shared', '<rootDir>/apps/mobile'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/apps/shared/test/jestSetup.ts'],
  fakeTimers: { enableGlobally: true },
  testTimeout: 60_000,
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: './apps/mobile/babel.config.js',
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|@fortawesome/react-native|standard-navigation))',
  ],
};
