import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactHeight } from '../../hooks/windowSize';
import { Card } from '../Card';
import { Heading } from '../Heading';
import { Icon } from '../Icon';
import { ThemedText } from '../ThemedText';

const OUTCOME_ICONS = { success: 'checkmark-circle', error: 'close-circle' } as const;

interface SceneCaptionProps {
  title: string;
  message: string;
  outcome?: keyof typeof OUTCOME_ICONS;
}

/** The text below the stage. A screen reader announces each change. */
export function SceneCaption({ title, message, outcome }: SceneCaptionProps): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card fill={outcome && tones[outcome].background} style={styles.card}>
      <View style={styles.titleRow}>
        {outcome && <Icon name={OUTCOME_ICONS[outcome]} color={outcome} />}
        <Heading variant={useIsCompactHeight() ? 'label' : 'title'} color={outcome} style={styles.title}>
          {title}
        </Heading>
      </View>
      <ThemedText>{message}</ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
