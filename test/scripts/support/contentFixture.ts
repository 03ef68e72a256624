import path from 'node:path';

import { stringify } from 'yaml';

import { createTemporaryDirectory } from './temporaryFiles';
import { splitIntoChunks } from '../../../domain/collections';
import { FIGURE_FAMILIES } from '../../../domain/content';
import { buildContent } from '../../../scripts/content/buildContent';
import { readGeneratedContent } from '../../../scripts/content/generatedContent';
import { joinOfficialRows } from '../../../scripts/content/joinOfficialRows';

export const PICTURE_HASH = 'aaaaaaaaaaaa';

/** Topic 1 has group 1. Topic 2 has the other 29 groups that an exam requires. */
const SECOND_TOPIC_GROUP_IDS = Array.from({ length: 29 }, (_, index) => String(201 + index));

export function createRow(overrides) {
  return {
    groupId: '1',
    topicHeading: 'Cartelli stradali',
    text: `Frase di prova ${overrides.code}`,
    answer: true,
    pictureHash: null,
    ...overrides,
  };
}

export const ROWS = [
  createRow({ code: '101', pictureHash: PICTURE_HASH }),
  createRow({ code: '102', answer: false }),
  ...SECOND_TOPIC_GROUP_IDS.map((groupId) => createRow({ code: groupId, groupId, topicHeading: 'Regole' })),
];

export function formatSvg(markup, width = 100, height = 4) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">\n${markup}\n</svg>\n`;
}

export function formatGroups(overridesById) {
  const defaults = { title: 'Titolo', explanation: 'Spiegazione.', law: [] };
  const entries = Object.entries(overridesById).map(([id, overrides]) => [id, { ...defaults, ...overrides }]);
  return stringify(Object.fromEntries(entries));
}

/** Returns a lesson with one section per list of group ids, then its key points. */
export function formatLesson(groupIdLists, body = 'Testo.') {
  const sections = groupIdLists.map(
    (groupIds) => `## Titolo\n\n<!-- groups: ${groupIds.join(', ')} -->\n\n${body}`,
  );
  return [...sections, '## Da ricordare\n\n- Punto.\n'].join('\n\n');
}

export function formatExplanations(overridesByCode) {
  const entries = Object.entries(overridesByCode).map(([code, overrides]) => [
    code,
    { explanation: 'Motivo.', ...overrides },
  ]);
  return stringify(Object.fromEntries(entries));
}

/** Explains question 103 too, for a build that adds it to ROWS. */
export const EXTRA_ROW_FILES = { 'explanations/01.yaml': formatExplanations({ 101: {}, 102: {}, 103: {} }) };

export function formatCatalog(figureId, picture) {
  return stringify({
    [figureId]: { picture, name: 'Nome', description: 'Descrizione.', meaning: 'Significato.' },
  });
}

export const CONTENT_FILES = {
  'topics.yaml': `# Two topics.\n${stringify([
    { number: 1, title: 'Segnali', headingPrefix: 'Cartelli', thumbnail: 'red-bar' },
    { number: 2, title: 'Norme', headingPrefix: 'Regole', thumbnail: 'red-bar' },
  ])}`,
  'lessons/01.md': formatLesson([[1]], 'Una regola\n**importante**.\n\n![Barra](red-bar)'),
  'lessons/02.md': formatLesson(splitIntoChunks(SECOND_TOPIC_GROUP_IDS, 12)),
  'explanations/01.yaml': formatExplanations({ 101: {}, 102: { keyPhrase: 'prova 102' } }),
  'explanations/02.yaml': formatExplanations(
    Object.fromEntries(SECOND_TOPIC_GROUP_IDS.map((id) => [id, {}])),
  ),
  'guides.yaml': 'words: { title: Parole, summary: Sommario., statementPattern: PROVA }\n',
  'guides/words.md': 'Guida.\n',
  'groups/01.yaml': formatGroups({ 1: { law: ['CdS 141'] } }),
  'groups/02.yaml': formatGroups(Object.fromEntries(SECOND_TOPIC_GROUP_IDS.map((id) => [id, {}]))),
  'exam-blueprint.yaml': '1: 1\n2: 29\n',
  'glossary.yaml': 'corsia:\n  forms: [corsie]\n  definition: >\n    Una parte\n    della strada.\n',
  'image-credits.yaml': 'drawings: Disegni di prova.\n',
  ...Object.fromEntries(FIGURE_FAMILIES.map((family) => [`figures/catalog/${family}.yaml`, '{}\n'])),
  'figures/catalog/diagrams.yaml': '{}\n',
  'figures/catalog/danger.yaml': formatCatalog('red-bar', PICTURE_HASH),
  'figures/drawings/danger/red-bar.svg': formatSvg('<rect width="100" height="4" fill="var(--red)"/>'),
  'figures/palette.yaml': 'red: "#FF0000"\n',
  'figures/stacks.yaml': '{}\n',
};

/** Writes a minimal valid content directory, with `fileOverrides` applied. */
export function createContentFixture(fileOverrides = {}) {
  const contentDirectory = createTemporaryDirectory({ ...CONTENT_FILES, ...fileOverrides });
  const outputDirectory = path.join(createTemporaryDirectory(), 'generated');
  const log = jest.fn();

  async function runBuild({ rows = ROWS, listVersion = '2030-01-01', inputFiles = [] } = {}) {
    const loadQuestions = (authored) => joinOfficialRows(rows, authored);
    await buildContent({
      source: { listVersion, inputFiles, loadQuestions },
      contentDirectory,
      outputDirectory,
      log,
    });
    return readGeneratedContent(outputDirectory);
  }

  return { contentDirectory, outputDirectory, log, runBuild };
}
