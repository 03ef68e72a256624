import { createExamIndex, createTopic, listQuestionIds, StudyHistory } from './support/studyFixtures';
import { createItemRecorder } from '../../../dev/simulation/createItemRecorder';
import { DAY_MS } from '../../../domain/localDay';
import { shuffleItems } from '../../../domain/random';

const index = createExamIndex();
const recordItem = createItemRecorder(index);
let history: StudyHistory;

beforeEach(() => {
  history = new StudyHistory(index, recordItem);
});

describe('evidence threshold', () => {
  test('requires 50 answers from a new learner', () => {
    expect(history.getEstimate()).toMatchObject({ missingAnswerCount: 50, hasAnswers: false });
  });

  test.each(['step', 'retest'] as const)('counts no answer in %s mode', (mode) => {
    history.recordAnswers(['t0.0.0', 't0.0.1'], true, mode);
    expect(history.getEstimate()).toMatchObject({ missingAnswerCount: 50, hasAnswers: true });
  });

  test('counts every answer of an exam', () => {
    history.recordExams(1, 5);
    expect(history.getEstimate()).toMatchObject({ missingAnswerCount: 20 });
  });

  test('is met by two exams', () => {
    history.recordExams(2, 5);
    expect(history.getEstimate().status).toBe('available');
  });

  test('counts at most two answers of one topic', () => {
    history.recordAnswers(listQuestionIds(index.slice(0, 1)), true);
    expect(history.getEstimate()).toMatchObject({ missingAnswerCount: 48 });
  });

  test('counts a repeated question once', () => {
    history.recordAnswers(['t0.0.0', 't0.0.0', 't0.0.0'], true);
    expect(history.getEstimate()).toMatchObject({ missingAnswerCount: 49 });
  });

  test('requires no more answers than a topic has questions', () => {
    expect(new StudyHistory([createTopic('a', [1])]).getEstimate()).toMatchObject({ missingAnswerCount: 1 });
  });
});

describe('180 days after ten perfect exams', () => {
  beforeEach(() => {
    history.recordExams(10, 0);
    history.now += 180 * DAY_MS;
  });

  test('the probability is below 65%', () => {
    expect(history.getProbability()).toBeLessThan(0.65);
  });

  test('an exam with 9 errors lowers it further', () => {
    const initialProbability = history.getProbability();
    history.recordExams(1, 9);
    expect(history.getProbability()).toBeLessThan(initialProbability);
  });
});

test('is within 15 points of the truth although targeted quizzes prefer the weak rules', () => {
  const trueProbability = history.simulateTargetedQuizzes(100);
  expect(Math.abs(history.getProbability() - trueProbability)).toBeLessThan(0.15);
});

test('is below 50% when five exams with 6 errors follow 1,000 study answers at 97%', () => {
  for (const id of shuffleItems(listQuestionIds(index), history.random).slice(0, 1000))
    history.recordAnswers([id], history.random() < 0.97);
  history.recordExams(5, 6);
  expect(history.getProbability()).toBeLessThan(0.5);
});

test.each([
  { errorsPerExam: 1, min: 0.9, max: 0.99 },
  { errorsPerExam: 3, min: 0.45, max: 0.7 },
  { errorsPerExam: 6, min: 0.05, max: 0.17 },
  { errorsPerExam: 15, min: 0, max: 0.001 },
])('is between $min and $max after ten exams with $errorsPerExam errors each', (row) => {
  history.recordExams(10, row.errorsPerExam);
  expect(history.getProbability()).toBeGreaterThan(row.min);
  expect(history.getProbability()).toBeLessThan(row.max);
});

test.each([2, 6, 12])('expects about %i errors after ten exams with that many', (errorsPerExam) => {
  history.recordExams(10, errorsPerExam);
  expect(Math.abs(history.getFigures().expectedErrorCount - errorsPerExam)).toBeLessThan(1);
});

test('the expected errors of a beginner fall while the probability stays near 0', () => {
  history.recordExams(5, 14);
  const { expectedErrorCount } = history.getFigures();
  history.recordExams(10, 9);
  expect(history.getFigures().expectedErrorCount).toBeLessThan(expectedErrorCount - 2);
  expect(history.getProbability()).toBeLessThan(0.02);
});

