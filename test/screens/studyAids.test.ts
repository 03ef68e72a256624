import { fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { advanceClock, createDevice, MINUTE_MS, renderApp, restartApp } from './support/app';
import {
  advancePastPressGuard,
  getButton,
  openTab,
  pressButton,
  pressDialogButton,
  selectOption,
} from './support/interactions';
import {
  answerQuestion,
  getShownQuestion,
  launchIntoExam,
  launchIntoQuiz,
  SESSION_MODES,
  startExam,
  submitExam,
} from './support/sessions';
import { createOutcomes, storeExam } from './support/storedProgress';
import type { TestDevice } from '../support/createTestDevice';

const READ_BUTTON = 'Leggi ad alta voce';
const MISSING_VOICE_DIALOG = 'Manca la voce italiana';

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

function listSpokenTexts(): string[] {
  return device.speech.speak.mock.calls.map(([text]) => text);
}

describe('read-aloud on request', () => {
  beforeEach(async () => {
    await launchIntoQuiz(device);
    await answerQuestion(device, 'correct');
    await pressButton(READ_BUTTON);
    device.speech.stop.mockClear();
  });

  test('speaks the statement', () => {
    expect(listSpokenTexts()).toEqual([getShownQuestion(device).text]);
  });

  test.each([
    ['the learner stops it', 'Ferma la lettura'],
    ['the question changes', 'Avanti'],
    ['the screen closes', 'Indietro'],
    ['another screen covers it', 'Ingrandisci la figura'],
  ])('stops when %s', async (_cause, buttonLabel) => {
    await pressButton(buttonLabel);
    expect(device.speech.stop).toHaveBeenCalled();
    expect(device.speech.speak).toHaveBeenCalledTimes(1);
  });

  test('can switch to the explanation', async () => {
    await pressButton('Leggi la spiegazione ad alta voce');
    expect(listSpokenTexts().at(-1)).toBe(getShownQuestion(device).explanation);
  });
});

describe('automatic reading', () => {
  async function enableAutomaticReading() {
    await renderApp(device);
    await openTab('Impostazioni');
    fireEvent(screen.getByLabelText('Lettura automatica'), 'valueChange', true);
    await advancePastPressGuard();
  }

  test('applies as soon as it is enabled in Settings', async () => {
    await enableAutomaticReading();
    await openTab('Home');
    await pressButton(/^Quiz mirato/);
    expect(listSpokenTexts()).toEqual([getShownQuestion(device).text]);
  });

  test('its switch keeps the new position while the setting is written', async () => {
    jest.spyOn(device.dependencies.preferenceStore, 'setItem').mockReturnValue(new Promise(() => {}));
    await enableAutomaticReading();
    expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true);
  });

  test('is enabled by a press on the title of its row', async () => {
    await renderApp(device);
    await openTab('Impostazioni');
    fireEvent.press(screen.getByText('Lettura automatica'));
    await advancePastPressGuard();
    expect(await device.dependencies.preferenceStore.getItem('readsAutomatically')).toBe('true');
  });

  test.each(SESSION_MODES)(
    'speaks each question of $mode once',
    async ({ launchIntoSession, answerQuestions }) => {
      await device.dependencies.preferenceStore.setItem('readsAutomatically', 'true');
      await launchIntoSession(device);
      const [firstQuestion] = await answerQuestions(device, ['correct']);
      expect(listSpokenTexts()).toEqual([firstQuestion!.text, getShownQuestion(device).text]);
    },
  );

  test('cannot be enabled without an Italian voice', async () => {
    device.speech.hasItalianVoice.mockResolvedValue(false);
    await enableAutomaticReading();
    await pressDialogButton(MISSING_VOICE_DIALOG, 'Ho capito');
    expect(await device.dependencies.preferenceStore.getItem('readsAutomatically')).toBeNull();
  });
});

describe('extra time', () => {
  test('the setting gives the next exam 40 minutes and audio', async () => {
    await renderApp(device);
    await openTab('Impostazioni');
    await pressButton(/^Durata della simulazione, 20 minuti/);
    await selectOption(/^40 minuti/);
    await openTab('Home');
    await startExam();
    await advanceClock(device, 25 * MINUTE_MS);

    expect(screen.getByRole('timer', { name: 'Tempo rimasto 15:00' })).toBeOnTheScreen();
    expect(getButton(READ_BUTTON)).toBeOnTheScreen();
  });

  test('a running exam keeps its deadline', async () => {
    await launchIntoExam(device);
    await device.dependencies.preferenceStore.setItem('hasExtraTime', 'true');
    await restartApp(device, MINUTE_MS);
    expect(screen.getByRole('timer', { name: 'Tempo rimasto 19:00' })).toBeOnTheScreen();
  });

  test('the history marks only the extended exam', async () => {
    await storeExam(device, createOutcomes({ correctCount: 30 }));
    await device.dependencies.preferenceStore.setItem('hasExtraTime', 'true');
    await launchIntoExam(device);
    await submitExam();
    await pressButton('Home');
    await openTab('Statistiche');
    await selectOption('Storico esami');

    expect(getButton(/^Bocciato/)).toHaveAccessibleName(/Tempo aggiuntivo/);
    expect(getButton(/^Promosso/)).not.toHaveAccessibleName(/Tempo aggiuntivo/);
  });
});
