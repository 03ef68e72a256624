import { expect, type Page } from '@playwright/test';

/** expo-sqlite keeps each database in a pooled file of the origin's storage, after a header that names it. */
const POOL = { directoryName: 'expo-sqlite', headerSize: 4096, databaseName: 'trenta.db\0' };
const LOCK_TIMEOUT_MS = 60_000;

/** Replaces the database of an app that has launched once in `page`. The app is closed afterwards. */
export async function installDatabase(page: Page, databaseFile: Uint8Array): Promise<void> {
  const { origin } = new URL(page.url());
  await page.goto(`${origin}/metadata.json`);
  await page.route('**/database-file', (route) => route.fulfill({ body: Buffer.from(databaseFile) }));

  const writeDatabase = (): Promise<void> =>
    page.evaluate(async ({ directoryName, headerSize, databaseName }) => {
      const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(directoryName);
      for await (const handle of directory.values()) {
        if (handle.kind !== 'file') continue;
        const header = await (await handle.getFile()).slice(0, headerSize).arrayBuffer();
        if (!new TextDecoder().decode(header).includes(databaseName)) continue;
        const writable = await handle.createWritable();
        await writable.write(new Blob([header, await (await fetch('/database-file')).blob()]));
        return writable.close();
      }
      throw new Error(`No file in ${directoryName} holds ${databaseName}.`);
    }, POOL);

  // The app's worker releases its lock on the file shortly after the page unloads.
  await expect(writeDatabase).toPass({ timeout: LOCK_TIMEOUT_MS });
  await page.unrouteAll();
}
