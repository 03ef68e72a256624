/** Writes test/fixtures/format-<FORMAT_VERSION>.sql and .json. An existing fixture is never overwritten. */
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';
import initSqlJs, { type Database, type SqlValue } from 'sql.js';

import { readSampleQuestions } from './sampleContent';
import { EXTENDED_EXAM_MINUTES, STANDARD_EXAM_MINUTES } from '../../domain/examTime';
import type { Preferences } from '../../domain/preferences';
import type { SessionWithItems } from '../../domain/session';
import { joinContent } from '../../scripts/content/joinContent';
import { readAuthoredContent } from '../../scripts/content/readAuthoredContent';
import { CONTENT_DIRECTORY, PROJECT_DIRECTORY } from '../../scripts/paths';
import { runCommand } from '../../scripts/runCommand';
import { loadQuestions } from '../../services/contentService';
import { deleteContent } from '../../services/database/contentRepository';
import { FORMAT_VERSION } from '../../services/database/openDatabase';
import type { AppDependencies, PreferenceStore } from '../../services/dependencies';
import { recordExamAnswer, startExam, submitExam } from '../../services/examService';
import { launchApp } from '../../services/launchApp';
import { savePreferences } from '../../services/preferenceService';
import { setQuestionSaved } from '../../services/savedQuestionService';
import type { ServiceContext } from '../../services/serviceContext';
import { recordStudyAnswer, startStudySession } from '../../services/studyService';
import { summarizeProgress, type ProgressFixture } from '../../test/fixtures/summarizeProgress';
import { createNodeDependencies } from '../stand-ins/createNodeDependencies';

/** No value is a default, so that a lost one is detected. */
const PREFERENCES: Preferences = {
  onboarded: true,
  studyCategory: 'A2',
  hasExtraTime: true,
  readsAutomatically: true,
};
const CLOCK_STEP_MS = 5000;

function createDependencies(sqlite: Database): AppDependencies {
  const authored = readAuthoredContent(CONTENT_DIRECTORY);
  const tables = joinContent(authored, readSampleQuestions(), () => ({ width: 1, height: 1 }), []);
  let now = Date.UTC(2027, 0, 8, 9);
  const meta = { listVersion: null, contentVersion: 1, questionTotal: tables.questions.length };
  return {
    ...createNodeDependencies(sqlite, { meta, tables }),
    getCurrentTime: () => (now += CLOCK_STEP_MS),
  };
}

/** Answers the first `answerCount` items of `session`, the first `wrongCount` of them wrongly. */
async function answerItems(
  context: ServiceContext,
  session: SessionWithItems,
  { answerCount = session.size, wrongCount = 0 },
): Promise<void> {
  const recordAnswer = session.mode === 'exam' ? recordExamAnswer : recordStudyAnswer;
  const questionIds = session.items.slice(0, answerCount).map((item) => item.questionId);
  for (const [position, { answer }] of (await loadQuestions(context, questionIds)).entries()) {
    const givenAnswer = position < wrongCount ? !answer : answer;
    await recordAnswer(context, { sessionId: session.id, position, givenAnswer });
  }
}

async function recordProgress(context: ServiceContext): Promise<void> {
  for (const counts of [{ answerCount: 12, wrongCount: 2 }, { wrongCount: 1 }]) {
    const exam = await startExam(context, STANDARD_EXAM_MINUTES);
    await answerItems(context, exam, counts);
    await submitExam(context, exam.id);
    const review = await startStudySession(context, { mode: 'review', filter: { isInReview: true } });
    await answerItems(context, review, {});
  }

  const figureSession = await startStudySession(context, {
    mode: 'figure',
    filter: { figureId: 'road-hump' },
  });
  await answerItems(context, figureSession, { answerCount: 1 });
  for (const { questionId } of figureSession.items) await setQuestionSaved(context, questionId, true);

  const topicSession = await startStudySession(context, {
    mode: 'topic',
    filter: { topicId: '2' },
    size: 10,
    order: 'unseen',
  });
  await answerItems(context, topicSession, { answerCount: 4, wrongCount: 2 });
  const runningExam = await startExam(context, EXTENDED_EXAM_MINUTES);
  await answerItems(context, runningExam, { answerCount: 11, wrongCount: 2 });
}

function formatLiteral(value: SqlValue): string {
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value);
}

function dumpDatabase(sqlite: Database): string {
  const selectRows = (sql: string): SqlValue[][] => sqlite.exec(sql)[0]?.values ?? [];
  const definitions = selectRows('select sql from sqlite_schema where sql is not null').map(([sql]) =>
    String(sql).replace(/\s+/g, ' '),
  );
  const tableNames = selectRows("select name from sqlite_schema where type = 'table'").map(String);
  const inserts = tableNames.flatMap((name) =>
    selectRows(`select * from ${name}`).map(
      (row) => `INSERT INTO ${name} VALUES (${row.map(formatLiteral).join(', ')})`,
    ),
  );
  return [...definitions, ...inserts, `PRAGMA user_version = ${FORMAT_VERSION}`, ''].join(';\n');
}

/** Saves PREFERENCES, and returns the keys and values that reached `store`. */
async function recordPreferences(store: PreferenceStore): Promise<Record<string, string>> {
  const storedValues: Record<string, string> = {};
  await savePreferences(
    {
      ...store,
      setItem(key, value) {
        storedValues[key] = value;
        return store.setItem(key, value);
      },
    },
    PREFERENCES,
  );
  return storedValues;
}

async function writeProgressFixture(): Promise<void> {
  const basePath = path.join(PROJECT_DIRECTORY, 'test', 'fixtures', `format-${FORMAT_VERSION}`);
  if (existsSync(`${basePath}.sql`)) throw new Error(`Format ${FORMAT_VERSION} already has a fixture.`);

  const sqlite = new (await initSqlJs()).Database();
  const dependencies = createDependencies(sqlite);
  const storedPreferences = await recordPreferences(dependencies.preferenceStore);
  const { context } = await launchApp(dependencies);
  await recordProgress(context);
  const fixture: ProgressFixture = {
    writtenAt: dependencies.getCurrentTime(),
    storedPreferences,
    expectedProgress: await summarizeProgress(await launchApp(dependencies)),
  };

  // Without content rows the fixture holds no statement, and a launch imports the current ones.
  await context.database.write(deleteContent);
  const jsonOptions = { ...(await resolveConfig(basePath)), parser: 'json' };
  writeFileSync(`${basePath}.json`, await format(JSON.stringify(fixture), jsonOptions));
  writeFileSync(`${basePath}.sql`, dumpDatabase(sqlite));
  console.log(`Wrote ${basePath}.sql and .json.`);
}

runCommand(writeProgressFixture);
