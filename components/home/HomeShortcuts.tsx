import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShortcutTile } from './ShortcutTile';
import { spacing } from '../../constants/theme';
import { sumProgress } from '../../domain/topicProgress';
import { useStartStudySession } from '../../hooks/useStartSession';
import type { TabScreenProps } from '../../navigation/routes';
import type { ProgressOverview } from '../../services/progressService';

interface HomeShortcutsProps {
  overview: ProgressOverview;
  hasMissedRules: boolean;
}

export function HomeShortcuts({ overview, hasMissedRules }: HomeShortcutsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const startStudySession = useStartStudySession();
  const targetedHint = t(hasMissedRules ? 'home.targetedHint' : 'home.targetedFirstHint');

  return (
    <View style={styles.grid}>
      <ShortcutTile
        icon="refresh-outline"
        tone="error"
        title={t('study.modes.review')}
        hint={t('home.reviewCount', { count: sumProgress(overview.topics).reviewCount })}
        onPress={() => navigation.navigate('Review', { section: 'errors' })}
      />
      <ShortcutTile
        icon="locate-outline"
        tone="success"
        title={t('study.modes.targeted')}
        hint={overview.activeStudySession ? t('home.targetedReplaces') : targetedHint}
        onPress={() => startStudySession({ mode: 'targeted' })}
      />
      <ShortcutTile
        icon="git-compare-outline"
        tone="accent"
        title={t('intersections.listTitle')}
        hint={t('home.intersectionsHint')}
        onPress={() => navigation.navigate('Intersections')}
      />
      <ShortcutTile
        icon="bulb-outline"
        tone="warning"
        title={t('finalReview.title')}
        hint={t('home.finalReviewHint')}
        onPress={() => navigation.navigate('FinalReview')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
