import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookmarkButton } from './BookmarkButton';
import { SpeakerButton } from './SpeakerButton';
import { spacing } from '../../constants/theme';
import type { QuestionDetail } from '../../domain/content';

/** The last row of a question's card: `children`, then the read-aloud and save buttons. */
export function QuestionActions({
  question,
  children,
}: PropsWithChildren<{ question: QuestionDetail }>): ReactNode {
  return (
    <View style={styles.row}>
      {children}
      <SpeakerButton text={question.text} />
      <BookmarkButton questionId={question.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
