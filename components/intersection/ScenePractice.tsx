import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LetterButtons } from './LetterButtons';
import { SceneCaption } from './SceneCaption';
import { SceneColumn } from './SceneColumn';
import { SceneStage } from './SceneStage';
import { StepSequence } from './StepSequence';
import { PressGuard } from '../../context/PressGuardContext';
import {
  INITIAL_PRACTICE_STATE,
  listRemainingLetters,
  pickVehicle,
  type IntersectionStep,
  type PracticeState,
} from '../../domain/intersection';
import { useSceneMotion } from '../../hooks/useSceneMotion';
import type { SceneDetail } from '../../services/intersectionService';
import { Button } from '../Button';
import { Footer } from '../layout/Footer';
import { StudyStartControls } from '../quiz/StudyStartControls';
import { ThemedText } from '../ThemedText';

function PracticeCaption({
  steps,
  state: { completedStepCount, lastPick },
}: {
  steps: IntersectionStep[];
  state: PracticeState;
}): ReactNode {
  const { t } = useTranslation();
  if (lastPick?.blocker) {
    const { letter, blocker } = lastPick;
    return (
      <SceneCaption
        outcome="error"
        title={t('intersections.wrongPick')}
        message={t(`intersections.reasons.${blocker.reason}`, { letter, blocker: blocker.letter })}
      />
    );
  }
  const step = steps[completedStepCount - 1];
  if (!step)
    return <SceneCaption title={t('intersections.introTitle')} message={t('intersections.practiceIntro')} />;
  const title = t(completedStepCount === steps.length ? 'intersections.complete' : 'quiz.correct');
  return <SceneCaption outcome="success" title={title} message={step.caption} />;
}

interface ScenePracticeProps extends PropsWithChildren {
  scene: SceneDetail;
  onOpenScene: (figureId: string) => void;
}

function CompletionFooter({
  scene: { figureId, questionCount, nextFigureId },
  onOpenScene,
}: ScenePracticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Footer>
      {questionCount > 0 && (
        <StudyStartControls
          request={{ mode: 'figure', filter: { figureId } }}
          label={t('intersections.startQuiz', { count: questionCount })}
          variant="tonal"
        />
      )}
      {nextFigureId ? (
        <Button
          label={t('intersections.nextScene')}
          trailingIcon="arrow-forward"
          onPress={() => onOpenScene(nextFigureId)}
        />
      ) : (
        <Button label={t('quiz.done')} onPress={() => navigation.goBack()} />
      )}
    </Footer>
  );
}

/** "Prova tu": the learner picks who moves next. It stores nothing. `children` go above the stage. */
export function ScenePractice({ scene, onOpenScene, children }: ScenePracticeProps): ReactNode {
  const { t } = useTranslation();
  const { steps, vehicles } = scene;
  const motion = useSceneMotion();
  const [state, setState] = useState(INITIAL_PRACTICE_STATE);
  const { completedStepCount, wrongPickCount, lastPick } = state;
  const wrongPick = lastPick?.blocker ? { letter: lastPick.letter, blocker: lastPick.blocker } : undefined;

  function pickLetter(letter: string): void {
    const nextState = pickVehicle(steps, state, letter);
    if (nextState.completedStepCount > completedStepCount) motion.playStep(nextState.completedStepCount);
    setState(nextState);
  }

  return (
    <PressGuard resetKey={completedStepCount}>
      <SceneColumn header={children} captionKey={completedStepCount + wrongPickCount}>
        <SceneStage
          scene={scene}
          stepNumber={completedStepCount}
          progress={motion.progress}
          wrongPick={wrongPick}
          onPick={pickLetter}
        />
        <PracticeCaption steps={steps} state={state} />
        <StepSequence steps={steps} stepNumber={completedStepCount} />
      </SceneColumn>
      {completedStepCount === steps.length ? (
        <CompletionFooter scene={scene} onOpenScene={onOpenScene} />
      ) : (
        <Footer>
          <ThemedText variant="label" isCentered>
            {t(completedStepCount === 0 ? 'intersections.firstPrompt' : 'intersections.nextPrompt')}
          </ThemedText>
          <LetterButtons
            letters={vehicles.map(({ letter }) => letter)}
            remainingLetters={listRemainingLetters(steps, completedStepCount)}
            wrongLetter={wrongPick?.letter}
            onPick={pickLetter}
          />
        </Footer>
      )}
    </PressGuard>
  );
}
