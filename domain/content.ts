/** The read-only records that the content build writes and the app imports. */
import type { Intersection } from './intersection';

export interface Topic {
  id: string;
  number: number;
  title: string;
  /** The whole lesson, in the Markdown subset that `parseLesson` reads. */
  explanation: string;
  /** The Markdown list that ends the lesson ("Da ricordare"). */
  keyPoints: string;
  questionCount: number;
  thumbnailFigureId: string;
}

/** One step of the course: a part of a lesson, and the rules that it teaches. */
export interface LessonSection {
  id: string;
  topicId: string;
  title: string;
  /** Markdown. */
  body: string;
  groupIds: string[];
}

/** A lesson across the topics, with a quiz of its own. */
export interface Guide {
  id: string;
  title: string;
  summary: string;
  /** Markdown. */
  body: string;
  /** As many true statements as false ones. */
  questionIds: string[];
}

/** The statements that test one rule: a "quesito" of the official list. */
export interface QuestionGroup {
  id: string;
  topicId: string;
  title: string;
  /** Markdown. */
  explanation: string;
  lawReference: string | null;
}

export interface Question {
  id: string;
  topicId: string;
  groupId: string;
  text: string;
  answer: boolean;
  figureId: string | null;
  /** Why the statement is true or false. */
  explanation: string;
  /** The words of `text` that decide the answer; null where no short span does. */
  keyPhrase: string | null;
  /** The id of the first question with the same text and figure; null for that first question itself. */
  duplicateOfId: string | null;
}

/** In the order of the sign library. */
export const FIGURE_FAMILIES = [
  'danger',
  'priority',
  'prohibition',
  'obligation',
  'indication',
  'complementary',
  'panels',
  'combinations',
  'signals',
  'markings',
  'intersections',
  'vehicle',
] as const;

/** 'diagrams' are the lessons' own figures: no question uses one, and the sign library omits them. */
export type FigureFamily = (typeof FIGURE_FAMILIES)[number] | 'diagrams';

export interface Figure {
  id: string;
  assetName: string;
  width: number;
  height: number;
  creditId: string | null;
  family: FigureFamily;
  name: string;
  /** Everyday names, for search. */
  aliases: string[];
  /** What is drawn, without what it means: the accessibility label. */
  description: string;
  meaning: string;
}

export interface ImageCredit {
  id: string;
  text: string;
}

export interface BlueprintRow {
  topicId: string;
  questionsPerExam: number;
}

export interface GlossaryEntry {
  term: string;
  /** Inflected forms other than `term`. */
  forms: string[];
  definition: string;
  /** Ids of the questions and groups whose answer the definition would give away. */
  testedIn: string[];
  /** Ids of the questions, groups and topics that use the word in another sense. */
  excludedFrom: string[];
  /** True for a word that is too common or too ambiguous to mark in lessons and explanations. */
  isStatementOnly: boolean;
}

export interface ContentMeta {
  /** ISO date of the official list; null when the questions are not the official ones. */
  listVersion: string | null;
  contentVersion: number;
  questionTotal: number;
}

export interface ContentTables {
  topics: Topic[];
  questionGroups: QuestionGroup[];
  questions: Question[];
  figures: Figure[];
  imageCredits: ImageCredit[];
  examBlueprint: BlueprintRow[];
  glossary: GlossaryEntry[];
  /** In course order. */
  lessonSections: LessonSection[];
  guides: Guide[];
  /** From easy to hard. */
  intersections: Intersection[];
}

/** What a list of figures requires. */
export interface FigureSummary extends Pick<Figure, 'id' | 'assetName' | 'name' | 'family'> {
  /** Whether the figure is an intersection with an order of passage. */
  hasScene: boolean;
}

export type StoredFigure = Figure & FigureSummary;

/** What displaying a question's figure requires. */
export type QuestionFigure = Pick<StoredFigure, 'id' | 'assetName' | 'description' | 'hasScene'>;

export interface TopicSummary extends Pick<Topic, 'id' | 'number' | 'title'> {
  thumbnailAssetName: string;
}

export interface RuleSummary extends QuestionGroup {
  topicTitle: string;
  figure: QuestionFigure | null;
}

export interface QuestionDetail extends Omit<Question, 'figureId' | 'duplicateOfId'> {
  figure: QuestionFigure | null;
}
