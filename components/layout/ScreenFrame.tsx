import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, sizes, spacing } from '../../constants/theme';
import { Heading } from '../Heading';
import { Logo } from '../Logo';
import { MaxFontScaleContext } from '../ThemedText';
import { Sheet } from './Sheet';

/** A longer title uses a smaller font, so that two lines hold it on the narrowest phone. */
const LONG_TITLE_LENGTH = 22;

export interface ScreenFrameProps extends PropsWithChildren {
  title: string;
  hasLogo?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenFrame({ title, hasLogo, leading, trailing, children }: ScreenFrameProps): ReactNode {
  const isLongTitle = title.length > LONG_TITLE_LENGTH;
  const header = (
    <MaxFontScaleContext value={maxFontScale.pinned}>
      <View style={styles.header}>
        <View style={styles.side}>{leading}</View>
        {hasLogo && <Logo size={26} />}
        <Heading
          variant={isLongTitle ? 'label' : 'title'}
          color="onFill"
          numberOfLines={2}
          isCentered
          maxFontSizeMultiplier={isLongTitle ? maxFontScale.fixed : maxFontScale.pinned}
          style={styles.title}
        >
          {title}
        </Heading>
        <View style={[styles.side, styles.trailing]}>{trailing}</View>
      </View>
    </MaxFontScaleContext>
  );
  return <Sheet header={header}>{children}</Sheet>;
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  side: { flexGrow: 1, flexBasis: 52, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
