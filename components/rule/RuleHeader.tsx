import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RuleStateBadge } from './RuleStateBadge';
import { spacing } from '../../constants/theme';
import type { RuleSummary } from '../../domain/content';
import { useHasLargeText } from '../../hooks/windowSize';
import type { RuleStatus } from '../../services/courseService';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { PageTitle } from '../layout/PageTitle';
import { Touchable } from '../Touchable';

interface RuleHeaderProps {
  rule: RuleSummary;
  /** Undefined while it loads. */
  status: RuleStatus | undefined;
}

export function RuleHeader({ rule: { topicTitle, title, figure }, status }: RuleHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, useHasLargeText() && styles.stacked]}>
      {figure && (
        <Touchable
          label={t('figure.enlarge')}
          onPress={() => navigation.navigate('FigureViewer', { figureId: figure.id })}
        >
          <FigureThumbnail assetName={figure.assetName} size={84} />
        </Touchable>
      )}
      <View style={styles.texts}>
        <PageTitle overline={topicTitle} title={title} variant="title" />
        {status && <RuleStateBadge status={status} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  texts: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.sm },
});
