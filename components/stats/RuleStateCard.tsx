import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { sumBy } from '../../domain/collections';
import type { RuleState } from '../../domain/ruleProgress';
import { useCourse } from '../../hooks/progressQueries';
import { Card } from '../Card';
import { Legend } from '../chart/Legend';
import { Heading } from '../Heading';
import { QueryFallback } from '../QueryFallback';
import { RULE_STATE_APPEARANCES } from '../rule/RuleStateBadge';

const RULE_STATES: RuleState[] = ['learned', 'learning', 'retestPending', 'unseen'];

export function RuleStateCard(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const courseQuery = useCourse();
  const ruleCounts = courseQuery.data?.ruleCounts;
  if (!ruleCounts) return courseQuery.isError && <QueryFallback query={courseQuery} />;

  const segments = RULE_STATES.map((state) => ({
    count: ruleCounts[state],
    color: RULE_STATE_APPEARANCES[state].color,
    label: t(`stats.ruleStates.${state}`, { count: ruleCounts[state] }),
  }));
  return (
    <Card style={styles.card}>
      <Heading variant="label">{t('stats.rules', { total: sumBy(segments, ({ count }) => count) })}</Heading>
      <View style={styles.bar}>
        {segments.map(({ count, color }) => (
          <View key={color} style={{ flexGrow: count, backgroundColor: colors[color] }} />
        ))}
      </View>
      <Legend entries={segments} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  bar: { height: 12, flexDirection: 'row', overflow: 'hidden', borderRadius: radius.round },
});
