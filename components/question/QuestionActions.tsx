import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookmarkButton } from './BookmarkButton';
import { sizes, spacing } from '../../constants/theme';
import type { QuestionDetail } from '../../domain/content';
import { SpeakerButton } from '../speech/SpeakerButton';

interface QuestionActionsProps extends PropsWithChildren {
  question: QuestionDetail;
  spokenText: string;
  speakerLabel?: string;
}

/** The last row of a question's card: `children`, then the read-aloud and save buttons. */
export function QuestionActions({
  question,
  spokenText,
  speakerLabel,
  children,
}: QuestionActionsProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.leading}>{children}</View>
      <SpeakerButton text={spokenText} label={speakerLabel} />
      <BookmarkButton questionId={question.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    marginRight: -spacing.sm,
  },
  leading: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.lg,
  },
});
