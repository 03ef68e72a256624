import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createDevice, renderApp, SECOND_MS, selectValues } from './support/app';
import { createTables } from './support/createTables';
import {
  advancePastPressGuard,
  getButton,
  getHeading,
  openTab,
  pressButton,
  pressElement,
  selectOption,
} from './support/interactions';
import { answerQuestion, getShownQuestion, launchIntoQuiz } from './support/sessions';
import type { TestDevice } from '../support/createTestDevice';
import { readSampleTables } from '../support/sampleTables';

/** Its order is: N to the centre, R, A, N. */
const SCENE = readSampleTables().intersections.find(({ figureId }) => figureId === 'crossroads-a-n-r');
const ORDER = ['N', 'R', 'A', 'N'];

let device: TestDevice;

beforeEach(async () => {
  const intersections = ['10300', '10301', '10302'].map((figureId) => ({ ...SCENE, figureId }));
  device = await createDevice({ ...createTables(), intersections });
});

const getPosition = (letter: string) => getAnimatedStyle(screen.getByTestId(`vehicle-${letter}`)).transform;

async function openFirstScene() {
  await renderApp(device);
  await pressButton(/^Incroci/);
  await pressButton('Incrocio 1');
}

describe('"Prova tu"', () => {
  beforeEach(openFirstScene);

  async function pickInOrder() {
    for (const letter of ORDER) await pressButton(`Veicolo ${letter}`);
  }

  test('a right pick on the stage drives the vehicle', async () => {
    const startPosition = getPosition('N');
    await pressElement(screen.getByTestId('pick-N'));
    expect(getPosition('N')).not.toEqual(startPosition);
  });

  test('a wrong pick stays, and names the vehicle to wait for', async () => {
    const startPosition = getPosition('A');
    await pressButton('Veicolo A');
    expect(
      screen.getByText('Il veicolo A ha il veicolo R alla sua destra e deve aspettarlo.'),
    ).toBeOnTheScreen();
    expect(getPosition('A')).toEqual(startPosition);
  });

  test('stores no statistics', async () => {
    await pressButton('Veicolo A');
    await pickInOrder();
    expect(getHeading(/incrocio è libero/)).toBeOnTheScreen();
    expect(selectValues(device, 'select question_id from question_stats')).toEqual([]);
  });

  test('ends by offering the questions of the scene', async () => {
    await pickInOrder();
    await pressButton('Quiz sull’incrocio · 1 domanda');
    expect(getShownQuestion(device).figureId).toBe('10300');
  });

  test('ends by offering the next scene', async () => {
    await pickInOrder();
    await pressButton('Prossimo incrocio');
    expect(screen.getByText('2/3')).toBeOnTheScreen();
    expect(screen.getByText('Chi si muove per primo?')).toBeOnTheScreen();
  });
});

describe('"Guarda"', () => {
  beforeEach(async () => {
    await openFirstScene();
    await selectOption('Guarda');
  });

  test('plays to the end, and announces each caption', async () => {
    await pressButton('Avvia');
    for (const { caption } of SCENE.steps) {
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        expect.stringContaining(caption),
      );
      await act(() => jest.advanceTimersByTimeAsync(10 * SECOND_MS));
    }
    expect(getButton('Rivedi')).toBeOnTheScreen();
  });

  test('"Avvia" after a manual step starts the next one at once', async () => {
    await pressButton('Passaggio successivo');
    await pressButton('Avvia');
    expect(screen.getByText(SCENE.steps[1].caption)).toBeOnTheScreen();
  });

  test('a pause in the last step resumes there', async () => {
    for (let index = 1; index < SCENE.steps.length; index += 1) await pressButton('Passaggio successivo');
    for (const label of ['Avvia', 'Pausa', 'Avvia']) await pressButton(label);
    expect(screen.getByText(SCENE.steps.at(-1)!.caption)).toBeOnTheScreen();
  });

  test('"Pausa" stops the vehicle where it is', async () => {
    await pressButton('Avvia');
    await pressButton('Pausa');
    const pausedPosition = getPosition('N');
    await advancePastPressGuard();
    expect(getPosition('N')).toEqual(pausedPosition);
  });

  test('back undoes forward', async () => {
    const startPosition = getPosition('N');
    await pressButton('Passaggio successivo');
    expect(getHeading('Il veicolo N va al centro')).toBeOnTheScreen();

    await pressButton('Passaggio precedente');
    expect(getPosition('N')).toEqual(startPosition);
  });
});

test('with reduced motion, a step is a still', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  await openFirstScene();
  await selectOption('Guarda');
  const startPosition = getPosition('N');
  await pressButton('Passaggio successivo');
  const stillPosition = getPosition('N');
  await advancePastPressGuard();

  expect(stillPosition).not.toEqual(startPosition);
  expect(getPosition('N')).toEqual(stillPosition);
});

describe('"Guarda l’ordine"', () => {
  test('is offered in a quiz only after the answer', async () => {
    await launchIntoQuiz(device);
    expect(screen.queryByText('Guarda l’ordine')).toBeNull();

    await answerQuestion(device, 'wrong');
    await pressButton('Guarda l’ordine');
    expect(getButton('Avvia')).toBeOnTheScreen();
  });

  test('is on the rule page', async () => {
    await launchIntoQuiz(device);
    await answerQuestion(device, 'wrong');
    await pressButton('Leggi la regola');
    expect(getButton('Guarda l’ordine')).toBeOnTheScreen();
  });

  test('is behind the figure of a lesson', async () => {
    device.tables.lessonSections[0].body = '![Tre auto](10300)';
    await renderApp(device);
    await pressButton('Leggi e prova');
    await pressButton('Tre auto');
    expect(getButton('Avvia')).toBeOnTheScreen();
  });

  test('is in the sign library', async () => {
    await renderApp(device);
    await openTab('Argomenti');
    await selectOption('Segnali');
    await selectOption('Precedenza');
    await pressButton('Segnale 10300');
    expect(getButton('Guarda l’ordine')).toBeOnTheScreen();
  });
});
