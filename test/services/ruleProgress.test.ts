import { dumpProgress } from './support/databaseState';
import {
  answerQuestions,
  completeExam,
  completeStudySession,
  listQuestionIds,
  seedProgress,
} from './support/learnerActions';
import { captureStatements } from './support/statementLog';
import { createSyntheticTables, replaceTexts, withdrawQuestions } from './support/syntheticTables';
import { launchTestApp, updateContent, type TestApp } from './support/testApp';
import { HEAVY_HISTORY, seedHistory } from '../../dev/seedHistory';
import { DAY_MS } from '../../domain/localDay';
import { loadRuleProgress } from '../../services/progressService';
import { startStudySession } from '../../services/studyService';

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
});

async function loadRule(groupId: string) {
  return (await loadRuleProgress(app.context)).get(groupId);
}

function startRetest() {
  return startStudySession(app.context, { mode: 'retest' });
}

test('an exam changes the rules of its answers, and not those of its blanks', async () => {
  await completeExam(app, { wrongCount: 1, blankCount: 28 });
  const states = [...(await loadRuleProgress(app.context)).values()].map(({ state }) => state);
  expect(states.filter((state) => state !== 'unseen').sort()).toEqual(['learning', 'retestPending']);
});

test('a seeded history has its rule progress', async () => {
  await seedHistory(app.context, { ...HEAVY_HISTORY, examCount: 0 });
  expect(await loadRule('group-A0')).toMatchObject({ answerCount: 2 });
});

describe('after a wrong answer', () => {
  beforeEach(() => answerQuestions(app, ['A0'], { isCorrect: false }));

  test('clearing the review leaves the retest pending', async () => {
    await answerQuestions(app, ['A0'], { isCorrect: true });
    await answerQuestions(app, ['A0'], { isCorrect: true });
    expect(await loadRule('group-A0')).toMatchObject({ state: 'retestPending', isLastAnswerWrong: false });
  });

  test('no retest is available on the same day', async () => {
    await expect(startRetest()).rejects.toThrow('No question');
  });

  test('the retest of the next day has another statement of the rule', async () => {
    app.clock.now += DAY_MS;
    expect(listQuestionIds(await startRetest())).toEqual(['A1']);
  });

  test('retests after one and seven more days make the rule learned', async () => {
    for (const dayCount of [1, 7]) {
      app.clock.now += dayCount * DAY_MS;
      await completeStudySession(app, await startRetest(), true);
    }
    expect(await loadRule('group-A0')).toMatchObject({ state: 'learned', learnedAt: app.clock.now });
  });

  test('a retest after a month has the 20 longest overdue rules', async () => {
    app.clock.now -= DAY_MS;
    const ruleIndexes = Array.from({ length: 20 }, (_, index) => index);
    await answerQuestions(
      app,
      ruleIndexes.map((index) => `B${2 * index}`),
      { isCorrect: false },
    );
    app.clock.now += 30 * DAY_MS;
    const expectedIds = ruleIndexes.map((index) => `B${2 * index + 1}`);
    expect(listQuestionIds(await startRetest()).sort()).toEqual(expectedIds.sort());
  });

  test('withdrawing its question makes the rule unseen', async () => {
    await updateContent(app, withdrawQuestions(app.tables, ['A0']));
    expect(await loadRule('group-A0')).toMatchObject({ state: 'unseen' });
  });

  test('regrouping its question moves the retest to the new rule', async () => {
    const tables = createSyntheticTables();
    tables.questions[0].groupId = 'group-A5';
    await updateContent(app, tables);
    expect([await loadRule('group-A0'), await loadRule('group-A5')]).toMatchObject([
      { state: 'unseen' },
      { state: 'retestPending' },
    ]);
  });
});

test('a rule that an update leaves with one answered statement is learned', async () => {
  await answerQuestions(app, ['A0'], { isCorrect: true });
  await updateContent(app, withdrawQuestions(app.tables, ['A1']));
  expect(await loadRule('group-A0')).toMatchObject({ state: 'learned' });
});

test('an update of texts alone does not read the history', async () => {
  const statements = await captureStatements(app, () =>
    updateContent(app, replaceTexts(app.tables, { A0: 'Reworded' })),
  );
  expect(statements).toContainEqual(expect.stringContaining('into "questions"'));
  expect(statements).not.toContainEqual(expect.stringMatching(/^select .*from "session_items"/));
});

test('the derived state equals the stored one when an exam interrupts a study session and the clock goes back', async () => {
  const session = await startStudySession(app.context, { mode: 'topic', filter: { topicId: 'A' }, size: 10 });
  await completeExam(app, { wrongCount: 10, blankCount: 10 });
  app.clock.now -= 365 * DAY_MS;
  await completeStudySession(app, session, true);
  await seedProgress(app);
  const progressBefore = dumpProgress(app);
  await updateContent(app, createSyntheticTables(46));
  expect(dumpProgress(app)).toEqual(progressBefore);
});
