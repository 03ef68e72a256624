import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { Button } from '../Button';
import { FooterIconButton } from '../IconButton';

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
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <FooterIconButton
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
      <FooterIconButton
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
  submit: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: 0 },
});
