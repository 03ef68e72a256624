import { fireEvent, screen } from '@testing-library/react-native';

import { createDevice, renderApp, resetProgress, selectValues } from './support/app';
import { createTablesWithChanges, SMALL_TOPIC } from './support/createTables';
import {
  getHeading,
  getOption,
  listLabels,
  openTab,
  pressButton,
  pressElement,
  selectOption,
  advancePastPressGuard,
} from './support/interactions';
import {
  answerQuestion,
  answerQuizQuestions,
  getShownQuestion,
  launchIntoExam,
  launchIntoQuiz,
  submitExam,
} from './support/sessions';
import { createOutcomes, storeTopicSession } from './support/storedProgress';
import { lightColors } from '../../constants/theme';
import { type TestDevice } from '../support/createTestDevice';

const SEARCH_FIELD = 'Cerca domande, segnali e parole';
const SEARCHED_STATEMENT = 'La velocità dell’astronave cresce del 50%';

const TWO_SEARCHED_STATEMENTS = {
  10301: { text: SEARCHED_STATEMENT },
  10302: { text: 'Le astronavi volano' },
};

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice(createTablesWithChanges({ 10301: { text: SEARCHED_STATEMENT } }));
});

async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText(SEARCH_FIELD), query);
  await advancePastPressGuard();
}

async function launchIntoSearch(query: string) {
  await renderApp(device);
  await pressButton('Cerca');
  await typeQuery(query);
}

