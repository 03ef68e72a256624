import { formatLawReference } from './lawReference';
import type { AuthoredContent, AuthoredGuide } from './readAuthoredContent';
import { splitLesson } from './splitLesson';
import type { ContentTables, Guide, Question } from '../../domain/content';
import { getFormKey } from '../../domain/glossary';
import type { Intersection } from '../../domain/intersection';
import type { Size } from '../../domain/zoom';

export type SourceQuestion = Omit<Question, 'duplicateOfId'>;

/** The entry of image-credits.yaml that covers every drawing. */
const DRAWING_CREDIT_ID = 'drawings';

/** Case, accents and punctuation make no difference. */
function markDuplicates(sourceQuestions: SourceQuestion[]): Question[] {
  const firstIdsByStatement = new Map<string, string>();
  return sourceQuestions.map((question) => {
    const statement = `${question.figureId} ${getFormKey(question.text)}`;
    const duplicateOfId = firstIdsByStatement.get(statement) ?? null;
    if (duplicateOfId === null) firstIdsByStatement.set(statement, question.id);
    return { ...question, duplicateOfId };
  });
}

/** Returns `count` of `items`, evenly spaced. */
function sampleEvenly<Item>(items: Item[], count: number): Item[] {
  return items.filter((_item, index) => (index * count) % items.length < count);
}

/** The quiz draws from as many true statements as false ones, so that the matched words alone predict nothing. */
function joinGuide({ statementPattern, ...guide }: AuthoredGuide, questions: Question[]): Guide {
  const pattern = new RegExp(statementPattern, 'i');
  const matchesByAnswer = [true, false].map((answer) =>
    questions.filter((question) => question.answer === answer && pattern.test(question.text)),
  );
  const count = Math.min(...matchesByAnswer.map((matches) => matches.length));
  return {
    ...guide,
    questionIds: matchesByAnswer.flatMap((matches) => sampleEvenly(matches, count)).map(({ id }) => id),
  };
}

export function joinContent(
  authored: AuthoredContent,
  sourceQuestions: SourceQuestion[],
  measureFigure: (figureId: string) => Size,
  intersections: Intersection[],
): ContentTables {
  const questions = markDuplicates(sourceQuestions.toSorted((a, b) => a.id.localeCompare(b.id)));
  const topics = authored.topics.map((topic) => ({ ...topic, ...splitLesson(topic.id, topic.lesson) }));
  return {
    questions,
    intersections,
    lessonSections: topics.flatMap(({ sections }) => sections),
    guides: authored.guides.map((guide) => joinGuide(guide, questions)),
    topics: topics.map(({ id, number, title, explanation, keyPoints, thumbnail }) => ({
      id,
      number,
      title,
      explanation,
      keyPoints,
      questionCount: questions.filter((question) => question.topicId === id).length,
      thumbnailFigureId: thumbnail,
    })),
    questionGroups: authored.groups.map(({ id, topicId, title, explanation, law }) => ({
      id,
      topicId,
      title,
      explanation,
      lawReference: formatLawReference(law),
    })),
    figures: authored.figures.map(({ picture: _picture, ...entry }) => {
      const { width, height } = measureFigure(entry.id);
      return { ...entry, assetName: `${entry.id}.png`, width, height, creditId: DRAWING_CREDIT_ID };
    }),
    imageCredits: authored.imageCredits,
    examBlueprint: authored.examBlueprint,
    glossary: authored.glossary,
  };
}
