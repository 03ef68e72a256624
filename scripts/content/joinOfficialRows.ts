import { ContentError } from '../ContentError';
import type { SourceQuestion } from './joinContent';
import type { AuthoredContent } from './readAuthoredContent';
import type { ListRow } from '../question-list/parseQuestionList';

function findTopicId({ topics }: AuthoredContent, row: ListRow): string {
  const topic = topics.find(({ headingPrefix }) => row.topicHeading.startsWith(headingPrefix));
  if (!topic)
    throw new ContentError(`Group ${row.groupId} has an unknown topic title: "${row.topicHeading}".`);
  return topic.id;
}

function checkOrphanedExplanations(authored: AuthoredContent, rows: ListRow[]): void {
  const topicIdsByCode = new Map(rows.map((row) => [row.code, findTopicId(authored, row)]));
  for (const { questionId, topicId } of authored.explanations) {
    if (topicIdsByCode.get(questionId) !== topicId)
      throw new ContentError(`Topic ${topicId} explains question ${questionId}, which it does not contain.`);
  }
}

/** Resolves the topic, figure and explanation of each row of the official list. */
export function joinOfficialRows(rows: ListRow[], authored: AuthoredContent): SourceQuestion[] {
  checkOrphanedExplanations(authored, rows);
  const figureIdsByPicture = new Map(authored.figures.map((figure) => [figure.picture, figure.id]));
  const explanationsByCode = new Map(authored.explanations.map((entry) => [entry.questionId, entry]));

  function findExplanation(code: string): Pick<SourceQuestion, 'explanation' | 'keyPhrase'> {
    const entry = explanationsByCode.get(code);
    if (!entry) throw new ContentError(`Question ${code} has no explanation.`);
    return { explanation: entry.explanation, keyPhrase: entry.keyPhrase };
  }

  function findFigureId(pictureHash: string): string {
    const figureId = figureIdsByPicture.get(pictureHash);
    if (figureId) return figureId;
    const codes = rows.filter((row) => row.pictureHash === pictureHash).map((row) => row.code);
    throw new ContentError(
      `Picture ${pictureHash} has no drawing. Questions that use it: ${codes.join(', ')}.`,
    );
  }

  return rows.map((row) => ({
    id: row.code,
    topicId: findTopicId(authored, row),
    groupId: row.groupId,
    text: row.text.normalize(),
    answer: row.answer,
    figureId: row.pictureHash && findFigureId(row.pictureHash),
    ...findExplanation(row.code),
  }));
}
