import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';

/** The base of every screen: `header` on navy, above a rounded sheet that holds `children`. */
export function Sheet({ header, children }: PropsWithChildren<{ header: ReactNode }>): ReactNode {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const sideInsets = { paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, { backgroundColor: colors.header, paddingTop: top }]}>
      <View style={sideInsets}>{header}</View>
      <View style={[styles.sheet, sideInsets, { backgroundColor: colors.background }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
