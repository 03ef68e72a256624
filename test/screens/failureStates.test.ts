import { screen } from '@testing-library/react-native';

import { createDevice, renderApp, restartApp, selectValues } from './support/app';
import { createTables, SMALL_TOPIC } from './support/createTables';
import { getButton, getHeading, getOption, openTab, pressButton, selectOption } from './support/interactions';
import { launchIntoExam, listAnsweredPositions, SESSION_MODES, startExam } from './support/sessions';
import { storeTopicSession } from './support/storedProgress';
import { createMemoryPreferenceStore } from '../../dev/stand-ins/createMemoryPreferenceStore';
import { failStatement } from '../../dev/stand-ins/interceptStatements';
import { createContentSource, createTestDevice, type TestDevice } from '../support/createTestDevice';

const WRITE_ERROR = /^Non è stato possibile salvare/;
const UNOFFICIAL_NOTICE = /non sono quelle ufficiali/;

function failEveryStatement(pattern: RegExp) {
  return (sql: string) => {
    if (pattern.test(sql)) throw new Error(`Injected failure of a statement matching ${pattern}.`);
  };
}

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

describe('the import', () => {
  test('shows its progress between batches', async () => {
    const sampleDevice = await createTestDevice();
    sampleDevice.setInterceptor((sql) => {
      if (!sql.includes('into "questions"')) return;
      const [importedCount] = selectValues(sampleDevice, 'select count(*) from questions');
      if (importedCount === 500) return new Promise(() => {});
    });
    await renderApp(sampleDevice);

    expect(screen.getByRole('progressbar', { name: 'Prepariamo le domande' })).toHaveAccessibilityValue({
      now: 500,
      max: sampleDevice.tables.questions.length,
    });
  });

  test('offers a retry after a failure, which completes it', async () => {
    device = await createDevice(createTables());
    device.setInterceptor(failStatement(/into "questions"/));
    await renderApp(device);
    expect(getHeading('Preparazione non riuscita')).toBeOnTheScreen();

    await pressButton('Riprova');
    expect(getButton('Simulazione esame')).toBeOnTheScreen();
    expect(selectValues(device, 'select count(*) from questions')).toEqual([device.tables.questions.length]);
  });
});

describe('the database', () => {
  test('a failed open offers a retry each time, and the progress is intact afterwards', async () => {
    await storeTopicSession(device, SMALL_TOPIC, ['wrong']);
    const openSpy = jest.spyOn(device.dependencies, 'openConnection');
    openSpy
      .mockRejectedValueOnce(new Error('Disk I/O error.'))
      .mockRejectedValueOnce(new Error('Disk I/O error.'));
    await renderApp(device);
    await pressButton('Riprova');
    expect(getHeading('Impossibile aprire i tuoi dati')).toBeOnTheScreen();

    await pressButton('Riprova');
    expect(screen.getByText('1 da ripassare')).toBeOnTheScreen();
  });

  test('a corrupt file gets an error screen and is not overwritten', async () => {
    const corruptDevice = await createTestDevice({ databaseFile: new Uint8Array(4096).fill(7) });
    await renderApp(corruptDevice);

    expect(getHeading('Impossibile aprire i tuoi dati')).toBeOnTheScreen();
    expect(() => corruptDevice.sqlite.exec('select * from sqlite_master')).toThrow('file is not a database');
  });

  test('a file from a newer version asks for an update and is not migrated', async () => {
    device.sqlite.run('pragma user_version = 1000');
    await renderApp(device);

    expect(getHeading('Aggiorna Trenta')).toBeOnTheScreen();
    expect(selectValues(device, 'pragma user_version')).toEqual([1000]);
  });
});

describe.each(SESSION_MODES)('in $mode', ({ launchIntoSession }) => {
  test('a failed write shows a message and leaves the question answerable', async () => {
    await launchIntoSession(device);
    device.setInterceptor(failStatement(/^commit/));
    await selectOption('Vero');
    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(getOption('Vero')).not.toBeChecked();

    await selectOption('Vero');
    expect(listAnsweredPositions(device)).toEqual([0]);
    expect(screen.queryByText(WRITE_ERROR)).toBeNull();
  });

  test('a failed read of the questions locks the answers until a retry', async () => {
    device.setInterceptor(failEveryStatement(/^select .*"key_phrase"/s));
    await launchIntoSession(device);
    expect(getHeading('Lettura non riuscita')).toBeOnTheScreen();
    expect(getOption('Vero')).toBeDisabled();

    device.setInterceptor(undefined);
    await pressButton('Riprova');
    expect(getOption('Vero')).toBeEnabled();
  });
});

