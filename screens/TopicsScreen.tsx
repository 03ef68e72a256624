import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListColumn, PinnedColumn } from '../components/layout/Column';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { QueryFallback } from '../components/QueryFallback';
import { SegmentedControl } from '../components/SegmentedControl';
import { TopicCard } from '../components/topic/TopicCard';
import { useProgressOverview } from '../hooks/progressQueries';
import type { TabScreenProps } from '../navigation/routes';
import { SearchButton } from './parts/SearchButton';
import { useTranslator } from '../context/TranslationContext';
import { SignLibrary } from './parts/SignLibrary';

function TopicList(): ReactNode {
  const navigation = useNavigation();
  const overviewQuery = useProgressOverview();
  if (!overviewQuery.data) return <QueryFallback query={overviewQuery} />;
  return (
    <ListColumn
      data={overviewQuery.data.topics}
      renderItem={({ item }) => (
        <TopicCard topic={item} onPress={() => navigation.navigate('TopicDetail', { topicId: item.id })} />
      )}
    />
  );
}

export function TopicsScreen({ navigation, route }: TabScreenProps<'Topics'>): ReactNode {
  const t = useTranslator();
  const section = route.params?.section ?? 'topics';
  return (
    <ScreenFrame title={t('tabs.Topics')} trailing={<SearchButton />}>
      <PinnedColumn>
        <SegmentedControl
          label={t('topics.view')}
          options={[
            { value: 'topics', label: t('tabs.Topics') },
            { value: 'signs', label: t('topics.signs') },
          ]}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </PinnedColumn>
      {section === 'topics' ? <TopicList /> : <SignLibrary />}
    </ScreenFrame>
  );
}
