import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { InfoRow } from '../components/InfoRow';
import { ScrollColumn } from '../components/layout/Column';
import { BottomInset } from '../components/layout/Footer';
import { PendingFrame, StackFrame } from '../components/layout/StackFrame';
import { ThemedText } from '../components/ThemedText';
import { useImageCredits } from '../hooks/contentQueries';

export function ImageCreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const creditsQuery = useImageCredits();
  if (!creditsQuery.data) return <PendingFrame title={t('settings.credits')} query={creditsQuery} />;
  return (
    <StackFrame title={t('settings.credits')}>
      <ScrollColumn>
        <InfoRow
          icon="images-outline"
          title={t('settings.creditsHint')}
          message={t('settings.creditsIntro')}
        />
        {creditsQuery.data.map((credit) => (
          <Card key={credit.id}>
            <ThemedText color="secondaryText">{credit.text}</ThemedText>
          </Card>
        ))}
      </ScrollColumn>
      <BottomInset />
    </StackFrame>
  );
}
