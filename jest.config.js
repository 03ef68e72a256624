const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** A screen test runs under the Android preset, and also under the iOS one if its path matches one of these. */
const IOS_TEST_PATTERNS = ['acceptance.test.ts', 'platform/*.test.{ts,tsx}'];
/** Inside Jest's sandbox, each lookup of a global that is not injected is slow. */
const INJECTED_GLOBALS = ['Array', 'JSON', 'Map', 'Math', 'Object', 'Set', 'String'];

function createScreenProject(platform, patterns) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: patterns.map((pattern) => `<rootDir>/test/screens/${pattern}`),
    // As in the release, Babel targets Hermes, and React Compiler applies to our own files.
    transform: {
      '^(?!.*node_modules).*\\.tsx?$': ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
      'node_modules.*\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    // React's renderer is large and already compiled.
    transformIgnorePatterns: [...transformIgnorePatterns, '/Libraries/Renderer/implementations/'],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/writeSampleTables.ts',
  testTimeout: 120_000,
  // With an empty cache, each further worker transforms the same libraries again.
  maxWorkers: 2,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{domain,services,scripts,app}/**/*.test.ts'],
      sandboxInjectedGlobals: INJECTED_GLOBALS,
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'jest', engine: 'hermes' } }] },
      moduleNameMapper: {
        '^pdfjs-dist/legacy/build/pdf\\.mjs$': '<rootDir>/test/scripts/support/loadPdfjs.js',
      },
    },
    createScreenProject('ios', IOS_TEST_PATTERNS),
    createScreenProject('android', ['**/*.test.{ts,tsx}']),
  ],
};
