/** The rules of sessions and statistics, restated without any code of the app. */

export interface ModelSession {
  id: string;
  state: 'active' | 'submitted' | 'abandoned';
  /** Null for a study session. */
  deadlineAt: number | null;
  errorCount: number | null;
  passed: boolean | null;
  items: { questionId: string; givenAnswer: boolean | null; isCorrect: boolean | null }[];
}

export class ReferenceModel {
  sessions: ModelSession[] = [];
  /** Whether each counted answer was correct, oldest first, by question id. */
  grades = new Map<string, boolean[]>();

  constructor(
    public correctAnswers: Map<string, boolean>,
    public now: number,
  ) {}

  getLastExam() {
    return this.sessions.findLast((session) => session.deadlineAt !== null);
  }

  getLastStudySession() {
    return this.sessions.findLast((session) => session.deadlineAt === null);
  }

  /** A question is in review while one of its last two answers is wrong. */
  listStats() {
    return [...this.grades].map(([questionId, grades]) => ({
      questionId,
      timesAnswered: grades.length,
      timesWrong: grades.filter((isCorrect) => !isCorrect).length,
      inReview: grades.slice(-2).includes(false),
    }));
  }

  listCurrentStats() {
    return this.listStats().filter(({ questionId }) => this.correctAnswers.has(questionId));
  }

  startExam(id: string, questionIds: string[], durationMinutes: number) {
    if (!this.checkDeadline()) this.addSession(id, questionIds, this.now + durationMinutes * 60_000);
  }

  answerExam(position: number, givenAnswer: boolean) {
    const exam = this.checkDeadline();
    if (exam) exam.items[position].givenAnswer = givenAnswer;
  }

  submitExam() {
    const exam = this.checkDeadline();
    if (exam) this.gradeExam(exam);
  }

  abandonExam() {
    const exam = this.checkDeadline();
    if (exam) exam.state = 'abandoned';
  }

  startStudySession(id: string, questionIds: string[]) {
    const previous = this.getLastStudySession();
    if (previous?.state === 'active') previous.state = 'abandoned';
    this.addSession(id, questionIds, null);
  }

  answerStudySession(session: ModelSession, position: number, givenAnswer: boolean) {
    const item = session.items[position];
    if (item.givenAnswer !== null) return;
    item.givenAnswer = givenAnswer;
    this.gradeItem(item);
    if (session.items.every((other) => other.givenAnswer !== null)) this.finishSession(session);
  }

  restartApp() {
    for (const session of this.sessions) {
      const hasWithdrawnItem = session.items.some((item) => !this.correctAnswers.has(item.questionId));
      if (session.state === 'active' && hasWithdrawnItem) session.state = 'abandoned';
    }
    this.checkDeadline();
  }

  resetProgress() {
    this.sessions = [];
    this.grades.clear();
  }

  /** Submits an expired exam. Returns the exam that is still running, if any. */
  private checkDeadline() {
    const exam = this.getLastExam();
    if (exam?.state === 'active' && this.now >= exam.deadlineAt!) this.gradeExam(exam);
    return exam?.state === 'active' ? exam : null;
  }

  private addSession(id: string, questionIds: string[], deadlineAt: number | null) {
    const items = questionIds.map((questionId) => ({ questionId, givenAnswer: null, isCorrect: null }));
    this.sessions.push({ id, state: 'active', deadlineAt, errorCount: null, passed: null, items });
  }

  private gradeItem(item: ModelSession['items'][number]) {
    item.isCorrect = item.givenAnswer === this.correctAnswers.get(item.questionId);
    this.grades.set(item.questionId, [...(this.grades.get(item.questionId) ?? []), item.isCorrect]);
  }

  private gradeExam(exam: ModelSession) {
    for (const item of exam.items) if (item.givenAnswer !== null) this.gradeItem(item);
    this.finishSession(exam);
    exam.passed = exam.items.filter((item) => item.isCorrect).length >= 27;
  }

  private finishSession(session: ModelSession) {
    session.state = 'submitted';
    session.errorCount = session.items.filter((item) => !item.isCorrect).length;
  }
}
