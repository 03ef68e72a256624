import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { FigurePlaceholder } from './FigurePlaceholder';
import { spacing } from '../../constants/theme';
import { useMotionDuration } from '../../context/ThemeContext';
import type { Figure } from '../../domain/content';
import { DOUBLE_TAP_ZOOM, fitSize, MIN_ZOOM, panFigure, zoomFigure, type Size } from '../../domain/zoom';
import { useFigureImage } from '../../hooks/useFigureImage';

export function ZoomableFigure({ figure, viewport }: { figure: Figure; viewport: Size }): ReactNode {
  const imageProps = useFigureImage(figure.assetName, 'full');
  const duration = useMotionDuration();
  const bounds = { width: viewport.width - 2 * spacing.md, height: viewport.height - 2 * spacing.md };
  const layout = { viewport, figure: fitSize(figure, bounds) };
  const zoom = useSharedValue({ scale: MIN_ZOOM, x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(zoomFigure(zoom.get(), zoom.get().scale * scaleChange, { x: focalX, y: focalY }, layout));
    });
  const pan = Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panFigure(zoom.get(), { x: changeX, y: changeY }, layout));
    });
  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDistance(spacing.xxl)
    .onEnd(({ x, y }) => {
      const scale = zoom.get().scale > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM;
      zoom.set(withTiming({ ...zoomFigure(zoom.get(), scale, { x, y }, layout) }, { duration }));
    });
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  if (!imageProps) return <FigurePlaceholder />;
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View testID="zoomed-figure" style={zoomStyle}>
            <Image
              {...imageProps}
              accessible
              role="img"
              aria-label={figure.description}
              style={layout.figure}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