test('a failed read on Home offers a retry', async () => {
  device.setInterceptor(failEveryStatement(/^select .* from "topics"/s));
  await renderApp(device);
  expect(getHeading('Lettura non riuscita')).toBeOnTheScreen();

  device.setInterceptor(undefined);
  await pressButton('Riprova');
  expect(getButton(/Per la stima rispondi ancora/)).toBeOnTheScreen();
});

test('recovery from a render error resumes the exam', async () => {
  await launchIntoExam(device);
  const figureUriSpy = jest.spyOn(device.dependencies.content, 'getFigureUri').mockImplementation(() => {
    throw new Error('Injected failure while rendering a figure.');
  });
  await selectOption('Vero');
  expect(getHeading('Qualcosa è andato storto')).toBeOnTheScreen();
  // React logs the error that the boundary caught.
  jest.mocked(console.error).mockClear();

  figureUriSpy.mockRestore();
  await pressButton('Riprova');
  expect(getHeading('Domanda 2 di 30')).toBeOnTheScreen();
});

describe('preferences', () => {
  test('Welcome shows the disclaimer and the category note', async () => {
    device.dependencies.preferenceStore = createMemoryPreferenceStore();
    await renderApp(device);
    expect(screen.getByText(/non è un’app ufficiale/)).toBeOnTheScreen();
    expect(screen.getByText(/casco, motocicli e ciclomotori/)).toBeOnTheScreen();
  });

  test('Welcome appears only until "Continua" is pressed', async () => {
    device.dependencies.preferenceStore = createMemoryPreferenceStore();
    await renderApp(device);

    await pressButton('Continua');
    await restartApp(device);
    expect(getButton('Simulazione esame')).toBeOnTheScreen();
  });

  test('unreadable values yield the defaults and are not overwritten', async () => {
    const setItem = jest.fn().mockResolvedValue(undefined);
    device.dependencies.preferenceStore = {
      getItem: () => Promise.reject(new Error('Read failed.')),
      setItem,
    };
    await renderApp(device);
    await pressButton('Continua');
    await openTab('Impostazioni');

    expect(getOption('B')).toBeChecked();
    expect(setItem.mock.calls).toEqual([['onboarded', 'true']]);
  });

  test('an unwritable store does not block Welcome', async () => {
    device.dependencies.preferenceStore = createMemoryPreferenceStore();
    jest.spyOn(device.dependencies.preferenceStore, 'setItem').mockRejectedValue(new Error('Disk full.'));
    await renderApp(device);
    await pressButton('Continua');
    expect(getButton('Simulazione esame')).toBeOnTheScreen();
  });

  test('an unwritable setting is reported and keeps its value', async () => {
    jest.spyOn(device.dependencies.preferenceStore, 'setItem').mockRejectedValue(new Error('Disk full.'));
    await renderApp(device);
    await openTab('Impostazioni');
    await selectOption('A2');

    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(getOption('B')).toBeChecked();
  });
});

describe.each([
  { content: 'sample questions are', listVersion: null, expectedCount: 1 },
  { content: 'the official list is not', listVersion: '2025-04-23', expectedCount: 0 },
])('$content declared unofficial', ({ listVersion, expectedCount }) => {
  beforeEach(() => {
    device.dependencies.content = createContentSource(device.tables, { listVersion });
  });

  test('on Welcome', async () => {
    device.dependencies.preferenceStore = createMemoryPreferenceStore();
    await renderApp(device);
    expect(screen.queryAllByText(UNOFFICIAL_NOTICE)).toHaveLength(expectedCount);
  });

  test.each(['Home', 'Impostazioni'])('on the tab "%s"', async (tabName) => {
    await renderApp(device);
    await openTab(tabName);
    expect(screen.queryAllByText(UNOFFICIAL_NOTICE)).toHaveLength(expectedCount);
  });
});

test.each([
  ['migration', /^CREATE TABLE/],
  ['read', /^select .* from "sessions" left join/s],
])('the cause of a failed %s is logged', async (_kind, pattern) => {
  device = await createDevice(createTables());
  device.setInterceptor(failEveryStatement(pattern));
  await renderApp(device);
  expect(device.dependencies.logError).toHaveBeenCalledWith(
    expect.objectContaining({ cause: expect.any(Error) }),
  );
});

test('the cause of a failed write is logged', async () => {
  await renderApp(device);
  device.setInterceptor(failStatement(/^commit/));
  await startExam();
  expect(device.dependencies.logError).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('Injected') }),
  );
});
