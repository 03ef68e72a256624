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

function checkOrphanedCorrections({ groups }: AuthoredContent, rows: ListRow[]): void {
  const groupIdsByCode = new Map(rows.map((row) => [row.code, row.groupId]));
  for (const group of groups) {
    const code = Object.keys(group.corrections).find((key) => groupIdsByCode.get(key) !== group.id);
    if (code)
      throw new ContentError(`Group ${group.id} corrects question ${code}, which it does not contain.`);
  }
}

/** Resolves the topic, figure and correction of each row of the official list. */
export function joinOfficialRows(rows: ListRow[], authored: AuthoredContent): SourceQuestion[] {
  checkOrphanedCorrections(authored, rows);
  const figureIdsByPicture = new Map(authored.figures.map((figure) => [figure.picture, figure.id]));
  const correctionsByCode = new Map(authored.groups.flatMap((group) => Object.entries(group.corrections)));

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
    correction: correctionsByCode.get(row.code) ?? null,
  }));
}
