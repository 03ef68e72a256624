const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_VARIANTS = ['debug', 'debugOptimized'];

/** A variant's manifest outranks the main one, so this element replaces the removal by `blockedPermissions`. */
const INTERNET_PERMISSION = { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' } };

async function grantInternetPermission(manifestPath) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  AndroidConfig.Permissions.removePermissions(document, [INTERNET_PERMISSION.$['android:name']]);
  document.manifest['uses-permission'].push(INTERNET_PERMISSION);
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/** An Expo config plugin that lets Android debug builds, and no other, reach Metro. */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const variant of DEBUG_VARIANTS) {
        await grantInternetPermission(
          path.join(modConfig.modRequest.platformProjectRoot, 'app/src', variant, 'AndroidManifest.xml'),
        );
      }
      return modConfig;
    },
  ]);
};
