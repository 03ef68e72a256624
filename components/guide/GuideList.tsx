import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuides } from '../../hooks/contentQueries';
import { IconTile } from '../IconTile';
import { ScrollColumn } from '../layout/Column';
import { ListRow } from '../ListRow';
import { QueryFallback } from '../QueryFallback';

export function GuideList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guidesQuery = useGuides();
  if (!guidesQuery.data) return <QueryFallback query={guidesQuery} />;

  return (
    <ScrollColumn>
      {guidesQuery.data.map(({ id, title, summary }) => (
        <ListRow
          key={id}
          isFirst
          isLast
          leading={<IconTile icon="reader-outline" />}
          title={title}
          subtitle={summary}
          onPress={() => navigation.navigate('Guide', { guideId: id })}
        />
      ))}
      <ListRow
        isFirst
        isLast
        leading={<IconTile icon="text-outline" />}
        title={t('guides.glossary')}
        subtitle={t('guides.glossaryHint')}
        onPress={() => navigation.navigate('Glossary')}
      />
    </ScrollColumn>
  );
}
