import type { SessionOrder, SessionScope, StudyMode } from './session';
import type { SessionSize } from './studySelection';

/** A question must meet every condition that is set. */
export interface QuestionFilter {
  topicId?: string;
  figureId?: string;
  questionIds?: string[];
  isInReview?: true;
  isSaved?: true;
}

/** A request whose questions follow from the rule records. */
export type RuleStudyRequest = { mode: 'targeted' | 'retest' } | { mode: 'step'; sectionId: string };

export interface FilteredStudyRequest {
  mode: Exclude<StudyMode, RuleStudyRequest['mode']>;
  filter: QuestionFilter;
  /** Becomes the session's `subjectId`. */
  subjectId?: string;
  /** Defaults to 'all'. */
  size?: SessionSize;
  /** Defaults to 'random'. */
  order?: SessionOrder;
}

export type StudyRequest = FilteredStudyRequest | RuleStudyRequest;

/** Returns the fields by which a session records what was requested. */
export function getSessionScope(request: StudyRequest): SessionScope {
  const scope = { mode: request.mode, topicId: null, figureId: null, subjectId: null };
  if (request.mode === 'step') return { ...scope, subjectId: request.sectionId };
  if (!('filter' in request)) return scope;
  const { topicId = null, figureId = null } = request.filter;
  return { ...scope, topicId, figureId, subjectId: request.subjectId ?? null };
}

/** Whether the control that sends `request` started `session`. The Review tab's control stands for every review. */
export function isSessionOfRequest(session: SessionScope, request: StudyRequest): boolean {
  const { mode, topicId, figureId, subjectId } = getSessionScope(request);
  if (mode === 'review' && subjectId === null) return session.mode === mode;
  return (
    session.mode === mode &&
    session.topicId === topicId &&
    session.figureId === figureId &&
    session.subjectId === subjectId
  );
}
