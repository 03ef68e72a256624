import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { buildOfficialContent } from '../../scripts/content/buildOfficialContent';
import { GENERATED_DIRECTORY, PROJECT_DIRECTORY } from '../../scripts/paths';
import { runExpo } from '../../scripts/runExpo';
import { buildSampleContent, DEV_DIRECTORY, SAMPLE_GENERATED_DIRECTORY } from '../scripts/sampleContent';

export const ENTRY_POINTS = {
  official: {
    projectDirectory: PROJECT_DIRECTORY,
    generatedDirectory: GENERATED_DIRECTORY,
    buildContent: buildOfficialContent,
  },
  sample: {
    projectDirectory: DEV_DIRECTORY,
    generatedDirectory: SAMPLE_GENERATED_DIRECTORY,
    buildContent: buildSampleContent,
  },
};

export type EntryPointName = keyof typeof ENTRY_POINTS;

/** Assets are on a phone's own storage, so the browser may cache them too. */
const ASSET_MAX_AGE_SECONDS = 3600;

export function getExportDirectory(name: EntryPointName): string {
  return path.join(ENTRY_POINTS[name].projectDirectory, 'output', 'web');
}

/** Builds the content and the production-mode web bundle of an entry point. */
export async function exportForWeb(name: EntryPointName): Promise<void> {
  const { projectDirectory, buildContent } = ENTRY_POINTS[name];
  await buildContent();
  runExpo(projectDirectory, [
    'export',
    '--platform',
    'web',
    '--source-maps',
    '--output-dir',
    getExportDirectory(name),
  ]);
}

/** Serves the last export on loopback until the process ends, and returns its origin. */
export async function serveWebExport(name: EntryPointName): Promise<string> {
  const server = createServer(sirv(getExportDirectory(name), { maxAge: ASSET_MAX_AGE_SECONDS }));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
