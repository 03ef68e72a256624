import {
  applyRuleAnswer,
  getDaysUntilRetest,
  isRetestDue,
  UNSEEN_RULE_PROGRESS,
} from '../../domain/ruleProgress';
import { computeLearnedGain, countRulesByState, listDueGroupIds } from '../../domain/ruleSummary';

type Answer = [statementId: string, isCorrect: boolean, day: number];

function getTime(day: number, hour = 12, minute = 0) {
  return new Date(2027, 2, 20 + day, hour, minute).getTime();
}

function applyAnswers(answers: Answer[], ruleStatementCount = 3) {
  return answers.reduce(
    (progress, [statementId, isCorrect, day]) =>
      applyRuleAnswer(progress, { statementId, ruleStatementCount, isCorrect, answeredAt: getTime(day) }),
    UNSEEN_RULE_PROGRESS,
  );
}

function createRules(answersByGroupId: Record<string, Answer[]>) {
  return new Map(Object.entries(answersByGroupId).map(([id, answers]) => [id, applyAnswers(answers)]));
}

const LEARNING: Answer[] = [['a', true, 0]];
const LEARNED: Answer[] = [...LEARNING, ['b', true, 0]];
const MISSED: Answer[] = [['a', false, 0]];
const RETESTED_ONCE: Answer[] = [...MISSED, ['b', true, 1]];

afterEach(() => jest.restoreAllMocks());

test.each<[string, string, Answer[]]>([
  ['one correct answer', 'learning', LEARNING],
  ['two correct answers to one statement', 'learning', [...LEARNING, ...LEARNING]],
  ['correct answers to two statements', 'learned', LEARNED],
  ['a wrong answer', 'retestPending', MISSED],
  ['a wrong answer to a learned rule', 'retestPending', [...LEARNED, ...MISSED]],
  ['two correct answers on the day of an error', 'retestPending', [...MISSED, ...LEARNED]],
  ['a second retest one day early', 'retestPending', [...RETESTED_ONCE, ['c', true, 7]]],
  ['both retests', 'learned', [...RETESTED_ONCE, ['c', true, 8]]],
])('the state after %s is %s', (_name, expectedState, answers) => {
  expect(applyAnswers(answers).state).toBe(expectedState);
});

test.each<[string, number, Answer[]]>([
  ['a wrong answer', 1, MISSED],
  ['the first retest', 7, RETESTED_ONCE],
  ['a first retest one month late', 7, [...MISSED, ['b', true, 30]]],
  ['a correct answer between the retests', 5, [...RETESTED_ONCE, ['c', true, 3]]],
  ['a failed second retest', 1, [...RETESTED_ONCE, ['c', false, 8]]],
  ['a review of the missed statement on the due day', 0, [...MISSED, ['a', true, 1]]],
  ['a wrong answer stored after one dated a year ahead', 1, [['b', false, 365], ...MISSED]],
])('after %s the retest is due in %i days', (_name, expectedDayCount, answers) => {
  expect(getDaysUntilRetest(applyAnswers(answers).retest!, getTime(answers.at(-1)![2]))).toBe(
    expectedDayCount,
  );
});

describe('a rule with one statement', () => {
  test('is learned by one correct answer', () => {
    expect(applyAnswers(LEARNING, 1).state).toBe('learned');
  });

  test('is retested on that statement', () => {
    expect(applyAnswers([...MISSED, ['a', true, 1], ['a', true, 8]], 1).state).toBe('learned');
  });
});

describe('a retest', () => {
  test('falls due at local midnight', () => {
    const times = [getTime(0, 23, 59), getTime(1, 0, 0)];
    expect(times.map((time) => isRetestDue(applyAnswers(MISSED), time))).toEqual([false, true]);
  });

  test.each([
    ['UTC-8', 480, false],
    ['UTC+1', -60, false],
    ['UTC+9', -540, true],
  ])('follows the midnight of the current time zone, %s', (_name, offsetMinutes, isDue) => {
    const answer = { statementId: 'a', ruleStatementCount: 2, isCorrect: false };
    const progress = applyRuleAnswer(UNSEEN_RULE_PROGRESS, {
      ...answer,
      answeredAt: Date.UTC(2027, 0, 8, 12),
    });
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);
    expect(isRetestDue(progress, Date.UTC(2027, 0, 8, 16))).toBe(isDue);
  });

  test('is due at once if it was scheduled in the future', () => {
    expect(isRetestDue(applyAnswers([['a', false, 365]]), getTime(0))).toBe(true);
  });
});

test('lists the due rules from the longest overdue', () => {
  const rules = createRules({
    late: [['a', false, 2]],
    early: MISSED,
    waiting: RETESTED_ONCE,
    other: LEARNED,
  });
  expect(listDueGroupIds(rules, getTime(3))).toEqual(['early', 'late']);
});

test('counts the rules by state', () => {
  const rules = createRules({ a: [], b: LEARNING, c: MISSED, d: LEARNED, e: LEARNED });
  expect(countRulesByState(rules)).toEqual({ unseen: 1, learning: 1, retestPending: 1, learned: 2 });
});

test.each<[string, number, Answer[], number]>([
  ['learned six days ago', 1, LEARNED, 6],
  ['learned seven days ago', 0, LEARNED, 7],
  ['learned long ago and answered again today', 0, [...LEARNED, ['c', true, 30]], 30],
  ['learned long ago and missed today', -1, [...LEARNED, ['c', false, 30]], 30],
  ['learned and missed within the week', 0, [...LEARNED, ['c', false, 1]], 2],
  ['learned again by its retests', 1, [...LEARNED, ...RETESTED_ONCE, ['c', true, 8]], 8],
  ['learned on a future day', 0, LEARNED, -365],
])('a rule %s adds %i to the gain', (_name, expectedGain, answers, day) => {
  expect(computeLearnedGain(createRules({ a: answers }), getTime(day))).toBe(expectedGain);
});
