import type { ReactNode } from 'react';
import { Image, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { maxFontScale, radius, sizes, type ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import {
  getPoseIndex,
  interpolatePose,
  type IntersectionStep,
  type IntersectionVehicle,
  type VehiclePart,
} from '../../domain/intersection';
import { useFigureImage } from '../../hooks/useFigureImage';
import { ThemedText } from '../ThemedText';
import { TouchArea } from '../Touchable';

/** A letter stays legible on the smallest stage. */
const MIN_BADGE_SIZE = 24;

interface MovingElementProps {
  poseIndex: DerivedValue<number>;
  /** Points per canvas unit. */
  scale: number;
  onPress?: () => void;
}

/** Places a view of this size with its centre on the origin, from where a transform moves it. */
function getCenteredFrame(width: number, height: number): ViewStyle {
  return { position: 'absolute', left: -width / 2, top: -height / 2, width, height };
}

function Sprite({
  part: { assetName, width, height, poses },
  poseIndex,
  scale,
  onPress,
}: MovingElementProps & { part: VehiclePart }): ReactNode {
  const imageProps = useFigureImage(assetName, 'full');
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, angle } = interpolatePose(poses, poseIndex.get());
    return { transform: [{ translateX: x * scale }, { translateY: y * scale }, { rotate: `${angle}deg` }] };
  });
  const frame = getCenteredFrame(
    Math.max(width * scale, sizes.touchTarget),
    Math.max(height * scale, sizes.touchTarget),
  );
  return (
    <Animated.View style={[frame, styles.centered, poseStyle]}>
      {imageProps && <Image {...imageProps} style={{ width: width * scale, height: height * scale }} />}
      {onPress && <TouchArea onPress={onPress} style={StyleSheet.absoluteFill} />}
    </Animated.View>
  );
}

interface LetterBadgeProps extends MovingElementProps {
  vehicle: IntersectionVehicle;
  fill: ColorName | undefined;
}

/** Keeps its position beside the vehicle as that turns, and stays upright. */
function LetterBadge({
  vehicle: { letter, badge, parts },
  fill,
  poseIndex,
  scale,
  onPress,
}: LetterBadgeProps): ReactNode {
  const colors = useColors();
  const poses = parts[0]?.poses ?? [];
  const size = Math.max(2 * badge.radius * scale, MIN_BADGE_SIZE);
  const positionStyle = useAnimatedStyle(() => {
    const start = interpolatePose(poses, 0);
    const current = interpolatePose(poses, poseIndex.get());
    const rotation = current.angle - start.angle;
    return {
      transform: [
        { translateX: current.x * scale },
        { translateY: current.y * scale },
        { rotate: `${rotation}deg` },
        { translateX: (badge.x - start.x) * scale },
        { translateY: (badge.y - start.y) * scale },
        { rotate: `${-rotation}deg` },
      ],
    };
  });
  const colorStyle = {
    backgroundColor: colors[fill ?? 'figureBackground'],
    borderColor: colors[fill ?? 'figureLine'],
  };
  return (
    <Animated.View
      testID={`vehicle-${letter}`}
      style={[getCenteredFrame(size, size), styles.centered, styles.badge, colorStyle, positionStyle]}
    >
      <ThemedText
        variant="title"
        color={fill ? 'onFill' : 'figureLine'}
        maxFontSizeMultiplier={maxFontScale.fixed}
      >
        {letter}
      </ThemedText>
      {onPress && <TouchArea testID={`pick-${letter}`} onPress={onPress} style={StyleSheet.absoluteFill} />}
    </Animated.View>
  );
}

interface SceneVehicleProps extends Omit<MovingElementProps, 'poseIndex'> {
  vehicle: IntersectionVehicle;
  steps: IntersectionStep[];
  stepNumber: number;
  progress: SharedValue<number>;
  badgeFill: ColorName | undefined;
}

export function SceneVehicle({
  vehicle,
  steps,
  stepNumber,
  progress,
  badgeFill,
  scale,
  onPress,
}: SceneVehicleProps): ReactNode {
  const stepCounts = Array.from({ length: steps.length + 1 }, (_, stepCount) => stepCount);
  const poseIndexes = stepCounts.map((stepCount) => getPoseIndex(vehicle, steps, stepCount));
  const poseIndex = useDerivedValue(() => interpolate(progress.get(), stepCounts, poseIndexes));
  const { annotation, parts } = vehicle;
  const hasMoved = poseIndexes[stepNumber] !== 0;
  return (
    <>
      {annotation && !hasMoved && (
        <Sprite
          part={{ ...annotation, poses: [annotation.pose] }}
          poseIndex={poseIndex}
          scale={scale}
          onPress={onPress}
        />
      )}
      {parts.map((part, index) => (
        <Sprite key={index} part={part} poseIndex={poseIndex} scale={scale} onPress={onPress} />
      ))}
      <LetterBadge vehicle={vehicle} fill={badgeFill} poseIndex={poseIndex} scale={scale} onPress={onPress} />
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  badge: { borderWidth: 1, borderRadius: radius.round },
});
