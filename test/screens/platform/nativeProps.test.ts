import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Modal, Platform } from 'react-native';

import { lightColors } from '../../../constants/theme';
import type { TestDevice } from '../../support/createTestDevice';
import { createDevice, renderApp, setFontScale } from '../support/app';
import { advancePastPressGuard, getOption, openTab, pressButton } from '../support/interactions';
import { launchIntoExam, launchIntoQuiz } from '../support/sessions';

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

test('a radio control is a selected button on iOS, where React Native would describe it in English', async () => {
  await renderApp(device);
  await openTab('Impostazioni');
  const { role, accessibilityState } = getOption('B').props;

  expect({ role, ...accessibilityState }).toEqual(
    Platform.OS === 'ios' ? { role: 'button', selected: true } : { role: 'radio', checked: true },
  );
});

test('at 200% text, a pinned label has the line height of its capped size', async () => {
  setFontScale(2);
  await launchIntoQuiz(device);

  const label = screen.getByText('Avanti');
  expect(label).toHaveProp('allowFontScaling', false);
  expect(label).toHaveStyle({ fontSize: 15 * 1.3, lineHeight: 22 * 1.3 });
});

test('a dialog rotates with a tablet', async () => {
  await launchIntoExam(device);
  await pressButton('Consegna');
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});

test('a quiz does not close on a swipe from its middle', async () => {
  await launchIntoQuiz(device);
  const quizScreen = screen.UNSAFE_root.find(({ props }) => props.screenId?.startsWith('Quiz'));
  expect(quizScreen.props.fullScreenSwipeEnabled).toBe(false);
});

test('a glossary word has the colour of a link, since Android draws every underline solid', async () => {
  await launchIntoQuiz(device);
  expect(screen.getByRole('link')).toHaveStyle({ color: lightColors.link });
});

test('the search results end above the keyboard', async () => {
  await renderApp(device);
  await pressButton('Cerca');
  const container = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  fireEvent(container, 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  });
  const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
  act(() =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates,
    }),
  );
  await advancePastPressGuard();

  expect(container).toHaveStyle({ paddingBottom: 300 });
});
