import { screen } from '@testing-library/react-native';

import { createDevice, renderApp } from './support/app';
import { MEDIUM_TOPIC, SMALL_TOPIC } from './support/createTables';
import { getButton, openTab, pressElement } from './support/interactions';
import { createOutcomes, storeTopicSession } from './support/storedProgress';
import { lightColors } from '../../constants/theme';
import { DAY_MS } from '../../domain/localDay';

beforeEach(async () => {
  const device = await createDevice();
  await storeTopicSession(device, MEDIUM_TOPIC, createOutcomes({ correctCount: 10, wrongCount: 10 }));
  device.clock.now += DAY_MS;
  await storeTopicSession(device, SMALL_TOPIC, ['correct']);
  await renderApp(device);
  await openTab('Statistiche');
});

test.each(['11 imparate', '10 da ricontrollare', '113 da provare'])(
  'the rules by state include "%s"',
  (expectedText) => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('the answers per day end with yesterday and today', () => {
  expect(screen.getByLabelText(/^Grafico delle risposte al giorno.*0, 20, 1$/)).toBeOnTheScreen();
});

test('a tapped bar names its topic', async () => {
  await pressElement(screen.getByTestId('bar-6'));
  expect(getButton('7. Tema 7')).toBeOnTheScreen();
});

test('a topic with one correct answer is not green', () => {
  expect(screen.getByText('100%')).toHaveStyle({ color: lightColors.secondaryText });
});
