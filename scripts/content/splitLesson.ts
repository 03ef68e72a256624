import type { LessonSection, Topic } from '../../domain/content';
import { ContentError } from '../ContentError';

const GROUPS_PATTERN = /^<!-- groups: (.+) -->\n+/m;

export interface SplitLesson extends Pick<Topic, 'explanation' | 'keyPoints'> {
  sections: LessonSection[];
}

/** Splits a lesson at its headings. The last part holds the key points, and every other part is a step. */
export function splitLesson(topicId: string, markdown: string): SplitLesson {
  const [preamble, ...parts] = markdown.split(/^## /m);
  const sections = parts.map((part, index) => {
    const [title = '', ...bodyLines] = part.replace(GROUPS_PATTERN, '').split('\n');
    const groupIds = GROUPS_PATTERN.exec(part)?.[1]?.match(/[^\s,]+/g) ?? [];
    return {
      id: `${topicId}-${index + 1}`,
      topicId,
      title: title.trim(),
      body: bodyLines.join('\n').trim(),
      groupIds,
    };
  });
  const lastSection = sections.at(-1);
  if (preamble || !lastSection)
    throw new ContentError(`The lesson of topic ${topicId} does not start with a heading.`);
  if (lastSection.groupIds.length > 0) {
    throw new ContentError(`The last section of topic ${topicId} has groups, expected the key points.`);
  }
  return {
    explanation: sections.map(({ title, body }) => `## ${title}\n\n${body}`).join('\n\n'),
    keyPoints: lastSection.body,
    sections: sections.slice(0, -1),
  };
}
