import type { ScreenFlow } from './screenFlow';
import { readGeneratedContent } from '../../scripts/content/generatedContent';
import { SAMPLE_GENERATED_DIRECTORY } from '../scripts/sampleContent';

export const visitFirstStep: ScreenFlow = async (app, captureState) => {
  await app.openScenario('fresh');
  await app.pressControl('Continua');
  await app.pressControl(/^Ripasso finale/);
  await captureState('final-review-empty');
  await app.pressControl('Indietro');
  await app.pressControl('Leggi e prova');
  await captureState('step');
  await app.pressControl(/^Mettiti alla prova/);
  await app.answerQuestion(false);
  await app.pressControl('Leggi la regola');
  await app.getControl(/^Nella lezione/).waitFor();
  await captureState('rule-without-figure');
  await app.pressControl('Indietro');
  await app.finishQuiz();
  await captureState('step-summary');
  await app.pressControl('Fine');
  await captureState('home-after-first-step');
  await app.pressControl('Argomenti', 'tab');
  await captureState('topics-after-first-step');
};

export const visitGuides: ScreenFlow = async (app, captureState) => {
  await app.openScenario('course-complete');
  await app.getControl('Inizia').waitFor();
  await captureState('home-course-complete');
  await app.pressControl('Argomenti', 'tab');
  await app.pressControl('Guide', 'radio');
  await captureState('guides');
  await app.pressControl(/^Come leggere/);
  await captureState('guide-reading');
  await app.pressControl('Indietro');
  await app.pressControl(/^I numeri/);
  await app.page.getByRole('group').nth(3).scrollIntoViewIfNeeded();
  await captureState('guide-numbers');
  await app.pressControl('Indietro');
  await app.pressControl(/^Glossario/);
  await captureState('glossary-list');
};

export const visitIntersections: ScreenFlow = async (app, captureState) => {
  const sceneNumber = 9;
  const steps =
    readGeneratedContent(SAMPLE_GENERATED_DIRECTORY).tables.intersections[sceneNumber - 1]?.steps ?? [];
  const letters = steps.flatMap((step) => step.letters.slice(0, 1));

  await app.openScenario('two-weeks');
  await app.pressControl(/^Incroci/);
  await captureState('intersections');
  await app.pressLocator(await app.scrollToControl(new RegExp(`^Incrocio ${sceneNumber}$`)));
  await captureState('intersection-practice');
  await app.pressControl(`Veicolo ${letters[1]}`);
  await captureState('intersection-wrong-pick');
  for (const letter of letters) await app.pressControl(`Veicolo ${letter}`);
  await captureState('intersection-complete');
  await app.pressControl('Prossimo incrocio');
  await app.pressControl('Guarda', 'radio');
  await app.pressControl('Avvia');
  await captureState('intersection-watch');
};
