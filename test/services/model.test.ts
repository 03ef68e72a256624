import * as fc from 'fast-check';

import { selectRows } from './support/databaseState';
import * as actions from './support/modelActions';
import { ReferenceModel } from './support/ReferenceModel';
import { launchTestApp, type TestApp } from './support/testApp';
import { loadProgressOverview } from '../../services/progressService';

/** SQLite stores a boolean as 0 or 1. */
function formatRows(rows: unknown[][]) {
  return rows.map((row) => row.map((value) => (typeof value === 'boolean' ? Number(value) : value)).join());
}

function expectSameSessions(model: ReferenceModel, app: TestApp) {
  const rows = selectRows(
    app,
    `select session_id, state, deadline_at, error_count, passed, question_id, given_answer, is_correct
     from sessions left join session_items on session_id = sessions.id order by sequence, position`,
  );
  const expectedRows = model.sessions.flatMap(({ id, state, deadlineAt, errorCount, passed, items }) => {
    const sessionValues = [id, state, deadlineAt, errorCount, passed];
    return items.map((item) => [...sessionValues, item.questionId, item.givenAnswer, item.isCorrect]);
  });
  expect(formatRows(rows).join('\n')).toBe(formatRows(expectedRows).join('\n'));
}

function expectSameStats(model: ReferenceModel, app: TestApp) {
  const rows = selectRows(
    app,
    'select question_id, times_answered, times_wrong, in_review from question_stats',
  );
  const expectedRows = model
    .listStats()
    .map((stat) => [stat.questionId, stat.timesAnswered, stat.timesWrong, stat.inReview]);
  expect(formatRows(rows).sort().join('\n')).toBe(formatRows(expectedRows).sort().join('\n'));
}

async function expectSameOverview(model: ReferenceModel, app: TestApp) {
  const verdicts = model.sessions.flatMap((session) => session.passed ?? []);
  const studySession = model.getLastStudySession();
  const answeredCount = studySession?.items.filter((item) => item.givenAnswer !== null).length;
  const topics = ['A', 'B', 'C'].map((topicId) => {
    const stats = model.listCurrentStats().filter((stat) => stat.questionId.startsWith(topicId));
    return {
      seenCount: stats.length,
      answerCount: stats.reduce((sum, stat) => sum + stat.timesAnswered, 0),
      wrongCount: stats.reduce((sum, stat) => sum + stat.timesWrong, 0),
      reviewCount: stats.filter((stat) => stat.inReview).length,
    };
  });
  expect(await loadProgressOverview(app.context)).toMatchObject({
    topics,
    activeStudySession: studySession?.state === 'active' ? { id: studySession.id, answeredCount } : null,
    recentVerdicts: verdicts.slice(-5).reverse(),
    examTotals: { examCount: verdicts.length, passedCount: verdicts.filter(Boolean).length },
  });
}

function createCommand<Parameter>(
  applyAction: (model: ReferenceModel, app: TestApp, parameter: Parameter) => Promise<void>,
  parameters: fc.Arbitrary<Parameter>,
  isApplicable: (model: Readonly<ReferenceModel>) => boolean = () => true,
): fc.Arbitrary<fc.AsyncCommand<ReferenceModel, TestApp>> {
  return parameters.map((parameter) => ({
    check: isApplicable,
    toString: () => `${applyAction.name}(${JSON.stringify(parameter)})`,
    async run(model, app) {
      await applyAction(model, app, parameter);
      await expectSameSessions(model, app);
      expectSameStats(model, app);
      await expectSameOverview(model, app);
    },
  }));
}

const noParameter = fc.constant(null);
const answerChoice = fc.record({ index: fc.nat(29), isCorrect: fc.boolean() });
const singleAnswer = fc.tuple(answerChoice);
const concurrentAnswers = fc.array(answerChoice, { minLength: 2, maxLength: 12 });
const questionIds = actions.MODEL_TABLES.questions.map(({ id }) => id);
const contentChanges = fc.record({
  withdrawnIds: fc.subarray(questionIds, { maxLength: 2 }),
  changedIds: fc.subarray(questionIds, { maxLength: 10 }),
});

const hasExam = (model: Readonly<ReferenceModel>) => model.getLastExam() !== undefined;
const isStudying = (model: Readonly<ReferenceModel>) => model.getLastStudySession()?.state === 'active';
const hasReview = (model: Readonly<ReferenceModel>) => model.listCurrentStats().some((stat) => stat.inReview);

const commands = [
  createCommand(actions.applyExamStart, fc.constantFrom(20, 40)),
  createCommand(actions.applyWholeExam, fc.constantFrom(0, 3, 4, 20)),
  createCommand(actions.applyExamAnswers, singleAnswer, hasExam),
  createCommand(actions.applyExamAnswers, concurrentAnswers, hasExam),
  createCommand(actions.applySubmission, noParameter, hasExam),
  createCommand(actions.applyAbandonment, noParameter, hasExam),
  createCommand(actions.applyTopicStart, fc.constantFrom('A', 'B')),
  createCommand(actions.applyReviewStart, noParameter, hasReview),
  createCommand(actions.applyWholeReview, fc.constantFrom(0, 1), hasReview),
  createCommand(actions.applyStudyAnswers, singleAnswer, isStudying),
  createCommand(actions.applyStudyAnswers, concurrentAnswers, isStudying),
  createCommand(actions.applyRestart, noParameter),
  createCommand(actions.applyClockJump, fc.constantFrom(-60, -20, -1, 1, 19, 20, 40, 1440)),
  createCommand(actions.applyContentUpdate, contentChanges),
  createCommand(actions.applyReset, noParameter, (model) => model.sessions.length > 4),
];

test('random sequences of events leave the app in the state of the reference model', async () => {
  const sequences = fc.commands(commands, { maxCommands: 70, size: 'max' });
  const property = fc.asyncProperty(sequences, async (sequence) => {
    const app = await launchTestApp(actions.MODEL_TABLES);
    const model = new ReferenceModel(actions.indexCorrectAnswers(app), app.clock.now);
    await fc.asyncModelRun(() => ({ model, real: app }), sequence);
    app.sqlite.close();
  });
  await fc.assert(property, { seed: 1, numRuns: 6 });
});