describe('the sign library', () => {
  beforeEach(async () => {
    await renderApp(device);
    await openTab('Argomenti');
    await selectOption('Segnali');
    await selectOption('Precedenza');
  });

  test('lists the figures of the selected family', () => {
    const expectedNames = ['Segnale 10300', 'Segnale 10301', 'Segnale 10302'];
    expect(listLabels(screen.getAllByRole('button', { name: /^Segnale/ }))).toEqual(expectedNames);
  });

  test('a sign shows its meaning and its statements with their answers', async () => {
    await pressButton('Segnale 10301');
    expect(screen.getByText('Significato 10301')).toBeOnTheScreen();
    expect(screen.getByText(SEARCHED_STATEMENT)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Falso' })).toBeOnTheScreen();
  });

  test('practice asks only the statements of the sign', async () => {
    await pressButton('Segnale 10301');
    await pressButton('Inizia 1 domanda');
    await answerQuizQuestions(device, ['correct']);

    expect(getHeading('Tutte giuste!')).toBeOnTheScreen();
    expect(selectValues(device, 'select question_id from question_stats')).toEqual(['10301']);
  });
});

describe('search', () => {
  test.each(["  dell'astronave   VELOCITA' ", '50%', '10301'])(
    '%j finds the one statement',
    async (query) => {
      await launchIntoSearch(query);
      expect(getHeading('Domande (1)')).toBeOnTheScreen();
      expect(screen.getByText(SEARCHED_STATEMENT)).toBeOnTheScreen();
    },
  );

  test('a typo shows the results of the intended word, and says so', async () => {
    await launchIntoSearch('astronafe');
    expect(screen.getByText('Risultati per «astronave»')).toBeOnTheScreen();
    expect(screen.getByText(SEARCHED_STATEMENT)).toBeOnTheScreen();
  });

  test('a result of the theory opens its rule', async () => {
    await launchIntoSearch('spiegazione');
    await pressElement(screen.getAllByRole('button', { name: /, Regola · / })[0]!);
    expect(screen.getByRole('button', { name: 'Allenati su questa regola' })).toBeOnTheScreen();
  });

  test('starts a quiz on the results', async () => {
    device = await createDevice(createTablesWithChanges(TWO_SEARCHED_STATEMENTS));
    await launchIntoSearch('astronave');
    await pressButton('Quiz su queste domande');

    expect(selectValues(device, 'select question_id from session_items order by 1')).toEqual([
      '10301',
      '10302',
    ]);
  });

  test('highlights the match', async () => {
    await launchIntoSearch('velocita');
    expect(screen.getByText('velocità')).toHaveStyle({ backgroundColor: lightColors.accentContainer });
  });

  test('finds a sign by name and opens it', async () => {
    device.tables.figures.find(({ id }) => id === '10302')!.name = 'Dosso';
    await launchIntoSearch('dossi');
    await pressButton('Dosso');
    expect(screen.getByText('Significato 10302')).toBeOnTheScreen();
  });

  test('finds a glossary word', async () => {
    await launchIntoSearch('carregg');
    expect(screen.getByText('Definizione di prova')).toBeOnTheScreen();
  });

  test('a result opens the question with its figure, answer, explanation and record', async () => {
    await storeTopicSession(device, SMALL_TOPIC, createOutcomes({ wrongCount: 3 }));
    await launchIntoSearch('astronave');
    await pressButton(/^Domanda 10301/);

    expect(screen.getByRole('img', { name: 'Disegno 10301' })).toBeOnTheScreen();
    expect(screen.getByText('Risposta corretta: Falso')).toBeOnTheScreen();
    expect(screen.getByText('Motivo 10301')).toBeOnTheScreen();
    expect(screen.getByText(/^È nel ripasso: sparisce dopo 2/)).toBeOnTheScreen();
  });

  test('a query of 400 characters without a match offers a new search', async () => {
    await launchIntoSearch('_"\\x'.repeat(100));
    expect(getHeading('Nessun risultato')).toBeOnTheScreen();

    await pressButton('Nuova ricerca');
    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('');
    expect(getHeading('Cosa cerchi?')).toBeOnTheScreen();
  });
});

describe('saved questions', () => {
  async function saveFromSearch() {
    await launchIntoSearch('astronave');
    await pressButton('Salva la domanda');
    await pressButton('Indietro');
    return SEARCHED_STATEMENT;
  }

  async function saveFromFeedback() {
    await launchIntoQuiz(device);
    const { text } = await answerQuestion(device, 'correct');
    await pressButton('Salva la domanda');
    await pressButton('Indietro');
    return text;
  }

  async function saveFromResult() {
    await launchIntoExam(device);
    const { text } = getShownQuestion(device);
    await submitExam();
    await pressElement(screen.getAllByRole('button', { name: 'Salva la domanda' })[0]!);
    await pressButton('Home');
    return text;
  }

  async function openSavedQuestions() {
    await openTab('Ripasso');
    await selectOption(/^Salvate/);
  }

  test.each([
    ['search', saveFromSearch],
    ['feedback', saveFromFeedback],
    ['an exam result', saveFromResult],
  ])('one saved from %s is listed apart from the errors', async (_origin, saveQuestion) => {
    const statement = await saveQuestion();
    await openSavedQuestions();

    expect(screen.getByText(statement)).toBeOnTheScreen();
    expect(getOption('Errori (0)')).toBeOnTheScreen();
  });

  test('can be practised', async () => {
    await saveFromSearch();
    await openSavedQuestions();
    await pressButton('Inizia 1 domanda');
    expect(getShownQuestion(device).id).toBe('10301');
  });

  test('a second tap on a bookmark restores its question and removes no other', async () => {
    device = await createDevice(createTablesWithChanges(TWO_SEARCHED_STATEMENTS));
    await launchIntoSearch('astronave');
    for (const button of screen.getAllByRole('button', { name: 'Salva la domanda' }))
      await pressElement(button);
    await pressButton('Indietro');
    await openSavedQuestions();
    const pressFirstBookmark = () =>
      pressElement(screen.getAllByRole('button', { name: /^(Salva|Togli)/ })[0]!);

    await pressFirstBookmark();
    expect(getOption('Salvate (1)')).toBeOnTheScreen();
    await pressFirstBookmark();
    expect(getOption('Salvate (2)')).toBeOnTheScreen();
  });

  test('after the last one is removed, the next visit shows the empty state', async () => {
    await saveFromSearch();
    await openSavedQuestions();
    await pressButton('Togli dalle domande salvate');
    await openTab('Home');
    await openSavedQuestions();
    expect(getHeading('Nessuna domanda salvata')).toBeOnTheScreen();
  });

  test('the reset dialog names them', async () => {
    await renderApp(device);
    await openTab('Impostazioni');
    await pressButton('Azzera progressi');
    expect(screen.getByText(/^Verranno cancellati .* domande salvate/)).toBeOnTheScreen();
  });

  test('reset clears them', async () => {
    await saveFromSearch();
    await resetProgress();
    await openSavedQuestions();
    expect(getHeading('Nessuna domanda salvata')).toBeOnTheScreen();
  });
});
