import initSqlJs from 'sql.js';

import type { Tour } from './sampleTours';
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

/** The longest statement, the longest with a figure, and an intersection. */
const QUESTION_IDS = ['23892', '20985', '23105'];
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

export const tourLongestTexts: Tour = async (app, capture) => {
  await app.page.goto(app.origin);
  await app.getControl('Continua').waitFor();
  await capture('official-welcome');
  await app.press('Continua');
  await app.press('Impostazioni', 'tab');
  await capture('official-settings');

  await installDatabase(app.page, await createDatabaseFile());
  await app.page.goto(app.origin);
  for (const questionId of QUESTION_IDS) {
    await app.readCurrentQuestion();
    await capture(`official-exam-${questionId}`);
    await app.answerExamQuestion(false);
  }
  await app.submitExam();
  await capture('official-result');
  await app.pressAfterReading('Home');
  await capture('official-home');
  await app.press(/^Continua/);
  for (const questionId of QUESTION_IDS) {
    await app.answerQuestion(false);
    await capture(`official-quiz-${questionId}`);
    await app.advanceQuiz();
  }
  await app.press('Indietro');
  await app.press('Argomenti', 'tab');
  await app.scrollToControl(/^17\. /);
  await app.press(/^17\. /);
  await capture('official-longest-title');
};
