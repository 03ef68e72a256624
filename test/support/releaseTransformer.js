/** Compiles our files as the release does: with Babel, for Hermes, and with React Compiler. */
const { createTransformer } = require('babel-jest');

const transformer = createTransformer({
  caller: {
    name: 'metro',
    bundler: 'jest',
    engine: 'hermes',
    platform: 'android',
    supportsReactCompiler: true,
  },
});

module.exports = {
  ...transformer,
  // Our files compile identically for Android and iOS, so the key omits the configuration of the Jest project.
  getCacheKey: (source, path, options) =>
    transformer.getCacheKey(source, path, { ...options, configString: '' }),
};
