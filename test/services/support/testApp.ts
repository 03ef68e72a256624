import { createSyntheticTables } from './syntheticTables';
import type { ContentTables } from '../../../domain/content';
import { classifyLaunchError, launchApp, type LaunchResult } from '../../../services/launchApp';
import { createImportedDevice } from '../../support/createImportedDevice';
import { createContentSource, createTestDevice, type TestDevice } from '../../support/createTestDevice';

export type TestApp = TestDevice & LaunchResult;

const DEFAULT_TABLES = createSyntheticTables();
export async function launchTestApp(tables = DEFAULT_TABLES): Promise<TestApp> {
  const device = await createImportedDevice(tables);
  return { ...device, ...(await launchApp(device.dependencies)) };
}

export async function restartApp(app: TestApp) {
  await app.context.database.close();
  Object.assign(app, await launchApp(app.dependencies));
}

/** Opens a copy of the database file of `source`. Throws if `source` has uncommitted changes. */
export async function copyDevice(source: TestDevice) {
  const copy = await createTestDevice({ tables: source.tables, databaseFile: source.sqlite.export() });
  copy.dependencies.content = source.dependencies.content;
  return copy;
}

/** Bundles `tables` as the next content version. The next launch imports them. */
export function bundleContent(device: TestDevice, tables: ContentTables) {
  const contentVersion = device.dependencies.content.meta.contentVersion + 1;
  device.tables = tables;
  device.dependencies.content = createContentSource(tables, { contentVersion });
}

export async function updateContent(app: TestApp, tables: ContentTables) {
  bundleContent(app, tables);
  await restartApp(app);
}

/** Returns null when the launch succeeds. */
export function captureLaunchFailure(device: TestDevice) {
  return launchApp(device.dependencies).then(() => null, classifyLaunchError);
}
