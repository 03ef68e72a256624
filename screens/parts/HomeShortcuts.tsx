import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from '../../components/Heading';
import { ShortcutTile } from '../../components/home/ShortcutTile';
import { spacing } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import { sumProgress } from '../../domain/topicProgress';
import { useStartStudySession } from '../../hooks/useStartSession';
import type { TabScreenProps } from '../../navigation/routes';
import type { ProgressOverview } from '../../services/progressService';

export function HomeShortcuts({ overview }: { overview: ProgressOverview }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const startStudySession = useStartStudySession();
  const { reviewCount, seenCount } = sumProgress(overview.topics);
  const targetedHint = t(seenCount === 0 ? 'home.targetedFirstHint' : 'home.targetedHint');

  return (
    <>
      <Heading style={styles.heading}>{t('home.study')}</Heading>
      <View style={styles.grid}>
        <ShortcutTile
          icon="refresh-outline"
          tone="error"
          title={t('study.modes.review')}
          hint={t('home.reviewCount', { count: reviewCount })}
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
          icon="book-outline"
          tone="accent"
          title={t('tabs.Topics')}
          hint={t('home.seenCount', { count: seenCount })}
          onPress={() => navigation.navigate('Topics', { section: 'topics' })}
        />
        <ShortcutTile
          icon="warning-outline"
          tone="warning"
          title={t('topics.signs')}
          hint={t('home.signsHint')}
          onPress={() => navigation.navigate('Topics', { section: 'signs' })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
