import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createMemoryPreferenceStore } from '../../../dev/stand-ins/createMemoryPreferenceStore';
import type { ProgressFixture } from '../../fixtures/summarizeProgress';
import { createTestDevice } from '../../support/createTestDevice';

const FIXTURES_DIRECTORY = path.join(__dirname, '../../fixtures');

export function listFixtureNames() {
  const fileNames = readdirSync(FIXTURES_DIRECTORY).filter((fileName) => fileName.endsWith('.sql'));
  return fileNames.map((fileName) => path.parse(fileName).name);
}

/** Returns a device in the state that the fixture recorded, with the current sample content bundled. */
export async function createFixtureDevice(name: string) {
  const basePath = path.join(FIXTURES_DIRECTORY, name);
  const fixture: ProgressFixture = JSON.parse(readFileSync(`${basePath}.json`, 'utf8'));
  const device = await createTestDevice();
  device.sqlite.exec(readFileSync(`${basePath}.sql`, 'utf8'));
  device.clock.now = fixture.writtenAt;
  device.dependencies.preferenceStore = createMemoryPreferenceStore(fixture.storedPreferences);
  return { ...device, expectedProgress: fixture.expectedProgress };
}
