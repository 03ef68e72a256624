import { selectFigures } from './database/figureRepository';
import {
  selectGuides,
  selectTopic,
  selectTopicSections,
  selectTopicSummaries,
} from './database/lessonRepository';
import { selectQuestionDetails } from './database/questionRepository';
import { selectRuleQuestionIds, selectRuleSummaries } from './database/ruleRepository';
import type { ServiceContext } from './serviceContext';
import type {
  Guide,
  LessonSection,
  QuestionDetail,
  RuleSummary,
  StoredFigure,
  TopicSummary,
} from '../domain/content';
import { createRuleFinder, getStepQuizSize } from '../domain/course';
import { listLessonFigureIds, parseLesson, type LessonBlock } from '../domain/lesson';

export interface ParsedSection extends Omit<LessonSection, 'body'> {
  blocks: LessonBlock[];
  quizSize: number;
}

export interface Lesson {
  title: string;
  sections: ParsedSection[];
  keyPoints: LessonBlock[];
  /** The figures that the sections reference. */
  figures: StoredFigure[];
}

export interface ParsedGuide extends Omit<Guide, 'body'> {
  /** The blocks from each heading to the next. */
  parts: LessonBlock[][];
  figures: StoredFigure[];
}

export interface RuleDetail extends RuleSummary {
  section: Pick<LessonSection, 'id' | 'title'>;
  questions: QuestionDetail[];
}

export function loadTopics({ database }: ServiceContext): Promise<TopicSummary[]> {
  return database.read(selectTopicSummaries);
}

export async function loadLesson(context: ServiceContext, topicId: string): Promise<Lesson> {
  const findRules = createRuleFinder(await context.getQuestionIndex());
  return context.database.read(async (executor) => {
    const { title, keyPoints } = await selectTopic(executor, topicId);
    const sections = (await selectTopicSections(executor, topicId)).map(({ body, ...section }) => ({
      ...section,
      blocks: parseLesson(body),
      quizSize: getStepQuizSize(findRules(section.groupIds)),
    }));
    const figureIds = listLessonFigureIds(sections.flatMap(({ blocks }) => blocks));
    return {
      title,
      sections,
      keyPoints: parseLesson(keyPoints),
      figures: await selectFigures(executor, figureIds),
    };
  });
}

export function loadGuides({ database }: ServiceContext): Promise<Guide[]> {
  return database.read(selectGuides);
}

export function loadGuide({ database }: ServiceContext, guideId: string): Promise<ParsedGuide> {
  return database.read(async (executor) => {
    const storedGuide = (await selectGuides(executor)).find(({ id }) => id === guideId);
    if (!storedGuide) throw new Error(`No guide has id ${guideId}.`);
    const { body, ...guide } = storedGuide;
    const parts = body.split(/\n(?=## )/).map(parseLesson);
    return { ...guide, parts, figures: await selectFigures(executor, listLessonFigureIds(parts.flat())) };
  });
}

export function loadRule({ database }: ServiceContext, groupId: string): Promise<RuleDetail> {
  return database.read(async (executor) => {
    const [rule] = await selectRuleSummaries(executor, [groupId]);
    if (!rule) throw new Error(`No group has id ${groupId}.`);
    const section = (await selectTopicSections(executor, rule.topicId)).find(({ groupIds }) =>
      groupIds.includes(groupId),
    );
    if (!section) throw new Error(`No section of topic ${rule.topicId} has group ${groupId}.`);
    const questionIds = await selectRuleQuestionIds(executor, groupId);
    return { ...rule, section, questions: await selectQuestionDetails(executor, questionIds) };
  });
}
