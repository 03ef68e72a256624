import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SceneCaption } from './SceneCaption';
import { SceneColumn } from './SceneColumn';
import { SceneStage } from './SceneStage';
import { StepSequence } from './StepSequence';
import { spacing } from '../../constants/theme';
import { useScenePlayback } from '../../hooks/useScenePlayback';
import { formatList } from '../../i18n/format';
import type { SceneDetail } from '../../services/intersectionService';
import { Button } from '../Button';
import { FooterIconButton } from '../IconButton';
import { Footer } from '../layout/Footer';

/** "Guarda": the order of passage, step by step. `children` go above the stage. */
export function ScenePlayer({ scene, children }: PropsWithChildren<{ scene: SceneDetail }>): ReactNode {
  const { t } = useTranslation();
  const { steps } = scene;
  const { motion, stepNumber, state, togglePlayback, selectStep } = useScenePlayback(steps);
  const isPlaying = state === 'playing';
  const step = steps[stepNumber - 1];
  const isAtEnd = stepNumber === steps.length;
  const playLabel = t(isAtEnd && state === 'stopped' ? 'intersections.replay' : 'intersections.play');

  return (
    <>
      <SceneColumn header={children} captionKey={stepNumber}>
        <SceneStage scene={scene} stepNumber={stepNumber} progress={motion.progress} />
        {step ? (
          <SceneCaption
            title={t(`intersections.movement.${step.movement}`, {
              count: step.letters.length,
              letters: formatList(step.letters),
            })}
            message={step.caption}
          />
        ) : (
          <SceneCaption title={t('intersections.introTitle')} message={t('intersections.watchIntro')} />
        )}
        <StepSequence steps={steps} stepNumber={stepNumber} />
      </SceneColumn>
      <Footer>
        <View style={styles.controls}>
          <FooterIconButton
            label={t('intersections.previousStep')}
            icon="play-skip-back"
            disabled={stepNumber === 0}
            onPress={() => selectStep(stepNumber - 1)}
          />
          <Button
            label={isPlaying ? t('intersections.pause') : playLabel}
            leadingIcon={isPlaying ? 'pause' : 'play'}
            onPress={togglePlayback}
            style={styles.playButton}
          />
          <FooterIconButton
            label={t('intersections.nextStep')}
            icon="play-skip-forward"
            disabled={isAtEnd}
            onPress={() => selectStep(stepNumber + 1)}
          />
        </View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: spacing.md },
  playButton: { flex: 1, paddingHorizontal: spacing.xs },
});
