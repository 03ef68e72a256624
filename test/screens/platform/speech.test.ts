import { act, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { AccessibilityInfo, Platform } from 'react-native';

import { expoSpeech } from '../../../services/platform/expoSpeech';
import type { TestDevice } from '../../support/createTestDevice';
import { createDevice, emitAppState } from '../support/app';
import { createTables } from '../support/createTables';
import { getButton, getHeading, pressButton } from '../support/interactions';
import { launchIntoQuiz } from '../support/sessions';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }));

const READ_BUTTON = 'Leggi ad alta voce';
const ENGINE_FAILURE = 'La lettura non è riuscita';

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice(createTables());
  device.dependencies.speech = expoSpeech;
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue([{ language: 'it-IT' }]);
});

async function requestReading() {
  await launchIntoQuiz(device);
  await pressButton(READ_BUTTON);
  return jest.mocked(Speech.speak).mock.lastCall?.[1];
}

test('the engine receives units as words, with the language tag of its platform', async () => {
  for (const question of device.tables.questions) question.text = 'La regola dei 50 km/h';
  await requestReading();
  expect(Speech.speak).toHaveBeenCalledWith(
    'La regola dei 50 chilometri orari',
    expect.objectContaining({ language: Platform.OS === 'ios' ? 'it-IT' : 'it' }),
  );
});

test('reading is offered again when the utterance ends', async () => {
  const { onDone } = await requestReading();
  await act(async () => onDone());
  expect(getButton(READ_BUTTON)).toBeOnTheScreen();
});

test('a failed utterance is reported', async () => {
  const { onError } = await requestReading();
  await act(async () => onError(new Error('Synthesis failed.')));
  expect(getHeading(ENGINE_FAILURE)).toBeOnTheScreen();
});

test('an engine that has shut down is not reported as a missing voice', async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockRejectedValue(new Error('Unable to get voices.'));
  await requestReading();
  expect(getHeading(ENGINE_FAILURE)).toBeOnTheScreen();
});

test('without an Italian voice, the dialog says where the platform installs one', async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue([{ language: 'en-US' }]);
  await requestReading();
  expect(screen.getByText(Platform.OS === 'ios' ? /Accessibilità/ : /Sintesi vocale/)).toBeOnTheScreen();
  expect(Speech.speak).not.toHaveBeenCalled();
});

test('reading stops when the app goes to the background', async () => {
  await requestReading();
  jest.mocked(Speech.stop).mockClear();
  emitAppState('background');
  expect(Speech.stop).toHaveBeenCalled();
});

test('automatic reading does not speak over a screen reader', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await device.dependencies.preferenceStore.setItem('readsAutomatically', 'true');
  await launchIntoQuiz(device);
  expect(Speech.speak).not.toHaveBeenCalled();
});
