import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { parseLesson } from '../../domain/lesson';
import type { MissedRule } from '../../services/courseService';
import { Card } from '../Card';
import { LessonBlocks } from '../lesson/LessonBlocks';
import { LinkButton } from '../LinkButton';
import { RuleHeader } from '../rule/RuleHeader';

export function MissedRuleCard({ rule }: { rule: MissedRule }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <RuleHeader rule={rule} status={rule.status} />
      <View>
        <LessonBlocks blocks={parseLesson(rule.explanation)} scopeIds={[rule.topicId, rule.id]} />
        <LinkButton
          label={t('finalReview.openRule')}
          onPress={() => navigation.navigate('Rule', { groupId: rule.id })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
});
