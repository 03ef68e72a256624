import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from '../../scripts/listFiles';
import { PROJECT_DIRECTORY } from '../../scripts/paths';
import withDebugInternetPermission from '../../scripts/withDebugInternetPermission';
import { createTemporaryDirectory } from '../scripts/support/temporaryFiles';

interface XmlElement {
  $: Record<string, string>;
}

/** The native files as `expo prebuild` would write them. */
interface NativeConfiguration {
  android: { manifest: { manifest: Record<'uses-permission' | 'application', XmlElement[]> } };
  ios: { infoPlist: Record<string, unknown> };
}

const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

function readExpoJson<Result>(binaryName: 'cli' | 'autolinking', commandArguments: string[]): Result {
  const output = execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${binaryName}`), ...commandArguments, '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  );
  return JSON.parse(output) as Result;
}

function readNativeConfiguration(): NativeConfiguration {
  const commandArguments = ['config', '--type', 'introspect'];
  const config = readExpoJson<{ _internal: { modResults: NativeConfiguration } }>('cli', commandArguments);
  return config._internal.modResults;
}

/** Returns the concatenated release manifests of React Native and of every autolinked library. */
function readLibraryManifests(): string {
  const { modules } = readExpoJson<{
    modules: { projects: { sourceDir: string }[] }[];
  }>('autolinking', ['resolve', '--platform', 'android']);
  const { dependencies, reactNativePath } = readExpoJson<{
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
    reactNativePath: string;
  }>('autolinking', ['react-native-config', '--platform', 'android']);

  const libraryDirectories = [
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  return libraryDirectories
    .flatMap((directory) => listFiles(directory, 'src/{main,release}/AndroidManifest*.xml'))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

const { android, ios } = readNativeConfiguration();

describe('Android release', () => {
  const { application, 'uses-permission': permissionElements } = android.manifest.manifest;
  const libraryManifests = readLibraryManifests();
  const isRemoval = (element: XmlElement): boolean => element.$['tools:node'] === 'remove';

  test('the app manifest requests no permission', () => {
    expect(permissionElements.filter((element) => !isRemoval(element))).toEqual([]);
  });

  test('the app manifest removes every permission that a library requests', () => {
    const requestedNames = [...libraryManifests.matchAll(PERMISSION_PATTERN)].map(([, name]) => name);
    const removedNames = permissionElements.filter(isRemoval).map((element) => element.$['android:name']);

    expect(requestedNames).not.toEqual([]);
    expect(requestedNames.filter((name) => !removedNames.includes(name))).toEqual([]);
  });

  test('backup is disabled', () => {
    expect(application).toMatchObject([{ $: { 'android:allowBackup': 'false' } }]);
  });

  test('a library manifest makes the speech engines visible to the app', () => {
    expect(libraryManifests).toContain('android.intent.action.TTS_SERVICE');
  });
});

describe('Android debug builds', () => {
  test.each(['debug', 'debugOptimized'])('the %s manifest restores INTERNET', async (variant) => {
    const emptyManifest = '<manifest><application/></manifest>';
    const platformProjectRoot = createTemporaryDirectory({
      'app/src/debug/AndroidManifest.xml': emptyManifest,
      'app/src/debugOptimized/AndroidManifest.xml': emptyManifest,
    });
    const config = withDebugInternetPermission({});
    await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });

    expect(readFileSync(`${platformProjectRoot}/app/src/${variant}/AndroidManifest.xml`, 'utf8')).toContain(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>',
    );
  });
});

describe('iOS release', () => {
  test('Info.plist has the scene manifest that iOS 27 requires', () => {
    expect(JSON.stringify(ios.infoPlist.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');
  });

  test('the status bar is light before JavaScript runs', () => {
    expect(ios.infoPlist.UIStatusBarStyle).toBe('UIStatusBarStyleLightContent');
  });

  test('Italian is the only language', () => {
    expect(ios.infoPlist).toMatchObject({ CFBundleDevelopmentRegion: 'it', CFBundleLocalizations: ['it'] });
  });

  test('Info.plist has no permission usage description', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });
});
