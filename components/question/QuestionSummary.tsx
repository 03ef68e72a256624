import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamilies, sizes, spacing } from '../../constants/theme';
import type { QuestionFigure } from '../../domain/content';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { HighlightedText } from '../HighlightedText';
import { Touchable } from '../Touchable';

interface QuestionSummaryProps {
  overline: string;
  text: string;
  figure: QuestionFigure | null;
  highlightedTerms?: string[];
  onPress: () => void;
}

export function QuestionSummary({
  overline,
  text,
  figure,
  highlightedTerms,
  onPress,
}: QuestionSummaryProps): ReactNode {
  const label = [overline, text, figure?.description].filter(Boolean).join('. ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {figure && <FigureThumbnail assetName={figure.assetName} size={68} />}
      <View style={styles.texts}>
        <HighlightedText
          text={overline}
          terms={highlightedTerms?.filter(isNumeric)}
          variant="overline"
          color="tertiaryText"
        />
        <HighlightedText text={text} terms={highlightedTerms} style={styles.statement} />
      </View>
    </Touchable>
  );
}

/** In the overline only the question code is searchable. */
function isNumeric(term: string): boolean {
  return /\d/.test(term);
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  statement: { fontFamily: fontFamilies.medium },
});
