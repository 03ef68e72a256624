import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { SceneVehicle } from './SceneVehicle';
import { spacing, type ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import {
  listRemainingLetters,
  TRAJECTORY_STROKE,
  type Blocker,
  type Trajectory,
} from '../../domain/intersection';
import { fitSize } from '../../domain/zoom';
import { useFigureImage } from '../../hooks/useFigureImage';
import { useColumnWidth, useIsCompactHeight } from '../../hooks/windowSize';
import type { SceneDetail } from '../../services/intersectionService';
import { Card } from '../Card';
import { FigurePlaceholder } from '../figure/FigurePlaceholder';

/** Of the window's height. The rest holds the caption and the controls. */
const MAX_HEIGHT_RATIOS = { compact: 0.39, regular: 0.44 };
const CONFLICT_MARKER_RADIUS = 34;

function TrajectoryArrow({ trajectory, isActive }: { trajectory: Trajectory; isActive: boolean }): ReactNode {
  const color = useColors()[isActive ? 'figureHighlight' : 'figureLine'];
  const { width, dashArray } = TRAJECTORY_STROKE;
  return (
    <G stroke={color} strokeLinejoin="round">
      <Path
        d={trajectory.linePath}
        fill="none"
        strokeWidth={isActive ? 2 * width : width}
        strokeDasharray={isActive ? undefined : dashArray}
      />
      <Path d={trajectory.arrowheadPath} fill={color} strokeWidth={isActive ? 2 * width : 0} />
    </G>
  );
}

interface SceneStageProps {
  scene: SceneDetail;
  /** The step on screen, counted from 1; 0 before the first. */
  stepNumber: number;
  progress: SharedValue<number>;
  wrongPick?: { letter: string; blocker: Blocker };
  onPick?: (letter: string) => void;
}

export function SceneStage({ scene, stepNumber, progress, wrongPick, onPick }: SceneStageProps): ReactNode {
  const { background, vehicles, steps } = scene;
  const colors = useColors();
  const backgroundProps = useFigureImage(background.assetName, 'full');
  const heightRatio = MAX_HEIGHT_RATIOS[useIsCompactHeight() ? 'compact' : 'regular'];
  const size = fitSize(background, {
    width: useColumnWidth() - 2 * (spacing.sm + 1),
    height: useWindowDimensions().height * heightRatio,
  });
  if (!backgroundProps) return <FigurePlaceholder />;

  const movingLetters = wrongPick ? [] : (steps[stepNumber - 1]?.letters ?? []);
  const waitingLetters = listRemainingLetters(steps, stepNumber).filter(
    (letter) => !movingLetters.includes(letter),
  );
  // The moving vehicles' arrows come last, so that they are on top.
  const arrowVehicles = [...waitingLetters, ...movingLetters].flatMap((letter) =>
    vehicles.filter((vehicle) => vehicle.letter === letter),
  );

  function getBadgeFill(letter: string): ColorName | undefined {
    if (letter === wrongPick?.letter) return 'destructiveFill';
    return movingLetters.includes(letter) ? 'button' : undefined;
  }

  return (
    <Card style={[styles.card, { backgroundColor: colors.figureBackground }]}>
      <View accessible role="figure" aria-label={scene.description} style={[styles.canvas, size]}>
        <Image {...backgroundProps} style={size} />
        <Svg {...size} viewBox={`0 0 ${background.width} ${background.height}`} style={styles.arrows}>
          {arrowVehicles.map(({ letter, trajectory }) => (
            <TrajectoryArrow key={letter} trajectory={trajectory} isActive={movingLetters.includes(letter)} />
          ))}
          {wrongPick && (
            <Circle
              cx={wrongPick.blocker.conflictPoint.x}
              cy={wrongPick.blocker.conflictPoint.y}
              r={CONFLICT_MARKER_RADIUS}
              fill={colors.figureHighlight}
              fillOpacity={0.35}
              stroke={colors.figureHighlight}
              strokeWidth={6}
            />
          )}
        </Svg>
        {vehicles.map((vehicle) => (
          <SceneVehicle
            key={vehicle.letter}
            vehicle={vehicle}
            steps={steps}
            stepNumber={stepNumber}
            progress={progress}
            scale={size.width / background.width}
            badgeFill={getBadgeFill(vehicle.letter)}
            onPress={onPick && (() => onPick(vehicle.letter))}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.sm },
  canvas: { overflow: 'hidden' },
  arrows: { position: 'absolute' },
});
