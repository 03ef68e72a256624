import { screen } from '@testing-library/react-native';

import { createDevice, renderApp, selectValues, setFontScale } from './support/app';
import { createTables, SMALL_TOPIC } from './support/createTables';
import { openTab, pressButton, selectOption } from './support/interactions';
import { storeTopicSession } from './support/storedProgress';
import type { TestDevice } from '../support/createTestDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

async function openGuide(name: RegExp) {
  await renderApp(device);
  await openTab('Argomenti');
  await selectOption('Guide');
  await pressButton(name);
}

test('the quiz of a guide asks its own statements', async () => {
  await openGuide(/^Guida di prova/);
  await pressButton('Mettiti alla prova · 2 domande');
  expect(selectValues(device, 'select question_id from session_items order by 1')).toEqual([
    '10400',
    '10401',
  ]);
});

test.each([
  [1, 'row'],
  [2, 'column'],
])('at a font scale of %d, the cells of a wide table row form a %s', async (fontScale, flexDirection) => {
  device = await createDevice(createTables());
  device.tables.guides[0].body = '| Strada | Veicolo |\n| - | - |\n| Extraurbana | Autoarticolato |';
  setFontScale(fontScale);
  await openGuide(/^Guida di prova/);
  expect(screen.getByLabelText('Strada: Extraurbana, Veicolo: Autoarticolato')).toHaveStyle({
    flexDirection,
  });
});

test('the glossary lists the terms of the selected letter', async () => {
  device = await createDevice(createTables());
  device.tables.glossary.push({ ...device.tables.glossary[0], term: 'abitacolo', forms: [] });
  await openGuide(/^Glossario/);
  await selectOption('C');

  expect(screen.getByText('Carreggiata')).toBeOnTheScreen();
  expect(screen.queryByText('Abitacolo')).toBeNull();
});

describe('"Ripasso finale"', () => {
  async function openFinalReview() {
    await renderApp(device);
    await pressButton(/^Ripasso finale/);
  }

  test('lists the missed rules, then the key points of the weakest topic', async () => {
    const [missedId] = await storeTopicSession(device, SMALL_TOPIC, ['wrong', 'correct', 'correct']);
    await openFinalReview();

    const [rule, firstKeyPoint] = screen.getAllByText(/^(Spiegazione|Punto) /);
    expect(rule).toHaveTextContent(`Spiegazione ${missedId}`);
    expect(firstKeyPoint).toHaveTextContent('Punto 3');
  });

  test('says so when no rule is missed', async () => {
    await openFinalReview();
    expect(screen.getByText(/^Nessuna regola da ricontrollare/)).toBeOnTheScreen();
  });
});
