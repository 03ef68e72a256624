/** The read-only records that the content build writes and the app imports. */

export interface Topic {
  id: string;
  number: number;
  title: string;
  /** The lesson, in the Markdown subset that `parseLesson` reads. */
  explanation: string;
  questionCount: number;
  thumbnailFigureId: string;
}

/** The statements that test one rule: a "quesito" of the official list. */
export interface QuestionGroup {
  id: string;
  topicId: string;
  title: string;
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
  /** What is wrong in a false statement; null for a true one. */
  correction: string | null;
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

export type FigureFamily = (typeof FIGURE_FAMILIES)[number];

export interface Figure {
  id: string;
  assetName: string;
  width: number;
  height: number;
  creditId: string | null;
  family: FigureFamily;
  name: string;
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
}

/** What displaying a question's figure requires. */
export type QuestionFigure = Pick<Figure, 'id' | 'assetName' | 'description'>;

/** What a list of figures requires. */
export type FigureSummary = Pick<Figure, 'id' | 'assetName' | 'name' | 'family'>;

export interface QuestionDetail extends Pick<Question, 'id' | 'text' | 'answer' | 'correction'> {
  figure: QuestionFigure | null;
  rule: Pick<QuestionGroup, 'title' | 'explanation' | 'lawReference'>;
}

/** Returns why the answer is what it is: the correction of a false statement, the rule behind a true one. */
export function getAnswerReason(question: QuestionDetail): string {
  return question.correction ?? question.rule.explanation;
}
