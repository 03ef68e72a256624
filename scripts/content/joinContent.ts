import { formatLawReference } from './lawReference';
import type { AuthoredContent } from './readAuthoredContent';
import type { ContentTables, Question } from '../../domain/content';
import { foldText } from '../../domain/search';
import type { Size } from '../../domain/zoom';

export type SourceQuestion = Omit<Question, 'duplicateOfId'>;

/** The entry of image-credits.yaml that covers every drawing. */
const DRAWING_CREDIT_ID = 'drawings';

function markDuplicates(sourceQuestions: SourceQuestion[]): Question[] {
  const firstIdsByStatement = new Map<string, string>();
  return sourceQuestions.map((question) => {
    const statement = `${question.figureId} ${foldText(question.text)}`;
    const duplicateOfId = firstIdsByStatement.get(statement) ?? null;
    if (duplicateOfId === null) firstIdsByStatement.set(statement, question.id);
    return { ...question, duplicateOfId };
  });
}

export function joinContent(
  authored: AuthoredContent,
  sourceQuestions: SourceQuestion[],
  measureFigure: (figureId: string) => Size,
): ContentTables {
  const questions = markDuplicates(sourceQuestions.toSorted((a, b) => a.id.localeCompare(b.id)));
  return {
    questions,
    topics: authored.topics.map(({ id, number, title, lesson, thumbnail }) => ({
      id,
      number,
      title,
      explanation: lesson,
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
