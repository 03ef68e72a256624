import initSqlJs from 'sql.js';

import type { ScreenFlow } from './screenFlow';
import { drawExamQuestions } from '../../domain/drawExamQuestions';
import { EXAM_QUESTION_COUNT } from '../../domain/exam';
import { MINUTE_MS, STANDARD_EXAM_MINUTES } from '../../domain/examTime';
import { createSession } from '../../domain/session';
import { readGeneratedContent } from '../../scripts/content/generatedContent';
import { GENERATED_DIRECTORY } from '../../scripts/paths';
import { insertSession } from '../../services/database/sessionRepository';
import { launchApp } from '../../services/launchApp';
import { installDatabase } from '../browser/installDatabase';
import { createNodeDependencies } from '../stand-ins/createNodeDependencies';

/** The longest statement, one of the longest rule, the longest with a figure, and an intersection. */
const QUESTION_IDS = ['23892', '23499', '20985', '23105'];
const LONGEST_TITLE_TOPIC_ID = '17';

/** Returns a database with a running exam and an active study session that both begin with QUESTION_IDS. */
async function createDatabaseFile(): Promise<Uint8Array> {
  const sqlite = new (await initSqlJs()).Database();
  const { context } = await launchApp(
    createNodeDependencies(sqlite, readGeneratedContent(GENERATED_DIRECTORY)),
  );
  const startedAt = context.getCurrentTime();
  const deadlineAt = startedAt + STANDARD_EXAM_MINUTES * MINUTE_MS;
  const otherIds = drawExamQuestions(await context.getQuestionIndex(), new Set(QUESTION_IDS), context.random);
  const questionIds = [...QUESTION_IDS, ...otherIds].slice(0, EXAM_QUESTION_COUNT);
  const sessions = [
    createSession(
      { id: context.generateId(), mode: 'topic', topicId: LONGEST_TITLE_TOPIC_ID, startedAt },
      questionIds,
    ),
    createSession({ id: context.generateId(), mode: 'exam', startedAt, deadlineAt }, questionIds),
  ];
  for (const session of sessions) {
    await context.database.write((executor) => insertSession(executor, session, context.generateId));
  }
  return sqlite.export();
}

export const visitLongestTexts: ScreenFlow = async (app, captureState) => {
  await app.page.goto(app.origin);
  await app.getControl('Continua').waitFor();
  await captureState('official-welcome');
  await app.pressControl('Continua');
  await app.pressControl('Impostazioni', 'tab');
  await captureState('official-settings');

  await installDatabase(app.page, await createDatabaseFile());
  await app.page.goto(app.origin);
  for (const questionId of QUESTION_IDS) {
    await app.readCurrentQuestion();
    await captureState(`official-exam-${questionId}`);
    await app.answerExamQuestion(false);
  }
  await app.submitExam();
  await captureState('official-result');
  await app.pressControl('Home');
  await captureState('official-home');
  await app.pressControl(/^Continua/);
  for (const questionId of QUESTION_IDS) {
    await app.answerQuestion(false);
    await captureState(`official-quiz-${questionId}`);
    await app.advanceQuiz();
  }
  await app.pressControl('Indietro');
  await app.pressControl('Argomenti', 'tab');
  await app.scrollToControl(/^17\. /);
  await app.pressControl(/^17\. /);
  await captureState('official-longest-title');
};
