import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '../components/Card';
import { Heading } from '../components/Heading';
import { IconTile } from '../components/IconTile';
import { ScrollColumn } from '../components/layout/Column';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ListRow } from '../components/ListRow';
import { Note } from '../components/Note';
import { SegmentedControl } from '../components/SegmentedControl';
import { AutoReadRow } from '../components/settings/AutoReadRow';
import { ExamDurationRow } from '../components/settings/ExamDurationRow';
import { ResetProgressButton } from '../components/settings/ResetProgressButton';
import { ThemedText } from '../components/ThemedText';
import { useDependencies } from '../context/DependencyContext';
import { STUDY_CATEGORIES } from '../domain/preferences';
import { useContentMeta } from '../hooks/contentQueries';
import { usePreferences, useSavePreferences } from '../hooks/usePreferences';
import { formatIsoDate } from '../i18n/format';
import type { TabScreenProps } from '../navigation/routes';

const CATEGORY_OPTIONS = STUDY_CATEGORIES.map((category) => ({ value: category, label: category }));

/** The window width at which all categories fit in one row of full-size touch targets. */
const SINGLE_ROW_MIN_WIDTH = 380;

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useDependencies();
  const { listVersion } = useContentMeta();
  const categoryColumnCount = useWindowDimensions().width < SINGLE_ROW_MIN_WIDTH ? 4 : undefined;
  const preferences = usePreferences();
  const { mutate: savePreferences } = useSavePreferences();

  return (
    <ScreenFrame title={t('tabs.Settings')}>
      <ScrollColumn>
        <Card>
          <Heading variant="label">{t('settings.category')}</Heading>
          <SegmentedControl
            label={t('settings.category')}
            options={CATEGORY_OPTIONS}
            columnCount={categoryColumnCount}
            value={preferences.studyCategory}
            onChange={(studyCategory) => savePreferences({ studyCategory })}
          />
          <ThemedText variant="caption" color="tertiaryText">
            {t('settings.categoryNote')}
          </ThemedText>
        </Card>
        <View>
          <ExamDurationRow isFirst />
          <AutoReadRow />
          <ListRow
            leading={<IconTile icon="document-text-outline" />}
            title={t('settings.source')}
            subtitle={
              listVersion
                ? t('settings.officialSource', { date: formatIsoDate(listVersion), version: listVersion })
                : t('common.unofficialQuestions')
            }
            onPress={() => navigation.navigate('ContentSource')}
          />
          <ListRow
            isLast
            leading={<IconTile icon="images-outline" />}
            title={t('settings.credits')}
            subtitle={t('settings.creditsHint')}
            onPress={() => navigation.navigate('ImageCredits')}
          />
        </View>
        <Note text={`${t('common.disclaimer')} ${t('settings.explanationNote')}`} />
        <ResetProgressButton />
        <ThemedText variant="caption" color="tertiaryText" isCentered>
          {t('settings.version', { version: appVersion })}
        </ThemedText>
      </ScrollColumn>
    </ScreenFrame>
  );
}
