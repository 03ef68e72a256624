import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  launchOnNewDevice,
  MINUTE_MS,
  restartApp,
  rotateDevice,
  SECOND_MS,
  selectValues,
  suspendApp,
} from './support/app';
import {
  advancePastPressGuard,
  advanceTimers,
  getButton,
  getHeading,
  getOption,
  openTab,
  pressButton,
  pressDialogButton,
  pressElement,
  pressWithoutWaiting,
  selectOption,
  showAllRows,
} from './support/interactions';
import {
  answerExamQuestions,
  answerQuestion,
  getShownQuestion,
  startExam,
  submitExam,
} from './support/sessions';
import { createOutcomes } from './support/storedProgress';
import { failStatement } from '../../dev/stand-ins/interceptStatements';
import type { TestDevice } from '../support/createTestDevice';

const SUBMIT_DIALOG = 'Vuoi consegnare?';
const ABANDON_DIALOG = 'Vuoi uscire dall’esame?';

let device: TestDevice;

beforeEach(async () => {
  device = await launchOnNewDevice();
  await startExam();
});

describe('answering', () => {
  test('a whole exam takes 33 taps: start, 30 answers, submit and confirm', async () => {
    await answerExamQuestions(device, createOutcomes({ correctCount: 30 }));
    await pressButton('Consegna');
    expect(screen.getByText(/^Hai risposto a tutte le domande/)).toBeOnTheScreen();
    await pressDialogButton(SUBMIT_DIALOG, 'Consegna');

    expect(screen.getByText('0/3 errori')).toBeOnTheScreen();
  });

  test('a first answer shows as selected before the exam advances', async () => {
    pressWithoutWaiting(getOption('Falso'));
    await advanceTimers(50);
    expect(getOption('Falso')).toBeChecked();

    await advancePastPressGuard();
    expect(getHeading('Domanda 2 di 30')).toBeOnTheScreen();
    expect(getOption('Falso')).not.toBeChecked();
  });

  test('the advance wraps around and skips answered questions', async () => {
    await selectOption('Vero');
    await pressButton('Domanda 30, senza risposta');
    await selectOption('Vero');
    expect(getHeading('Domanda 2 di 30')).toBeOnTheScreen();
  });

  test('selecting a question cancels the pending advance', async () => {
    pressWithoutWaiting(getOption('Vero'));
    await advanceTimers(50);
    await pressButton('Domanda 9, senza risposta');
    expect(getHeading('Domanda 9 di 30')).toBeOnTheScreen();
  });

  test('the position chips also work on a short window', async () => {
    await rotateDevice();
    await pressButton('Domanda 4, senza risposta');
    expect(getHeading('Domanda 4 di 30')).toBeOnTheScreen();
  });

  test('a changed answer stays on its question and is the one that counts', async () => {
    await answerQuestion(device, 'wrong');
    await pressButton('Domanda precedente');
    await answerQuestion(device, 'correct');
    expect(getHeading('Domanda 1 di 30')).toBeOnTheScreen();

    await submitExam();
    expect(screen.getByText('29 errori (massimo 3)')).toBeOnTheScreen();
  });

  test('an answered question shows no aid and no topic', async () => {
    const { text } = await answerQuestion(device, 'wrong');
    await pressButton('Domanda 1, con risposta');

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
    expect(screen.queryByText(/Tema|Segnale|Regola|Spiegazione|Motivo|^La$/)).toBeNull();
    expect(screen.queryByLabelText(/Leggi|Salva|Segnale|Significato/)).toBeNull();
  });
});

describe('dialogs', () => {
  test('the submit dialog counts the blanks', async () => {
    await selectOption('Vero');
    await pressButton('Consegna');
    expect(screen.getByText(/^Ci sono 29 domande senza risposta/)).toBeOnTheScreen();
  });

  test.each([
    ['Consegna', 'Annulla', SUBMIT_DIALOG],
    ['Esci dall’esame', 'Resta', ABANDON_DIALOG],
  ])('"%s" and then "%s" continues the exam', async (openLabel, cancelLabel, dialogTitle) => {
    await pressButton(openLabel);
    await pressDialogButton(dialogTitle, cancelLabel);

    expect(screen.queryByText(dialogTitle)).toBeNull();
    expect(getHeading('Domanda 1 di 30')).toBeOnTheScreen();
  });

  test('an abandoned exam enters neither history nor statistics', async () => {
    await answerQuestion(device, 'wrong');
    await pressButton('Esci dall’esame');
    await pressDialogButton(ABANDON_DIALOG, 'Esci');

    await openTab('Statistiche');
    expect(getHeading('Nessun dato: inizia un quiz')).toBeOnTheScreen();
    expect(selectValues(device, 'select state from sessions')).toEqual(['abandoned']);
  });
});

