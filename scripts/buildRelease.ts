/**
 * Builds the official content, exports each platform's Hermes bundle to dist/<platform> and checks it.
 * Usage: npm run build -- [options of `expo export`]
 */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { buildOfficialContent } from './content/buildOfficialContent';
import { ContentError } from './ContentError';
import { listFiles } from './listFiles';
import { PROJECT_DIRECTORY } from './paths';
import { runCommand } from './runCommand';
import { runExpo } from './runExpo';
import { fontFamilies } from '../constants/theme';
import { sumBy } from '../domain/collections';

const PLATFORMS = ['android', 'ios'];
const MAX_EXPORT_BYTES = 25_000_000;
const USED_FONT_NAMES = [...Object.values(fontFamilies), 'Ionicons'];

const TOOLING_MODULE_PATTERN = /^\/(dev|test)\//;
/** An icon set is a font file too. */
const FONT_MODULE_PATTERN = /\.[ot]tf$/;

function getExportDirectory(platform: string): string {
  return path.join(PROJECT_DIRECTORY, 'dist', platform);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}

function sumFileSizes(directory: string, patterns: string[]): number {
  return sumBy(listFiles(directory, patterns), (filePath) => statSync(filePath).size);
}

/** Returns the bundled scripts and assets as paths such as "/App.tsx". The source map omits JSON modules. */
function listModulePaths(platform: string): string[] {
  return listFiles(getExportDirectory(platform), '**/*.hbc.map').flatMap(
    (mapPath) => (JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }).sources,
  );
}

function isForbiddenModule(modulePath: string): boolean {
  if (TOOLING_MODULE_PATTERN.test(modulePath)) return true;
  return FONT_MODULE_PATTERN.test(modulePath) && !USED_FONT_NAMES.includes(path.parse(modulePath).name);
}

function checkModules(platform: string): void {
  const modulePaths = listModulePaths(platform);
  // With another path format, the patterns would match nothing and every bundle would pass.
  if (!modulePaths.includes('/index.ts')) {
    throw new ContentError(`The ${platform} source map does not list the entry point as "/index.ts".`);
  }
  const forbiddenPaths = modulePaths.filter(isForbiddenModule);
  if (forbiddenPaths.length > 0) {
    throw new ContentError(
      `The ${platform} bundle contains tooling modules or unused fonts: ${forbiddenPaths.join(', ')}.`,
    );
  }
}

function checkSize(platform: string): void {
  const exportBytes = sumFileSizes(getExportDirectory(platform), ['**', '!**/*.map']);
  const bytecodeBytes = sumFileSizes(getExportDirectory(platform), ['**/*.hbc']);
  console.log(`${platform}: ${formatMegabytes(exportBytes)} (bytecode: ${formatMegabytes(bytecodeBytes)})`);
  if (exportBytes > MAX_EXPORT_BYTES) {
    throw new ContentError(
      `The ${platform} export is ${exportBytes} bytes, expected at most ${MAX_EXPORT_BYTES}.`,
    );
  }
}

runCommand(async () => {
  await buildOfficialContent();
  for (const platform of PLATFORMS) {
    const options = ['--platform', platform, '--output-dir', getExportDirectory(platform), '--source-maps'];
    runExpo(PROJECT_DIRECTORY, ['export', ...options, ...process.argv.slice(2)]);
  }
  // After both exports, so that the sizes follow Expo's long asset listings.
  for (const platform of PLATFORMS) {
    checkModules(platform);
    checkSize(platform);
  }
});
