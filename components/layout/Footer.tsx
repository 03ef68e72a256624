import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Column';
import { maxFontScale, spacing } from '../../constants/theme';
import { PressGuard } from '../../context/PressGuardContext';
import { useColors } from '../../context/ThemeContext';
import { MaxFontScaleContext } from '../ThemedText';

/** Controls pinned below the content. Above the tab bar it needs no inset, because the tab bar has one. */
export function Footer({
  isAboveTabBar,
  children,
}: PropsWithChildren<{ isAboveTabBar?: boolean }>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = isAboveTabBar ? spacing.md : Math.max(insets.bottom + spacing.xs, spacing.md);
  return (
    <View
      style={[styles.footer, { paddingBottom, backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <MaxFontScaleContext value={maxFontScale.pinned}>
        {/* The previous screen's footer had a button at the same position. */}
        <PressGuard>
          <Column style={styles.column}>{children}</Column>
        </PressGuard>
      </MaxFontScaleContext>
    </View>
  );
}

/** Keeps the content of a screen without a footer clear of the system's navigation bar. */
export function BottomInset(): ReactNode {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  column: { paddingTop: spacing.md, gap: spacing.sm },
});
