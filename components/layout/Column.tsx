/** Containers that share the screen's gutters and its centred, capped column. */
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import {
  FlatList,
  InteractionManager,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';

/** The length of a list's rendered rows, in screen heights. */
const LIST_WINDOW_SIZE = 5;
const FRAME_MS = 16;

// Without a deadline, react-native-web renders further rows in an idle callback, which Chromium can postpone indefinitely.
if (Platform.OS === 'web') InteractionManager.setDeadline(FRAME_MS);

export function Column({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.column, style]} />;
}

/** Stays above a scrolling container, which passes beneath its lower margin. */
export function PinnedColumn({ children }: PropsWithChildren): ReactNode {
  return <Column style={[styles.pinned, { backgroundColor: useColors().background }]}>{children}</Column>;
}

export function ScrollColumn({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[styles.column, styles.scrolling, contentContainerStyle]}
    />
  );
}

export function ListColumn<Item>({
  contentContainerStyle,
  ListHeaderComponentStyle,
  ...listProps
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactNode {
  return (
    <FlatList
      initialNumToRender={7}
      maxToRenderPerBatch={5}
      windowSize={LIST_WINDOW_SIZE}
      {...listProps}
      ListHeaderComponentStyle={[styles.listHeader, ListHeaderComponentStyle]}
      contentContainerStyle={[styles.column, styles.scrolling, contentContainerStyle]}
    />
  );
}

/** A virtualised list whose `ListRow` items join into one card. */
export function RowListColumn<Item>(listProps: FlatListProps<Item>): ReactNode {
  return (
    <ListColumn
      {...listProps}
      contentContainerStyle={styles.joinedRows}
      ListHeaderComponentStyle={styles.rowListHeader}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  pinned: { zIndex: 1, paddingBottom: spacing.sm, marginBottom: -spacing.md },
  scrolling: { flexGrow: 1, paddingBottom: spacing.lg },
  listHeader: { gap: spacing.md },
  joinedRows: { gap: 0 },
  rowListHeader: { marginBottom: spacing.md },
});
