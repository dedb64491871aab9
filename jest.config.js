const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['app', 'components', 'hooks', 'services', 'utils', 'test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    // The per-platform presets replace Babel's options, and lose the platform unless it is given again.
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
    transformIgnorePatterns,
    // Animations end on timers. Fake ones move only while a test waits, which React is told of.
    fakeTimers: { enableGlobally: true },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/freshDevice.ts'],
  })),
};
