import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, spacing, type Tone } from '../../constants/theme';
import { TouchableCard } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { MaxFontScaleContext, ThemedText } from '../ThemedText';

interface ShortcutTileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  hint: string;
  onPress: () => void;
}

/** Takes half the width of a wrapping row. */
export function ShortcutTile({ icon, tone, title, hint, onPress }: ShortcutTileProps): ReactNode {
  return (
    <TouchableCard label={`${title}, ${hint}`} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} size={36} />
      <View>
        <MaxFontScaleContext value={maxFontScale.pinned}>
          <ThemedText variant="label">{title}</ThemedText>
          <ThemedText variant="caption" color="tertiaryText">
            {hint}
          </ThemedText>
        </MaxFontScaleContext>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm, paddingVertical: spacing.md },
});
