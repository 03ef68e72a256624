import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { spacing } from '../constants/theme';

export function InfoRow({
  icon,
  title,
  message,
}: {
  icon: IconName;
  title: string;
  message: string;
}): ReactNode {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <ThemedText variant="label">{title}</ThemedText>
        <ThemedText color="secondaryText">{message}</ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  texts: { flex: 1 },
});
