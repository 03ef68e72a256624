import type { ReactNode } from 'react';
import Svg, { Circle, Text } from 'react-native-svg';

import { fontFamilies } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { EXAM_QUESTION_COUNT } from '../domain/exam';

export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={47} fill={colors.button} stroke={colors.onFill} strokeWidth={6} />
      <Text
        x={50}
        y={67}
        fontFamily={fontFamilies.bold}
        fontSize={46}
        textAnchor="middle"
        fill={colors.onFill}
      >
        {EXAM_QUESTION_COUNT}
      </Text>
    </Svg>
  );
}
