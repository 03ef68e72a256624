import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { KeyPointsCard } from '../components/guide/KeyPointsCard';
import { MissedRuleCard } from '../components/guide/MissedRuleCard';
import { Heading } from '../components/Heading';
import { ListColumn } from '../components/layout/Column';
import { BottomInset } from '../components/layout/Footer';
import { StackFrame } from '../components/layout/StackFrame';
import { Note } from '../components/Note';
import { QueryFallback } from '../components/QueryFallback';
import { ThemedText } from '../components/ThemedText';
import { TitleRow } from '../components/TitleRow';
import { spacing } from '../constants/theme';
import { useFinalReview } from '../hooks/progressQueries';
import type { FinalReview, MissedRule } from '../services/courseService';

/** A longer list of missed rules starts collapsed, so that the key points stay within reach. */
const COLLAPSED_RULE_COUNT = 10;

type Row = MissedRule | FinalReview['topics'][number];

function FinalReviewList({ review: { missedRules, topics } }: { review: FinalReview }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRules = isExpanded ? missedRules : missedRules.slice(0, COLLAPSED_RULE_COUNT);
  const keyPointsHeader = (
    <>
      {visibleRules.length < missedRules.length && (
        <Button
          label={t('common.showAll', { total: missedRules.length })}
          variant="tonal"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <TitleRow title={t('lesson.keyPoints')} detail={t('stats.weakestFirst')} />
    </>
  );

  return (
    <ListColumn<Row>
      data={[...visibleRules, ...topics]}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      renderItem={({ item }) =>
        'keyPoints' in item ? (
          <View style={styles.row}>
            {item === topics[0] && keyPointsHeader}
            <KeyPointsCard topic={item} keyPoints={item.keyPoints} />
          </View>
        ) : (
          <MissedRuleCard rule={item} />
        )
      }
      ListHeaderComponent={
        missedRules.length === 0 ? (
          <Note text={t('finalReview.noMissedRules')} />
        ) : (
          <View>
            <Heading>{t('finalReview.missedRules', { count: missedRules.length })}</Heading>
            <ThemedText color="secondaryText">{t('finalReview.missedRulesHint')}</ThemedText>
          </View>
        )
      }
    />
  );
}

export function FinalReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const reviewQuery = useFinalReview();
  return (
    <StackFrame title={t('finalReview.title')}>
      {reviewQuery.data ? (
        <FinalReviewList review={reviewQuery.data} />
      ) : (
        <QueryFallback query={reviewQuery} />
      )}
      <BottomInset />
    </StackFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
});
