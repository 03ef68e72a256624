function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/writeSampleTables.ts',
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{domain,services,scripts,app}/**/*.test.ts'],
      moduleNameMapper: {
        '^pdfjs-dist/legacy/build/pdf\\.mjs$': '<rootDir>/test/scripts/support/loadPdfjs.js',
      },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
