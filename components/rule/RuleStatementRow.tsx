import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import type { QuestionDetail } from '../../domain/content';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { Icon } from '../Icon';
import { AnsweredStatement } from '../question/AnsweredStatement';
import { ExplanationText } from '../question/ExplanationText';
import { getAnswerKey } from '../question/getAnswerKey';
import { TruthBadge } from '../question/TruthBadge';
import { MaxFontScaleContext } from '../ThemedText';
import { Touchable } from '../Touchable';

interface RuleStatementRowProps {
  question: QuestionDetail;
  /** False where the page's own figure is the statement's. */
  showsFigure: boolean;
  isFirst: boolean;
}

/** A statement with its truth value. A press shows or hides its explanation. */
export function RuleStatementRow({ question, showsFigure, isFirst }: RuleStatementRowProps): ReactNode {
  const { t } = useTranslation();
  const borderColor = useColors().divider;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={[!isFirst && styles.divided, { borderColor }]}>
      <Touchable
        label={`${t(getAnswerKey(question.answer))}: ${question.text}`}
        accessibilityHint={t(isExpanded ? 'rule.hideExplanation' : 'rule.showExplanation')}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <TruthBadge answer={question.answer} />
        <View style={styles.statement}>
          {showsFigure && question.figure && (
            <FigureThumbnail assetName={question.figure.assetName} size={68} />
          )}
          <MaxFontScaleContext value={maxFontScale.heading}>
            <AnsweredStatement question={question} />
          </MaxFontScaleContext>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="tertiaryText" size={16} />
      </Touchable>
      {isExpanded && (
        <View style={styles.explanation}>
          <ExplanationText question={question} color="secondaryText" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1 },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  statement: { flex: 1, gap: spacing.sm },
  explanation: { paddingBottom: spacing.md },
});
