import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { radius, sizes, spacing } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { useTranslator } from '../context/TranslationContext';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onDismiss: () => void;
}

export function BottomSheet({ title, onDismiss, children }: BottomSheetProps): ReactNode {
  const t = useTranslator();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      style={[styles.overlay, { paddingTop: insets.top + spacing.xxl }]}
    >
      <View style={[styles.sheet, { backgroundColor: useColors().surface }]}>
        <View style={styles.header}>
          <Heading style={styles.title}>{title}</Heading>
          <IconButton
            label={t('common.close')}
            icon="close"
            color="secondaryText"
            background="surfaceVariant"
            onPress={onDismiss}
          />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, gap: spacing.md },
});
