import { selectValue } from './support/databaseState';
import { createSyntheticTables, replaceTexts } from './support/syntheticTables';
import { bundleContent, captureLaunchFailure, launchTestApp, type TestApp } from './support/testApp';
import {
  loadFigure,
  loadFigureSummaries,
  loadGlossary,
  loadImageCredits,
  loadQuestions,
} from '../../services/contentService';
import { launchApp } from '../../services/launchApp';
import { loadGuide, loadLesson, loadRule } from '../../services/lessonService';
import { createTestDevice } from '../support/createTestDevice';
import { readSampleTables } from '../support/sampleTables';

describe('import', () => {
  test('stores every sample question unchanged', async () => {
    const { context, tables } = await launchTestApp(readSampleTables());
    const details = await loadQuestions(
      context,
      tables.questions.map(({ id }) => id),
    );
    expect(
      details.map((row) => [row.id, row.text, row.answer, row.correction, row.figure?.id ?? null]),
    ).toEqual(tables.questions.map((row) => [row.id, row.text, row.answer, row.correction, row.figureId]));
  });

  test.each(['null', '007', '[1, 2]', '"a" \'b\' \\n \n è ’ 🚗'])(
    'stores the text %j verbatim',
    async (text) => {
      const { context } = await launchTestApp(replaceTexts(createSyntheticTables(), { A0: text }));
      expect(await loadQuestions(context, ['A0'])).toMatchObject([{ text }]);
    },
  );

  test('reports progress after each batch of 500 questions', async () => {
    const device = await createTestDevice({ tables: createSyntheticTables(400) });
    const onProgress = jest.fn();
    await launchApp(device.dependencies, onProgress);
    expect(onProgress.mock.calls.flat()).toEqual([0, 500, 1000, 1200]);
  });

  test('a warm launch does not load the bundled tables', async () => {
    const { dependencies } = await launchTestApp();
    dependencies.content.loadTables = jest.fn();
    await launchApp(dependencies);
    expect(dependencies.content.loadTables).not.toHaveBeenCalled();
  });

  test('a warm launch writes no row', async () => {
    const app = await launchTestApp();
    const changeCount = selectValue(app, 'select total_changes()');
    await launchApp(app.dependencies);
    expect(selectValue(app, 'select total_changes()')).toBe(changeCount);
  });

  test('unreadable bundled tables fail the import before it clears the loaded version', async () => {
    const app = await launchTestApp();
    bundleContent(app, app.tables);
    app.dependencies.content.loadTables = () => Promise.reject(new Error('Injected load failure.'));
    expect(await captureLaunchFailure(app)).toBe('import');
    expect(selectValue(app, 'select loaded_content_version from content_meta')).toBe(1);
  });
});

describe('reading', () => {
  let app: TestApp;

  beforeAll(async () => {
    app = await launchTestApp();
  });

  test('questions come in the requested order, without unknown ids', async () => {
    const questions = await loadQuestions(app.context, ['C1', 'unknown', 'A1']);
    expect(questions.map(({ id }) => id)).toEqual(['C1', 'A1']);
  });

  test('a question has its figure or null', async () => {
    expect(await loadQuestions(app.context, ['A0', 'A3'])).toMatchObject([
      { figure: { assetName: 'hump.png', description: 'Description of hump' } },
      { figure: null },
    ]);
  });

  test('a lesson has its sections in order', async () => {
    const { sections } = await loadLesson(app.context, 'B');
    expect(sections.map(({ id }) => id)).toEqual(['B-1', 'B-2', 'B-3', 'B-4', 'B-5', 'B-6']);
  });

  test('a lesson has only its own figures', async () => {
    expect((await loadLesson(app.context, 'B')).figures).toMatchObject([{ id: 'hump' }]);
  });

  test('a rule has its statements and its section', async () => {
    expect(await loadRule(app.context, 'group-B4')).toMatchObject({
      section: { id: 'B-2' },
      questions: [{ id: 'B8' }, { id: 'B9' }],
    });
  });

  test('figures are listed in catalog order', async () => {
    expect(await loadFigureSummaries(app.context)).toMatchObject([{ id: 'limit' }, { id: 'hump' }]);
  });

  test.each([
    ['hump', ['A0', 'B0', 'C0']],
    ['limit', []],
  ])('figure %s has the questions %j', async (id, questionIds) => {
    expect(await loadFigure(app.context, id)).toMatchObject({ meaning: `Meaning of ${id}`, questionIds });
  });

  test('the glossary resolves an inflected form', async () => {
    expect((await loadGlossary(app.context)).get('corsie')).toEqual(app.tables.glossary[0]);
  });

  test('image credits are those of the bundle', async () => {
    expect(await loadImageCredits(app.context)).toEqual(app.tables.imageCredits);
  });

  test.each([
    ['topic', loadLesson],
    ['figure', loadFigure],
    ['group', loadRule],
    ['guide', loadGuide],
  ])('an unknown %s id is rejected', async (name, loadRecord) => {
    await expect(loadRecord(app.context, 'unknown')).rejects.toThrow(`No ${name} has id unknown.`);
  });
});
