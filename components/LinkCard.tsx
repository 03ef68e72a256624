import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { MaxFontScaleContext } from './ThemedText';
import { maxFontScale, spacing } from '../constants/theme';

interface LinkCardProps extends PropsWithChildren {
  label: string;
  leading: ReactNode;
  onPress: () => void;
}

/** A card that opens another screen: a picture, its content and a chevron. */
export function LinkCard({ label, leading, onPress, children }: LinkCardProps): ReactNode {
  return (
    <TouchableCard label={label} onPress={onPress} style={styles.card}>
      {leading}
      <View style={styles.content}>
        <MaxFontScaleContext value={maxFontScale.heading}>{children}</MaxFontScaleContext>
      </View>
      <Icon name="chevron-forward" color="tertiaryText" size={18} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  content: { flex: 1, gap: 2 },
});
