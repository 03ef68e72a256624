import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

interface ExamControlsProps {
  position: number;
  questionCount: number;
  /** Emphasises the submit button. */
  isComplete: boolean;
  onSelect: (position: number) => void;
  onSubmit: () => void;
}

export function ExamControls({
  position,
  questionCount,
  isComplete,
  onSelect,
  onSubmit,
}: ExamControlsProps): ReactNode {
  const t = useTranslator();
  const arrowProps = { color: 'text', background: 'surfaceVariant', style: styles.arrow } as const;
  return (
    <View style={styles.row}>
      <IconButton
        {...arrowProps}
        label={t('exam.previous')}
        icon="chevron-back"
        disabled={position === 0}
        onPress={() => onSelect(position - 1)}
      />
      <Button
        label={t('exam.submit')}
        variant={isComplete ? 'filled' : 'text'}
        onPress={onSubmit}
        style={styles.submit}
      />
      <IconButton
        {...arrowProps}
        label={t('exam.next')}
        icon="chevron-forward"
        disabled={position === questionCount - 1}
        onPress={() => onSelect(position + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  arrow: { width: 60 },
  submit: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: 0 },
});
