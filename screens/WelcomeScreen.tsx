import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { InfoRow } from '../components/InfoRow';
import { BrandHeader } from '../components/layout/BrandHeader';
import { ScrollColumn } from '../components/layout/Column';
import { Footer } from '../components/layout/Footer';
import { Sheet } from '../components/layout/Sheet';
import { Note } from '../components/Note';
import { useContentMeta } from '../hooks/contentQueries';
import { useSavePreferences } from '../hooks/usePreferences';
import { formatIsoDate } from '../i18n/format';

export function WelcomeScreen({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { listVersion, questionTotal } = useContentMeta();
  const { mutate: savePreferences } = useSavePreferences();

  return (
    <Sheet header={<BrandHeader />}>
      <ScrollColumn>
        <InfoRow
          icon="list"
          title={t(listVersion ? 'welcome.officialTitle' : 'welcome.unofficialTitle', {
            total: questionTotal,
          })}
          message={
            listVersion
              ? t('welcome.officialMessage', { date: formatIsoDate(listVersion) })
              : t('common.unofficialQuestions')
          }
        />
        <InfoRow
          icon="cloud-offline-outline"
          title={t('welcome.offlineTitle')}
          message={t('welcome.offlineMessage')}
        />
        <InfoRow
          icon="bicycle-outline"
          title={t('welcome.categoryTitle')}
          message={t('welcome.categoryMessage')}
        />
        <Note text={t('common.disclaimer')} />
      </ScrollColumn>
      <Footer>
        {/* A failed write must not lock the learner out: this page then shows again at the next launch. */}
        <Button
          label={t('common.continue')}
          onPress={() => savePreferences({ onboarded: true }, { onSettled: onDone })}
        />
      </Footer>
    </Sheet>
  );
}
