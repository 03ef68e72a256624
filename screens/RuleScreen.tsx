import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import { Heading } from '../components/Heading';
import { IconTile } from '../components/IconTile';
import { WatchOrderButton } from '../components/intersection/WatchOrderButton';
import { ScrollColumn } from '../components/layout/Column';
import { Footer } from '../components/layout/Footer';
import { PendingFrame, StackFrame } from '../components/layout/StackFrame';
import { LessonBlocks } from '../components/lesson/LessonBlocks';
import { LinkCard } from '../components/LinkCard';
import { StudyStartControls } from '../components/quiz/StudyStartControls';
import { RuleHeader } from '../components/rule/RuleHeader';
import { RuleStatementRow } from '../components/rule/RuleStatementRow';
import { ThemedText } from '../components/ThemedText';
import { spacing } from '../constants/theme';
import { parseLesson } from '../domain/lesson';
import { useRule } from '../hooks/contentQueries';
import { useActiveStudySession, useRuleStatus } from '../hooks/progressQueries';
import { useStackReset } from '../hooks/useStackReset';
import type { RootScreenProps } from '../navigation/routes';
import type { RuleDetail } from '../services/lessonService';

function RulePage({ rule }: { rule: RuleDetail }): ReactNode {
  const { t } = useTranslation();
  const resetStack = useStackReset();
  const activeSession = useActiveStudySession().data;
  const status = useRuleStatus(rule.id).data;
  const { topicId, section, figure, questions } = rule;

  return (
    <StackFrame title={t('rule.title')}>
      <ScrollColumn>
        <RuleHeader rule={rule} status={status} />
        <LessonBlocks blocks={parseLesson(rule.explanation)} scopeIds={[topicId, rule.id]} />
        {rule.lawReference && (
          <ThemedText variant="caption" color="tertiaryText">
            {rule.lawReference}
          </ThemedText>
        )}
        {figure?.hasScene && <WatchOrderButton figureId={figure.id} />}
        <LinkCard
          label={`${t('rule.inLesson')}: ${section.title}`}
          leading={<IconTile icon="book-outline" />}
          onPress={() => resetStack(['Step'], { name: 'Step', params: { topicId, sectionId: section.id } })}
        >
          <ThemedText variant="caption" color="tertiaryText">
            {t('rule.inLesson')}
          </ThemedText>
          <ThemedText variant="label">{section.title}</ThemedText>
        </LinkCard>
        <Heading>{t('rule.statements', { count: questions.length })}</Heading>
        <Card style={styles.statements}>
          {questions.map((question, index) => (
            <RuleStatementRow
              key={question.id}
              question={question}
              showsFigure={question.figure?.id !== figure?.id}
              isFirst={index === 0}
            />
          ))}
        </Card>
      </ScrollColumn>
      <Footer>
        <StudyStartControls
          request={{
            mode: 'rule',
            subjectId: rule.id,
            filter: { questionIds: questions.map(({ id }) => id) },
            size: 10,
            order: 'unseen',
          }}
          label={t('rule.practice')}
          variant={activeSession ? 'tonal' : 'filled'}
        />
      </Footer>
    </StackFrame>
  );
}

export function RuleScreen({ route }: RootScreenProps<'Rule'>): ReactNode {
  const { t } = useTranslation();
  const ruleQuery = useRule(route.params.groupId);
  return ruleQuery.data ? (
    <RulePage rule={ruleQuery.data} />
  ) : (
    <PendingFrame title={t('rule.title')} query={ruleQuery} />
  );
}

const styles = StyleSheet.create({
  statements: { gap: 0, paddingVertical: spacing.xs },
});
