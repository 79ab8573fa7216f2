// Node's own fetch reaches the real service, and routes load without waiting for a bundler.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/tests/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(.pnpm|react-native|@react-native|expo|@expo|@rnmapbox|standard-navigation))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@rnmapbox/maps/setup-jest'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
});

// With a cold cache, the first test of a run also waits for Babel to compile the whole app.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 240_000 };
