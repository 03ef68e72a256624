import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { QuestionDetail } from '../../domain/content';
import { Icon } from '../Icon';
import { ThemedText } from '../ThemedText';

export function RuleText({ rule }: Pick<QuestionDetail, 'rule'>): ReactNode {
  return (
    <>
      <ThemedText variant="reading" color="secondaryText">
        {rule.explanation}
      </ThemedText>
      {rule.lawReference && (
        <View style={styles.reference}>
          <Icon name="library-outline" color="tertiaryText" size={16} />
          <ThemedText variant="caption" color="tertiaryText" style={styles.referenceText}>
            {rule.lawReference}
          </ThemedText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reference: { flexDirection: 'row', gap: spacing.sm },
  referenceText: { flex: 1 },
});