describe('the deadline', () => {
  test('a restart before it resumes at the first blank question with the remaining time', async () => {
    await selectOption('Vero');
    const { text } = getShownQuestion(device);
    await restartApp(device, 5 * MINUTE_MS);

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(getButton('Domanda 1, con risposta')).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: 'Tempo rimasto 15:00' })).toBeOnTheScreen();
  });

  test('a restart after it opens on the result, with the whole duration as time used', async () => {
    await answerQuestion(device, 'correct');
    await restartApp(device, 90 * MINUTE_MS);

    expect(screen.getByText('29 errori (massimo 3)')).toBeOnTheScreen();
    expect(screen.getByText('Tempo usato 20:00')).toBeOnTheScreen();
  });

  test('an exam that expires in the background says that the time ran outside the app', async () => {
    await suspendApp(device, 25 * MINUTE_MS);
    expect(getHeading('Tempo scaduto')).toBeOnTheScreen();
    expect(screen.getByText(/^Il tempo scorre anche quando esci/)).toBeOnTheScreen();
  });

  test.each([
    ['the submit dialog', 'Consegna', SUBMIT_DIALOG],
    ['the abandon dialog', 'Esci dall’esame', ABANDON_DIALOG],
    ['the figure viewer', 'Ingrandisci la figura', 'Figura'],
  ])('expiry closes %s', async (_name, openLabel, title) => {
    await pressButton(openLabel);
    expect(getHeading(title)).toBeOnTheScreen();
    await advanceClock(device, 20 * MINUTE_MS);

    expect(getHeading('Bocciato')).toBeOnTheScreen();
    expect(screen.queryByText(title, { includeHiddenElements: true })).toBeNull();
  });

  test('an answer after it is rejected', async () => {
    device.clock.now += 20 * MINUTE_MS;
    await answerQuestion(device, 'correct');
    expect(screen.getByText('30 errori (massimo 3)')).toBeOnTheScreen();
  });

  test('a failed automatic submission is reported and can be repeated', async () => {
    device.setInterceptor(failStatement(/^commit/));
    await advanceClock(device, 20 * MINUTE_MS);
    expect(screen.getByText(/^Non è stato possibile salvare/)).toBeOnTheScreen();

    await submitExam();
    expect(getHeading('Bocciato')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  beforeEach(async () => {
    await answerExamQuestions(device, ['correct', 'wrong']);
    device.clock.now += 95 * SECOND_MS;
    await submitExam();
  });

  test('shows the time used', () => {
    expect(screen.getByText('Tempo usato 01:35')).toBeOnTheScreen();
    expect(screen.queryByText('Tempo scaduto')).toBeNull();
  });

  test('gives a failed score against its maximum, never as a fraction of it', () => {
    expect(screen.getByText('29 errori (massimo 3)')).toBeOnTheScreen();
    expect(screen.queryByText(/29\/3/)).toBeNull();
  });

  test('counts the blanks', () => {
    expect(screen.getByText('28 domande senza risposta')).toBeOnTheScreen();
  });

  test('lists the topic with most errors first, and opens it', async () => {
    const [firstRow] = screen.getAllByRole('button', { name: /^Tema/ });
    expect(firstRow).toHaveAccessibleName(/, 2 errori$/);
    await pressElement(firstRow);
    expect(getHeading(/^Argomento/)).toBeOnTheScreen();
  });

  test('offers a review of exactly its errors', async () => {
    await pressButton('Ripassa questi 29 errori');
    expect(screen.getByText('1/29')).toBeOnTheScreen();
  });

  test('only the wrong answers, not the blanks, enter review', async () => {
    await pressButton('Home');
    expect(screen.getByText('1 da ripassare')).toBeOnTheScreen();
  });

  test('filters to the wrong and the blank questions', async () => {
    await selectOption('Solo errori (29)');
    await showAllRows();

    expect(screen.queryByText('Domanda 1')).toBeNull();
    expect(screen.getByText('Domanda 2')).toBeOnTheScreen();
    expect(screen.getAllByText('Non risposta')).toHaveLength(28);
  });

  test('back goes Home, also after a second exam from "Nuovo esame"', async () => {
    await pressButton('Nuovo esame');
    await submitExam();
    await pressButton('Indietro');

    expect(getButton(/0 simulazioni superate su 2/)).toBeOnTheScreen();
  });
});
