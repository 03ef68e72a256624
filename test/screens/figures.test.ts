import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createDevice } from './support/app';
import { createTablesWithChanges } from './support/createTables';
import {
  doubleTapFigure,
  getFigureTransform,
  openFigureViewer,
  panFigure,
  pinchFigure,
  VIEWPORT,
  VIEWPORT_CENTER,
} from './support/figures';
import { pressButton, selectOption } from './support/interactions';
import { getShownQuestion, launchIntoQuiz, listAnsweredPositions, SESSION_MODES } from './support/sessions';
import { type TestDevice } from '../support/createTestDevice';

const PLACEHOLDER = 'Figura non disponibile';

describe('the figure viewer', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createDevice();
    await launchIntoQuiz(device);
    await openFigureViewer();
  });

  test('a pinch stops at 1×', async () => {
    await pinchFigure(2);
    await pinchFigure(0.1);
    expect(getFigureTransform().scale).toBe(1);
  });

  test('a double tap zooms to 2.5× and keeps the tapped point fixed', async () => {
    const tapOffset = 40;
    await doubleTapFigure({ ...VIEWPORT_CENTER, x: VIEWPORT_CENTER.x + tapOffset });

    const { scale, translateX } = getFigureTransform();
    expect(scale).toBe(2.5);
    expect(tapOffset * scale + translateX).toBe(tapOffset);
  });

  test('a double tap on a zoomed figure returns to 1×, centred', async () => {
    await pinchFigure(4);
    await panFigure(50, 50);
    await doubleTapFigure();
    expect(getFigureTransform()).toEqual({ scale: 1, translateX: 0, translateY: 0 });
  });

  test('a pan follows the finger', async () => {
    await pinchFigure(4);
    await panFigure(30, -20);
    expect(getFigureTransform()).toEqual({ scale: 4, translateX: 30, translateY: -20 });
  });

  test('a pan stops at the edges of the figure', async () => {
    const { width, height } = StyleSheet.flatten(screen.getByRole('img').props.style);
    await pinchFigure(4);
    await panFigure(5000, -5000);

    expect(getFigureTransform().translateX).toBeCloseTo((4 * width - VIEWPORT.width) / 2);
    expect(getFigureTransform().translateY).toBeCloseTo(-(4 * height - VIEWPORT.height) / 2);
  });

  test('"Chiudi" returns to the question whose figure it showed', async () => {
    const { uri } = screen.getByRole('img').props.source;
    await pressButton('Chiudi');
    expect(uri).toBe(`full/${getShownQuestion(device).id}.webp`);
  });
});

describe.each(SESSION_MODES)('in $mode', ({ launchIntoSession, answerQuestions }) => {
  test('the figure has a new image view, so the previous figure is not displayed', async () => {
    const device = await createDevice();
    await launchIntoSession(device);
    const firstImage = screen.getByRole('img');
    await answerQuestions(device, ['correct']);

    expect(firstImage).not.toBeOnTheScreen();
    expect(screen.getByRole('img')).toHaveProp('source', { uri: `full/${getShownQuestion(device).id}.webp` });
  });

  test('a missing figure shows a placeholder without a magnifier, and the question is answerable', async () => {
    const device = await createDevice();
    device.dependencies.content.getFigureUri = () => null;
    await launchIntoSession(device);
    expect(screen.getByText(PLACEHOLDER)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Ingrandisci la figura')).toBeNull();

    await selectOption('Vero');
    expect(listAnsweredPositions(device)).toEqual([0]);
  });

  test('a figure that fails to decode shows the placeholder on its own question only', async () => {
    const device = await createDevice();
    await launchIntoSession(device);
    fireEvent(screen.getByRole('img'), 'error');
    expect(screen.getByText(PLACEHOLDER)).toBeOnTheScreen();

    await answerQuestions(device, ['correct']);
    expect(screen.queryByText(PLACEHOLDER)).toBeNull();
  });
});

test('a question without a figure shows neither an image nor the placeholder', async () => {
  const change = { figureId: null };
  await launchIntoQuiz(
    await createDevice(createTablesWithChanges({ 10300: change, 10301: change, 10302: change })),
  );

  expect(screen.getByText(/^La frase/)).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
  expect(screen.queryByText(PLACEHOLDER)).toBeNull();
});
