import { joinStems, stemWord } from './stemWord';
import { groupBy } from '../../domain/collections';
import type { ContentTables, FigureSummary, GlossaryEntry } from '../../domain/content';
import { listWords } from '../../domain/search';
import { SYNONYM_ROWS } from '../../domain/searchLexicon';

const IMAGE_TARGET_PATTERN = /\]\([^)]*\)/g;
const ACCENTED_WORD_PATTERN = /\b[a-z]+[àèéìòù]/g;
/** A section covers its subject, where a rule covers one detail of it. */
const THEORY_BOOSTS = { section: 1.3, rule: 1 };

/** A lesson section or a rule. */
export interface TheoryEntry {
  kind: 'section' | 'rule';
  id: string;
  title: string;
  topicId: string;
  topicTitle: string;
}

/** Stems are in the order of the text, as `joinStems` returns them. */
export interface SearchDocument<Result> {
  result: Result;
  /** Of the whole text, title included. */
  stems: string;
  titleStems?: string;
  /** A factor of the relevance score; defaults to 1. */
  boost?: number;
}

export interface VocabularyEntry {
  word: string;
  stem: string;
  occurrenceCount: number;
}

export interface SearchCorpus {
  /** The result is the question id. */
  questions: SearchDocument<string>[];
  /** One document per name and per alias. */
  figures: SearchDocument<FigureSummary>[];
  theory: SearchDocument<TheoryEntry>[];
  glossary: SearchDocument<GlossaryEntry>[];
  vocabulary: VocabularyEntry[];
  /** For displaying a correction, since the vocabulary is folded. */
  accentedWords: string[];
}

export type IndexedCorpus = SearchCorpus & { entriesByStem: Map<string, VocabularyEntry[]> };

/** Adds the lookup table that JSON cannot store. */
export function indexCorpus(corpus: SearchCorpus): IndexedCorpus {
  return { ...corpus, entriesByStem: groupBy(corpus.vocabulary, ({ stem }) => stem) };
}

/** Stems every searchable text. Runs during the content import, so that no search has to. */
export function buildSearchCorpus(tables: ContentTables): SearchCorpus {
  const vocabulary = new Map<string, VocabularyEntry>();
  const accentedWords = new Set<string>();
  const topicTitles = new Map(tables.topics.map(({ id, title }) => [id, title]));
  const sceneIds = new Set(tables.intersections.map(({ figureId }) => figureId));

  function registerWord(word: string): string {
    const entry = vocabulary.get(word) ?? { word, stem: stemWord(word), occurrenceCount: 0 };
    if (entry.occurrenceCount === 0) vocabulary.set(word, entry);
    entry.occurrenceCount += 1;
    return entry.stem;
  }

  function stemText(text: string): string {
    text.match(ACCENTED_WORD_PATTERN)?.forEach((word) => accentedWords.add(word));
    return joinStems(listWords(text).map(registerWord));
  }

  function createDocument<Result>(result: Result, title: string, body = ''): SearchDocument<Result> {
    const titleStems = stemText(title);
    return { result, titleStems, stems: titleStems + stemText(body).trimStart() };
  }

  function createTheoryDocument(
    kind: TheoryEntry['kind'],
    { id, title, topicId }: Pick<TheoryEntry, 'id' | 'title' | 'topicId'>,
    markdown: string,
  ): SearchDocument<TheoryEntry> {
    const entry = { kind, id, title, topicId, topicTitle: topicTitles.get(topicId) ?? '' };
    return {
      ...createDocument(entry, title, markdown.replace(IMAGE_TARGET_PATTERN, ' ')),
      boost: THEORY_BOOSTS[kind],
    };
  }

  const questions = tables.questions.map(({ id, text }) => ({ result: id, stems: stemText(text) }));
  const figures = tables.figures
    .filter(({ family }) => family !== 'diagrams')
    .flatMap(({ id, assetName, name, family, aliases }) => {
      const summary = { id, assetName, name, family, hasScene: sceneIds.has(id) };
      return [name, ...aliases].map((title) => createDocument(summary, title));
    });
  const theory = [
    ...tables.lessonSections.map((section) => createTheoryDocument('section', section, section.body)),
    ...tables.questionGroups.map((group) => createTheoryDocument('rule', group, group.explanation)),
  ];
  const glossary = tables.glossary.map((entry) => createDocument(entry, entry.term, entry.forms.join(' ')));
  // A synonym that no text uses must not be taken for a typo.
  SYNONYM_ROWS.flat().forEach(registerWord);
  return {
    questions,
    figures,
    theory,
    glossary,
    vocabulary: [...vocabulary.values()],
    accentedWords: [...accentedWords],
  };
}
