import type { Locator, Page } from '@playwright/test';

import type { Question } from '../../domain/content';

/** Longer than the interval of the app's PressGuard. */
export const PRESS_DELAY_MS = 330;
const SCROLL_STEP = 200;
const MAX_SCROLL_STEPS = 500;
const STATEMENT_TEST_ID = /^statement-/;

type ControlRole = 'button' | 'radio' | 'tab' | 'link' | 'switch';

/** Operates the web export as a learner would. */
export class AppDriver {
  private readonly questionsById: Map<string, Question>;

  constructor(
    readonly page: Page,
    readonly origin: string,
    questions: Question[],
  ) {
    this.questionsById = new Map(questions.map((question) => [question.id, question]));
  }

  getControl(name: string | RegExp, role: ControlRole = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  getDialogButton(name: string): Locator {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  /** Waits until `control` has been actionable for PRESS_DELAY_MS. */
  async waitUntilPressable(control: Locator): Promise<void> {
    await control.click({ trial: true });
    await this.page.waitForTimeout(PRESS_DELAY_MS);
  }

  async pressLocator(control: Locator): Promise<void> {
    await this.waitUntilPressable(control);
    await control.click();
  }

  async pressControl(name: string | RegExp, role?: ControlRole): Promise<void> {
    await this.pressLocator(this.getControl(name, role));
  }

  async pressDialogButton(name: string): Promise<void> {
    await this.pressLocator(this.getDialogButton(name));
  }

  /** Opens the production entry point for the first time and passes the welcome page. */
  async completeFirstLaunch(): Promise<void> {
    await this.page.goto(this.origin);
    await this.pressControl('Continua');
    await this.getControl('Simulazione esame').waitFor();
  }

  async openScenario(scenarioName: string): Promise<void> {
    await this.page.goto(this.origin);
    await this.pressControl(new RegExp(`^${scenarioName}$`, 'i'));
  }

  async readCurrentQuestion(): Promise<Question> {
    const testId = await this.page
      .getByTestId(STATEMENT_TEST_ID)
      .filter({ visible: true })
      .getAttribute('data-testid');
    const question = this.questionsById.get(testId?.replace(STATEMENT_TEST_ID, '') ?? '');
    if (!question) throw new Error(`No question matches test id ${testId}.`);
    return question;
  }

  async answerQuestion(isCorrect: boolean): Promise<Question> {
    const question = await this.readCurrentQuestion();
    await this.pressControl(question.answer === isCorrect ? 'Vero' : 'Falso', 'radio');
    return question;
  }

  async answerExamQuestion(isCorrect: boolean): Promise<void> {
    await this.waitUntilReplaced(await this.answerQuestion(isCorrect));
  }

  async answerQuizQuestion(isCorrect: boolean): Promise<void> {
    await this.answerQuestion(isCorrect);
    await this.advanceQuiz();
  }

  async advanceQuiz(): Promise<void> {
    const question = await this.readCurrentQuestion();
    await this.pressControl(/^(Avanti|Riepilogo)$/);
    await this.waitUntilReplaced(question);
  }

  /** From an answered question, answers the remaining ones correctly and opens the summary. */
  async finishQuiz(): Promise<void> {
    await this.readCurrentQuestion();
    while (await this.getControl('Avanti').isVisible()) {
      await this.advanceQuiz();
      await this.answerQuestion(true);
    }
    await this.advanceQuiz();
  }

  async submitExam(): Promise<void> {
    await this.pressControl('Consegna');
    await this.pressDialogButton('Consegna');
  }

  async enterQuery(query: string): Promise<void> {
    await this.page.getByRole('textbox').fill(query);
  }

  async scrollBy(distance: number): Promise<void> {
    const { width, height } = await this.page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  /** Scrolls a virtualised list until it renders the control. */
  async scrollToControl(name: RegExp): Promise<Locator> {
    const control = this.getControl(name);
    for (let stepCount = 0; stepCount < MAX_SCROLL_STEPS && !(await control.isVisible()); stepCount += 1) {
      await this.scrollBy(SCROLL_STEP);
    }
    return control;
  }

  private async waitUntilReplaced(question: Question): Promise<void> {
    await this.page.getByTestId(`statement-${question.id}`).waitFor({ state: 'detached' });
  }
}
