// Tests of code that imports React Native need its preset. The rest run in
// plain Node, which also proves that domain/ and services/ do not depend on it.
const transform = { '\\.(m?js|tsx?)$': 'babel-jest' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{domain,services,dev,theme}/**/*.test.ts'],
      transform,
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/{adapters,app}/**/*.test.{ts,tsx}'],
      resolver: './test/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['./test/setup.ts'],
      transform,
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@notifee|lucide-react-native|react-error-boundary))',
      ],
    },
  ],
};
