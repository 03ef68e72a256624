import { createTestDevice } from './createTestDevice';
import type { ContentTables } from '../../domain/content';
import { launchApp } from '../../services/launchApp';

/** The database file after a first launch, so that a test file migrates and imports each content only once. */
const importedFiles = new WeakMap<ContentTables, Uint8Array>();

/** Returns a device that has imported `tables` and has no progress. */
export async function createImportedDevice(tables: ContentTables) {
  if (!importedFiles.has(tables)) {
    const device = await createTestDevice({ tables });
    await launchApp(device.dependencies);
    importedFiles.set(tables, device.sqlite.export());
  }
  return createTestDevice({ tables, databaseFile: importedFiles.get(tables)!.slice() });
}
