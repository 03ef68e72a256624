import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { maxFontScale, radius, spacing, tones } from '../../constants/theme';
import { useColors, useMotionDuration } from '../../context/ThemeContext';
import { splitIntoChunks } from '../../domain/collections';
import { isBlank, type SessionItem } from '../../domain/session';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

const CHIPS_PER_ROW = 10;
const STRIP_CHIP_PITCH = 37;
const STRIP_LEADING_CHIP_COUNT = 3;

const CHIP_COLORS = {
  current: { foreground: 'onFill', background: 'button', border: 'button' },
  answered: { ...tones.accent, border: 'accent' },
  blank: { foreground: 'tertiaryText', background: 'surface', border: 'divider' },
} as const;

interface PositionChipProps {
  position: number;
  isAnswered: boolean;
  isCurrent: boolean;
  onSelect: (position: number) => void;
}

function PositionChip({ position, isAnswered, isCurrent, onSelect }: PositionChipProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const answerState = isAnswered ? 'answered' : 'blank';
  const { foreground, background, border } = CHIP_COLORS[isCurrent ? 'current' : answerState];
  return (
    <Touchable
      label={t(isAnswered ? 'exam.chipAnswered' : 'exam.chipBlank', { value: position + 1 })}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onSelect(position)}
      style={[styles.chip, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      <ThemedText
        variant={isAnswered || isCurrent ? 'control' : 'caption'}
        color={foreground}
        maxFontSizeMultiplier={maxFontScale.fixed}
      >
        {position + 1}
      </ThemedText>
    </Touchable>
  );
}

interface PositionGridProps extends Pick<PositionChipProps, 'onSelect'> {
  items: SessionItem[];
  currentPosition: number;
}

function PositionChips({ items, currentPosition, onSelect }: PositionGridProps): ReactNode {
  return items.map((item) => (
    <PositionChip
      key={item.position}
      position={item.position}
      isAnswered={!isBlank(item)}
      isCurrent={item.position === currentPosition}
      onSelect={onSelect}
    />
  ));
}

export function PositionGrid({ items, ...chipProps }: PositionGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {splitIntoChunks(items, CHIPS_PER_ROW).map((rowItems, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <PositionChips items={rowItems} {...chipProps} />
        </View>
      ))}
    </View>
  );
}

/** The grid for a short screen: one row that scrolls to follow the current question. */
export function PositionStrip(props: PositionGridProps): ReactNode {
  const { currentPosition, items } = props;
  const scrollView = useRef<ScrollView>(null);
  const animated = useMotionDuration() > 0;
  useEffect(() => {
    scrollView.current?.scrollTo({
      x: Math.max(currentPosition - STRIP_LEADING_CHIP_COUNT, 0) * STRIP_CHIP_PITCH,
      animated,
    });
  }, [currentPosition, animated]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.row, { width: items.length * STRIP_CHIP_PITCH - spacing.xs }]}
    >
      <PositionChips {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  grid: { gap: spacing.xs },
  row: { height: 30, flexDirection: 'row', gap: spacing.xs },
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.chip,
  },
});
