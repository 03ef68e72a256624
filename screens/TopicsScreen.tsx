import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignLibrary } from '../components/figure/SignLibrary';
import { GuideList } from '../components/guide/GuideList';
import { ListColumn, PinnedColumn } from '../components/layout/Column';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { QueryFallback } from '../components/QueryFallback';
import { SearchButton } from '../components/search/SearchButton';
import { SegmentedControl } from '../components/SegmentedControl';
import { TopicCard } from '../components/topic/TopicCard';
import { groupBy } from '../domain/collections';
import { useCourse, useProgressOverview } from '../hooks/progressQueries';
import type { TabScreenProps } from '../navigation/routes';

const SECTIONS = ['topics', 'signs', 'guides'] as const;

function TopicList(): ReactNode {
  const navigation = useNavigation();
  const overviewQuery = useProgressOverview();
  const courseQuery = useCourse();
  if (!overviewQuery.data) return <QueryFallback query={overviewQuery} />;
  if (!courseQuery.data) return <QueryFallback query={courseQuery} />;

  const stepsByTopic = groupBy(courseQuery.data.steps, (step) => step.topicId);
  return (
    <ListColumn
      data={overviewQuery.data.topics}
      renderItem={({ item }) => (
        <TopicCard
          topic={item}
          steps={stepsByTopic.get(item.id) ?? []}
          onPress={() => navigation.navigate('TopicDetail', { topicId: item.id })}
        />
      )}
    />
  );
}

export function TopicsScreen({ navigation, route }: TabScreenProps<'Topics'>): ReactNode {
  const { t } = useTranslation();
  const section = route.params?.section ?? 'topics';
  return (
    <ScreenFrame title={t('tabs.Topics')} trailing={<SearchButton />}>
      <PinnedColumn>
        <SegmentedControl
          label={t('topics.view')}
          options={SECTIONS.map((value) => ({ value, label: t(`topics.sections.${value}`) }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </PinnedColumn>
      {section === 'topics' && <TopicList />}
      {section === 'signs' && <SignLibrary />}
      {section === 'guides' && <GuideList />}
    </ScreenFrame>
  );
}
