import { createAnswer, startTopicSession } from './support/learnerActions';
import { withdrawQuestions } from './support/syntheticTables';
import { launchTestApp, updateContent, type TestApp } from './support/testApp';
import { failStatement } from '../../dev/stand-ins/interceptStatements';
import { SessionUnavailableError } from '../../domain/session';
import { abandonExam, recordExamAnswer, submitExam } from '../../services/examService';
import { loadSession } from '../../services/progressService';
import { recordStudyAnswer } from '../../services/studyService';

const UNKNOWN_ANSWER = { sessionId: 'unknown', position: 0, givenAnswer: true };

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
});

test.each([
  ['loadSession', () => loadSession(app.context, 'unknown')],
  ['recordStudyAnswer', () => recordStudyAnswer(app.context, UNKNOWN_ANSWER)],
  ['recordExamAnswer', () => recordExamAnswer(app.context, UNKNOWN_ANSWER)],
  ['submitExam', () => submitExam(app.context, 'unknown')],
  ['abandonExam', () => abandonExam(app.context, 'unknown')],
])('%s reports a session that does not exist', async (_name, runOperation) => {
  await expect(runOperation()).rejects.toThrow(SessionUnavailableError);
});

test('an answer reports a study session that another one replaced', async () => {
  const answer = createAnswer(app, await startTopicSession(app), 0, true);
  await startTopicSession(app);
  await expect(recordStudyAnswer(app.context, answer)).rejects.toThrow(SessionUnavailableError);
});

test('an answer reports a study session whose question was withdrawn', async () => {
  const session = await startTopicSession(app);
  const answer = createAnswer(app, session, 0, true);
  await updateContent(app, withdrawQuestions(app.tables, [session.items[0].questionId]));
  await expect(recordStudyAnswer(app.context, answer)).rejects.toThrow(SessionUnavailableError);
});

test('a failed write is another error', async () => {
  const answer = createAnswer(app, await startTopicSession(app), 0, true);
  app.setInterceptor(failStatement(/^update/));
  await expect(recordStudyAnswer(app.context, answer)).rejects.not.toBeInstanceOf(SessionUnavailableError);
});
