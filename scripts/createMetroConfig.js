const { getDefaultConfig } = require('expo/metro-config');

/** The configuration that the production root and dev/ share. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // expo-sqlite is WebAssembly in the browser.
  config.resolver.assetExts.push('wasm');
  // Modules evaluate on first use, so launch skips those of unopened screens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
