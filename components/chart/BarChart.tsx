import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';

import { textStyles, type ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { TouchArea } from '../Touchable';

export interface Bar {
  value: number;
  color: ColorName;
  axisLabel?: string;
}

interface BarChartProps {
  /** The accessibility label, which summarises the data. */
  label: string;
  bars: Bar[];
  /** How many bars fit across the chart. */
  slotCount: number;
  maxValue: number;
  /** The value of the dashed line. */
  threshold?: number;
  /** The values labelled on the vertical axis. */
  ticks: number[];
  formatTick: (value: number) => string;
  selectedIndex?: number;
  onSelect?: (index: number) => void;
}

const PLOT_TOP = 8;
const PLOT_HEIGHT = 104;
const CHART_HEIGHT = 132;
const AXIS_WIDTH = 32;
/** Leaves room for the label of the last bar. */
const PLOT_WIDTH_PERCENT = 98;
const BAR_SLOT_FRACTION = 0.72;
/** Keeps a bar with a value of 0 visible. */
const MIN_BAR_HEIGHT = 3;

/** Horizontal positions are percentages, so the chart draws in one pass without measuring its width. */
export function BarChart({
  label,
  bars,
  slotCount,
  maxValue,
  threshold,
  ticks,
  formatTick,
  selectedIndex,
  onSelect,
}: BarChartProps): ReactNode {
  const colors = useColors();
  const windowWidth = useWindowDimensions().width;
  const { fontFamily, fontSize } = textStyles.tab;
  const font = { fontFamily, fontSize, fill: colors.tertiaryText };
  const getY = (value: number): number => PLOT_TOP + PLOT_HEIGHT * (1 - value / maxValue);
  const getX = (slots: number): string => `${(PLOT_WIDTH_PERCENT * slots) / slotCount}%`;

  return (
    <View accessible role="figure" aria-label={label} style={styles.chart}>
      <Svg width={AXIS_WIDTH} height={CHART_HEIGHT}>
        {ticks.map((tick) => (
          <Text key={tick} {...font} x={AXIS_WIDTH - 6} y={getY(tick) + 4} textAnchor="end">
            {formatTick(tick)}
          </Text>
        ))}
      </Svg>
      <View style={styles.plot}>
        {/* Native shapes keep their cached path when only the Svg resizes, so a new width remounts it. */}
        <Svg key={windowWidth} width="100%" height={CHART_HEIGHT}>
          {selectedIndex !== undefined && (
            <Rect
              x={getX(selectedIndex)}
              y={1}
              width={getX(1)}
              height={getY(0) + 2}
              rx={4}
              fill={colors.accentContainer}
              stroke={colors.accent}
            />
          )}
          {ticks.map((tick) => (
            <Line key={tick} x1={0} x2="100%" y1={getY(tick)} y2={getY(tick)} stroke={colors.divider} />
          ))}
          {bars.map(({ value, color }, index) => {
            const height = Math.max(getY(0) - getY(value), MIN_BAR_HEIGHT);
            const x = getX(index + (1 - BAR_SLOT_FRACTION) / 2);
            return (
              <Rect
                key={index}
                x={x}
                y={getY(0) - height}
                width={getX(BAR_SLOT_FRACTION)}
                height={height}
                rx={3}
                fill={colors[color]}
              />
            );
          })}
          {threshold !== undefined && (
            <Line
              x1={0}
              x2="100%"
              y1={getY(threshold)}
              y2={getY(threshold)}
              stroke={colors.secondaryText}
              strokeDasharray="4 3"
            />
          )}
          {bars.map(
            ({ axisLabel }, index) =>
              axisLabel && (
                <Text key={index} {...font} x={getX(index + 0.5)} y={CHART_HEIGHT - 3} textAnchor="middle">
                  {axisLabel}
                </Text>
              ),
          )}
        </Svg>
        {onSelect && (
          <View style={styles.touchAreas}>
            {bars.map((_bar, index) => (
              <TouchArea
                key={index}
                testID={`bar-${index}`}
                onPress={() => onSelect(index)}
                style={styles.plot}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  plot: { flex: 1 },
  touchAreas: { position: 'absolute', width: `${PLOT_WIDTH_PERCENT}%`, height: '100%', flexDirection: 'row' },
});
