const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** A screen test runs under the Android preset, and also under the iOS one if its path matches one of these. */
const IOS_TEST_PATTERNS = ['acceptance.test.ts', 'platform/*.test.{ts,tsx}'];
/** Inside Jest's sandbox, each lookup of a global that is not injected is slow. */
const INJECTED_GLOBALS = ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'];
const FLOW_SYNTAX = {
  syntax: 'flow',
  jsx: true,
  all: true,
  components: true,
  enums: true,
  patternMatching: true,
};
const TYPESCRIPT_SYNTAX = { syntax: 'typescript' };

/** SWC compiles the libraries many times faster than Babel. The options are those of babel-preset-expo. */
function createSwcTransform(parser, platform) {
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { vars: { 'process.env.EXPO_OS': `'${platform}'` } } },
  };
  return ['@swc/jest', { jsc: { parser, transform, target: 'es2022' } }];
}

function createScreenProject(platform, patterns) {
  return {
    displayName: platform,
    // With one id, the platforms share a cache directory.
    id: 'screens',
    preset: `jest-expo/${platform}`,
    testMatch: patterns.map((pattern) => `<rootDir>/test/screens/${pattern}`),
    transform: {
      'node_modules.*\\.jsx?$': createSwcTransform(FLOW_SYNTAX, platform),
      'node_modules.*\\.tsx?$': createSwcTransform(TYPESCRIPT_SYNTAX, platform),
      '\\.tsx?$': '<rootDir>/test/support/releaseTransformer.js',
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
  // With an empty cache, each further worker compiles the app again.
  maxWorkers: 1,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{domain,services,scripts,app}/**/*.test.ts'],
      sandboxInjectedGlobals: INJECTED_GLOBALS,
      transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      moduleNameMapper: {
        '^pdfjs-dist/legacy/build/pdf\\.mjs$': '<rootDir>/test/scripts/support/loadPdfjs.js',
      },
    },
    createScreenProject('ios', IOS_TEST_PATTERNS),
    createScreenProject('android', ['**/*.test.{ts,tsx}']),
  ],
};
