import DraggableSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Overlay, Scrim } from './Overlay';
import { MOTION_DURATION_MS, radius, sizes, spacing } from '../constants/theme';
import { useColors } from '../context/ThemeContext';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onDismiss: () => void;
}

/** Slides in when it mounts, and calls `onDismiss` once it has slid out. */
export function BottomSheet({ title, onDismiss, children }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(useWindowDimensions().width - sizes.maxColumnWidth, 0) / 2;
  const sheet = useRef<DraggableSheet>(null);
  const closeSheet = (): void => sheet.current?.close();

  return (
    <Overlay label={title} onDismiss={closeSheet}>
      {/* On Android a Modal is a window of its own, which needs its own gesture root. */}
      <GestureHandlerRootView>
        <Scrim onPress={closeSheet} />
        <DraggableSheet
          ref={sheet}
          enablePanDownToClose
          // The defaults merge the content into one element, and label it, the handle and the background in English.
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          handleComponent={null}
          backgroundComponent={null}
          topInset={insets.top + spacing.xxl}
          animationConfigs={{ duration: MOTION_DURATION_MS }}
          onClose={onDismiss}
          style={[styles.sheet, { marginHorizontal, backgroundColor: colors.surface }]}
        >
          <BottomSheetScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
          >
            <View style={[styles.handle, { backgroundColor: colors.controlOutline }]} />
            <View style={styles.header}>
              <Heading style={styles.title}>{title}</Heading>
              <IconButton
                label={t('common.close')}
                icon="close"
                color="secondaryText"
                background="surfaceVariant"
                onPress={closeSheet}
              />
            </View>
            {children}
          </BottomSheetScrollView>
        </DraggableSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { overflow: 'hidden', borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginBottom: -spacing.sm,
    borderRadius: radius.round,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter, gap: spacing.md },
});
