export type StudyMode =
  'topic' | 'review' | 'targeted' | 'retest' | 'step' | 'rule' | 'guide' | 'search' | 'saved' | 'figure';
export type SessionMode = 'exam' | StudyMode;
export type SessionOrder = 'random' | 'unseen';
export type SessionState = 'active' | 'submitted' | 'abandoned';

/** Times are milliseconds since the Unix epoch. */
export interface Session {
  id: string;
  mode: SessionMode;
  topicId: string | null;
  figureId: string | null;
  /** By mode: the id of the step, rule, guide or reviewed exam, or the words searched for. */
  subjectId: string | null;
  size: number;
  order: SessionOrder;
  state: SessionState;
  startedAt: number;
  endedAt: number | null;
  deadlineAt: number | null;
  errorCount: number | null;
  passed: boolean | null;
}

export interface SessionItem {
  /** Zero-based index in the session. */
  position: number;
  questionId: string;
  givenAnswer: boolean | null;
  /** Null for a blank item, and for every item of an exam until it is submitted. */
  isCorrect: boolean | null;
}

export interface SessionWithItems extends Session {
  items: SessionItem[];
}

export type SessionScope = Pick<Session, 'mode' | 'topicId' | 'figureId' | 'subjectId'>;

/** The active study session, as "Continua" shows it. */
export interface StudySessionSummary extends SessionScope, Pick<Session, 'id' | 'size'> {
  answeredCount: number;
  /** The title of the session's topic or step, or the name of its figure. */
  subject: string | null;
  thumbnailAssetName: string | null;
}

export interface AnswerInput {
  sessionId: string;
  position: number;
  givenAnswer: boolean;
}

/** The session does not exist, would have no questions, or accepts no more answers. A retry cannot succeed. */
export class SessionUnavailableError extends Error {}

export function createSession(
  fields: Pick<Session, 'id' | 'mode' | 'startedAt'> & Partial<Session>,
  questionIds: string[],
): SessionWithItems {
  return {
    topicId: null,
    figureId: null,
    subjectId: null,
    size: questionIds.length,
    order: 'random',
    state: 'active',
    endedAt: null,
    deadlineAt: null,
    errorCount: null,
    passed: null,
    ...fields,
    items: questionIds.map((questionId, position) => ({
      position,
      questionId,
      givenAnswer: null,
      isCorrect: null,
    })),
  };
}

export function isBlank(item: SessionItem): boolean {
  return item.givenAnswer === null;
}

/** Whether a graded item is an error: a wrong answer or a blank. */
export function isMissed(item: SessionItem): boolean {
  return item.isCorrect !== true;
}

/** Returns the position of the first blank item after `position`, wrapping around; null if there is none. */
export function findNextBlankPosition(items: SessionItem[], position: number): number | null {
  return [...items.slice(position + 1), ...items.slice(0, position)].find(isBlank)?.position ?? null;
}

export function replaceItem(session: SessionWithItems, replacement: SessionItem): SessionWithItems {
  const items = session.items.map((item) => (item.position === replacement.position ? replacement : item));
  return { ...session, items };
}

/** Whether `item` was graded against a different official answer than `currentAnswer`. */
export function isGradeOutdated(item: SessionItem, currentAnswer: boolean): boolean {
  return item.isCorrect !== null && item.isCorrect !== (item.givenAnswer === currentAnswer);
}
