import { selectValue } from './support/databaseState';
import { seedProgress } from './support/learnerActions';
import { captureLaunchFailure, launchTestApp, type TestApp } from './support/testApp';
import { FORMAT_VERSION } from '../../services/database/openDatabase';
import { createTestDevice } from '../support/createTestDevice';

const PAGE_SIZE = 4096;

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
  await seedProgress(app);
});

/** sql.js exports every file in rollback-journal mode; header bytes 18 and 19 restore the app's WAL mode. */
function exportWalFile() {
  return app.sqlite.export().fill(2, 18, 20);
}

async function launchWithFile(file: Uint8Array) {
  // A corrupt file cannot be exported, but sql.js writes in place to a Buffer that it opens.
  const databaseFile = Buffer.from(file);
  const device = await createTestDevice({ tables: app.tables, databaseFile });
  const failure = await captureLaunchFailure(device);
  device.sqlite.close();
  return { failure, isFileUnchanged: databaseFile.equals(file) };
}

function corruptRootPage(name: string) {
  const pageNumber = Number(selectValue(app, `select rootpage from sqlite_schema where name = '${name}'`));
  return exportWalFile().fill(0xff, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE);
}

test('launchWithFile detects a write to an intact file', async () => {
  app.sqlite.run('delete from content_meta');
  expect(await launchWithFile(exportWalFile())).toEqual({ failure: null, isFileUnchanged: false });
});

test.each([
  ['a corrupt header', () => exportWalFile().fill(0xff, 0, 100)],
  ['a corrupt schema page', () => exportWalFile().fill(0xff, 100, PAGE_SIZE)],
  ['a corrupt content_meta page', () => corruptRootPage('content_meta')],
  ['a corrupt sessions page', () => corruptRootPage('sessions')],
  ['missing pages', () => exportWalFile().slice(0, 3 * PAGE_SIZE)],
])('a file with %s is reported and left unchanged', async (_name, createFile) => {
  expect(await launchWithFile(createFile())).toEqual({
    failure: 'unreadableDatabase',
    isFileUnchanged: true,
  });
});

test.each([
  ['WAL', exportWalFile],
  ['rollback-journal', () => app.sqlite.export()],
])('a newer format in %s mode is reported and left unchanged', async (_name, createFile) => {
  app.sqlite.run(`pragma user_version = ${FORMAT_VERSION + 1}`);
  expect(await launchWithFile(createFile())).toEqual({ failure: 'newerDatabase', isFileUnchanged: true });
});

test.each([0, -1])(
  'existing tables with user_version %i are reported and left unchanged',
  async (version) => {
    app.sqlite.run(`pragma user_version = ${version}`);
    expect(await launchWithFile(exportWalFile())).toEqual({
      failure: 'unreadableDatabase',
      isFileUnchanged: true,
    });
  },
);

test('a file that cannot be opened is reported', async () => {
  app.dependencies.openConnection = () => Promise.reject(new Error('Injected open failure.'));
  expect(await captureLaunchFailure(app)).toBe('unreadableDatabase');
});
