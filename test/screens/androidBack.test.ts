import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { blockStatements, createDevice, restartApp, selectValues } from './support/app';
import { getHeading, getOption, getTab, pressHardwareBack } from './support/interactions';
import { launchIntoExam, launchIntoQuiz, submitExam } from './support/sessions';
import type { TestDevice } from '../support/createTestDevice';

const ABANDON_DIALOG = 'Vuoi uscire dall’esame?';

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

test('asks before it abandons an exam', async () => {
  await launchIntoExam(device);
  await pressHardwareBack();
  expect(getHeading(ABANDON_DIALOG)).toBeOnTheScreen();
  expect(selectValues(device, 'select state from sessions')).toEqual(['active']);
});

test('asks while a resumed exam is still loading', async () => {
  await launchIntoExam(device);
  let hasLaunched = false;
  blockStatements(device, (sql) => {
    if (sql === 'commit') hasLaunched = true;
    return hasLaunched && sql.startsWith('select');
  });
  await restartApp(device);
  expect(screen.getByLabelText('Caricamento')).toBeOnTheScreen();

  await pressHardwareBack();
  expect(getHeading(ABANDON_DIALOG)).toBeOnTheScreen();
});

test('goes Home from a result', async () => {
  await launchIntoExam(device);
  await submitExam();
  await pressHardwareBack();
  expect(getTab('Home')).toBeSelected();
});

test('closes only the sheet that is open', async () => {
  await launchIntoQuiz(device);
  fireEvent.press(screen.getByRole('link'));
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Definizione di prova')).toBeNull();
  expect(getOption('Vero')).toBeOnTheScreen();
});
