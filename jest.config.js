const [transformPattern, ...otherPatterns] =
  require('jest-expo/jest-preset').transformIgnorePatterns;

process.env.TZ = 'America/New_York';

module.exports = {
  // The first test of a file also pays for transforming the modules that it loads lazily.
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/test/mock-native-modules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/reset-state.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    resolver: 'react-native-worklets/jest/resolver',
    // react-native-paper-dates depends on color 5, which ships only ES modules.
    transformIgnorePatterns: [transformPattern.replace('.pnpm|', '.pnpm|color|'), ...otherPatterns],
  })),
};