test('changes by less than 5 points when the errors are reviewed correctly ten times', () => {
  history.recordExams(5, 4);
  const initialProbability = history.getProbability();
  for (let count = 0; count < 10; count += 1) history.recordAnswers(history.wrongIds, true, 'review');
  expect(Math.abs(history.getProbability() - initialProbability)).toBeLessThan(0.05);
});

test('is within 5 points of 12% after fifty exams with 6 errors, each reviewed at once', () => {
  for (let examIndex = 0; examIndex < 50; examIndex += 1) {
    history.recordExams(1, 6);
    history.recordAnswers(history.wrongIds.slice(-12), true, 'review');
  }
  expect(Math.abs(history.getProbability() - 0.12)).toBeLessThan(0.05);
});

test('credits memorized statements once exams show that they are recalled', () => {
  history = new StudyHistory(createExamIndex(4, 5));
  const questionIds = listQuestionIds(history.index);
  for (const id of questionIds) history.recordAnswers([id], history.random() < 0.6);
  history.recordExams(30, 1);
  expect(history.getProbability()).toBeGreaterThan(0.8);
});

describe('after five exams with 4 blanks', () => {
  beforeEach(() => history.recordExams(5, 4, null));

  test('still expects 3 errors after 3,500 correct study answers', () => {
    history.recordAnswers(
      listQuestionIds(index).filter((id) => /[0-4]$/.test(id)),
      true,
    );
    expect(history.getFigures().expectedErrorCount).toBeGreaterThan(3);
  });

  test('exceeds 90% after ten complete and correct exams', () => {
    history.recordExams(10, 0);
    expect(history.getProbability()).toBeGreaterThan(0.9);
  });
});

test('is below 10% when two exams with 6 errors follow perfect step quizzes', () => {
  const stepQuestionIds = listQuestionIds(index).filter((id) => /[01]$/.test(id));
  history.recordAnswers(stepQuestionIds, true, 'step');
  history.recordExams(2, 6);
  expect(history.getProbability()).toBeLessThan(0.1);
});

test.each(['step', 'rule', 'figure', 'guide', 'search', 'saved'] as const)(
  'rises by less than 5 points when five rules of each topic are practised in %s mode',
  (mode) => {
    history.recordExams(5, 5);
    const initialProbability = history.getProbability();
    const chosenRules = index.flatMap(({ rules }) => rules.slice(0, 5));
    history.recordAnswers(
      chosenRules.flatMap(({ questions }) => questions.map(({ id }) => id)),
      true,
      mode,
    );
    expect(history.getProbability()).toBeLessThan(initialProbability + 0.05);
  },
);

test('exceeds 80% when 1,400 correct study answers follow an exam that was left blank', () => {
  history.recordExams(1, 30, null);
  history.recordAnswers(
    listQuestionIds(index).filter((id) => /[01]$/.test(id)),
    true,
  );
  expect(history.getProbability()).toBeGreaterThan(0.8);
});

test.each([365, -365, -20_000])('stays above 90% after a perfect exam with the clock %i days off', (days) => {
  history.recordExams(20, 1);
  history.now += days * DAY_MS;
  history.recordExams(1, 0);
  history.now -= days * DAY_MS;
  expect(history.getProbability()).toBeGreaterThan(0.9);
});

test('follows a recent improvement', () => {
  history.recordExams(30, 9);
  history.recordExams(10, 1);
  expect(history.getProbability()).toBeGreaterThan(0.6);
});

test('follows a recent decline', () => {
  history.recordExams(20, 1);
  history.recordExams(4, 8);
  expect(history.getProbability()).toBeLessThan(0.4);
});

describe('after an improvement', () => {
  let initialProbability: number;

  beforeEach(() => {
    history.recordExams(20, 10);
    history.recordExams(20, 1);
    initialProbability = history.getProbability();
  });

  test('decreases after 180 days without practice', () => {
    history.now += 180 * DAY_MS;
    expect(history.getProbability()).toBeLessThan(initialProbability - 0.2);
  });

  test('is unchanged when the clock jumps back', () => {
    history.now -= 365 * DAY_MS;
    expect(history.getProbability()).toBe(initialProbability);
  });
});
